import re
from datetime import timedelta

import pytest

from accounts.models import SignInCode, User
from accounts.tasks import purge_expired_codes
from tests.client import get_error
from tests.factories import UserFactory

EMAIL = "traveller@example.com"
WRONG_CODE = "0"


def test_first_sign_in_creates_a_user_without_a_name(client):
    session = client.sign_in(EMAIL)

    assert session["user"] == {"id": str(User.objects.get().id), "email": EMAIL, "displayName": ""}


def test_sign_in_returns_a_working_access_token(client):
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {client.sign_in(EMAIL)['accessToken']}")

    assert client.get("/account").json()["email"] == EMAIL


def test_email_ignores_case_and_surrounding_spaces(client):
    user = UserFactory(email=EMAIL)
    code = client.request_code(" Traveller@Example.com ")

    response = client.verify_code("TRAVELLER@example.COM", code)

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "text",
    [f"{EMAIL}\u200b", f"\u202a{EMAIL}\u202c", "traveller@\uff45xample.com"],
    ids=["zero-width space", "direction marks", "full-width letter"],
)
def test_unicode_variant_of_an_email_signs_in_to_the_same_account(client, text):
    user = UserFactory(email=EMAIL)

    assert client.sign_in(text)["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "email", ["", "traveller", "a@example.com\nBcc: b@example.com", "a" * 243 + "@example.com"]
)
def test_invalid_email_is_refused(client, email):
    response = client.post("/auth/request-code", {"email": email})

    assert get_error(response) == (400, "validation_error")
    assert list(response.json()["fields"]) == ["email"]


def test_requesting_a_code_creates_no_user(client):
    client.request_code(EMAIL)

    assert not User.objects.exists()


def test_codes_are_distinct_and_have_eight_digits(client):
    codes = {client.request_code(EMAIL) for _ in range(3)}

    assert len(codes) == 3
    assert all(re.fullmatch(r"[0-9]{8}", code) for code in codes)


def test_code_is_not_stored_as_plain_text(client):
    code = client.request_code(EMAIL)

    assert code not in str(SignInCode.objects.values().get())


def test_code_hash_depends_on_the_secret_key(client, settings):
    code = client.request_code(EMAIL)
    settings.SECRET_KEY = "another key"

    assert get_error(client.verify_code(EMAIL, code)) == (400, "invalid_code")


def test_code_may_be_pasted_with_spaces(client):
    code = client.request_code(EMAIL)

    assert client.verify_code(EMAIL, f" {code[:4]}\u00a0{code[4:]}\n").status_code == 200


def test_wrong_code_is_refused(client):
    client.request_code(EMAIL)

    response = client.verify_code(EMAIL, WRONG_CODE)

    assert response.json() == {"code": "invalid_code", "detail": "Code invalid or expired"}


def test_code_of_another_address_is_refused(client):
    client.request_code(EMAIL)
    code = client.request_code("other@example.com")

    assert get_error(client.verify_code(EMAIL, code)) == (400, "invalid_code")


def test_code_works_once(client):
    code = client.request_code(EMAIL)
    client.verify_code(EMAIL, code)

    assert get_error(client.verify_code(EMAIL, code)) == (400, "invalid_code")


def test_new_code_replaces_the_previous_one(client):
    previous_code = client.request_code(EMAIL)
    client.request_code(EMAIL)

    assert get_error(client.verify_code(EMAIL, previous_code)) == (400, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(client, clock, age_seconds, expected_status):
    code = client.request_code(EMAIL)
    clock.shift(age_seconds)

    assert client.verify_code(EMAIL, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, failure_count, expected_status):
    code = client.request_code(EMAIL)
    for _ in range(failure_count):
        client.verify_code(EMAIL, WRONG_CODE)

    assert client.verify_code(EMAIL, code).status_code == expected_status


def test_sixth_request_in_an_hour_is_throttled(client, clock):
    for _ in range(5):
        client.sign_in(EMAIL)

    response = client.post("/auth/request-code", {"email": EMAIL})

    assert get_error(response) == (429, "throttled")
    assert response["Retry-After"] == "3600"


def test_request_limit_resets_after_an_hour(client, clock):
    for _ in range(5):
        client.request_code(EMAIL)
    clock.shift(timedelta(hours=1))

    assert client.post("/auth/request-code", {"email": EMAIL}).status_code == 204


def test_requests_are_throttled_per_ip_address_whatever_x_forwarded_for_says(client):
    status_codes = [
        client.post(
            "/auth/request-code",
            {"email": f"user{index}@example.com"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        ).status_code
        for index in range(31)
    ]

    assert status_codes == [204] * 30 + [429]


def test_verifications_are_throttled_per_ip_address(client):
    status_codes = [client.verify_code(EMAIL, WRONG_CODE).status_code for _ in range(101)]

    assert status_codes == [400] * 100 + [429]


def test_sign_in_ignores_an_invalid_bearer_header(client):
    client.credentials(HTTP_AUTHORIZATION="Bearer expired")

    assert client.sign_in(EMAIL)["user"]["email"] == EMAIL


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 1), (60, 0)])
def test_code_is_purged_once_its_request_window_ends(client, clock, age_minutes, expected_count):
    client.request_code(EMAIL)
    clock.shift(timedelta(minutes=age_minutes))

    purge_expired_codes()

    assert SignInCode.objects.count() == expected_count
