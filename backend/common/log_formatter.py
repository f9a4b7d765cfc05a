import logging
import re
import traceback
from typing import Any

from django.core.exceptions import ImproperlyConfigured
from django.db import OperationalError
from redis import RedisError

SENSITIVE_TEXT = re.compile(
    r"""
    (?<!\S)[^\s@]*@\S+               # a word with an email address
    | \beyJ[\w.-]+                   # a JSON Web Token
    | (?<=raised\ unexpected:\ ).+   # the exception that Celery quotes above its traceback
    | (?:(?<=/invites/)|(?<=/join/)) # an invite code in a request path
      (?![\w/]+\.py\b).+
    """,
    re.VERBOSE,
)

# The message of any other exception can quote a value, such as a database row.
EXCEPTIONS_WITH_SAFE_MESSAGE = (ConnectionError, ImproperlyConfigured, OperationalError, RedisError)


class RedactingFormatter(logging.Formatter):
    """Keeps email addresses, codes, tokens and trip content out of the log."""

    def format(self, record: logging.LogRecord) -> str:
        return SENSITIVE_TEXT.sub("[redacted]", super().format(record))

    def formatException(self, exc_info: Any) -> str:
        error_type, error, error_traceback = exc_info
        frames = "".join(traceback.format_tb(error_traceback))
        message = error if isinstance(error, EXCEPTIONS_WITH_SAFE_MESSAGE) else "[redacted]"
        return f"Traceback (most recent call last):\n{frames}{error_type}: {message}"
