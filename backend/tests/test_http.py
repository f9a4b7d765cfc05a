import json
from contextlib import ExitStack, closing
from http.client import HTTPConnection

import pytest
from django.core.files.storage import FileSystemStorage

from tests.builders import build_image
from tests.client import create_access_token, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_runs_no_query(client, django_assert_num_queries):
    with django_assert_num_queries(0):
        assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/unknown", "/trips/", "/trips/not-a-uuid/changes"])
def test_unknown_route_is_not_reported_as_a_lost_trip(owner_client, path):
    assert get_error(owner_client.get(path)) == (404, "not_found")


def test_unknown_method_is_refused(client):
    assert get_error(client.delete("/health")) == (405, "method_not_allowed")


def test_form_body_is_refused(client):
    response = client.post("/auth/request-code", {"email": "a@example.com"}, format="multipart")

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    "body", [b"{", b"\xff", b"[" * 100_000], ids=["truncated", "not UTF-8", "deeply nested"]
)
def test_malformed_json_is_refused(client, body):
    response = client.post("/auth/request-code", body, content_type="application/json")

    assert get_error(response) == (400, "bad_request")


def test_unexpected_exception_becomes_a_json_error(trip, owner_client, monkeypatch):
    monkeypatch.setattr(FileSystemStorage, "save", None)
    owner_client.raise_request_exception = False

    assert get_error(owner_client.upload_image(trip, build_image())) == (500, "server_error")


@pytest.mark.parametrize(("excess", "expected_status"), [(0, 200), (1, 413)])
def test_json_body_has_at_most_2_mb(live_api, trip, excess, expected_status):
    body = json.dumps({"changes": []}).ljust(2 * 2**20 + excess)

    response = live_api.send_request(
        "POST", f"/trips/{trip.id}/changes", trip.owner, JSON_HEADERS, data=body
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize(("excess", "expected_status"), [(0, 200), (1, 413)])
def test_chunked_image_has_at_most_10_mb(live_api, trip, excess, expected_status):
    chunks = iter([build_image().ljust(10 * 2**20 + excess, b"\0")])

    assert live_api.upload_image(trip, chunks).status_code == expected_status


def test_oversized_body_is_refused_before_authentication(live_api):
    response = live_api.send_request("POST", "/trips", data=b" " * 3 * 2**20)

    assert get_error(response) == (413, "request_too_large")


def test_slow_uploads_do_not_occupy_the_request_threads(live_api, settings):
    with ExitStack() as connections:
        for _ in range(settings.REQUEST_THREAD_COUNT):
            connection = connections.enter_context(closing(HTTPConnection(live_api.address)))
            connection.request(
                "POST", "/auth/refresh", b"{", JSON_HEADERS | {"Content-Length": "2"}
            )

        assert live_api.send_request("GET", "/health").status_code == 200


def test_slow_downloads_do_not_occupy_the_request_threads(live_api, trip, settings):
    # The image exceeds the socket buffers, so each response stalls after its headers.
    content = build_image().ljust(settings.MAX_IMAGE_BYTES, b"\0")
    remote_path = live_api.upload_image(trip, content).json()["remotePath"]
    headers = {"Authorization": f"Bearer {create_access_token(trip.owner)}"}

    with ExitStack() as connections:
        for _ in range(settings.REQUEST_THREAD_COUNT):
            connection = connections.enter_context(closing(HTTPConnection(live_api.address)))
            connection.request("GET", remote_path, headers=headers)
            assert connection.getresponse().status == 200

        assert live_api.send_request("GET", "/health").status_code == 200
