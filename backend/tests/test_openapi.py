"""Checks openapi.yaml against the code, and a live server against openapi.yaml."""

from itertools import count
from uuid import uuid4

import pytest
import schemathesis
from django.core.management import call_command
from hypothesis import HealthCheck, given, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.environment import BACKEND_DIRECTORY
from tests.client import create_access_token
from tests.factories import InviteFactory

SCHEMA_PATH = BACKEND_DIRECTORY / "openapi.yaml"
SEED = 20270603
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SCHEMA_PATH, config=schemathesis.Config(seed=SEED))
generation_settings = settings(
    max_examples=25, deadline=None, database=None, suppress_health_check=list(HealthCheck)
)
client_addresses = (f"2001:db8::{index:x}" for index in count(1))


def bind_to_trip(case, trip):
    """Replace generated IDs, which would be refused before the records reach the database."""
    if "trip_id" in case.path_parameters:
        case.path_parameters["trip_id"] = str(trip.id)
    match case.body:
        case {"changes": list(changes)}:
            for change in changes:
                match change:
                    case {"type": "trip", "record": {"id": str()} as record}:
                        record["id"] = str(trip.id)
                    case {"record": {"id": str(), "tripId": str()} as record}:
                        record.update(id=str(uuid4()), tripId=str(trip.id))


def call_and_validate(case, live_api, trip):
    """Send `case` as the owner of `trip`, with a new client address to avoid the rate limits."""
    bind_to_trip(case, trip)
    headers = {
        "Authorization": f"Bearer {create_access_token(trip.owner)}",
        "X-Forwarded-For": next(client_addresses),
    }
    return case.call_and_validate(live_api.url, headers=headers, checks=CHECKS)


def test_openapi_file_is_current(tmp_path):
    output_path = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", file=output_path)

    assert output_path.read_bytes() == SCHEMA_PATH.read_bytes(), "Run `npm run generate:api`."


@schema.parametrize()
@generation_settings
def test_generated_request_gets_a_documented_response(case, live_api, trip):
    call_and_validate(case, live_api, trip)


@seed(SEED)
@generation_settings
@given(case=schema.find_operation_by_id("pushChanges").as_strategy())
def test_generated_records_are_pulled_in_the_documented_format(case, live_api, trip):
    call_and_validate(case, live_api, trip)
    pull = schema.find_operation_by_id("pullChanges").Case(path_parameters={"trip_id": trip.id})

    assert call_and_validate(pull, live_api, trip).status_code == 200


@pytest.mark.parametrize("operation_id", ["previewInvite", "joinTrip"])
def test_existing_invite_gets_a_documented_response(live_api, trip, operation_id):
    path_parameters = {"code": InviteFactory().code}
    case = schema.find_operation_by_id(operation_id).Case(path_parameters=path_parameters)

    assert call_and_validate(case, live_api, trip).status_code == 200
