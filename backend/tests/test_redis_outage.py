import pytest

from accounts.models import SignInCode
from accounts.tokens import create_refresh_token
from tests.builders import build_block
from tests.live_api import run_live_api

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(scope="module")
def api(process_variables, unreachable_address):
    with run_live_api(process_variables | {"REDIS_URL": f"redis://{unreachable_address}"}) as api:
        yield api


def test_changes_are_saved_and_polled(api, trip):
    block = build_block(trip)

    response = api.push_block(trip, block)

    assert response.json() == {"results": [{"id": block["id"], "status": 200}]}
    assert api.pull_changes(trip)["blocks"] == [block]


@pytest.mark.parametrize("path", ["/auth/request-code", "/auth/verify"])
def test_sign_in_answers_503(api, path):
    response = api.send_request("POST", path, json={"email": "a@example.com", "code": "48201937"})

    assert response.status_code == 503
    assert response.json() == {
        "code": "service_unavailable",
        "detail": "Daystack is temporarily unavailable. Try again in a few minutes.",
    }


def test_code_whose_mail_cannot_be_enqueued_is_rolled_back(process_variables, unreachable_address):
    variables = process_variables | {"CELERY_BROKER_URL": f"redis://{unreachable_address}"}

    with run_live_api(variables) as api:
        response = api.send_request("POST", "/auth/request-code", json={"email": "a@example.com"})

    assert response.status_code == 503
    assert not SignInCode.objects.exists()


def test_access_token_is_refreshed(api, trip):
    body = {"refreshToken": str(create_refresh_token(trip.owner_id))}

    assert api.send_request("POST", "/auth/refresh", json=body).status_code == 200


def test_account_is_deleted_although_its_file_deletion_cannot_be_enqueued(api, trip):
    assert api.send_request("DELETE", "/account", trip.owner).status_code == 204
