"""Sign-in by a code that is mailed to the user."""

import secrets
from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils.crypto import salted_hmac
from django.utils.module_loading import import_string
from rest_framework.exceptions import Throttled

from accounts.errors import InvalidCodeError
from accounts.models import SignInCode, User
from accounts.tasks import send_code_email

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5
MAX_REQUESTS_PER_WINDOW = 5
REQUEST_WINDOW = timedelta(hours=1)


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


@transaction.atomic
def request_code(*, email: str, now: datetime) -> None:
    """Replace the code of `email` and enqueue its mail.

    The task is enqueued before the commit, so a broker outage rolls back the request count and
    leaves the previous code valid.
    """
    sign_in_code, _ = SignInCode.objects.select_for_update().get_or_create(
        email=email, defaults={"expires_at": now, "request_window_ends_at": now}
    )
    if sign_in_code.request_window_ends_at <= now:
        sign_in_code.request_window_ends_at = now + REQUEST_WINDOW
        sign_in_code.request_count = 0
    if sign_in_code.request_count >= MAX_REQUESTS_PER_WINDOW:
        raise Throttled(wait=(sign_in_code.request_window_ends_at - now).total_seconds())

    code = import_string(settings.SIGN_IN_CODE_GENERATOR)()
    sign_in_code.code_hash = _hash_code(email, code)
    sign_in_code.expires_at = now + timedelta(minutes=CODE_LIFETIME_MINUTES)
    sign_in_code.attempt_count = 0
    sign_in_code.request_count += 1
    sign_in_code.save()
    send_code_email.signature(
        (email, code, CODE_LIFETIME_MINUTES), argsrepr="[redacted]", expires=sign_in_code.expires_at
    ).delay()


def verify_code(*, email: str, code: str, now: datetime) -> User:
    """Consume `code` and return the user of `email`, who is created on first sign-in."""
    # Each step is one conditional UPDATE, so concurrent requests share the attempts and at most
    # one of them consumes the code.
    unexpired_codes = SignInCode.objects.filter(email=email, expires_at__gt=now)
    is_attempt_allowed = unexpired_codes.filter(attempt_count__lt=MAX_ATTEMPTS).update(
        attempt_count=F("attempt_count") + 1
    )
    if not is_attempt_allowed:
        raise InvalidCodeError
    is_consumed = unexpired_codes.filter(code_hash=_hash_code(email, code)).update(code_hash="")
    if not is_consumed:
        raise InvalidCodeError
    user, _ = User.objects.get_or_create(email=email)
    return user


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("accounts.codes", f"{email}:{code}", algorithm="sha256").hexdigest()
