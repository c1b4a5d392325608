"""Renders the templates of mails, and of the pages that mails link to."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

ENVIRONMENT = Environment(
    loader=PackageLoader("gatepost.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_template(template_name: str, **variables: object) -> str:
    """Variables are escaped in `.html` templates."""
    return ENVIRONMENT.get_template(template_name).render(variables)
