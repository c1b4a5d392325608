"""Rebuilds the rows of a table that was pasted with one cell per line."""

from msgspec.structs import replace

from gatepost.extractor.locales import Locale
from gatepost.extractor.segmentation.model import Line
from gatepost.extractor.spans.compounds import create_text
from gatepost.extractor.spans.scanner import scan_tokens
from gatepost.extractor.tokens import Token
from gatepost.extractor.vocabulary.phrases import load_phrases, load_words

ScannedLine = tuple[Line, list[Token]]

_MAX_CELL_LENGTH = 10
_ROW_LENGTHS = (2, 3, 4, 5)
_CELL_TYPES = ("<date>", "<weekly>", "<time>", "<money>", "<group>")
_SENTENCE_MARKERS = load_words("sentence_markers")
_LIST_TITLES = load_phrases("layout", "generic_headings")
_SIGN_OFFS = load_phrases("layout", "sign_offs")
_SALUTATIONS = load_phrases("layout", "salutations")


def join_records(lines: list[ScannedLine], locale: Locale) -> list[ScannedLine]:
    """Join short lines whose types repeat, such as date, name, date, name."""
    if sum(_may_be_cell(*line) for line in lines) < 2 * min(_ROW_LENGTHS):
        return lines
    cell_types = [_get_cell_type(*line) for line in lines]
    joined_lines: list[ScannedLine] = []
    index = 0
    while index < len(lines):
        row_length, row_count = _measure_table(cell_types, index)
        for _ in range(row_count):
            joined_lines.append(_join_cells(lines[index : index + row_length], locale))
            index += row_length
    return joined_lines


def _may_be_cell(line: Line, tokens: list[Token]) -> bool:
    return 0 < len(tokens) <= _MAX_CELL_LENGTH and not line.is_subject and tokens[-1].word != "."


def _get_cell_type(line: Line, tokens: list[Token]) -> str | None:
    """Return None for a line that cannot be a cell."""
    if not _may_be_cell(line, tokens):
        return None
    text = create_text(line.text, tokens)
    if _SENTENCE_MARKERS & text.word_set or _SIGN_OFFS.match_at(text, 0):
        return None
    if "<date>" not in text.word_set and (_LIST_TITLES.search(text) or text.words[-1] == ":"):
        return None
    word_count = sum(map(str.isalpha, text.words))
    cell_type = next((name for name in _CELL_TYPES if name in text.word_set), "text")
    if (cell_type == "<date>" and word_count > 1) or _SALUTATIONS.match_at(text, 0):
        return None
    return "text" if cell_type == "<group>" and word_count else cell_type


def _measure_table(cell_types: list[str | None], start: int) -> tuple[int, int]:
    """Return the cells per row and the row count of the table at `start`, or (1, 1)."""
    for row_length in _ROW_LENGTHS:
        row = cell_types[start : start + row_length]
        key_count = row.count("<date>") or row.count("<time>")
        # In a diary of dates above their entries, a row does not start at an entry.
        is_in_diary = row[0] != "<date>" and "<date>" in cell_types[max(0, start - 2) : start]
        if None in row or key_count != 1 or len(row) < row_length or is_in_diary:
            continue
        end = start + row_length
        while cell_types[end : end + row_length] == row:
            end += row_length
        row_count = (end - start) // row_length
        # A letterhead with a dateline and a dated title also alternates twice.
        if row_count >= (3 if set(row) == {"text", "<date>"} and start < 3 else 2):
            return row_length, row_count
    return 1, 1


def _join_cells(cells: list[ScannedLine], locale: Locale) -> ScannedLine:
    if len(cells) == 1:
        return cells[0]
    text = "\t".join(line.text.strip("| ") for line, _ in cells)
    return replace(cells[0][0], text=text, is_heading=False), scan_tokens(text, locale)
