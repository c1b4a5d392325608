"""Loads a source of the caller's family, with what matching needs to know about it."""

from uuid import UUID

from gatepost.accounts.current import get_current_family
from gatepost.ingest.mentions import SourceContext, load_source_context
from gatepost.sources.models import Source
from gatepost.web.context import get_request_time
from gatepost.web.transaction import get_family_record, get_session


def get_source_context(source_id: UUID) -> SourceContext:
    source = get_family_record(Source, source_id)
    return load_source_context(get_session(), get_current_family(), source, get_request_time())
