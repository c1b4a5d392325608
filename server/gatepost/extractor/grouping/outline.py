"""The page structure around a statement: its line, section heading and document title."""

from collections import Counter, defaultdict
from itertools import chain

from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT
from gatepost.extractor.naming.features import describe_name
from gatepost.extractor.naming.model import Name
from gatepost.extractor.roles.layouts import Layout
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.segmentation.layout import get_label

_MAX_TITLE_COUNT = 12


class Outline:
    def __init__(
        self, statements: list[Statement], layout: Layout, family_labels: frozenset[str]
    ) -> None:
        self.family_labels = family_labels
        self.statements = statements
        self._headings: dict[int, Statement] = {}
        self._name_features: dict[Name, list[str]] = {}
        self._lines: dict[int, list[Statement]] = defaultdict(list)
        self._statements_by_clause = {statement.clause: statement for statement in statements}
        for statement in statements:
            clause = statement.clause
            self._lines[clause.line_index].append(statement)
            if clause.section_index not in self._headings and get_label(clause):
                self._headings[clause.section_index] = statement
        self._stem_counts = Counter(chain.from_iterable({s.stems for s in statements}))
        event_dates = [(s, date.dates[0]) for s in statements if (date := s.get_date("event"))]
        self.event_count = len({date for _, date in event_dates})
        self.dates_by_line = {s.clause.line_index: date for s, date in reversed(event_dates)}
        self.titles = _find_titles(statements)
        self.layout = layout
        self.is_newsletter = layout == "newsletter"
        salutations = [s for s in statements if s.clause.kind == "salutation"][:2]
        self.salutation_position = salutations[0].position if salutations else -1
        # The statements that say whom the whole document addresses.
        self.openings = [*self.titles, *salutations]

    def count_mentions(self, name: Name) -> int:
        """Return the number of statements that contain the most repeated word of `name`."""
        return max(self._stem_counts[stem] for stem in name.modifiers or [name.head])

    def describe_name(self, name: Name, source: Statement) -> list[str]:
        """Return the features of `name`, which every nearby draft needs."""
        if name not in self._name_features:
            self._name_features[name] = describe_name(name, source.clause.text)
        return self._name_features[name]

    def get_earlier_in_line(self, statement: Statement) -> list[Statement]:
        """Return the statements before `statement` in its paragraph, nearest first."""
        line = self._lines[statement.clause.line_index]
        index = statement.position - line[0].position
        return line[max(0, index - MAX_SEARCH_COUNT) : index][::-1]

    def get_heading(self, statement: Statement) -> Statement | None:
        return self._headings.get(statement.clause.section_index)

    def get_list_introduction(self, statement: Statement) -> Statement | None:
        introduction = statement.clause.list_introduction
        return self._statements_by_clause[introduction] if introduction else None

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
        if statement.clause.is_row and statement.get_date("event") and len(titles) > 1:
            started_messages.add(clause.message)
    return titles[:_MAX_TITLE_COUNT]
