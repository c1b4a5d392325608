import datetime as dt

from gatepost.notices.publishing import end_family_notice, publish_family_notice
from gatepost.notices.school_year import end_school_year_notice, publish_school_year_notices
from tests.factories import NOW, create_child, create_family, create_member

SCHOOL_YEAR_START = dt.datetime(2027, 7, 31, 23, 0, tzinfo=dt.UTC)


def publish_notice(session, family, title="Trial ending"):
    publish_family_notice(session, family.id, key="trial", title=title, body="Soon.", now=NOW)
    session.commit()


def list_notices(client):
    return client.get("/today").json["notices"]


def test_active_key_is_published_once(session, family, client):
    publish_notice(session, family, "First")
    publish_notice(session, family, "Second")

    assert [notice["title"] for notice in list_notices(client)] == ["First"]


def test_ended_key_is_published_again(session, family, client):
    publish_notice(session, family, "First")
    end_family_notice(session, family.id, "trial", NOW)
    publish_notice(session, family, "Second")

    assert [notice["title"] for notice in list_notices(client)] == ["Second"]


def test_dismissal_is_idempotent(session, family, client):
    publish_notice(session, family)
    [notice] = list_notices(client)

    statuses = [client.put(f"/notices/{notice['id']}/dismissal").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_notices(client) == []


def test_dismissal_is_per_member(session, family, client, create_client):
    publish_notice(session, family)
    [notice] = list_notices(client)

    client.put(f"/notices/{notice['id']}/dismissal")

    assert list_notices(client) == []
    assert list_notices(create_client(create_member(session, family).user_id)) == [notice]


def test_family_notice_is_private(session, family, client, create_client):
    publish_notice(session, family)
    [notice] = list_notices(client)
    other_client = create_client(create_family(session).owner_id)

    assert list_notices(other_client) == []
    assert other_client.put(f"/notices/{notice['id']}/dismissal").status_code == 404


def test_school_year_notice_starts_at_local_midnight(session, family, client, runtime, clock):
    create_child(session, family)
    clock.current_time = SCHOOL_YEAR_START - dt.timedelta(minutes=1)
    publish_school_year_notices(runtime)
    assert list_notices(client) == []

    clock.current_time = SCHOOL_YEAR_START
    publish_school_year_notices(runtime)

    assert [notice["actionRoute"] for notice in list_notices(client)] == ["/children"]


def test_ended_school_year_notice_is_not_repeated(session, family, client, runtime, clock):
    create_child(session, family)
    clock.current_time = SCHOOL_YEAR_START
    publish_school_year_notices(runtime)
    end_school_year_notice(session, family, SCHOOL_YEAR_START)
    session.commit()

    publish_school_year_notices(runtime)

    assert list_notices(client) == []
