"""Parses the body of `POST /sources`: JSON for a paste, multipart for files."""

from http import HTTPStatus
from pathlib import PureWindowsPath
from urllib.parse import unquote
from uuid import UUID

from flask import request
from webargs.flaskparser import parser
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from gatepost.documents import limits
from gatepost.documents.file_types import validate_files
from gatepost.documents.model import InputFile, UnreadableDocumentError
from gatepost.documents.text import normalise_line
from gatepost.sources.schemas import PasteInputSchema, UploadFormSchema
from gatepost.sources.submission import Submission, compute_idempotency_key
from gatepost.web.errors import ApiError, InvalidInputError

MAX_UPLOAD_BYTES = limits.MAX_PHOTO_COUNT * limits.MAX_FILE_BYTES + limits.BYTES_PER_MEGABYTE
MAX_FILE_NAME_LENGTH = 150
UPLOAD_LIMIT_MESSAGE = (
    f"Add up to {limits.MAX_PHOTO_COUNT} photos or one PDF, "
    f"of at most {limits.MAX_FILE_MEGABYTES} MB each."
)
PASTE_LIMIT_MESSAGE = f"Use at most {limits.MAX_PASTE_CHARACTERS:,} characters."


def parse_submission(user_id: UUID) -> Submission:
    is_upload = request.mimetype == "multipart/form-data"
    try:
        return _parse_upload(user_id) if is_upload else _parse_paste(user_id)
    except RequestEntityTooLarge as error:
        message = UPLOAD_LIMIT_MESSAGE if is_upload else PASTE_LIMIT_MESSAGE
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "too_large", message) from error


def _parse_paste(user_id: UUID) -> Submission:
    body = parser.parse(PasteInputSchema(), location="json")
    key = _bind_key_to_content(body["idempotency_key"], [body["text"].encode()])
    return Submission("paste", text=body["text"], added_by=user_id, idempotency_key=key)


def _parse_upload(user_id: UUID) -> Submission:
    request.max_content_length = MAX_UPLOAD_BYTES
    form = parser.parse(UploadFormSchema(), location="form")
    files = tuple(_read_file_part(part) for part in request.files.getlist("files"))
    try:
        validate_files(form["kind"], files)
    except UnreadableDocumentError as error:
        raise InvalidInputError({"files": str(error)}) from error
    key = _bind_key_to_content(form["idempotency_key"], [file.content for file in files])
    return Submission(form["kind"], files=files, added_by=user_id, idempotency_key=key)


def _read_file_part(part: FileStorage) -> InputFile:
    # React Native percent-encodes file names. PureWindowsPath splits on both kinds of slash.
    file_name = PureWindowsPath(normalise_line(unquote(part.filename or ""))).name
    return InputFile(file_name[-MAX_FILE_NAME_LENGTH:] or "Untitled", part.stream.read())


def _bind_key_to_content(client_key: UUID | None, contents: list[bytes]) -> str | None:
    """Include the content, so that input edited after a lost response is not taken as a repeat."""
    return None if client_key is None else compute_idempotency_key(client_key.bytes, *contents)
