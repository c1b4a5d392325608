"""The rule-based extractor. Each stage is a subpackage; docs/extraction.md describes them."""

from collections.abc import Mapping

from gatepost.extractor.assembly.audiences import AudienceResolver
from gatepost.extractor.assembly.items import create_items
from gatepost.extractor.grouping.grouper import group_statements
from gatepost.extractor.interface import ExtractionRequest
from gatepost.extractor.locales import get_locale
from gatepost.extractor.reporting.news import find_news
from gatepost.extractor.reporting.unresolved import find_unresolved
from gatepost.extractor.roles.audiences import AudienceMatcher
from gatepost.extractor.roles.statements import create_statements
from gatepost.extractor.schema import Extraction
from gatepost.extractor.segmentation.segmenter import segment_document


class GrammarExtractor:
    def extract_items(self, request: ExtractionRequest) -> Mapping[str, object]:
        locale, today = get_locale(request.time_zone), request.received_at.date()
        audience_matcher = AudienceMatcher(request, locale)
        statements = create_statements(segment_document(request, locale), audience_matcher)
        drafts, outline = group_statements(statements)
        audience_resolver = AudienceResolver(outline, audience_matcher)
        items = [
            item
            for draft in drafts
            for item in create_items(draft, audience_resolver.create_audience(draft), today, locale)
        ]
        return Extraction(
            items=items,
            unresolved=find_unresolved(statements, drafts, today),
            news=find_news(outline, drafts),
        ).model_dump()
