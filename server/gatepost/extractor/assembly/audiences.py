"""Completes the audience of an item with the schools that its message names."""

from gatepost.extractor.grouping.outline import Outline
from gatepost.extractor.roles.model import AudienceMention
from gatepost.extractor.roles.schools import SchoolMatcher
from gatepost.extractor.schema import Audience


def find_document_schools(outline: Outline, matcher: SchoolMatcher) -> tuple[str, ...]:
    """Return the school of the sender or, failing that, of the title, signature or text."""
    statements = outline.statements
    signatures = [s for s in statements if s.clause.kind == "signature"] + statements[-1:]
    messages = dict.fromkeys(statement.clause.message for statement in statements)
    candidates = [
        *(
            matcher.find_sender_schools(m.sender)
            for m in messages
            if m.sender.strip() and not m.is_chat
        ),
        *(statement.school_names for statement in (*outline.titles, *signatures, *statements)),
    ]
    return next(filter(None, candidates), ())


def create_audience(mention: AudienceMention, school_names: tuple[str, ...] = ()) -> Audience:
    return Audience(
        year_groups=list(mention.year_groups),
        child_names=list(mention.child_names),
        group_labels=list(mention.group_labels),
        unknown_group_labels=list(mention.unknown_group_labels),
        school_names=list(school_names),
        is_whole_school=mention.is_whole_school and not mention.labels,
    )
