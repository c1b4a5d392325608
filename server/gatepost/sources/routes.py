"""The /sources routes."""

from http import HTTPStatus
from io import BytesIO
from typing import Any
from uuid import UUID

from flask import Response, abort, send_file
from flask_smorest import Blueprint

from gatepost.items.removal import remove_source_items
from gatepost.sources import schemas
from gatepost.sources.intake import (
    MAX_DAILY_SOURCE_COUNT,
    DailyLimitError,
    requeue_failed_source,
    submit_source,
)
from gatepost.sources.models import Source, SourceFile
from gatepost.sources.uploads import parse_submission
from gatepost.sources.views import SourceDetail, SourceSummary, describe_source, fetch_source_page
from gatepost.subscriptions.access import get_subscribed_family
from gatepost.web.context import get_membership, get_request_time
from gatepost.web.errors import ApiError
from gatepost.web.pagination import Page
from gatepost.web.polling import skip_unchanged_poll
from gatepost.web.transaction import get_family_record, get_session

DAILY_LIMIT_MESSAGE = (
    f"Your family has reached the limit of {MAX_DAILY_SOURCE_COUNT} messages a day. "
    "Add this one tomorrow."
)

blueprint = Blueprint("sources", __name__)


@blueprint.post("/sources")
@blueprint.doc(
    requestBody={
        "required": True,
        "content": {
            "application/json": {"schema": schemas.PasteInputSchema},
            "multipart/form-data": {"schema": schemas.UploadInputSchema},
        },
    }
)
@blueprint.response(HTTPStatus.CREATED, schemas.SourceSchema)
def create_source() -> SourceDetail:
    """Add pasted text, photos or a PDF."""
    # Parsed first, so that a slow upload does not hold the family's lock.
    submission = parse_submission(get_membership().user_id)
    try:
        source = submit_source(
            get_session(), get_subscribed_family(), submission, get_request_time()
        )
    except DailyLimitError as error:
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "daily_limit", DAILY_LIMIT_MESSAGE) from error
    return _describe_source(source)


@blueprint.get("/sources")
@skip_unchanged_poll
@blueprint.arguments(schemas.SourceQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, schemas.SourcePageSchema)
@blueprint.alt_response(HTTPStatus.NOT_MODIFIED)
def list_sources(query: dict[str, Any]) -> Page[SourceSummary]:
    """List the family's sources, newest first."""
    return fetch_source_page(get_session(), get_membership(), **query)


@blueprint.get("/sources/<uuid:source_id>")
@blueprint.response(HTTPStatus.OK, schemas.SourceSchema)
def get_source(source_id: UUID) -> SourceDetail:
    """Return a source with its text and the descriptions of its files."""
    return _describe_source(get_family_record(Source, source_id))


@blueprint.delete("/sources/<uuid:source_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_source(source_id: UUID) -> None:
    """Delete a source, its files, and the items that no other source mentions."""
    source = get_family_record(Source, source_id)
    remove_source_items(get_session(), source)
    get_session().delete(source)


@blueprint.post("/sources/<uuid:source_id>/retry")
@blueprint.response(HTTPStatus.OK, schemas.SourceSchema)
def retry_source(source_id: UUID) -> SourceDetail:
    """Process a failed source again."""
    source = get_family_record(Source, source_id)
    requeue_failed_source(get_session(), source)
    return _describe_source(source)


@blueprint.get("/sources/<uuid:source_id>/files/<uuid:file_id>")
@blueprint.response(HTTPStatus.OK, {"type": "string", "format": "binary"}, content_type="*/*")
def download_source_file(source_id: UUID, file_id: UUID) -> Response:
    """Download an original, an attachment or a preview."""
    source = get_family_record(Source, source_id)
    file = get_session().get(SourceFile, file_id)
    if file is None or file.source_id != source.id:
        abort(HTTPStatus.NOT_FOUND)
    response = send_file(
        BytesIO(file.content), file.content_type, as_attachment=True, download_name=file.file_name
    )
    response.headers["Content-Security-Policy"] = "default-src 'none'; sandbox"
    return response


def _describe_source(source: Source) -> SourceDetail:
    return describe_source(get_session(), source, get_membership().time_zone)
