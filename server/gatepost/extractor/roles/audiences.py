"""Finds the year groups, classes and children that a clause addresses."""

from msgspec.structs import replace

from gatepost.extractor.interface import ExtractionRequest
from gatepost.extractor.locales import Locale
from gatepost.extractor.roles.model import AudienceMention, AudiencePart
from gatepost.extractor.roles.proper_names import (
    find_stems,
    list_trigger_words,
    remove_plural,
    scan_stems,
)
from gatepost.extractor.segmentation.model import Clause
from gatepost.extractor.spans.model import GroupSpan
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import PhraseMatch, load_phrases, load_words
from gatepost.extractor.year_groups import (
    ALL_YEAR_GROUPS,
    SCOTTISH_SEQUENCE,
    YEAR_SEQUENCE,
    normalize_year_group,
)

_WHOLE_SCHOOL = load_phrases("audiences", "whole_school")
_EXCLUSION_PREFIXES = load_phrases("audiences", "exclusion_prefixes")
_MENTION_PREFIXES = load_phrases("audiences", "mention_prefixes")
_MENTION_SUFFIXES = load_phrases("audiences", "mention_suffixes")
_OTHER_PERSON_PREFIXES = load_phrases("audiences", "other_person_prefixes")
_OTHER_PERSON_SUFFIXES = load_phrases("audiences", "other_person_suffixes")
_NAME_PREFIXES = load_phrases("audiences", "name_prefixes")
_NAME_SUFFIXES = load_phrases("audiences", "name_suffixes")
_AMBIGUOUS_NAMES = load_words("ambiguous_names", "audiences")
_HONORIFICS = ("mr", "mrs", "ms", "dr", "st", "saint")
_VENUE_NOUNS = load_words("venue_nouns", "locations") | {"road", "street", "lane"}
_CLASS_NAMES = load_words("class_names", "audiences")
_SECTIONS = load_words("sections", "audiences")
_EQUIVALENT_YEAR_GROUPS = (
    {"Reception", "Prep", "Kindergarten"},
    {"Nursery", "Pre-K"},
    *({f"Year {number}", f"Grade {number}"} for number in range(1, 13)),
)


