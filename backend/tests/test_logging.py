import logging

import pytest
from django.db import IntegrityError

from common.log_formatter import RedactingFormatter
from tests.client import create_access_token
from tests.factories import BlockFactory, UserFactory
from tests.live_api import run_live_api


def format_log(message, error=None):
    exc_info = error and (error.type, error.value, error.tb)
    return RedactingFormatter().format(
        logging.makeLogRecord({"msg": message, "exc_info": exc_info})
    )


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


def test_server_process_logs_no_invite_code(process_variables, capfd):
    with run_live_api(process_variables) as api:
        api.send_request("GET", "/join/K7QM4XPD")
        api.send_request("GET", "/invites/K7QM4XPD")

    output = "".join(capfd.readouterr())
    assert "Unauthorized: /invites/[redacted]" in output
    assert "K7QM4XPD" not in output
