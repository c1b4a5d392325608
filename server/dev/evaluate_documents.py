"""Reads the files of corpus cases, caching each result because OCR dominates a run."""

import hashlib
from functools import cache
from pathlib import Path
from tempfile import NamedTemporaryFile

from dev.database import SERVER_DIRECTORY
from gatepost.documents.model import Document, InputFile, SourceKind
from gatepost.sources.storage import DOCUMENT_ADAPTER

CACHE_DIRECTORY = SERVER_DIRECTORY / ".evaluate_cache"


def read_cached_document(kind: SourceKind, paths: list[Path], time_zone: str) -> Document:
    """Raise `UnreadableDocumentError` as the reader does."""
    files = [InputFile(path.name, path.read_bytes()) for path in paths]
    digest = hashlib.sha256(f"{_hash_reader_code()} {kind} {time_zone}".encode())
    for file in files:
        digest.update(file.file_name.encode() + file.content)
    cache_path = CACHE_DIRECTORY / f"{digest.hexdigest()}.json"
    if cache_path.exists():
        return DOCUMENT_ADAPTER.validate_json(cache_path.read_bytes())

    # Imported on demand, so that a fully cached run loads no OCR or PDF library.
    from gatepost.documents.reader import read_document

    document = read_document(kind, files, time_zone).document
    CACHE_DIRECTORY.mkdir(exist_ok=True)
    (CACHE_DIRECTORY / ".gitignore").write_text("*\n")
    # The rename keeps a concurrent run from reading a partly written file.
    with NamedTemporaryFile(dir=CACHE_DIRECTORY, delete=False) as partial_file:
        partial_file.write(DOCUMENT_ADAPTER.dump_json(document))
    Path(partial_file.name).replace(cache_path)
    return document


@cache
def _hash_reader_code() -> str:
    """A change to the reader or to a locked dependency invalidates the cache."""
    paths = [
        *sorted(SERVER_DIRECTORY.glob("gatepost/documents/**/*.py")),
        SERVER_DIRECTORY / "poetry.lock",
    ]
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()
