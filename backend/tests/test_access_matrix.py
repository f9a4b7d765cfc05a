"""Every API route, called in every role."""

from pathlib import PurePosixPath
from uuid import uuid4

import pytest
from drf_spectacular.generators import SchemaGenerator

from tests.builders import build_image, build_trip
from tests.client import Client, get_error
from tests.factories import InviteFactory, MemberFactory, UserFactory

ROLES = ["anonymous", "outsider", "removed member", "editor", "owner"]

# The expected status for each of ROLES.
MATRIX = {
    "GET /health": (200, 200, 200, 200, 200),
    "POST /auth/request-code": (204, 204, 204, 204, 204),
    "POST /auth/verify": (200, 200, 200, 200, 200),
    "POST /auth/refresh": (200, 200, 200, 200, 200),
    "POST /auth/logout": (204, 204, 204, 204, 204),
    "GET /account": (401, 200, 200, 200, 200),
    "PATCH /account": (401, 200, 200, 200, 200),
    "DELETE /account": (401, 204, 204, 204, 204),
    "GET /invites/{code}": (401, 200, 200, 200, 200),
    "POST /invites/{code}/join": (401, 200, 200, 200, 200),
    "GET /trips": (401, 200, 200, 200, 200),
    "POST /trips": (401, 201, 201, 201, 201),
    "DELETE /trips/{trip_id}": (401, 404, 404, 403, 409),
    "GET /trips/{trip_id}/changes": (401, 404, 404, 200, 200),
    "POST /trips/{trip_id}/changes": (401, 404, 404, 200, 200),
    "GET /trips/{trip_id}/invites": (401, 404, 404, 403, 200),
    "POST /trips/{trip_id}/invites": (401, 404, 404, 403, 201),
    "DELETE /trips/{trip_id}/invites/{code}": (401, 404, 404, 403, 204),
    "DELETE /trips/{trip_id}/members/{user_id}": (401, 404, 404, 403, 204),
    "DELETE /trips/{trip_id}/members/{owner_id}": (401, 404, 404, 403, 409),
    "DELETE /trips/{trip_id}/members/{editor_id}": (401, 404, 404, 204, 204),
    "PUT /trips/{trip_id}/media/{block_id}": (401, 404, 404, 200, 200),
    "GET /trips/{trip_id}/media/{digest}.jpg": (401, 404, 404, 200, 200),
    "GET /join/{code}": (200, 200, 200, 200, 200),
    "GET /.well-known/apple-app-site-association": (200, 200, 200, 200, 200),
}
ERROR_CODES = {401: "not_authenticated", 403: "owner_required", 404: "trip_not_found"}
EMAIL = "traveller@example.com"
BODY_BUILDERS = {
    "POST /auth/request-code": lambda: {"email": EMAIL},
    "POST /auth/verify": lambda: {"email": EMAIL, "code": Client().request_code(EMAIL)},
    "POST /auth/refresh": lambda: Client().sign_in(EMAIL),
    "POST /auth/logout": lambda: Client().sign_in(EMAIL),
    "PATCH /account": lambda: {"displayName": "Traveller"},
    "POST /trips": build_trip,
    "POST /trips/{trip_id}/changes": lambda: {"changes": []},
    "PUT /trips/{trip_id}/media/{block_id}": build_image,
}


@pytest.fixture
def clients(trip, owner_client, editor_client):
    removed_user = MemberFactory(trip=trip).user
    owner_client.delete(f"/trips/{trip.id}/members/{removed_user.id}")
    return {
        "anonymous": Client(),
        "outsider": Client(UserFactory()),
        "removed member": Client(removed_user),
        "editor": editor_client,
        "owner": owner_client,
    }


@pytest.fixture
def call_route(clients, trip, editor):
    remote_path = clients["owner"].upload_image(trip, build_image()).json()["remotePath"]
    path_parameters = {
        "trip_id": trip.id,
        "owner_id": trip.owner_id,
        "editor_id": editor.id,
        "user_id": MemberFactory(trip=trip).user_id,
        "code": InviteFactory(trip=trip).code,
        "block_id": uuid4(),
        "digest": PurePosixPath(remote_path).stem,
    }

    def send_request(route, role):
        method, path = route.format(**path_parameters).split()
        body = BODY_BUILDERS.get(route, dict)()
        content_type = "image/jpeg" if method == "PUT" else None
        return getattr(clients[role], method.lower())(path, body, content_type=content_type)

    return send_request


def test_matrix_covers_every_route_of_the_schema():
    paths = SchemaGenerator().get_schema(public=True)["paths"]

    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert routes - MATRIX.keys() == set()


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("route", MATRIX)
def test_access(call_route, route, role):
    expected_status = MATRIX[route][ROLES.index(role)]

    response = call_route(route, role)

    assert response.status_code == expected_status
    assert ERROR_CODES.get(expected_status, "").encode() in response.content


@pytest.mark.parametrize("route", [route for route in MATRIX if "{trip_id}" in route])
def test_deleted_trip_is_not_found_for_an_editor(call_route, trip, owner_client, route):
    owner_client.soft_delete_trip(trip)

    assert get_error(call_route(route, "editor")) == (404, "trip_not_found")
