"""The full brief: every topic, one line per item or task, with nothing shortened."""

from uuid import UUID

from gatepost.briefs.composition.changes import describe_changes
from gatepost.briefs.composition.item_phrases import describe_dates, describe_uncertainty
from gatepost.briefs.composition.outline import ChildDay, Outline, get_confirmed_child_ids
from gatepost.briefs.composition.statements import (
    describe_closure,
    describe_due_date,
    describe_unresolved_sources,
)
from gatepost.briefs.composition.task_groups import TaskGroup
from gatepost.briefs.content import BriefLine, BriefSection, SectionKind
from gatepost.briefs.wording import capitalize_first, format_day, format_time
from gatepost.money import format_money
from gatepost.today.agenda import Occurrence
from gatepost.today.records import AgendaItem


def compose_sections(outline: Outline) -> list[BriefSection]:
    agenda = outline.agenda
    bring_heading = "To bring" if agenda.date == outline.today else "Get ready tonight"
    closure_lines = [
        _create_item_line(item.id, describe_closure(outline, item)) for item in outline.closures
    ]
    bring_lines = [_create_bring_line(outline, group) for group in outline.bring_groups]
    due_lines = [_create_due_line(outline, group) for group in outline.due_groups]
    new_lines = [_create_dated_line(outline, item, item.title) for item in outline.new_items]
    news_lines = [_create_line(news.text, f"/sources/{news.source_id}") for news in agenda.news]
    upcoming_lines = [_create_upcoming_line(outline, entry) for entry in agenda.coming_up]
    sections = [
        _create_section("closures", "School closed", closure_lines),
        _create_section("changes", "What changed", _list_change_lines(outline)),
        *(_create_day_section(outline, child_day) for child_day in outline.child_days),
        _create_section("bring", bring_heading, bring_lines),
        _create_section("due", "Forms and payments", due_lines),
        _create_section("review", "Needs a look", _list_review_lines(outline)),
        _create_section("new", "New since your last brief", new_lines),
        _create_section("news", "Also from school", news_lines),
        _create_section("coming_up", "Coming up", upcoming_lines),
    ]
    return [section for section in sections if section["lines"]]


def _create_section(kind: SectionKind, heading: str, lines: list[BriefLine]) -> BriefSection:
    return BriefSection(kind=kind, heading=heading, child_colour=None, lines=lines)


def _create_day_section(outline: Outline, child_day: ChildDay) -> BriefSection:
    children = child_day.children
    names = outline.format_child_names(child_day.child_ids)
    return BriefSection(
        kind="day",
        heading=capitalize_first(names or "also on"),
        child_colour=children[0].colour if len(children) == 1 else None,
        lines=[
            _create_item_line(item.id, item.title, *_list_details(item)) for item in child_day.items
        ],
    )


def _list_change_lines(outline: Outline) -> list[BriefLine]:
    return [
        _create_item_line(item.id, statement, _format_item_children(outline, item))
        for item in outline.changed_items
        for statement in describe_changes(item, outline.today)
    ]


def _list_review_lines(outline: Outline) -> list[BriefLine]:
    lines = [
        _create_dated_line(outline, item, f"{describe_uncertainty(item)}: {item.title}")
        for item in outline.uncertain_items
    ]
    if source_count := outline.unresolved_source_count:
        lines.append(
            _create_line(capitalize_first(describe_unresolved_sources(source_count)), "/inbox")
        )
    return lines


def _create_bring_line(outline: Outline, group: TaskGroup) -> BriefLine:
    return _create_item_line(
        group.item_id,
        capitalize_first(group.describe_actions()),
        format_day(group.due_date, outline.today) if group.due_date else None,
        outline.format_sibling_names(group.child_ids),
        group.item_title,
    )


def _create_due_line(outline: Outline, group: TaskGroup) -> BriefLine:
    line = _create_item_line(
        group.item_id,
        capitalize_first(group.describe_actions_with_item()),
        describe_due_date(outline, group),
        outline.format_sibling_names(group.child_ids),
    )
    line["action_url"] = group.action_url
    return line


def _create_dated_line(outline: Outline, item: AgendaItem, text: str) -> BriefLine:
    dates = describe_dates(item, outline.today).removeprefix("on ")
    children = _format_item_children(outline, item)
    return _create_item_line(item.id, text, dates, *_list_details(item), children)


def _create_upcoming_line(outline: Outline, occurrence: Occurrence) -> BriefLine:
    item = occurrence.item
    day = format_day(occurrence.date, outline.today)
    return _create_item_line(
        item.id,
        item.title if item.status == "scheduled" else f"{item.title} ({item.status})",
        day if item.date else f"by {day}",
        _format_time_range(item),
        _format_item_children(outline, item),
        describe_uncertainty(item) if item.is_uncertain else None,
    )


def _create_item_line(item_id: UUID, text: str, *details: str | None) -> BriefLine:
    detail = capitalize_first(" · ".join(filter(None, details)))
    return _create_line(text, f"/items/{item_id}", detail or None)


def _create_line(text: str, route: str, detail: str | None = None) -> BriefLine:
    return BriefLine(text=text, detail=detail, route=route, action_url=None)


def _format_item_children(outline: Outline, item: AgendaItem) -> str:
    return outline.format_sibling_names(get_confirmed_child_ids(item))


def _list_details(item: AgendaItem) -> list[str | None]:
    cost = format_money(item.cost_minor, item.currency) if item.cost_minor else None
    location = None if item.location and item.location in item.title else item.location
    return [_format_time_range(item), location, cost]


def _format_time_range(item: AgendaItem) -> str | None:
    if item.start_time is None:
        return f"until {format_time(item.end_time)}" if item.end_time else None
    start = format_time(item.start_time)
    return f"{start}–{format_time(item.end_time)}" if item.end_time else start
