from datetime import timedelta

import pytest
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from accounts.models import User
from accounts.tasks import purge_expired_tokens
from tests.client import get_error


@pytest.fixture
def session(client, clock):
    return client.sign_in("traveller@example.com")


def get_account(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"})


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
def test_access_token_expires_after_15_minutes(
    client, session, clock, age_seconds, expected_status
):
    clock.shift(age_seconds)

    assert get_account(client, session["accessToken"]).status_code == expected_status


@pytest.mark.parametrize(("age_days", "expected_status"), [(179, 200), (180, 401)])
def test_refresh_token_expires_after_180_days(client, session, clock, age_days, expected_status):
    clock.shift(timedelta(days=age_days))

    assert client.post("/auth/refresh", session).status_code == expected_status


def test_refresh_issues_a_working_access_token(client, session, clock):
    clock.shift(timedelta(days=1))

    access_token = client.post("/auth/refresh", session).json()["accessToken"]

    assert get_account(client, access_token).status_code == 200


def test_refresh_token_is_not_rotated(client, session):
    client.post("/auth/refresh", session)

    assert client.post("/auth/refresh", session).status_code == 200


def test_refresh_token_is_not_an_access_token(client, session):
    assert get_error(get_account(client, session["refreshToken"])) == (401, "not_authenticated")


def test_access_token_is_not_a_refresh_token(client, session):
    response = client.post("/auth/refresh", {"refreshToken": session["accessToken"]})

    assert get_error(response) == (401, "invalid_refresh_token")


def test_refresh_is_refused_for_a_deleted_user(client, session):
    User.objects.all().delete()

    assert get_error(client.post("/auth/refresh", session)) == (401, "invalid_refresh_token")


def test_usable_refresh_token_is_not_stored(session):
    assert not OutstandingToken.objects.exists()


def test_logout_blacklists_the_refresh_token(client, session):
    client.post("/auth/logout", session)

    assert get_error(client.post("/auth/refresh", session)) == (401, "invalid_refresh_token")


def test_logout_keeps_other_devices_signed_in(client, session):
    client.post("/auth/logout", client.sign_in(session["user"]["email"]))

    assert client.post("/auth/refresh", session).status_code == 200


def test_logout_can_be_repeated(client, session):
    client.post("/auth/logout", session)

    assert client.post("/auth/logout", session).status_code == 204


@pytest.mark.parametrize(("age_days", "expected_count"), [(179, 1), (180, 0)])
def test_blacklisted_token_is_purged_once_expired(client, session, clock, age_days, expected_count):
    client.post("/auth/logout", session)
    clock.shift(timedelta(days=age_days))

    purge_expired_tokens()

    assert OutstandingToken.objects.count() == expected_count
