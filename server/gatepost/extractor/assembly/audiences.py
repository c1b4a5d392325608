"""Completes the audience of an item with the schools that its message names."""

from dataclasses import replace

from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.grouping.outline import Outline
from gatepost.extractor.roles.audiences import AudienceMatcher
from gatepost.extractor.roles.model import AudienceMention, Statement
from gatepost.extractor.schema import Audience
from gatepost.extractor.vocabulary.phrases import load_phrases

_INVITATIONS = load_phrases("audiences", "invitations")


def _states_audience(statement: Statement) -> bool:
    is_addressed = statement.requests or statement.audience.child_names
    return bool(
        is_addressed
        or statement.clause.kind != "prose"
        or _INVITATIONS.search(statement.clause.text)
    )


class AudienceResolver:
    """Holds what applies to every item of one document."""

    def __init__(self, outline: Outline, matcher: AudienceMatcher) -> None:
        statements = outline.statements
        signatures = [s for s in statements if s.clause.kind == "signature"] + statements[-1:]
        senders = dict.fromkeys(
            s.clause.message.sender for s in statements if not s.clause.message.is_chat
        )
        school_candidates = [
            *map(matcher.find_sender_schools, senders),
            *(statement.school_names for statement in (*outline.titles, *signatures, *statements)),
        ]
        self._school_names = next(filter(None, school_candidates), ())
        self._is_newsletter = outline.is_newsletter
        signed_audiences = (
            s.audience for s in signatures if s.clause.kind != "prose" and not s.dates
        )
        self._signed_audience = next(filter(None, signed_audiences), AudienceMention())

    def create_audience(self, draft: Draft) -> Audience:
        mention = draft.audience
        if not mention and not self._is_newsletter:
            opening = [s for s in draft.statements if s.clause.kind == "prose"][:2]
            mentions = [
                statement.audience
                for statement in draft.statements
                if statement.audience and (statement in opening or _states_audience(statement))
                if not statement.is_past_tense
            ]
            year_groups = dict.fromkeys(label for other in mentions for label in other.year_groups)
            mention = (
                replace(mentions[0], year_groups=tuple(year_groups))
                if mentions
                else self._signed_audience
            )
        return Audience(
            year_groups=list(mention.year_groups),
            child_names=list(mention.child_names),
            group_labels=list(mention.group_labels),
            unknown_group_labels=list(mention.unknown_group_labels),
            school_names=list(draft.anchor.school_names or self._school_names),
            is_whole_school=mention.is_whole_school and not mention.labels,
        )
