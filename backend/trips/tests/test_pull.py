import gzip
import json

import pytest

from tests.builders import TIMESTAMP, build_block, build_day, build_tombstone, build_trip
from tests.client import get_error
from tests.factories import BlockFactory, DayFactory, TripFactory


def test_first_pull_returns_the_whole_trip(trip, owner_client):
    day, block = build_day(trip), build_block(trip)
    tombstone = build_tombstone(build_block(trip)["id"], versionVector={"device-a": TIMESTAMP})
    owner_client.push_record(trip, "day", day)
    owner_client.push_record(trip, "block", block)
    owner_client.push_record(trip, "tombstone", tombstone)

    assert owner_client.pull_changes(trip) == {
        "revision": 4,
        "trip": build_trip(trip.id, ownerId=str(trip.owner_id), isShared=True),
        "members": [
            {
                "tripId": str(trip.id),
                "userId": str(trip.owner_id),
                "role": "owner",
                "displayName": "",
                "joinedAt": TIMESTAMP,
            }
        ],
        "days": [day],
        "blocks": [block],
        "tombstones": [tombstone],
    }


@pytest.mark.parametrize("since", [1, 2, 10**30], ids=["current", "restored database", "huge"])
def test_pull_with_nothing_new_returns_only_the_revision(trip, owner_client, since):
    assert owner_client.pull_changes(trip, since) == {
        "revision": 1,
        "trip": None,
        "members": None,
        "days": [],
        "blocks": [],
        "tombstones": [],
    }


def test_pull_selects_by_revision_and_not_by_timestamp(trip, owner_client):
    owner_client.push_record(trip, "block", build_block(trip))
    revision = owner_client.pull_changes(trip)["revision"]
    offline_edit = build_block(trip, updatedAt="2020-01-01T09:00:00.000Z")

    owner_client.push_record(trip, "block", offline_edit)

    assert owner_client.pull_changes(trip, revision)["blocks"] == [offline_edit]


def test_pull_omits_other_trips_of_the_same_owner(trip, owner_client):
    other_trip = TripFactory(owner=trip.owner)
    DayFactory(trip=other_trip)
    BlockFactory(trip=other_trip)

    changes = owner_client.pull_changes(trip)

    assert (changes["days"], changes["blocks"]) == ([], [])


@pytest.mark.parametrize("since", ["-1", "1.5", TIMESTAMP])
def test_since_must_be_a_revision(trip, owner_client, since):
    response = owner_client.get(f"/trips/{trip.id}/changes?since={since}")

    assert get_error(response) == (400, "validation_error")


def test_large_pull_is_compressed(trip, owner_client):
    BlockFactory.create_batch(10, trip=trip)

    response = owner_client.get(f"/trips/{trip.id}/changes", headers={"Accept-Encoding": "gzip"})

    assert response["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.content)) == owner_client.pull_changes(trip)


def test_pull_is_not_cacheable(trip, owner_client):
    assert owner_client.get(f"/trips/{trip.id}/changes")["Cache-Control"] == "no-store"


def test_poll_with_nothing_new_runs_one_query(trip, owner_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        owner_client.pull_changes(trip, since=trip.revision)
