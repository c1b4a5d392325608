"""The page structure around a statement: its line, section heading and document title."""

from collections import Counter, defaultdict

from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.segmentation.layout import get_label
from gatepost.extractor.vocabulary.phrases import load_phrases

_MAX_TITLE_COUNT = 12
_MIN_NEWSLETTER_TOPIC_COUNT = 3
_NEWSLETTER_CUES = load_phrases("layout", "newsletter_cues")


class Outline:
    def __init__(self, statements: list[Statement]) -> None:
        self.statements = statements
        self._headings: dict[int, Statement] = {}
        self._lines: dict[int, list[Statement]] = defaultdict(list)
        self._statements_by_clause = {statement.clause: statement for statement in statements}
        for statement in statements:
            clause = statement.clause
            self._lines[clause.line_index].append(statement)
            if clause.section_index not in self._headings and get_label(clause):
                self._headings[clause.section_index] = statement
        # The number of names in which each word stem occurs.
        self.stem_counts = Counter(
            stem
            for statement in statements
            for stem in {stem for name in statement.names for stem in (name.head, *name.modifiers)}
        )
        self.titles = _find_titles(statements)
        self.is_newsletter = _count_topics(statements) >= _MIN_NEWSLETTER_TOPIC_COUNT or any(
            _NEWSLETTER_CUES.search(title.clause.text) for title in self.titles
        )

    def get_heading(self, statement: Statement) -> Statement | None:
        return self._headings.get(statement.clause.section_index)

    def has_topic_heading(self, statement: Statement) -> bool:
        heading = self.get_heading(statement)
        return heading is not None and bool(heading.names) and heading not in self.titles

    def get_list_introduction(self, statement: Statement) -> Statement | None:
        introduction = statement.clause.list_introduction
        return self._statements_by_clause[introduction] if introduction else None

    def get_line(self, statement: Statement) -> list[Statement]:
        """Return the statements near `statement` in its paragraph, itself included."""
        line = self._lines[statement.clause.line_index]
        index = statement.position - line[0].position
        return line[max(0, index - MAX_SEARCH_COUNT) : index + MAX_SEARCH_COUNT]

    def get_preceding(self, statement: Statement) -> list[Statement]:
        """Return the statements before `statement`, nearest first."""
        return self.statements[max(0, statement.position - MAX_SEARCH_COUNT) : statement.position][
            ::-1
        ]

    def get_neighbours(self, statement: Statement) -> list[Statement]:
        start = statement.position + 1
        return self.get_preceding(statement) + self.statements[start : start + MAX_SEARCH_COUNT]


def is_same_line(first: Statement, second: Statement) -> bool:
    return first.clause.line_index == second.clause.line_index


def is_same_section(first: Statement, second: Statement) -> bool:
    return first.clause.section_index == second.clause.section_index


def is_row(statement: Statement) -> bool:
    """Return whether `statement` is laid out as an entry in a list of dates."""
    clause = statement.clause
    if not clause.is_line_start or "<date>" not in clause.text.word_set:
        return False
    return clause.kind == "fragment" or clause.line.is_bullet or clause.text.words[0] == "<date>"


def _find_titles(statements: list[Statement]) -> list[Statement]:
    """Return the lines above each message's first sentence, and any line in large type."""
    titles: list[Statement] = []
    started_messages = set()
    for statement in statements:
        clause = statement.clause
        is_large = clause.line.relative_font_size > 1.5
        if (clause.kind == "prose" or clause.terminator == ".") and not clause.line.is_heading:
            started_messages.add(clause.message)
        elif is_large or not (clause.message in started_messages or clause.message.is_chat):
            titles.append(statement)
        if is_row(statement) and statement.get_date("event") and len(titles) > 1:
            started_messages.add(clause.message)
    return titles[:_MAX_TITLE_COUNT]


def _count_topics(statements: list[Statement]) -> int:
    """Count the differently named events, or the headed sections if two of them have dates."""
    heads_by_date = {
        date.dates[0]: (name.head, name.modifiers)
        for statement in statements
        if (name := statement.event_name) and (date := statement.get_date("event"))
        if not name.is_generic
    }
    event_count = len(set(heads_by_date.values()))
    prose = [statement for statement in statements if statement.clause.kind == "prose"]
    section_count = len({statement.clause.section_index for statement in prose})
    dated_sections = {
        date.dates[0]: s.clause.section_index for s in prose if (date := s.get_date("event"))
    }
    has_topic_sections = event_count >= 2 or len(set(dated_sections.values())) >= 2
    return max(event_count, section_count if has_topic_sections else 0)
