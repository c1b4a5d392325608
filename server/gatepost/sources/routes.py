"""Routes for sources, their files and the forwarding address."""

from datetime import timedelta
from http import HTTPStatus
from io import BytesIO
from typing import Any
from uuid import UUID

from flask import Response, abort, send_file
from flask_smorest import Blueprint

from gatepost.accounts.rate_limits import RateLimit, enforce_rate_limit
from gatepost.families.models import Family
from gatepost.items.removal import remove_source_items
from gatepost.job_queue import defer_job
from gatepost.sources import schemas
from gatepost.sources.forwarding import ForwardingStatus, get_forwarding_status
from gatepost.sources.forwarding_probe import start_test
from gatepost.sources.intake import (
    MAX_DAILY_SOURCE_COUNT,
    DailyLimitError,
    requeue_failed_source,
    submit_source,
)
from gatepost.sources.jobs import send_forwarding_test
from gatepost.sources.models import Source, SourceFile
from gatepost.sources.uploads import parse_submission
from gatepost.sources.views import SourceDetail, SourceSummary, describe_source, fetch_source_page
from gatepost.subscriptions.status import require_subscription
from gatepost.web.context import get_membership, get_request_time, get_runtime
from gatepost.web.errors import ApiError, NotInFamilyError
from gatepost.web.pagination import Page, PageQuerySchema
from gatepost.web.polling import skip_unchanged_poll
from gatepost.web.transaction import get_family_record, get_session

DAILY_LIMIT_MESSAGE = (
    f"Your family has reached the limit of {MAX_DAILY_SOURCE_COUNT} messages a day. "
    "Add this one tomorrow."
)
TEST_MAIL_LIMIT = RateLimit(
    "forwarding_test", timedelta(hours=1), max_per_account=10, max_per_client=100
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
            get_session(), _get_subscribed_family(), submission, get_request_time()
        )
    except DailyLimitError as error:
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "daily_limit", DAILY_LIMIT_MESSAGE) from error
    return _describe_source(source)


@blueprint.get("/sources")
@skip_unchanged_poll
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, schemas.SourcePageSchema)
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


@blueprint.get("/forwarding")
@blueprint.response(HTTPStatus.OK, schemas.ForwardingStatusSchema)
def get_forwarding() -> ForwardingStatus:
    """Return the forwarding address and what has arrived at it."""
    return _describe_forwarding(_get_family())


@blueprint.post("/forwarding/test")
@blueprint.response(HTTPStatus.ACCEPTED, schemas.ForwardingStatusSchema)
def start_forwarding_test() -> ForwardingStatus:
    """Send a test mail to the forwarding address, unless one is already on its way."""
    enforce_rate_limit(TEST_MAIL_LIMIT, str(get_membership().family_id))
    family = _get_subscribed_family()
    if start_test(get_session(), family, get_request_time()):
        defer_job(get_session(), send_forwarding_test, family_id=str(family.id))
    return _describe_forwarding(family)


def _get_family() -> Family:
    family = get_session().get(Family, get_membership().family_id)
    if family is None:
        raise NotInFamilyError
    return family


def _get_subscribed_family() -> Family:
    family = _get_family()
    billing = get_runtime().services.billing
    require_subscription(get_session(), family.id, billing, get_request_time())
    return family


def _describe_source(source: Source) -> SourceDetail:
    return describe_source(get_session(), source, get_membership().time_zone)


def _describe_forwarding(family: Family) -> ForwardingStatus:
    return get_forwarding_status(get_session(), family, get_runtime().config, get_request_time())
