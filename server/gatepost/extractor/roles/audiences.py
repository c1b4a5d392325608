"""Finds the year groups, classes, children and schools that a clause addresses."""

from functools import lru_cache

from gatepost.extractor.interface import ExtractionRequest
from gatepost.extractor.locales import Locale
from gatepost.extractor.roles.model import AudienceMention, AudiencePart
from gatepost.extractor.segmentation.model import Clause
from gatepost.extractor.segmentation.normalization import normalize_text
from gatepost.extractor.spans.model import GroupSpan
from gatepost.extractor.spans.scanner import scan_line
from gatepost.extractor.tokens import Token, TokenSequence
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
_SCHOOL_WORDS = load_words("school_words", "audiences")
_SCHOOL_TYPES = load_words("school_types", "audiences")
_SCHOOL_NAME_PREFIXES = ("st", "saint", "the", "our", "scoil", "ysgol")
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
        self._locale = locale
        self._year_groups = {normalize_year_group(label) for label in request.group_labels}
        self.family_labels = frozenset(
            filter(None, (*self._year_groups, *request.group_labels, *request.child_names))
        )
        self._uses_years = bool(self._year_groups) and self._year_groups <= set(YEAR_SEQUENCE)
        self._children = {name: self._get_stems(name)[:1] for name in request.child_names}
        self._labels = {
            label: [stem for stem in self._get_stems(label) if stem != _get_stem("class")]
            for label in request.group_labels
            if normalize_year_group(label) is None
        }
        self._schools = {name: self._get_school_stems(name) for name in request.school_names}
        own_stems = {stem for stems in self._labels.values() for stem in stems}
        self._other_sections = sorted(_SECTIONS - own_stems) if _SECTIONS & own_stems else []
        self._other_classes = _CLASS_NAMES - own_stems

    def find_parts(self, clause: Clause) -> list[AudiencePart]:
        """Return each year group, class, child and "whole school" in `clause`, in order."""
        text = clause.text
        parts = self._find_year_groups(text) if "<group>" in text.word_set else []
        for name, stems in self._children.items():
            for match in _find_stems(text, stems):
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
            for match in _find_stems(text, stems)
        ]
        matches += [
            (AudienceMention(unknown_group_labels=(label,)), match)
            for label, match in self._find_unknown_groups(text)
        ]
        whole_school = _WHOLE_SCHOOL.search(text)
        # "All classes in KS2" restricts the phrase; "Year 6 invite every class" does not.
        if whole_school and "<group>" not in text.words[whole_school.end :][:4]:
            matches.append((AudienceMention(is_whole_school=True), whole_school))
        parts += [AudiencePart(audience, *match, "addressed") for audience, match in matches]
        return sorted(parts, key=lambda part: part.start)

    def find_schools(self, text: TokenSequence) -> tuple[str, ...]:
        """Return the schools with the longest match. A name may omit its later words."""
        lengths = {}
        for name in self._schools:
            if match := self._find_school(text, name):
                lengths[name] = match.end - match.start
        if not lengths:
            return ()
        return tuple(name for name, length in lengths.items() if length == max(lengths.values()))

    def mask_school_name(self, text: TokenSequence, school_name: str) -> TokenSequence:
        """Replace the name with "<school>", so that "Laurel Run" is not read as an event."""
        match = self._find_school(text, school_name)
        if match is None:
            return text
        start, end = match
        while text.get_word(end) in _SCHOOL_TYPES:
            end += 1
        if end - start == 1 and text.get_word(end).isalpha():
            return text
        start -= text.get_word(start - 1) in _SCHOOL_NAME_PREFIXES
        token = Token("<school>", text.tokens[start].start_offset, text.tokens[end - 1].end_offset)
        return TokenSequence(text.line_text, [*text.tokens[:start], token, *text.tokens[end:]])

    def find_sender_schools(self, sender: str) -> tuple[str, ...]:
        """Also match a name inside a domain, such as "office@oakfieldprimary.example.org"."""
        letters = "".join(filter(str.isalpha, sender.lower()))
        return self.find_schools(scan_line(sender, self._locale)) or tuple(
            name
            for name, stems in self._schools.items()
            if stems and len(stems[0]) > 4 and stems[0] in letters
        )

    def _find_unknown_groups(self, text: TokenSequence) -> list[tuple[str, PhraseMatch]]:
        groups = [
            (f"{stem.title()}s", match)
            for stem in self._other_sections
            for match in _find_stems(text, [stem])
        ]
        for index, word in enumerate(text.words if "class" in text.word_set else []):
            if text.get_word(index + 1) == "class" and _get_stem(word) in self._other_classes:
                groups.append((word.title(), PhraseMatch(index, index + 1)))
        return groups

    def _find_school(self, text: TokenSequence, school_name: str) -> PhraseMatch | None:
        stems = self._schools[school_name]
        longest_match = None
        for stem_count in range(1, len(stems) + 1):
            if not (matches := _find_stems(text, stems[:stem_count])):
                break
            longest_match = matches[0]
        return longest_match

    def _get_stems(self, name: str) -> list[str]:
        return list(_scan_stems(name, self._locale))

    def _get_school_stems(self, name: str) -> list[str]:
        stems = self._get_stems(name)
        while len(stems) > 1 and stems[0] in _SCHOOL_NAME_PREFIXES:
            stems = stems[1:]
        return [] if _SCHOOL_WORDS.issuperset(stems) else stems

    def _find_year_groups(self, text: TokenSequence) -> list[AudiencePart]:
        parts = []
        for index, span in text.iterate_spans(GroupSpan):
            labels = tuple(map(self._translate_year_group, span.year_groups))
            if self._uses_years and len(labels) == 1 and labels[0] in SCOTTISH_SEQUENCE:
                continue  # A room or a lesson period, such as "S1" or "P4".
            part = AudiencePart(AudienceMention(labels), index, index + 1, "addressed")
            if _EXCLUSION_PREFIXES.match_before(text, index):
                others = tuple(label for label in ALL_YEAR_GROUPS if label not in labels)
                part = part._replace(audience=AudienceMention(others), cue="excluded")
            elif _MENTION_PREFIXES.match_before(text, index) or _MENTION_SUFFIXES.match_at(
                text, index + 1
            ):
                part = part._replace(cue="mentioned")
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


