import socket

import pytest

from accounts.tokens import create_refresh_token
from dev.processes import LOOPBACK_HOST
from tests.builders import build_block
from tests.live_api import run_live_api

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(scope="module")
def api(process_variables):
    """A server whose REDIS_URL names a port that is reserved but refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_HOST, 0))
        redis_url = f"redis://{LOOPBACK_HOST}:{reserved_socket.getsockname()[1]}"
        with run_live_api(process_variables | {"REDIS_URL": redis_url}) as live_api:
            yield live_api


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


def test_access_token_is_refreshed(api, trip):
    body = {"refreshToken": str(create_refresh_token(trip.owner_id))}

    assert api.send_request("POST", "/auth/refresh", json=body).status_code == 200


def test_account_is_deleted_although_its_file_deletion_cannot_be_enqueued(api, trip):
    assert api.send_request("DELETE", "/account", trip.owner).status_code == 204
