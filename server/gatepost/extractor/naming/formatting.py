"""Formats source text for titles."""

import re

from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import load_words

_ACRONYMS = {acronym.lower(): acronym for acronym in load_words("acronyms")}
_WORD = re.compile(r"[^\W_]+(?:['&][^\W_]+)?")
_PLAIN_PHRASE = re.compile(r"[A-Z]?[a-z]+(?: [A-Z]?[a-z]+)*")
_DECORATION = re.compile(r"[^\w\s&'/+.,:£$€-]|_|(?<!\w)'|(?<![sS])'(?!\w)")


def format_phrase(text: TokenSequence, start: int, end: int, is_lowercase: bool = False) -> str:
    """Return the source text of a token range without markup or words in capitals."""
    phrase = text.get_text(start, end)
    if _PLAIN_PHRASE.fullmatch(phrase) and _ACRONYMS.keys().isdisjoint(phrase.lower().split()):
        return phrase.lower() if is_lowercase else phrase
    phrase = " ".join(_DECORATION.sub(" ", phrase).split())
    is_uppercase = phrase.isupper()

    def format_word(match: re.Match[str]) -> str:
        word = match[0]
        needs_lowercase = is_lowercase or is_uppercase or (word.isupper() and len(word) > 3)
        return _ACRONYMS.get(word.lower(), word.lower() if needs_lowercase else word)

    return _WORD.sub(format_word, phrase)


def format_title(phrase: str, max_length: int) -> str:
    """Capitalise `phrase`, and cut it at a word boundary to at most `max_length` characters."""
    title = phrase[:1].upper() + phrase[1:]
    if len(title) > max_length:
        title = title[: max_length + 1].rsplit(" ", 1)[0][:max_length]
    return title.rstrip(" ,:-")


def join_phrases(phrases: list[str]) -> str:
    return " and ".join(filter(None, [", ".join(phrases[:-1]), phrases[-1]]))
