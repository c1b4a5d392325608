"""The extractor. Each stage is a subpackage; docs/extraction.md describes them."""

from collections.abc import Mapping

from gatepost.extractor.assembly.audiences import find_document_schools
from gatepost.extractor.assembly.items import ItemBuilder
from gatepost.extractor.grouping.grouper import group_statements
from gatepost.extractor.grouping.outline import Outline
from gatepost.extractor.interface import ExtractionRequest
from gatepost.extractor.locales import get_locale
from gatepost.extractor.reporting.news import find_news
from gatepost.extractor.reporting.unresolved import find_unresolved
from gatepost.extractor.roles.audiences import AudienceMatcher
from gatepost.extractor.roles.date_roles import assign_date_roles
from gatepost.extractor.roles.layouts import classify_layout
from gatepost.extractor.roles.schools import SchoolMatcher
from gatepost.extractor.roles.statements import create_statements
from gatepost.extractor.scoring import Scorer, load_weights
from gatepost.extractor.segmentation.segmenter import segment_document

# Loaded on import, so that every forked process inherits the weights.
_TRAINED_SCORER = Scorer(load_weights())


class GrammarExtractor:
    def __init__(self, scorer: Scorer | None = None) -> None:
        """Only training passes a `scorer`. None keeps the weights out of a pickled extractor."""
        self._scorer = scorer

    def extract_items(self, request: ExtractionRequest) -> Mapping[str, object]:
        locale, today = get_locale(request.time_zone), request.received_at.date()
        scorer = self._scorer or _TRAINED_SCORER
        audience_matcher = AudienceMatcher(request, locale)
        school_matcher = SchoolMatcher(request, locale)
        clauses = segment_document(request, locale)
        statements = create_statements(clauses, audience_matcher, school_matcher)
        layout = classify_layout(statements, scorer)
        assign_date_roles(statements, layout, scorer)
        outline = Outline(statements, layout, audience_matcher.family_labels)
        drafts = group_statements(outline, scorer)
        builder = ItemBuilder(
            find_document_schools(outline, school_matcher), layout, scorer, today, locale
        )
        items = [item for draft in drafts for item in builder.create_items(draft)]
        return {
            "items": items,
            "unresolved": find_unresolved(statements, drafts if items else [], today),
            "news": find_news(outline, drafts),
        }
