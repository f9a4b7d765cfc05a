import logging
from unittest.mock import patch

import pytest
from django.core.mail.backends.locmem import EmailBackend
from django.db import IntegrityError

from accounts.tasks import send_code_email
from common.log_formatter import RedactingFormatter
from tests.client import create_access_token
from tests.factories import BlockFactory, UserFactory
from tests.live_api import run_live_api


def format_log(message, error=None):
    exc_info = error and (error.type, error.value, error.tb)
    return RedactingFormatter().format(
        logging.makeLogRecord({"msg": message, "exc_info": exc_info})
    )


@pytest.fixture
def log_mail_failure(caplog):
    def send_failing_mail(error):
        with patch.object(EmailBackend, "send_messages", side_effect=error):
            send_code_email.delay("traveller@example.com", "48201937", 10)
        return RedactingFormatter().format(caplog.records[-1])

    return send_failing_mail


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Refused <a.b+c@example.com> twice", "Refused [redacted] twice"),
        ("Gone: /invites/K7QM 4XPD/join", "Gone: /invites/[redacted]"),
        ("Forbidden: /trips/1/invites/K7QM4XPD", "Forbidden: /trips/1/invites/[redacted]"),
        ("Not Found: /join/K7QM4XP", "Not Found: /join/[redacted]"),
        ('File "/srv/invites/views.py", line 1', 'File "/srv/invites/views.py", line 1'),
    ],
)
def test_message_is_redacted(message, expected):
    assert format_log(message) == expected


def test_token_is_redacted():
    assert format_log(f"Bearer {create_access_token(UserFactory())}") == "Bearer [redacted]"


def test_traceback_omits_the_row_that_a_database_error_quotes(trip):
    payload = {"body": "Door code 4711"}
    with pytest.raises(IntegrityError, match="Door code") as error:
        BlockFactory(trip=trip, kind="video", payload=payload)

    output = format_log("Internal Server Error", error)

    assert "IntegrityError" in output
    assert "Door code" not in output


def test_failed_task_is_logged_without_its_exception_message(log_mail_failure):
    error = UnicodeEncodeError("ascii", "SMTP pässword", 6, 7, "ordinal not in range(128)")

    output = log_mail_failure(error)

    assert "UnicodeEncodeError" in output
    assert "pässword" not in output


def test_undelivered_mail_is_logged_with_its_cause(log_mail_failure):
    assert "EMAIL_URL raised TimeoutError" in log_mail_failure(TimeoutError())


def test_server_process_logs_no_invite_code(process_variables, capfd):
    with run_live_api(process_variables) as api:
        api.send_request("GET", "/join/K7QM4XPD")
        api.send_request("GET", "/invites/K7QM4XPD")

    output = "".join(capfd.readouterr())
    assert "Unauthorized: /invites/[redacted]" in output
    assert "K7QM4XPD" not in output
