"""Finds the family's schools in a clause or a sender."""

from gatepost.extractor.interface import ExtractionRequest
from gatepost.extractor.locales import Locale
from gatepost.extractor.roles.proper_names import find_stems, list_trigger_words, scan_stems
from gatepost.extractor.spans.scanner import scan_line
from gatepost.extractor.tokens import Token, TokenSequence
from gatepost.extractor.vocabulary.phrases import PhraseMatch, load_words

_SCHOOL_WORDS = load_words("school_words", "audiences")
_SCHOOL_TYPES = load_words("school_types", "audiences")
_SCHOOL_NAME_PREFIXES = ("st", "saint", "the", "our", "scoil", "ysgol")


class SchoolMatcher:
    def __init__(self, request: ExtractionRequest, locale: Locale) -> None:
        self._locale = locale
        self._schools = {name: self._get_school_stems(name) for name in request.school_names}
        self._trigger_words = list_trigger_words(
            stems[0] for stems in self._schools.values() if stems
        )

    def find_schools(self, text: TokenSequence) -> tuple[str, ...]:
        """Return the schools with the longest match. A name may omit its later words."""
        if self._trigger_words.isdisjoint(text.word_set):
            return ()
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

    def _find_school(self, text: TokenSequence, school_name: str) -> PhraseMatch | None:
        stems = self._schools[school_name]
        longest_match = None
        for stem_count in range(1, len(stems) + 1):
            if not (matches := find_stems(text, stems[:stem_count])):
                break
            longest_match = matches[0]
        return longest_match

    def _get_school_stems(self, name: str) -> list[str]:
        stems = list(scan_stems(name, self._locale))
        while len(stems) > 1 and stems[0] in _SCHOOL_NAME_PREFIXES:
            stems = stems[1:]
        return [] if _SCHOOL_WORDS.issuperset(stems) else stems
