from datetime import time, timedelta

import pytest

from gatepost.items.models import ItemChange
from gatepost.today.agenda import load_agenda
from tests.factories import (
    NOW,
    TODAY,
    create_child,
    create_family,
    create_item,
    create_source,
    create_task,
    save_record,
)

DAY = timedelta(days=1)
SINCE = NOW - DAY
LAST_YEAR = NOW - 365 * DAY


@pytest.fixture
def get_agenda(session, family):
    return lambda date=TODAY: load_agenda(session.connection(), family.id, date, SINCE)


def list_titles(occurrences):
    return [occurrence.item.title for occurrence in occurrences]


def create_series(session, family, **columns):
    defaults = {
        "title": "Swimming",
        "date": TODAY - 28 * DAY,
        "weekdays": ["mon"],
        "implied_end_date": TODAY + 120 * DAY,
        "created_at": LAST_YEAR,
    }
    return create_item(session, family, **defaults | columns)


def create_change(session, item, old_value, new_value, **columns):
    defaults = {"family_id": item.family_id, "item_id": item.id, "field": "date", "changed_at": NOW}
    values = {"old_value": str(old_value), "new_value": str(new_value)}
    return save_record(session, ItemChange(**defaults | values | columns))


def test_occurrences_are_sorted_by_time_with_all_day_first(session, family, get_agenda):
    create_item(session, family, title="Assembly", start_time=time(14))
    create_item(session, family, title="Photos")
    create_item(session, family, title="Walk", start_time=time(9))

    assert list_titles(get_agenda().occurrences) == ["Photos", "Walk", "Assembly"]


@pytest.mark.parametrize(("offset", "expected_count"), [(-1, 0), (0, 1), (1, 1), (2, 1), (3, 0)])
def test_multi_day_item_occurs_on_each_day(session, family, get_agenda, offset, expected_count):
    create_item(session, family, end_date=TODAY + 2 * DAY, created_at=LAST_YEAR)

    assert len(get_agenda(TODAY + offset * DAY).occurrences) == expected_count


def test_series_occurs_on_its_weekday(session, family, get_agenda):
    create_series(session, family)

    assert list_titles(get_agenda().occurrences) == ["Swimming"]
    assert get_agenda(TODAY + DAY).occurrences == []


def test_series_skips_an_excluded_date(session, family, get_agenda):
    create_series(session, family, excluded_dates=[TODAY])

    assert get_agenda().occurrences == []


def test_closure_hides_only_the_series_of_its_children(session, family, get_agenda):
    maya = create_child(session, family, school="Oakfield")
    leo = create_child(session, family, name="Leo", school="Hillside")
    create_series(session, family, child_ids=[maya.id], school="Oakfield")
    create_series(session, family, title="PE", child_ids=[leo.id], school="Hillside")
    create_item(
        session, family, title="INSET day", is_closure=True, child_ids=[maya.id], school="Oakfield"
    )

    assert list_titles(get_agenda().occurrences) == ["INSET day", "PE"]


@pytest.mark.parametrize(
    "columns",
    [
        {"end_time": time(10)},
        {"start_time": time(13, 30)},
        {"match_confidence": 0.3},
        {"is_date_uncertain": True},
    ],
    ids=["late start", "early finish", "uncertain child", "uncertain date"],
)
def test_partial_or_uncertain_closure_hides_no_series(session, family, get_agenda, columns):
    child_ids = [create_child(session, family).id]
    create_series(session, family, child_ids=child_ids)
    create_item(session, family, is_closure=True, child_ids=child_ids, **columns)

    assert "Swimming" in list_titles(get_agenda().occurrences)


@pytest.mark.parametrize("status", ["cancelled", "postponed"])
def test_unscheduled_item_is_still_reported_on_its_day(session, family, get_agenda, status):
    create_item(session, family, status=status, is_outdoor=True)

    agenda = get_agenda()

    assert [occurrence.item.status for occurrence in agenda.occurrences] == [status]
    assert not agenda.has_outdoor_item


def test_series_cancelled_long_ago_is_not_reported(session, family, get_agenda):
    create_series(session, family, status="cancelled")

    assert get_agenda().occurrences == []


@pytest.mark.parametrize("visibility", ["other_year_group", "dismissed", "deleted"])
def test_invisible_item_is_in_no_list(session, family, get_agenda, visibility):
    empty_agenda = get_agenda()
    item = create_item(session, family, visibility=visibility, match_confidence=0.3)
    create_task(session, item)
    create_change(session, item, TODAY + DAY, TODAY)

    assert get_agenda() == empty_agenda


