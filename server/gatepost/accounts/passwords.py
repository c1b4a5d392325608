"""Password hashing with Argon2id."""

import unicodedata

from argon2 import PasswordHasher
from argon2.exceptions import InvalidHashError, VerificationError

_hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return _hasher.hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. `password_hash` is None when there is no account."""
    if password_hash is None:
        # Hashing takes as long as verifying, so the response time reveals no account.
        hash_password(password)
        return False
    try:
        return _hasher.verify(password_hash, _normalize_password(password))
    except (InvalidHashError, VerificationError):
        return False


def _normalize_password(password: str) -> bytes:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFKC", password).encode(errors="surrogatepass")
