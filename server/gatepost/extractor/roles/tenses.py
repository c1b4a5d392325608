"""Tells past from present and future by the verbs of a clause."""

from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import load_words

_PAST_VERBS = load_words("past_verbs")
_NON_PAST_AUXILIARIES = load_words("auxiliaries") - _PAST_VERBS - {"been", "being"} | {
    "please",
    "'s",
}
# A word in "-ed" after one of these is a participle or an adjective.
_PARTICIPLE_PREFIXES = load_words("auxiliaries") | load_words("determiners") | {"to", "'s", "of"}


def get_tense(text: TokenSequence, index: int) -> str:
    """Return the tense of the last verb before token `index`, or else of the first one after."""
    for verb_index in (*range(index - 1, -1, -1), *range(index + 1, len(text))):
        word = text.words[verb_index]
        side = "before" if verb_index < index else "after"
        if word in _NON_PAST_AUXILIARIES:
            return f"{'future' if word == 'will' else 'present'}_{side}"
        if word in _PAST_VERBS or (
            word.endswith("ed") and not word.endswith("eed") and len(word) > 4
        ):
            is_auxiliary = word in ("was", "were", "had", "did")
            if is_auxiliary or _PARTICIPLE_PREFIXES.isdisjoint(
                text.words[max(0, verb_index - 1) : verb_index]
            ):
                return f"past_{side}"
    return "none"
