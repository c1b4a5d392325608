"""Runs the segmentation steps in order."""

from gatepost.extractor.interface import ExtractionRequest
from gatepost.extractor.locales import Locale
from gatepost.extractor.segmentation.clauses import split_clauses
from gatepost.extractor.segmentation.datelines import apply_dateline
from gatepost.extractor.segmentation.layout import classify_clauses, number_sections
from gatepost.extractor.segmentation.lines import unwrap_lines
from gatepost.extractor.segmentation.messages import split_messages
from gatepost.extractor.segmentation.model import Clause, Message
from gatepost.extractor.segmentation.month_headings import add_heading_months
from gatepost.extractor.segmentation.records import join_records
from gatepost.extractor.segmentation.sentences import split_sentences
from gatepost.extractor.segmentation.superseded import remove_superseded_text
from gatepost.extractor.segmentation.tables import join_headed_cells, label_table_cells
from gatepost.extractor.spans.scanner import scan_tokens


def segment_document(request: ExtractionRequest, locale: Locale) -> list[Clause]:
    clauses: list[Clause] = []
    for message in split_messages(request, locale):
        first_line_index = clauses[-1].line_index + 1 if clauses else 0
        message_clauses = _split_message(message, first_line_index, locale)
        classify_clauses(message_clauses)
        apply_dateline(message_clauses)
        clauses += message_clauses
    number_sections(clauses)
    return clauses


def _split_message(message: Message, first_line_index: int, locale: Locale) -> list[Clause]:
    clauses: list[Clause] = []
    lines = unwrap_lines(label_table_cells(join_headed_cells(add_heading_months(message.lines))))
    scanned_lines = join_records([(line, scan_tokens(line.text, locale)) for line in lines], locale)
    for line_index, (line, tokens) in enumerate(scanned_lines, first_line_index):
        is_line_start = True
        for sentence, terminator in split_sentences(line.text, tokens):
            current_text = remove_superseded_text(sentence)
            for text in split_clauses(current_text):
                clause = Clause(
                    text, current_text, message, line, line_index, is_line_start, terminator
                )
                clause.replaces_value = current_text is not sentence
                clauses.append(clause)
                is_line_start = False
    return clauses
