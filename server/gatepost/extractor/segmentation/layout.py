"""Classifies clauses by their function on the page, and numbers the sections."""

from gatepost.extractor.segmentation.model import Clause, ClauseKind
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import load_phrases, load_words

_MAX_HEADING_LENGTH = 14
_MAX_LABEL_LENGTH = 6
_MAX_LIST_ENTRY_LENGTH = 12
_MAX_SIGNATURE_LINE_COUNT = 4
_MIN_SENTENCE_WORD_COUNT = 9
_DETERMINERS = load_words("determiners")
_SENTENCE_MARKERS = load_words("sentence_markers")
_PRONOUNS = frozenset(("i", "we", "you", "it", "us", "thank", "thanks"))
_SALUTATIONS = load_phrases("layout", "salutations")
_SIGN_OFFS = load_phrases("layout", "sign_offs")
_KIT_HEADINGS = load_phrases("layout", "kit_headings")
_FOOTERS = load_phrases("layout", "footers")
_SLIP_OPENINGS = load_phrases("layout", "slip_openings")
_FIELD_LABELS = load_phrases("layout", "field_labels")


def classify_clauses(clauses: list[Clause]) -> None:
    """Set `kind` and `list_introduction` on the `clauses` of one message."""
    for index, clause in enumerate(clauses):
        is_line_end = index + 1 == len(clauses) or clauses[index + 1].is_line_start
        clause.kind = _get_kind(clause, is_whole_line=clause.is_line_start and is_line_end)
    _mark_lists(clauses)
    _mark_closing_text(clauses)
    _mark_final_names(clauses)


def number_sections(clauses: list[Clause]) -> None:
    """Start a section at each heading or label that names a topic rather than a field."""
    section_index = 0
    for clause in clauses:
        label = get_label(clause)
        if label and not _FIELD_LABELS.match_at(label, 0):
            section_index += 1
        clause.section_index = section_index


def get_label(clause: Clause) -> TokenSequence | None:
    """Return the text of a heading, or the run-in heading of "Welly Walk - our walk is on..."."""
    if clause.kind == "heading":
        return clause.text
    if not clause.is_line_start or clause.kind not in ("prose", "fragment"):
        return None
    for index, word in enumerate(clause.text.words[: _MAX_LABEL_LENGTH + 1]):
        if word in _SENTENCE_MARKERS or word in ("<date>", "<time>"):
            break
        if word in ("-", ":") and any(map(str.isalpha, clause.text.words[:index])):
            is_price = clause.text.words[index + 1 :] == ["<money>"]
            return None if is_price else clause.text.get_slice(0, index)
    return None


def _get_kind(clause: Clause, is_whole_line: bool) -> ClauseKind:
    text = clause.text
    if _is_footer(text):
        return "footer"
    has_details = not text.word_set.isdisjoint(("<date>", "<time>", "<money>", "<link>", "<phone>"))
    has_verb = not _SENTENCE_MARKERS.isdisjoint(text.word_set)
    is_short = len(text) <= _MAX_LABEL_LENGTH or text.words[0] == "dear"
    is_sign_off = is_whole_line and is_short and _SIGN_OFFS.match_at(text, 0) and not has_details
    if is_sign_off:
        return "fragment"
    if (
        is_short
        and _SALUTATIONS.match_at(text, 0)
        and not (has_verb or (has_details and text.words[-1] != ","))
    ):
        return "salutation"
    has_words = any(map(str.isalpha, text.words)) or text.words == ["<group>"]
    if clause.line.is_heading and has_words and len(text) <= _MAX_HEADING_LENGTH:
        return "heading"
    is_title = is_whole_line and clause.terminator != "." and not clause.line.is_bullet
    is_title = is_title and not clause.message.is_chat
    # "Wear What You Love Day" has a pronoun and is still a heading.
    has_only_pronouns = _PRONOUNS.issuperset(_SENTENCE_MARKERS & text.word_set)
    is_pronoun_title = is_title and is_short and has_only_pronouns and not has_details
    if (has_verb and not is_pronoun_title) or _reads_as_sentence(clause):
        return "prose"
    is_run_in = clause.is_line_start and not is_whole_line and clause.terminator == "."
    if is_run_in and is_short and has_words and not (has_details or clause.message.is_chat):
        return "heading" if clause.line_index > 1 and ":" not in text.word_set else "fragment"
    is_field = ":" in text.words[:-1] and _FIELD_LABELS.match_at(text, 0)
    if is_title and has_words and len(text) <= _MAX_HEADING_LENGTH:
        return "fragment" if has_details or is_field else "heading"
    return "fragment"


