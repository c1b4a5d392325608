"""Describes a candidate title by its words and its position in its clause."""

from gatepost.extractor.features import (
    describe_edges,
    find_bucket,
    get_word_class,
    list_true_features,
)
from gatepost.extractor.naming.model import Name
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import load_phrases, load_words

_HOSTING_VERBS = load_phrases("events", "hosting_verbs")
_SCHEDULING_VERBS = load_phrases("events", "scheduling_verbs")
_SKIPPED_WORDS = load_words("determiners") | load_words("filler_words") | {"<group>", "'s", '"'}
_DISTANCE_BUCKETS = (-6, -3, 0, 2, 5)


def describe_name(name: Name, text: TokenSequence) -> list[str]:
    preceding_words, words = text.words[: name.start], text.words[name.start : name.end]
    phrase_start = name.start
    while phrase_start and text.words[phrase_start - 1] in _SKIPPED_WORDS:
        phrase_start -= 1
    conditions = {
        "is_generic": name.is_generic,
        "is_ambiguous": name.is_ambiguous,
        "is_background": name.is_background,
        "no_modifier": not name.modifiers,
        "is_bracketed": preceding_words.count("(") > preceding_words.count(")"),
        "is_quoted": text.line_text.endswith(
            ("'", '"', "*"), 0, text.tokens[name.start].start_offset
        ),
        "is_hosted": _HOSTING_VERBS.match_before(text, phrase_start),
        "is_scheduled": _SCHEDULING_VERBS.match_at(text, name.end),
    }
    features = [
        f"kind={name.kind}/{min(len(words), 5)}",
        f"head={name.head}",
        f"shape={get_word_class(words[0])} {get_word_class(words[-1])}/{name.kind}",
        f"governor={text.get_word(phrase_start - 1)}",
        f"governor={text.get_word(phrase_start - 2)} {text.get_word(phrase_start - 1)}",
        *["word=" + word for word in words],
        *list_true_features(conditions),
        *describe_edges(text, name.start, name.end),
    ]
    if "<date>" in text.word_set:
        distance = text.words.index("<date>") - name.end
        features.append(f"date_distance={find_bucket(distance, _DISTANCE_BUCKETS)}")
    return features
