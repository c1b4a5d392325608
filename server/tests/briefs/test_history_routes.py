import pytest

from tests.briefs.scheduling import FRIDAY, TUESDAY, TUESDAY_MORNING, create_instant, list_briefs
from tests.factories import create_family, create_item, create_member


def test_history_is_paged_newest_first(client, run_scheduler):
    run_scheduler(create_instant(FRIDAY, "08:00"))

    first_page = client.get("/briefs?limit=3").json
    second_page = client.get("/briefs", query_string={"cursor": first_page["nextCursor"]}).json

    dates = [brief["forDate"] for brief in first_page["results"] + second_page["results"]]
    assert dates == ["2027-03-05", "2027-03-04", "2027-03-03", "2027-03-02"]


def test_full_brief_has_its_sections(session, family, child, client, run_scheduler):
    item = create_item(session, family, date=TUESDAY, child_ids=[child.id], location="Town museum")
    run_scheduler(TUESDAY_MORNING)

    response = client.get(f"/briefs/{list_briefs(session)[-1].id}")

    line = {
        "text": "Museum trip",
        "detail": "Town museum",
        "route": f"/items/{item.id}",
        "actionUrl": None,
    }
    assert response.json["sections"] == [
        {"kind": "day", "heading": "Maya", "childColour": "purple", "lines": [line]}
    ]


@pytest.mark.parametrize("is_same_family", [True, False])
def test_brief_is_private_to_its_member(
    session, family, create_client, run_scheduler, is_same_family
):
    run_scheduler(TUESDAY_MORNING)
    path = f"/briefs/{list_briefs(session)[0].id}"
    other_member = create_member(session, family if is_same_family else create_family(session))
    other_client = create_client(other_member.user_id)

    assert other_client.get(path).status_code == 404
    assert other_client.put(f"{path}/receipt").status_code == 404
    assert other_client.get("/briefs").json["results"] == []


@pytest.mark.parametrize("etag_prefix", ["", "W/"])
def test_unchanged_history_is_not_sent_again(client, run_scheduler, etag_prefix):
    run_scheduler(TUESDAY_MORNING)
    etag = client.get("/briefs").headers["ETag"]

    response = client.get("/briefs", headers={"If-None-Match": etag_prefix + etag})

    assert (response.status_code, response.data) == (304, b"")


def test_history_is_sent_again_after_a_new_brief(client, run_scheduler):
    etag = client.get("/briefs").headers["ETag"]
    run_scheduler(TUESDAY_MORNING)

    response = client.get("/briefs", headers={"If-None-Match": etag})

    assert len(response.json["results"]) == 1