def _is_footer(text: TokenSequence) -> bool:
    """A footer is never read, so a clause with a date must open like one."""
    if "<date>" in text.word_set:
        return _FOOTERS.search(text, 0, _MAX_LABEL_LENGTH) is not None
    is_letterhead = "<phone>" in text.word_set and {"<postcode>", "<email>"} & text.word_set
    return bool(is_letterhead or _FOOTERS.search(text))


def _reads_as_sentence(clause: Clause) -> bool:
    """Recognise a sentence that has no auxiliary or pronoun: "Our team came second of nine."."""
    words = clause.sentence.words
    if not clause.terminator or not {"-", ":", "<cell>"}.isdisjoint(words[:3]):
        return False
    word_count = sum(map(str.isalpha, words))
    return word_count >= _MIN_SENTENCE_WORD_COUNT or (word_count > 3 and words[0] in _DETERMINERS)


def _mark_lists(clauses: list[Clause]) -> None:
    introduction: Clause | None = None
    previous: Clause | None = None
    for clause in clauses:
        if previous and clause.is_line_start:
            starts_bullets = clause.line.is_bullet and not previous.line.is_bullet
            is_entry = clause.kind != "prose" and len(clause.text) <= _MAX_LIST_ENTRY_LENGTH
            if _introduces_list(previous) or starts_bullets:
                introduction = previous
            elif not clause.line.is_bullet and (previous.line.is_bullet or not is_entry):
                introduction = None
        if clause.line.is_heading or _SIGN_OFFS.match_at(clause.text, 0):
            introduction = None
        clause.list_introduction = introduction
        if introduction and clause.kind == "heading" and clause.text.words[-1] != ":":
            clause.kind = "fragment"
        previous = clause


def _introduces_list(clause: Clause) -> bool:
    is_kit_heading = clause.kind == "heading" and _KIT_HEADINGS.search(clause.text)
    return clause.text.words[-1] in (":", "-", ";") or bool(is_kit_heading)


def _mark_closing_text(clauses: list[Clause]) -> None:
    sign_off_line_index: int | None = None
    is_in_slip = False
    for index, clause in enumerate(clauses):
        is_in_slip = is_in_slip or (index > 2 and bool(_SLIP_OPENINGS.match_at(clause.text, 0)))
        is_closing_line = clause.kind == "heading" and clause.text.words[-1] == "," and index > 4
        if (
            index > 1
            and clause.kind != "prose"
            and (is_closing_line or _SIGN_OFFS.match_at(clause.text, 0))
        ):
            sign_off_line_index = clause.line_index
        elif (
            clause.kind == "prose"
            or clause.line.is_bullet
            or ("<date>" in clause.text.word_set and len(clause.text) > 1)
        ):
            sign_off_line_index = None
        if is_in_slip:
            clause.kind = "slip"
        elif (
            sign_off_line_index is not None
            and clause.line_index - sign_off_line_index <= _MAX_SIGNATURE_LINE_COUNT
            and clause.text.word_set.isdisjoint(("<link>", "<money>"))
            and not (clause.line.is_heading or clause.line.is_bullet)
            and not _FIELD_LABELS.match_at(clause.text, 0)
        ):
            clause.kind = "signature"


def _mark_final_names(clauses: list[Clause]) -> None:
    """Headings that end a letter head nothing: they are its sender's name and role."""
    if not any(clause.kind == "salutation" for clause in clauses):
        return
    for clause in clauses[: -_MAX_SIGNATURE_LINE_COUNT - 1 : -1]:
        if clause.kind == "heading":
            clause.kind = "signature"
        elif clause.kind not in ("signature", "footer"):
            break
