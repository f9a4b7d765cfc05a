import json
from datetime import timedelta

import pytest
from websockets.exceptions import ConnectionClosed, InvalidStatus

from accounts.tokens import create_refresh_token
from tests.builders import build_block
from tests.client import create_access_token
from tests.factories import UserFactory
from tests.live_api import TIMEOUT_SECONDS


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        websocket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code


@pytest.fixture
def editor_socket(live_api, trip, editor):
    with live_api.subscribe(trip, create_access_token(editor)) as websocket:
        receive_message(websocket)
        yield websocket


def test_member_receives_the_current_revision_first(live_api, trip):
    with live_api.subscribe(trip, create_access_token(trip.owner)) as websocket:
        assert receive_message(websocket) == {"revision": 1}


def test_commit_in_another_process_arrives_through_redis(editor_socket, trip, owner_client):
    owner_client.push_record(trip, "block", build_block(trip))

    assert receive_message(editor_socket) == {"revision": 2}


def test_commit_in_the_same_process_arrives(editor_socket, live_api, trip):
    live_api.push_block(trip, build_block(trip))

    assert receive_message(editor_socket) == {"revision": 2}


def test_socket_closes_when_its_member_is_removed(editor_socket, trip, editor, owner_client):
    owner_client.delete(f"/trips/{trip.id}/members/{editor.id}")

    assert receive_close_code(editor_socket) == 4404


def test_socket_closes_when_the_trip_is_deleted(editor_socket, trip, owner_client):
    owner_client.soft_delete_trip(trip)

    assert receive_close_code(editor_socket) == 4404


def test_socket_closes_when_the_owner_deletes_their_account(editor_socket, owner_client):
    owner_client.delete("/account")

    assert receive_close_code(editor_socket) == 4404


def test_outsider_is_refused(live_api, trip):
    with live_api.subscribe(trip, create_access_token(UserFactory())) as websocket:
        assert receive_close_code(websocket) == 4404


@pytest.mark.parametrize(
    "message", ['{"accessToken": "invalid"}', '{"accessToken": null}', "[]", "not JSON", b"binary"]
)
def test_invalid_first_message_is_refused(live_api, trip, message):
    with live_api.open_socket(f"/trips/{trip.id}/events") as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4401


def test_socket_that_does_not_authenticate_is_closed(live_api, trip):
    with live_api.open_socket(f"/trips/{trip.id}/events") as websocket:
        assert receive_close_code(websocket) == 4401


def test_socket_closes_when_its_token_expires(live_api, trip):
    token = create_refresh_token(trip.owner_id).access_token
    token.set_exp(lifetime=timedelta(seconds=5))

    with live_api.subscribe(trip, str(token)) as websocket:
        receive_message(websocket)

        assert receive_close_code(websocket) == 4401


def test_unknown_path_is_refused(live_api):
    with pytest.raises(InvalidStatus, match="403"), live_api.open_socket("/unknown"):
        pass
