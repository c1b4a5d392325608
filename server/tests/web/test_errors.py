import pytest

from dev.config import create_dev_config
from gatepost.app import create_app


def test_unknown_path_uses_the_error_format(app):
    response = app.test_client().get("/no-such-route")

    assert response.status_code == 404
    assert response.json == {
        "code": "not_found",
        "message": "This is no longer here. It may have been deleted.",
        "fields": {},
    }


def test_unhandled_exception_reveals_no_detail(app, client):
    app.testing = False

    @app.get("/failing")
    def raise_error():
        raise RuntimeError("internal detail")

    response = client.get("/failing")

    assert response.status_code == 500
    assert response.json["message"] == "Something went wrong. Try again."


def test_unhandled_exception_logs_neither_its_text_nor_the_path(app, client, caplog):
    app.testing = False

    @app.get("/failing/<key>")
    def raise_error(key):
        raise RuntimeError(key) from ValueError(key)

    client.get("/failing/xylophone")

    assert "GET /failing/<key>\nRuntimeError" in caplog.text
    assert "xylophone" not in caplog.text


@pytest.mark.parametrize(
    "body", ["{text", "[" * 100_000, "1" * 5000], ids=["syntax", "nesting", "long_number"]
)
def test_malformed_json_gets_400(client, body):
    assert client.post("/sources", data=body, content_type="application/json").status_code == 400


@pytest.mark.parametrize("path", ["/health", "/health/ready", "/today"])
def test_unreachable_database_gets_503(tmp_path, services, path):
    app = create_app(create_dev_config(f"postgresql:///gatepost?host={tmp_path}"), services)

    response = app.test_client().get(path, headers={"Authorization": "Bearer token"})

    assert response.status_code == 503
