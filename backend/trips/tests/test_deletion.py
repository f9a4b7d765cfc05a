from datetime import timedelta

import pytest

from tests.builders import LATEST_TIMESTAMP, TIMESTAMP, build_trip
from tests.client import get_error
from tests.factories import BlockFactory
from trips.models import Block, Trip
from trips.tasks import purge_deleted_trips


def restore_trip(client, trip):
    client.push_record(trip, "trip", build_trip(trip.id, deletionUpdatedAt=LATEST_TIMESTAMP))


def test_deleted_trip_is_listed_for_its_owner_only(trip, owner_client, editor_client):
    owner_client.soft_delete_trip(trip)

    assert len(owner_client.get("/trips").json()) == 1
    assert editor_client.get("/trips").json() == []


def test_deletion_by_an_editor_is_ignored(trip, editor_client):
    result = editor_client.soft_delete_trip(trip)

    assert result["status"] == 200
    assert editor_client.pull_changes(trip)["trip"]["deletedAt"] is None


def test_restoring_returns_the_trip_to_its_editors(trip, owner_client, editor_client):
    BlockFactory(trip=trip)
    owner_client.soft_delete_trip(trip)

    restore_trip(owner_client, trip)

    assert len(editor_client.pull_changes(trip)["blocks"]) == 1


def test_erasing_removes_a_deleted_trip_with_its_blocks(trip, owner_client):
    BlockFactory(trip=trip)
    owner_client.soft_delete_trip(trip)

    response = owner_client.delete(f"/trips/{trip.id}")

    assert response.status_code == 204
    assert (Trip.objects.count(), Block.objects.count()) == (0, 0)


def test_active_trip_cannot_be_erased(trip, owner_client):
    assert get_error(owner_client.delete(f"/trips/{trip.id}")) == (409, "trip_not_deleted")


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (30, 0)])
def test_purge_counts_30_days_from_the_upload_and_not_from_deleted_at(
    trip, owner_client, clock, age_days, expected_count
):
    owner_client.soft_delete_trip(trip)
    clock.shift(timedelta(days=age_days))

    purge_deleted_trips()

    assert Trip.objects.count() == expected_count


def test_purge_keeps_a_restored_trip(trip, owner_client, clock):
    owner_client.soft_delete_trip(trip)
    restore_trip(owner_client, trip)
    clock.shift(timedelta(days=31))

    purge_deleted_trips()

    assert Trip.objects.exists()


def test_purge_erases_a_trip_that_was_shared_while_deleted(trip, owner_client, clock):
    assert owner_client.post("/trips", build_trip(deletedAt=TIMESTAMP)).status_code == 201
    clock.shift(timedelta(days=30))

    purge_deleted_trips()

    assert list(Trip.objects.all()) == [trip]
