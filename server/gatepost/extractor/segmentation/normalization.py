"""Removes the differences between texts that a reader does not notice."""

import re
import unicodedata

_REPLACEMENTS = {
    **dict.fromkeys("‘’‚‛ʼ`´′", "'"),
    **dict.fromkeys("“”„‟", '"'),
    **dict.fromkeys("‐‑‒–−", "-"),
    **dict.fromkeys("—―→", " - "),
    **dict.fromkeys("[{", "("),
    **dict.fromkeys("]}", ")"),
    **dict.fromkeys("\r\v\f\x85\u2028\u2029", "\n"),
    "📍": " Venue: ",
}
_INVISIBLE_CHARACTERS = (
    r"\x00-\x08\x0e-\x1f\x7f\xad\u034f\u200b-\u200f\u202a-\u202e\u2060-\u2069\u20e3"
    r"\ud800-\udfff\ufe00-\ufe0f\ufeff"
)
_REPLACED_CHARACTER = re.compile(f"[{re.escape(''.join(_REPLACEMENTS))}{_INVISIBLE_CHARACTERS}]")
_LINE_BREAK_TAG = re.compile(r"<br ?/?>", re.IGNORECASE)
_SEPARATING_TILDE = re.compile(r"~(?<=\S[^\S\r\n]~)(?=[^\S\r\n]\S)")
_REPEATED_SPACES = re.compile(r"  +")


def normalize_text(text: str) -> str:
    """Return `text` with "\\n" line endings, single spaces, and ASCII quotes and dashes."""
    text = _SEPARATING_TILDE.sub("-", _LINE_BREAK_TAG.sub("\n", text))
    text = _REPLACED_CHARACTER.sub(_replace_character, text.replace("\r\n", "\n"))
    # "İ" is the only character whose lowercase form is longer, which would shift token offsets.
    text = unicodedata.normalize("NFKC", text).replace("İ", "I")
    return _REPEATED_SPACES.sub(" ", text)


def _replace_character(match: re.Match[str]) -> str:
    return _REPLACEMENTS.get(match[0], "")