@lru_cache(maxsize=4096)
def _scan_stems(name: str, locale: Locale) -> tuple[str, ...]:
    text = scan_line(normalize_text(name), locale)
    return tuple(stem for index in range(len(text)) if (stem := _get_token_stem(text, index)))


def _get_stem(word: str) -> str:
    return word.removesuffix("s").removesuffix("'")


def _get_token_stem(text: TokenSequence, index: int) -> str:
    is_span = text.tokens[index].span is not None
    return _get_stem(text.get_text(index, index + 1).lower() if is_span else text.words[index])


def _find_stems(text: TokenSequence, stems: list[str]) -> list[PhraseMatch]:
    """Return each occurrence of `stems`, ignoring plural and possessive endings."""
    searched_text = text.get_text().lower() if "<group>" in text.word_set else ""
    if not stems or (stems[0] not in text.joined_words and stems[0] not in searched_text):
        return []
    indexes = [index for index, word in enumerate(text.words) if word != "'s"]
    text_stems = [_get_token_stem(text, index) for index in indexes]
    return [
        PhraseMatch(indexes[start], indexes[start + len(stems) - 1] + 1)
        for start, stem in enumerate(text_stems)
        if stem == stems[0] and text_stems[start : start + len(stems)] == stems
    ]


def _selects_child(clause: Clause, match: PhraseMatch) -> bool:
    text = clause.text
    if clause.kind == "signature" or len(text) == 1:
        return False
    if _OTHER_PERSON_PREFIXES.match_before(text, match.start):
        return False
    if _OTHER_PERSON_SUFFIXES.match_at(text, match.end) or text.get_word(match.end) in _VENUE_NOUNS:
        return False
    if _AMBIGUOUS_NAMES.isdisjoint((text.words[match.start], _get_stem(text.words[match.start]))):
        return True
    return bool(
        _NAME_PREFIXES.match_before(text, match.start) or _NAME_SUFFIXES.match_at(text, match.end)
    )
