import pytest

from dev.send_mail import main
from tests.sources.samples import create_mail, get_only_source


@pytest.fixture
def run_send_mail(monkeypatch, tmp_path, config):
    def run_command(recipient):
        mail_path = tmp_path / "letter.eml"
        mail_path.write_bytes(create_mail().replace(b"\r\n", b"\n"))
        arguments = [str(mail_path), "--to", recipient, "--port", str(config.listener_port)]
        monkeypatch.setattr("sys.argv", ["send_mail", *arguments])
        main()

    return run_command


@pytest.mark.usefixtures("smtp_client")
def test_file_is_delivered(run_send_mail, address, client):
    run_send_mail(address)

    assert get_only_source(client)["subject"] == "Trip letter"


@pytest.mark.usefixtures("smtp_client")
def test_refusal_is_reported(run_send_mail, address):
    with pytest.raises(SystemExit, match=r"550 5\.1\.1 No such address"):
        run_send_mail(f"x{address}")