def test_records_of_another_family_are_in_no_list(session, get_agenda):
    empty_agenda = get_agenda()
    other_family = create_family(session)
    create_child(session, other_family)
    create_source(session, other_family, status="failed", news=["New library"])
    item = create_item(session, other_family, match_confidence=0.3)
    create_task(session, item)
    create_change(session, item, TODAY + DAY, TODAY)

    assert get_agenda() == empty_agenda


def test_coming_up_covers_the_next_seven_days(session, family, get_agenda):
    for offset in (0, 7, 1, 8):
        create_item(session, family, title=f"Day {offset}", date=TODAY + offset * DAY)

    assert list_titles(get_agenda().coming_up) == ["Day 1", "Day 7"]


def test_coming_up_lists_a_series_once(session, family, get_agenda):
    create_series(session, family, weekdays=["wed", "fri"])

    assert [occurrence.date for occurrence in get_agenda().coming_up] == [TODAY + 2 * DAY]


def test_coming_up_lists_an_item_with_no_date_on_its_deadline(session, family, get_agenda):
    create_item(session, family, date=None, deadline=TODAY + 5 * DAY, created_at=LAST_YEAR)

    assert [occurrence.date for occurrence in get_agenda().coming_up] == [TODAY + 5 * DAY]


@pytest.mark.parametrize("date", [None, TODAY - 3 * DAY, TODAY, TODAY + 200 * DAY])
@pytest.mark.parametrize("columns", [{"match_confidence": 0.5}, {"is_date_uncertain": True}])
def test_uncertain_item_is_listed_whatever_its_date(session, family, get_agenda, date, columns):
    item = create_item(session, family, date=date, created_at=NOW - 10 * DAY, **columns)

    assert [listed.id for listed in get_agenda().uncertain_items] == [item.id]


def test_old_uncertain_item_is_listed_only_while_upcoming(session, family, get_agenda):
    columns = {"match_confidence": 0.5, "created_at": LAST_YEAR}
    create_item(session, family, title="Past", date=TODAY - DAY, **columns)
    create_item(session, family, title="Upcoming", date=TODAY + 60 * DAY, **columns)

    assert [item.title for item in get_agenda().uncertain_items] == ["Upcoming"]


def test_changes_of_a_distant_item_are_merged(session, family, get_agenda):
    item = create_item(session, family, date=TODAY + 60 * DAY, created_at=LAST_YEAR)
    create_change(session, item, "2027-04-16", "2027-04-23")
    create_change(session, item, "2027-04-23", "2027-04-30")

    [changed_item] = get_agenda().changed_items

    assert [(change.old_value, change.new_value) for change in changed_item.changes] == [
        ("2027-04-16", "2027-04-30")
    ]


@pytest.mark.parametrize("columns", [{"changed_at": SINCE - DAY}, {"is_parent_edit": True}])
def test_old_change_or_parent_edit_is_not_reported(session, family, get_agenda, columns):
    create_change(session, create_item(session, family), TODAY + DAY, TODAY, **columns)

    assert get_agenda().changed_items == []


@pytest.mark.parametrize(("old_date", "expected_count"), [(TODAY, 1), (TODAY - 2 * DAY, 0)])
def test_move_to_a_past_day_is_reported_if_the_old_day_has_not_passed(
    session, family, get_agenda, old_date, expected_count
):
    create_change(session, create_item(session, family, date=TODAY - DAY), old_date, TODAY - DAY)

    assert len(get_agenda().changed_items) == expected_count


def test_new_items_exclude_old_and_past_ones(session, family, get_agenda):
    create_item(session, family, title="Distant", date=TODAY + 90 * DAY)
    create_item(session, family, title="Undated", date=None)
    create_item(session, family, title="Past", date=TODAY - DAY)
    create_item(session, family, title="Old", created_at=LAST_YEAR)

    assert [item.title for item in get_agenda().new_items] == ["Distant", "Undated"]


def test_recent_news_is_listed_without_repeats(session, family, get_agenda):
    create_source(session, family, news=["Old news"], received_at=SINCE - DAY)
    create_source(session, family, news=["New library", "Head lice"], received_at=SINCE)
    create_source(session, family, news=["Head lice"])

    assert [headline.text for headline in get_agenda().news] == ["New library", "Head lice"]


def test_unresolved_sources_are_counted_whatever_their_age(session, family, get_agenda):
    for status in ("processing", "done", "needs_review", "failed"):
        create_source(session, family, status=status, received_at=LAST_YEAR)

    assert get_agenda().unresolved_source_count == 3
