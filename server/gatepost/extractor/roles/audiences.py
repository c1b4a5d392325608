"""Finds the year groups, classes, children and schools that a clause addresses."""

from itertools import pairwise

from gatepost.extractor.interface import ExtractionRequest
from gatepost.extractor.locales import Locale
from gatepost.extractor.roles.model import AudienceMention
from gatepost.extractor.segmentation.model import Clause
from gatepost.extractor.segmentation.normalization import normalize_text
from gatepost.extractor.spans.model import GroupSpan
from gatepost.extractor.spans.scanner import scan_line
from gatepost.extractor.tokens import Token, TokenSequence
from gatepost.extractor.vocabulary.phrases import PhraseMatch, load_phrases, load_words
from gatepost.extractor.year_groups import ALL_YEAR_GROUPS, normalize_year_group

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
        self._children = {name: self._get_stems(name)[:1] for name in request.child_names}
        self._labels = {
            label: [stem for stem in self._get_stems(label) if stem != _get_stem("class")]
            for label in request.group_labels
            if normalize_year_group(label) is None
        }
        self._schools = {name: self._get_school_stems(name) for name in request.school_names}
        own_sections = _SECTIONS & {stem for stems in self._labels.values() for stem in stems}
        self._other_sections = sorted(_SECTIONS - own_sections) if own_sections else []

    def find_audience(self, clause: Clause) -> AudienceMention:
        text = clause.text
        whole_school = _WHOLE_SCHOOL.search(text)
        # "All classes in KS2" restricts the phrase; "Year 6 invite every class" does not.
        group_words = text.words[whole_school.end :][:4] if whole_school else text.word_set
        return AudienceMention(
            year_groups=self._find_year_groups(text) if "<group>" in group_words else (),
            child_names=tuple(
                name
                for name, stems in self._children.items()
                if any(_selects_child(clause, match) for match in _find_stems(text, stems))
            ),
            group_labels=tuple(
                label for label, stems in self._labels.items() if _find_stems(text, stems)
            ),
            unknown_group_labels=self._find_unknown_groups(text),
            is_whole_school=bool(whole_school),
        )

    def find_schools(self, text: TokenSequence) -> tuple[str, ...]:
        """Return the schools with the longest match. A name may omit its later words."""
        matches = {name: self._find_school(text, name) for name in self._schools}
        lengths = {name: match.end - match.start for name, match in matches.items() if match}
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

    def _find_unknown_groups(self, text: TokenSequence) -> tuple[str, ...]:
        labels = [f"{stem.title()}s" for stem in self._other_sections if _find_stems(text, [stem])]
        own_stems = {stem for stems in self._labels.values() for stem in stems}
        for word, next_word in pairwise(text.words if "class" in text.word_set else []):
            if next_word == "class" and _get_stem(word) in _CLASS_NAMES - own_stems:
                labels.append(word.title())
        return tuple(labels)

    def _find_school(self, text: TokenSequence, school_name: str) -> PhraseMatch | None:
        stems = self._schools[school_name]
        longest_match = None
        for stem_count in range(1, len(stems) + 1):
            if not (matches := _find_stems(text, stems[:stem_count])):
                break
            longest_match = matches[0]
        return longest_match

    def _get_stems(self, name: str) -> list[str]:
        text = scan_line(normalize_text(name), self._locale)
        return [stem for index in range(len(text)) if (stem := _get_token_stem(text, index))]

    def _get_school_stems(self, name: str) -> list[str]:
        stems = self._get_stems(name)
        while len(stems) > 1 and stems[0] in _SCHOOL_NAME_PREFIXES:
            stems = stems[1:]
        return [] if _SCHOOL_WORDS.issuperset(stems) else stems

    def _find_year_groups(self, text: TokenSequence) -> tuple[str, ...]:
        included: list[str] = []
        excluded: list[str] = []
        for index, span in text.iterate_spans(GroupSpan):
            labels = map(self._translate_year_group, span.year_groups)
            if _EXCLUSION_PREFIXES.match_before(text, index):
                excluded += labels
            elif not (
                _MENTION_PREFIXES.match_before(text, index)
                or _MENTION_SUFFIXES.match_at(text, index + 1)
            ):
                included += labels
        if excluded and not included:
            included = list(ALL_YEAR_GROUPS)
        return tuple(label for label in dict.fromkeys(included) if label not in excluded)

    def _translate_year_group(self, label: str) -> str:
        """Return the family's own label for the same school year, if it uses another."""
        if label in self._year_groups:
            return label
        equivalents = next((group for group in _EQUIVALENT_YEAR_GROUPS if label in group), set())
        return min(equivalents & self._year_groups, default=label)


def _get_stem(word: str) -> str:
    return word.removesuffix("s").removesuffix("'")


def _get_token_stem(text: TokenSequence, index: int) -> str:
    is_span = text.tokens[index].span is not None
    return _get_stem(text.get_text(index, index + 1).lower() if is_span else text.words[index])


def _find_stems(text: TokenSequence, stems: list[str]) -> list[PhraseMatch]:
    """Return each occurrence of `stems`, ignoring plural and possessive endings."""
    if not stems or (stems[0] not in text.joined_words and "<group>" not in text.word_set):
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
    if _OTHER_PERSON_SUFFIXES.match_at(text, match.end):
        return False
    if _AMBIGUOUS_NAMES.isdisjoint((text.words[match.start], _get_stem(text.words[match.start]))):
        return True
    return bool(
        _NAME_PREFIXES.match_before(text, match.start) or _NAME_SUFFIXES.match_at(text, match.end)
    )
