"""Runs the table that the app's tests also read, through the API and the database."""

import json

import pytest

from config.environment import BACKEND_DIRECTORY
from tests.client import Client
from tests.factories import MemberFactory, UserFactory
from trips.models import Trip

TABLE = json.loads((BACKEND_DIRECTORY.parent / "contracts/merge-cases.json").read_bytes())
BASE_RECORDS = TABLE["base"]


def parametrize_cases(record_type):
    names = ("stored", "incoming", "expected")
    return pytest.mark.parametrize(
        names,
        [
            pytest.param(
                *(BASE_RECORDS[record_type] | case[name] for name in names), id=case["name"]
            )
            for case in TABLE["cases"]
            if case["type"] == record_type
        ],
    )


def share_trip(record):
    client = Client(UserFactory(id=record["ownerId"]))
    client.post("/trips", record)
    return Trip.objects.get(), client


def push_block_as_author(trip, block):
    member = trip.members.filter(user_id=block["updatedBy"]).first()
    author = (member or MemberFactory(trip=trip, user__id=block["updatedBy"])).user
    return Client(author).push_record(trip, "block", block)


@parametrize_cases("trip")
def test_trip_merge(stored, incoming, expected):
    trip, client = share_trip(stored)

    result = client.push_record(trip, "trip", incoming)

    assert result["status"] == 200
    assert client.pull_changes(trip)["trip"] == expected


@parametrize_cases("day")
def test_day_merge(stored, incoming, expected):
    trip, client = share_trip(BASE_RECORDS["trip"])
    client.push_record(trip, "day", stored)

    result = client.push_record(trip, "day", incoming)

    assert result["status"] == 200
    assert client.pull_changes(trip)["days"] == [expected]


@parametrize_cases("block")
def test_block_merge(stored, incoming, expected):
    trip, client = share_trip(BASE_RECORDS["trip"])
    push_block_as_author(trip, stored)

    result = push_block_as_author(trip, incoming)

    assert result["status"] == 200
    assert client.pull_changes(trip)["blocks"] == [expected]
