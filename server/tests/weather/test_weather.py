import pytest

from dev.fake_weather import FakeWeatherProvider
from gatepost.briefs.schedule import reschedule_briefs
from gatepost.services import Forecast, TemporaryServiceError
from gatepost.weather.forecasts import delete_expired_weather, refresh_forecasts
from tests.briefs.scheduling import (
    FRIDAY,
    MONDAY,
    create_instant,
    get_mail_text,
    process_all_due_work,
)
from tests.factories import NOW, create_family, create_item, create_member

LONDON = {"latitude": 51.5074, "longitude": -0.1278}
RAIN_SUMMARY = "You may want to pack a raincoat: it could rain (80% chance)."


@pytest.fixture
def weather_provider():
    return FakeWeatherProvider()


@pytest.fixture
def outdoor_item(session, family, client, run_pending_jobs):
    """An outdoor item that lasts all week, in a family whose forecast is cached."""
    client.put("/weather/area", json=LONDON)
    run_pending_jobs()
    return create_item(session, family, is_outdoor=True, end_date=FRIDAY)


def get_weather(client):
    return client.get("/today").json["weather"]


def test_area_is_stored_rounded(client):
    client.put("/weather/area", json=LONDON)

    assert client.get("/brief-settings").json["weatherArea"] == {
        "latitude": 51.5,
        "longitude": -0.1,
    }


@pytest.mark.parametrize("latitude", [90.1, "NaN", None])
def test_invalid_latitude_is_refused(client, latitude):
    assert client.put("/weather/area", json=LONDON | {"latitude": latitude}).status_code == 422


@pytest.mark.parametrize("weather_provider", [None])
def test_area_is_refused_without_a_provider(client):
    assert client.put("/weather/area", json=LONDON).json["code"] == "weather_unavailable"


def test_outdoor_day_has_a_suggestion(client, outdoor_item):
    assert get_weather(client) == {"date": "2027-03-01", "summary": RAIN_SUMMARY}


def test_indoor_day_has_no_suggestion(session, client, outdoor_item):
    outdoor_item.is_outdoor = False
    session.commit()

    assert get_weather(client) is None


def test_deleting_the_area_stops_suggestions(client, outdoor_item):
    client.delete("/weather/area")

    assert get_weather(client) is None


def test_dismissal_applies_to_one_member(session, family, client, create_client, outdoor_item):
    client.post("/weather/dismissals", json={"date": "2027-03-01"})

    assert get_weather(client) is None
    assert get_weather(create_client(create_member(session, family).user_id)) is not None


def test_dismissal_applies_to_one_day(client, clock, outdoor_item):
    client.post("/weather/dismissals", json={"date": "2027-03-01"})
    clock.advance_time(days=1)

    assert get_weather(client)["date"] == "2027-03-02"


@pytest.mark.parametrize(("rain_percent", "expected_status"), [(80, 304), (10, 200)])
def test_poll_sees_only_a_changed_forecast(
    runtime, client, clock, weather_provider, outdoor_item, rain_percent, expected_status
):
    etag = client.get("/today").headers["ETag"]
    weather_provider.forecast = Forecast(rain_percent, 12, 6)
    clock.advance_time(hours=1)

    refresh_forecasts(runtime)

    assert client.get("/today", headers={"If-None-Match": etag}).status_code == expected_status


def test_families_in_one_area_share_a_forecast(
    session, create_client, run_pending_jobs, weather_provider, outdoor_item
):
    request_count = weather_provider.request_count

    create_client(create_family(session).owner_id).put("/weather/area", json=LONDON)
    run_pending_jobs()

    assert weather_provider.request_count == request_count


def test_provider_failure_keeps_the_cached_forecast(
    runtime, client, clock, weather_provider, outdoor_item
):
    weather_provider.error = TemporaryServiceError()
    clock.advance_time(hours=2)

    refresh_forecasts(runtime)

    assert get_weather(client)["summary"] == RAIN_SUMMARY


def test_expired_forecast_is_deleted(session, client, outdoor_item):
    delete_expired_weather(session, create_instant(FRIDAY, "09:00"))
    session.commit()

    assert get_weather(client) is None


def test_brief_email_labels_and_attributes_the_suggestion(
    session, family, runtime, clock, mail_sender, outdoor_item
):
    reschedule_briefs(session, family, NOW)
    session.commit()
    clock.current_time = create_instant(MONDAY, "19:00")

    process_all_due_work(runtime)

    expected = f"Suggestion\n- {RAIN_SUMMARY}\n  Weather data by Open-Meteo.com"
    assert expected in get_mail_text(mail_sender.messages[0])
