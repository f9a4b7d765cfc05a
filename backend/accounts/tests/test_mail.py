from smtplib import SMTPRecipientsRefused

import pytest
from django.core.mail.backends.locmem import EmailBackend

from accounts.tasks import send_code_email
from dev.processes import run_worker
from dev.smtp import run_smtp_server
from tests.live_api import find_free_port

EMAIL = "traveller@example.com"


@pytest.fixture
def refuse_first_mail(monkeypatch):
    def refuse_once(backend, messages):
        monkeypatch.undo()
        raise SMTPRecipientsRefused({EMAIL: (450, b"Try again later")})

    monkeypatch.setattr(EmailBackend, "send_messages", refuse_once)


def test_code_arrives_at_an_smtp_server_through_a_real_worker(live_api, process_variables):
    with (
        run_smtp_server(find_free_port()) as inbox,
        run_worker(process_variables | {"EMAIL_URL": inbox.url}),
    ):
        live_api.send_request("POST", "/auth/request-code", json={"email": EMAIL})
        code = inbox.wait_for_code(EMAIL)

    response = live_api.send_request("POST", "/auth/verify", json={"email": EMAIL, "code": code})

    assert response.status_code == 200


def test_mail_has_the_code_as_text_and_as_html(client, mailoutbox):
    code = client.request_code(EMAIL)

    (message,) = mailoutbox
    (alternative,) = message.alternatives
    assert alternative.mimetype == "text/html"
    assert message.body_contains(code)
    assert message.body_contains("expires in 10")


def test_refused_mail_is_retried(refuse_first_mail, mailoutbox):
    send_code_email.delay(EMAIL, "48201937", 10)

    assert [message.to for message in mailoutbox] == [[EMAIL]]


def test_refused_mail_is_logged_without_its_address(refuse_first_mail, caplog):
    caplog.set_level("INFO")

    send_code_email.delay(EMAIL, "48201937", 10)

    assert "SMTPRecipientsRefused" in caplog.text
    assert EMAIL not in caplog.text
