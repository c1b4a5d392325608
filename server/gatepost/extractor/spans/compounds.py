"""Joins fixed expressions into one word, so that "form tutor" is no form and "car park" no park."""

from gatepost.extractor.tokens import Token, TokenSequence
from gatepost.extractor.vocabulary.phrases import load_phrases

_COMPOUNDS = load_phrases("words", "compounds")
_IDIOMS = load_phrases("words", "idioms")


def join_compounds(text: TokenSequence) -> TokenSequence:
    words_by_match = {
        **{match: "".join(text.words[slice(*match)]) for match in _COMPOUNDS.find_all(text)},
        **dict.fromkeys(_IDIOMS.find_all(text), "<idiom>"),
    }
    tokens: list[Token] = []
    index = 0
    for (start, end), word in sorted(words_by_match.items()):
        if start >= index:
            offsets = (text.tokens[start].start_offset, text.tokens[end - 1].end_offset)
            tokens += [*text.tokens[index:start], Token(word, *offsets)]
            index = end
    return TokenSequence(text.line_text, [*tokens, *text.tokens[index:]]) if tokens else text
