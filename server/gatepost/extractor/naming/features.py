"""Describes a name and its position in its clause. `title_weights.toml` scores each feature."""

from collections.abc import Iterable
from functools import cache

from gatepost.extractor.naming.model import Name
from gatepost.extractor.naming.noun_phrases import is_content_word
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import load_phrases, load_table, load_words

_PREFIXES = {
    feature: load_phrases("events", key)
    for feature, key in (
        ("background", "background_prefixes"),
        ("oblique", "oblique_prefixes"),
        ("hosted", "hosting_verbs"),
        ("purpose", "purpose_prefixes"),
    )
}
_SCHEDULING_VERBS = load_phrases("events", "scheduling_verbs")
_HEAD_CLASSES = {
    "venue_head": load_words("venue_nouns", "locations"),
    "paperwork_head": load_words("form_nouns", "requests"),
    "period_head": load_words("closure_periods", "events"),
    "person_head": load_words("adults") | load_words("organisations", "events"),
    "trip_head": frozenset(("trip",)),
}
_HONORIFICS = frozenset(("mr", "mrs", "ms", "miss", "dr"))


def describe_name(name: Name, text: TokenSequence) -> list[str]:
    preceding_words, words = text.words[: name.start], text.words[name.start : name.end]
    next_word = text.get_word(name.end)
    conditions = {
        f"{name.kind}_kind": True,
        "generic": name.is_generic,
        "ambiguous": name.is_ambiguous,
        "no_modifier": not name.modifiers,
        "long": len(words) > 4,
        "bracketed": preceding_words.count("(") > preceding_words.count(")"),
        "quoted": text.line_text[: text.tokens[name.start].start_offset][-1:] in ("'", '"'),
        "clause_start": not any(map(is_content_word, preceding_words)) and name.start < 4,
        "after_our": "our" in preceding_words[-3:],
        "after_group": text.get_word(name.start - 1) == "<group>",
        "after_honorific": not _HONORIFICS.isdisjoint((text.get_word(name.start - 1), words[0])),
        "before_verb": next_word in ("is", "are", "will", "has", "'s"),
        "before_noun": is_content_word(next_word),
        "scheduled": bool(_SCHEDULING_VERBS.match_at(text, name.end)),
        "before_date": "<date>" in text.words[name.end : name.end + 5],
        "after_date": "<date>" in preceding_words[-4:],
    }
    return [
        *(feature for feature, is_present in conditions.items() if is_present),
        *(feature for feature, cues in _PREFIXES.items() if cues.match_before(text, name.start)),
        *(feature for feature, heads in _HEAD_CLASSES.items() if name.head in heads),
    ]


def score_features(features: Iterable[str]) -> float:
    weights = _load_weights()
    return sum(weights.get(feature, 0.0) for feature in features)


@cache
def _load_weights() -> dict[str, float]:
    return load_table("title_weights")
