"""A message as it arrives, before it is stored."""

import hashlib
from dataclasses import dataclass
from uuid import UUID

from gatepost.documents.mail.summary import MailSummary
from gatepost.documents.model import InputFile
from gatepost.sources.models import SourceKind


@dataclass(frozen=True)
class Submission:
    """A paste has `text`. Every other kind has `files`; a mail is one file."""

    kind: SourceKind
    text: str | None = None
    files: tuple[InputFile, ...] = ()
    added_by: UUID | None = None
    idempotency_key: str | None = None
    mail_summary: MailSummary | None = None

    @property
    def is_slow_to_read(self) -> bool:
        return self.mail_summary.has_slow_attachments if self.mail_summary else bool(self.files)


def compute_idempotency_key(*parts: bytes) -> str:
    """Return a fixed-length key, because senders choose `parts` and an index entry is bounded."""
    return hashlib.sha256(b"".join(hashlib.sha256(part).digest() for part in parts)).hexdigest()
