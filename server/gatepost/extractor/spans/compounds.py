"""Joins fixed expressions into one word, so that "form tutor" is no form and "car park" no park."""

from collections.abc import Sequence

from gatepost.extractor.tokens import Token, TokenSequence
from gatepost.extractor.vocabulary.phrases import load_phrases

_COMPOUNDS = load_phrases("words", "compounds")
_IDIOMS = load_phrases("words", "idioms")


def create_text(line_text: str, tokens: Sequence[Token]) -> TokenSequence:
    """Return `tokens` as a sequence in which each fixed expression is one word."""
    text = TokenSequence(line_text, tokens)
    compounds, idioms = _COMPOUNDS.find_all(text), _IDIOMS.find_all(text)
    if not (compounds or idioms):
        return text
    words_by_match = {match: "".join(text.words[slice(*match)]) for match in compounds}
    words_by_match |= dict.fromkeys(idioms, "<idiom>")
    joined_tokens: list[Token] = []
    index = 0
    for (start, end), word in sorted(words_by_match.items()):
        if start >= index:
            offsets = (tokens[start].start_offset, tokens[end - 1].end_offset)
            joined_tokens += [*tokens[index:start], Token(word, *offsets)]
            index = end
    return TokenSequence(line_text, [*joined_tokens, *tokens[index:]])