class AudienceMatcher:
    """Matches clauses against the names and labels of one family."""

    def __init__(self, request: ExtractionRequest, locale: Locale) -> None:
        self._year_groups = {normalize_year_group(label) for label in request.group_labels}
        self.family_labels = frozenset(
            filter(None, (*self._year_groups, *request.group_labels, *request.child_names))
        )
        self._uses_years = bool(self._year_groups) and self._year_groups <= set(YEAR_SEQUENCE)
        self._children = {name: list(scan_stems(name, locale)[:1]) for name in request.child_names}
        self._labels = {
            label: [stem for stem in scan_stems(label, locale) if stem != remove_plural("class")]
            for label in request.group_labels
            if normalize_year_group(label) is None
        }
        own_stems = {stem for stems in self._labels.values() for stem in stems}
        self._other_sections = sorted(_SECTIONS - own_stems) if _SECTIONS & own_stems else []
        self._own_stems = own_stems
        child_stems = [stem for stems in self._children.values() for stem in stems]
        self._trigger_words = list_trigger_words(
            ["class", *child_stems, *own_stems, *self._other_sections]
        )

    def find_parts(self, clause: Clause) -> list[AudiencePart]:
        """Return each year group, class, child and "whole school" in `clause`, in order."""
        text = clause.text
        whole_school = _WHOLE_SCHOOL.search(text)
        if not whole_school and self._trigger_words.isdisjoint(text.word_set):
            return []
        parts = self._find_year_groups(text) if "<group>" in text.word_set else []
        for name, stems in self._children.items():
            for match in find_stems(text, stems):
                if text.get_word(match.start - 1) in _HONORIFICS:
                    continue
                is_addressed = _selects_child(clause, match)
                audience = AudienceMention(child_names=(name,))
                parts.append(
                    AudiencePart(audience, *match, "addressed" if is_addressed else "mentioned")
                )
        matches = [
            (AudienceMention(group_labels=(label,)), match)
            for label, stems in self._labels.items()
            for match in find_stems(text, stems)
        ]
        matches += [
            (AudienceMention(unknown_group_labels=(label,)), match)
            for label, match in self._find_unknown_groups(text)
        ]
        # "All classes in KS2" restricts the phrase; "Year 6 invite every class" does not.
        if whole_school and "<group>" not in text.words[whole_school.end :][:4]:
            matches.append((AudienceMention(is_whole_school=True), whole_school))
        parts += [AudiencePart(audience, *match, "addressed") for audience, match in matches]
        return sorted(parts, key=lambda part: part.start)

    def _find_unknown_groups(self, text: TokenSequence) -> list[tuple[str, PhraseMatch]]:
        groups = [
            (f"{stem.title()}s", match)
            for stem in self._other_sections
            for match in find_stems(text, [stem])
        ]
        for index, word in enumerate(text.words if "class" in text.word_set else []):
            stem = remove_plural(word) if text.get_word(index + 1) == "class" else ""
            if stem in _CLASS_NAMES and stem not in self._own_stems:
                groups.append((word.title(), PhraseMatch(index, index + 1)))
        return groups

    def _find_year_groups(self, text: TokenSequence) -> list[AudiencePart]:
        parts = []
        for index, span in text.iterate_spans(GroupSpan):
            labels = tuple(map(self._translate_year_group, span.year_groups))
            if self._uses_years and len(labels) == 1 and labels[0] in SCOTTISH_SEQUENCE:
                continue  # A room or a lesson period, such as "S1" or "P4".
            part = AudiencePart(AudienceMention(labels), index, index + 1, "addressed")
            if _EXCLUSION_PREFIXES.match_before(text, index):
                others = tuple(label for label in ALL_YEAR_GROUPS if label not in labels)
                part = replace(part, audience=AudienceMention(others), cue="excluded")
            elif _MENTION_PREFIXES.match_before(text, index) or _MENTION_SUFFIXES.match_at(
                text, index + 1
            ):
                part = replace(part, cue="mentioned")
            parts.append(part)
        return parts

    def _translate_year_group(self, label: str) -> str:
        """Return the family's own label for the same school year, if it uses another."""
        if label in self._year_groups:
            return label
        equivalents = next((group for group in _EQUIVALENT_YEAR_GROUPS if label in group), set())
        return min(equivalents & self._year_groups, default=label)


def combine_parts(parts: list[AudiencePart]) -> AudienceMention:
    """Return everyone whom `parts` address, without the year groups that they exclude."""
    audiences = [part.audience for part in parts if part.cue == "addressed"]
    remainders = [part.audience.year_groups for part in parts if part.cue == "excluded"]
    is_whole_school = any(audience.is_whole_school for audience in audiences)
    year_groups = [] if is_whole_school else [label for a in audiences for label in a.year_groups]
    for remainder in remainders:
        year_groups = [label for label in year_groups or remainder if label in remainder]
    return AudienceMention(
        tuple(dict.fromkeys(year_groups)),
        tuple(dict.fromkeys(name for a in audiences for name in a.child_names)),
        tuple(dict.fromkeys(label for a in audiences for label in a.group_labels)),
        tuple(dict.fromkeys(label for a in audiences for label in a.unknown_group_labels)),
        is_whole_school,
    )


def _selects_child(clause: Clause, match: PhraseMatch) -> bool:
    text = clause.text
    if clause.kind == "signature" or len(text) == 1:
        return False
    if _OTHER_PERSON_PREFIXES.match_before(text, match.start):
        return False
    if _OTHER_PERSON_SUFFIXES.match_at(text, match.end) or text.get_word(match.end) in _VENUE_NOUNS:
        return False
    if _AMBIGUOUS_NAMES.isdisjoint(
        (text.words[match.start], remove_plural(text.words[match.start]))
    ):
        return True
    return bool(
        _NAME_PREFIXES.match_before(text, match.start) or _NAME_SUFFIXES.match_at(text, match.end)
    )
