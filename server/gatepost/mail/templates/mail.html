{% extends "layout.html" %}
{% set style_by_tone = {
  "error": "background:#F9DEDC;color:#410E0B",
  "info": "background:#E0F2FE;color:#0C4A6E",
  "warning": "background:#FEF3C7;color:#78350F",
  "neutral": "background:#F3EDF7;color:#1D192B",
} %}

{% macro render_link(link) %}
<a class="accent" href="{{ link.url }}" style="display:inline-block;padding:4px 0;font-size:14px;color:#6750A4">{{ link.label }}</a>
{% endmacro %}

{% macro render_tinted_section(section) %}
<div class="{{ section.tone }}" style="margin-top:20px;padding:14px 16px;border-radius:16px;{{ style_by_tone[section.tone] }}">
<h2 style="margin:0;font-size:14px">{{ section.heading }}</h2>
{% for line in section.lines %}
<div style="padding-top:6px">{{ line.text }}</div>
{% if line.detail %}<div style="font-size:14px">{{ line.detail }}</div>{% endif %}
{% if line.link %}{{ render_link(line.link) }}{% endif %}
{% endfor %}
</div>
{% endmacro %}

{% macro render_plain_section(section) %}
<h2 class="accent" style="margin:22px 0 6px;font-size:14px;color:#6750A4">{{ section.heading }}</h2>
{% for line in section.lines %}
<div class="line" style="padding:8px 0;border-top:1px solid #E6E0E9">
<div style="font-weight:600">{{ line.text }}</div>
{% if line.detail %}<div class="secondary" style="font-size:14px;color:#49454F">{{ line.detail }}</div>{% endif %}
{% if line.link %}{{ render_link(line.link) }}{% endif %}
</div>
{% endfor %}
{% endmacro %}

{% block title %}{{ content.subject }}{% endblock %}

{% block preview %}
{% if content.paragraphs %}<div style="display:none">{{ content.paragraphs[0] }}</div>{% endif %}
{% endblock %}

{% block card %}
{% if content.overline %}
<div class="secondary" style="font-size:14px;color:#49454F">{{ content.overline }}</div>
{% endif %}
<h1 style="margin:0;font-size:24px;line-height:1.3">{{ content.heading }}</h1>
{% for paragraph in content.paragraphs %}
<p style="margin:12px 0 0">{{ paragraph }}</p>
{% endfor %}
{% if content.code %}
<div class="neutral" style="margin-top:20px;padding:16px 8px;border-radius:16px;font-size:28px;font-weight:700;letter-spacing:4px;text-align:center;{{ style_by_tone.neutral }}">{{ content.code }}</div>
{% endif %}
{% if content.link %}
<a href="{{ content.link.url }}" style="display:block;margin-top:20px;padding:13px 24px;border-radius:24px;background:#6750A4;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{ content.link.label }}</a>
{% endif %}
{% for section in content.sections %}
{{ render_tinted_section(section) if section.tone else render_plain_section(section) }}
{% endfor %}
{% endblock %}

{% block footer %}
{{ content.footer }}
{% if content.unsubscribe_url %}
<a class="secondary" href="{{ content.unsubscribe_url }}" style="color:#49454F">Stop these emails</a>
{% endif %}
{% endblock %}
