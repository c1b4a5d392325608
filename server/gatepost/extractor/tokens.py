"""Tokenised text: the representation that every stage after span matching reads."""

from collections.abc import Iterator, Sequence
from itertools import accumulate
from typing import TypeVar

from msgspec import Struct

SpanT = TypeVar("SpanT")


class Token(Struct):
    # A lowercase word, a punctuation mark, or the placeholder of a typed span ("<date>").
    word: str
    start_offset: int
    end_offset: int
    span: object = None


class TokenSequence:
    """A run of tokens whose offsets refer to `line_text`."""

    def __init__(self, line_text: str, tokens: Sequence[Token]) -> None:
        self.line_text = line_text
        self.tokens = tokens
        self.words = [token.word for token in tokens]
        self.word_set = frozenset(self.words)
        # Phrase patterns run on `joined_words`, in which a space follows every word.
        self.joined_words = " ".join(self.words) + " "
        self.word_offsets = [0, *accumulate([len(word) + 1 for word in self.words])]

    def __len__(self) -> int:
        return len(self.words)

    def get_word(self, index: int) -> str:
        """Return the word at `index`, or "" when `index` is out of range."""
        return self.words[index] if 0 <= index < len(self.words) else ""

    def get_text(self, start: int = 0, end: int | None = None) -> str:
        """Return the source text of the tokens from `start` up to `end`."""
        tokens = self.tokens[start:end]
        return self.line_text[tokens[0].start_offset : tokens[-1].end_offset] if tokens else ""

    def get_slice(self, start: int, end: int | None = None) -> "TokenSequence":
        return TokenSequence(self.line_text, self.tokens[start:end])

    def is_hyphenated(self, index: int) -> bool:
        """Return whether a hyphen joins the word at `index` to the previous word."""
        if not 0 < index < len(self.tokens):
            return False
        previous_token, token = self.tokens[index - 1], self.tokens[index]
        return self.line_text[previous_token.end_offset : token.start_offset] == "-"

    def iterate_spans(self, span_type: type[SpanT]) -> Iterator[tuple[int, SpanT]]:
        for index, token in enumerate(self.tokens):
            if token.span is not None and isinstance(token.span, span_type):
                yield index, token.span
