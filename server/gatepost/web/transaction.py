"""One transaction per request, committed only when the response is not an error."""

from http import HTTPStatus
from typing import Protocol, TypeVar, cast
from uuid import UUID

from flask import Response, abort, g, request
from sqlalchemy.orm import Session

from gatepost.families.revision import begin_family_write
from gatepost.web.context import get_membership, get_runtime
from gatepost.web.errors import NotInFamilyError

READ_METHODS = frozenset({"GET", "HEAD"})


class FamilyRecord(Protocol):
    @property
    def family_id(self) -> UUID: ...


Record = TypeVar("Record", bound=FamilyRecord)


def get_session() -> Session:
    """Return the request's session. A member's write request locks the family and revises it."""
    if "session" not in g:
        g.session = get_runtime().session_factory()
        membership = g.caller.membership if "caller" in g else None
        is_write = request.method not in READ_METHODS
        if is_write and membership and not begin_family_write(g.session, membership.family_id):
            raise NotInFamilyError
    return cast(Session, g.session)


def get_family_record(model: type[Record], record_id: UUID) -> Record:
    """Return the record, or answer 404 when it is missing or belongs to another family."""
    record = get_session().get(model, record_id)
    if record is None or record.family_id != get_membership().family_id:
        abort(HTTPStatus.NOT_FOUND)
    return record


def commit_transaction(response: Response) -> Response:
    if "session" in g and response.status_code < HTTPStatus.BAD_REQUEST:
        g.session.commit()
    return response


def close_session(_error: BaseException | None) -> None:
    if "session" in g:
        g.pop("session").close()
