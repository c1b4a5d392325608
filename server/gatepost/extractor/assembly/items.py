"""Builds the items of one draft."""

import datetime as dt
from typing import get_args

from msgspec import Struct

from gatepost.extractor.assembly.audiences import create_audience
from gatepost.extractor.assembly.costs import choose_cost
from gatepost.extractor.assembly.deadlines import choose_deadline, find_due_dates
from gatepost.extractor.assembly.links import find_action_url
from gatepost.extractor.assembly.locations import find_location, is_outdoor_event
from gatepost.extractor.assembly.schedules import Schedule, collect_dates, create_schedules
from gatepost.extractor.assembly.statuses import choose_status
from gatepost.extractor.assembly.tasks import create_tasks
from gatepost.extractor.assembly.times import choose_times
from gatepost.extractor.assembly.titles import choose_title, list_alternative_titles
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.locales import Locale
from gatepost.extractor.naming.names import CLOSURE_TITLES
from gatepost.extractor.roles.layouts import Layout
from gatepost.extractor.schema import ExtractedItem, Weekday
from gatepost.extractor.scoring import Scorer
from gatepost.extractor.spans.scanner import scan_line
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import load_phrases

# A yearless date further away than this gets a note.
_DISTANT_FUTURE = dt.timedelta(days=304)
_WEEKDAY_NAMES: tuple[Weekday, ...] = get_args(Weekday)
_CLOSURE_TITLES = load_phrases("events", "closure_titles")
_ADDITION_CUES = load_phrases("changes", "addition_cues")


class ItemBuilder(Struct, frozen=True):
    """Holds what applies to every item of one document."""

    school_names: tuple[str, ...]
    layout: Layout
    scorer: Scorer
    today: dt.date
    locale: Locale

    def create_items(self, draft: Draft) -> list[ExtractedItem]:
        """Return the items of `draft`, without those that ended before `today`."""
        items = [
            self._create_item(draft, schedule) for schedule in create_schedules(draft, self.today)
        ]
        return [
            item
            for item in items
            if item.has_change_wording or _is_pending(item, self.today, self.layout == "note")
        ]

    def _create_item(self, draft: Draft, schedule: Schedule) -> ExtractedItem:
        anchor_clause = draft.anchor.clause
        cost = choose_cost(draft, self.scorer)
        due_dates = find_due_dates(draft, schedule)
        tasks = create_tasks(draft, cost, due_dates, self.scorer)
        title, location = choose_title(draft, tasks), find_location(draft)
        title_text = scan_line(title, self.locale)
        changes = [
            statement.change
            for statement in draft.statements
            if statement.change.is_move or statement.change.is_reinstatement
        ]
        status = choose_status(draft, self.scorer)
        is_multi_day = schedule.end_date is not None and not schedule.weekdays
        start_time, end_time = choose_times(draft, is_multi_day, self.scorer)
        last_statement = next(s for s in reversed(draft.statements) if s.has_details)
        shifts = [change.shift_days for change in changes if change.shift_days]
        return ExtractedItem(
            title=title,
            alternative_titles=list_alternative_titles(draft),
            source_excerpt=anchor_clause.get_excerpt(),
            date=schedule.date,
            end_date=schedule.end_date,
            weekdays=[_WEEKDAY_NAMES[weekday] for weekday in schedule.weekdays],
            excluded_dates=schedule.excluded_dates,
            start_time=start_time,
            end_time=end_time,
            location=location,
            cost_minor=cost.amount_minor if cost else None,
            currency=cost.currency if cost else None,
            deadline=choose_deadline(due_dates, self.today),
            action_url=find_action_url(draft),
            audience=create_audience(
                draft.audience, draft.anchor.school_names or self.school_names
            ),
            requests=tasks,
            status=status,
            is_outdoor=is_outdoor_event(draft, title_text, scan_line(location or "", self.locale)),
            is_closure=_is_closure(draft, title_text),
            has_change_wording=bool(changes)
            or status != "scheduled"
            or anchor_clause.replaces_value,
            previous_date=draft.previous_date or _find_previous_date(draft),
            date_shift_days=shifts[-1] if shifts and schedule.date is None else None,
            is_additional=bool(_ADDITION_CUES.search(anchor_clause.text)) and not changes,
            is_date_uncertain=bool(draft.date and draft.date.is_uncertain),
            notes=_collect_notes(draft, schedule, self.today),
            message_sent_at=last_statement.clause.message.sent_at,
        )


def _is_pending(item: ExtractedItem, today: dt.date, is_note: bool) -> bool:
    """A time alone counts in a short note, which may add to an earlier message."""
    last_date = item.end_date or item.date
    return (
        last_date >= today
        if last_date
        else bool(item.requests or item.deadline or (is_note and item.start_time))
    )


def _find_previous_date(draft: Draft) -> dt.date | None:
    """Skip "on the Thursday" and "not Saturday", which do not say which week is meant."""
    for statement in draft.statements:
        for mention in statement.dates:
            prefix = statement.clause.text.get_word(mention.index - 1)
            is_vague = mention.is_bare_weekday and prefix in ("the", "that", "not", "following")
            if mention.role == "previous" and mention.cued_role != "end" and not is_vague:
                return mention.dates[0]
    return None


def _is_closure(draft: Draft, title_text: TokenSequence) -> bool:
    is_stated = any(name.title.startswith(CLOSURE_TITLES) for name in draft.anchor.names)
    return "early" not in title_text.word_set and (
        is_stated or bool(_CLOSURE_TITLES.search(title_text))
    )


def _collect_notes(draft: Draft, schedule: Schedule, today: dt.date) -> list[str]:
    notes = [
        note
        for statement in draft.statements
        for mention in statement.dates
        if mention.role in ("event", "deadline", "end")
        for note in mention.describe_weekday_mismatches()
    ]
    is_yearless = draft.date is not None and draft.date.span.parts[-1].year is None
    if schedule.date and is_yearless and schedule.date - today > _DISTANT_FUTURE:
        notes.append(f"The message gives no year, so this is shown in {schedule.date.year}.")
    notes += [
        f"Backup date: {date:%a} {date.day} {date:%b}."
        for date in collect_dates(draft, "fallback")[:1]
    ]
    return list(dict.fromkeys(notes))
