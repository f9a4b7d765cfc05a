from uuid import uuid4

import pytest

from tests.builders import (
    LATER_TIMESTAMP,
    build_block,
    build_changes,
    build_day,
    build_tombstone,
    build_trip,
)
from tests.client import Client
from tests.factories import BlockFactory, DayFactory, TripFactory


def get_refusal(result):
    return result["status"], result["code"]


def test_batch_is_one_revision(trip, owner_client):
    owner_client.push_changes(trip, build_changes("block", build_block(trip), build_block(trip)))

    assert owner_client.pull_changes(trip)["revision"] == trip.revision + 1


def test_repeated_batch_changes_nothing(trip, owner_client):
    changes = [
        *build_changes("trip", build_trip(trip.id, title="Porto", updatedAt=LATER_TIMESTAMP)),
        *build_changes("day", build_day(trip)),
        *build_changes("block", build_block(trip, "checklist")),
        *build_changes("tombstone", build_tombstone(uuid4())),
    ]
    first_results = owner_client.push_changes(trip, changes)
    expected_state = owner_client.pull_changes(trip)

    assert owner_client.push_changes(trip, changes) == first_results
    assert owner_client.pull_changes(trip) == expected_state


def test_invalid_change_does_not_block_the_others(trip, owner_client):
    invalid_block, valid_block = build_block(trip, "link", {"url": "ftp://x"}), build_block(trip)

    results = owner_client.push_changes(trip, build_changes("block", invalid_block, valid_block))

    assert results == [
        {
            "id": invalid_block["id"],
            "status": 400,
            "code": "invalid_record",
            "detail": "Use an http or https address",
        },
        {"id": valid_block["id"], "status": 200},
    ]
    assert owner_client.pull_changes(trip)["blocks"] == [valid_block]


def test_two_versions_of_a_block_in_one_batch_are_merged(trip, owner_client):
    block = build_block(trip)
    edit = {"payload": {"body": "Tram 15"}, "updatedAt": LATER_TIMESTAMP}
    pin = {"pinned": True, "pinUpdatedAt": LATER_TIMESTAMP}

    owner_client.push_changes(trip, build_changes("block", block | edit, block | pin))

    assert owner_client.pull_changes(trip)["blocks"] == [block | edit | pin]


def test_server_sets_updated_by(trip, editor, editor_client):
    editor_client.push_record(trip, "block", build_block(trip, updatedBy=str(trip.owner_id)))

    assert trip.blocks.get().updated_by == editor


def test_editor_cannot_take_ownership(trip, editor, editor_client):
    record = build_trip(trip.id, ownerId=str(editor.id), updatedAt=LATER_TIMESTAMP)

    editor_client.push_record(trip, "trip", record)

    assert editor_client.pull_changes(trip)["trip"]["ownerId"] == str(trip.owner_id)


def test_block_may_arrive_before_its_day(trip, owner_client):
    block = build_block(trip, dayId=str(uuid4()))

    owner_client.push_record(trip, "block", block)

    assert owner_client.pull_changes(trip)["blocks"] == [block]


def test_block_cannot_change_its_kind(trip, owner_client):
    block = build_block(trip, "checklist", id=str(BlockFactory(trip=trip).id))

    assert get_refusal(owner_client.push_record(trip, "block", block)) == (400, "invalid_record")


@pytest.mark.parametrize("factory", [DayFactory, BlockFactory])
def test_tombstone_replaces_its_record(trip, owner_client, factory):
    tombstone = build_tombstone(factory(trip=trip).id)

    owner_client.push_record(trip, "tombstone", tombstone)

    changes = owner_client.pull_changes(trip)
    assert (changes["days"], changes["blocks"], changes["tombstones"]) == ([], [], [tombstone])


def test_tombstone_deletes_a_block_created_in_the_same_batch(trip, owner_client):
    block = build_block(trip)
    changes = build_changes("block", block) + build_changes(
        "tombstone", build_tombstone(block["id"])
    )

    owner_client.push_changes(trip, changes)

    assert not trip.blocks.exists()


def test_tombstone_of_a_day_keeps_its_blocks(trip, owner_client):
    day = DayFactory(trip=trip)
    BlockFactory(trip=trip, day_id=day.id)

    owner_client.push_record(trip, "tombstone", build_tombstone(day.id))

    assert trip.blocks.get().day_id == day.id


def test_first_tombstone_is_final(trip, owner_client):
    tombstone = build_tombstone(uuid4())
    owner_client.push_record(trip, "tombstone", tombstone)

    result = owner_client.push_record(trip, "tombstone", tombstone | {"deletedAt": LATER_TIMESTAMP})

    assert result["status"] == 200
    assert owner_client.pull_changes(trip)["tombstones"] == [tombstone]


@pytest.mark.parametrize(("change_type", "build"), [("day", build_day), ("block", build_block)])
def test_later_edit_of_a_deleted_record_is_refused(trip, owner_client, change_type, build):
    record = build(trip, updatedAt=LATER_TIMESTAMP)
    owner_client.push_record(trip, "tombstone", build_tombstone(record["id"]))

    result = owner_client.push_record(trip, change_type, record)

    assert get_refusal(result) == (404, "record_deleted")


def test_ids_stored_in_another_trip_are_refused(trip, owner_client):
    other_trip = TripFactory()
    day_id, block_id = str(DayFactory(trip=other_trip).id), str(BlockFactory(trip=other_trip).id)
    changes = [
        *build_changes("trip", build_trip(other_trip.id, updatedAt=LATER_TIMESTAMP)),
        *build_changes("day", build_day(trip, id=day_id, updatedAt=LATER_TIMESTAMP)),
        *build_changes("block", build_block(trip, id=block_id, updatedAt=LATER_TIMESTAMP)),
        *build_changes("tombstone", build_tombstone(day_id), build_tombstone(block_id)),
    ]

    results = owner_client.push_changes(trip, changes)

    assert [get_refusal(result) for result in results] == [(403, "wrong_trip")] * 5


@pytest.mark.parametrize(("change_type", "build"), [("day", build_day), ("block", build_block)])
def test_record_that_names_another_trip_is_refused(trip, owner_client, change_type, build):
    result = owner_client.push_record(trip, change_type, build(TripFactory()))

    assert get_refusal(result) == (403, "wrong_trip")


def test_tombstone_in_another_trip_does_not_reserve_an_id(trip, owner_client):
    block, other_trip = build_block(trip), TripFactory()
    Client(other_trip.owner).push_record(other_trip, "tombstone", build_tombstone(block["id"]))

    assert owner_client.push_record(trip, "block", block)["status"] == 200


@pytest.mark.parametrize("batch_size", [5, 500])
def test_query_count_is_independent_of_batch_size(
    trip, owner_client, django_assert_num_queries, batch_size
):
    changes = []
    for index in range(batch_size // 5):
        edited_id, deleted_id = (str(block.id) for block in BlockFactory.create_batch(2, trip=trip))
        changes += [
            *build_changes(
                "trip", build_trip(trip.id, updatedAt=f"2027-01-01T00:00:00.{index:03}Z")
            ),
            *build_changes("day", build_day(trip)),
            *build_changes("block", build_block(trip, "checklist")),
            *build_changes("block", build_block(trip, id=edited_id, updatedAt=LATER_TIMESTAMP)),
            *build_changes("tombstone", build_tombstone(deleted_id)),
        ]

    with django_assert_num_queries(16):
        results = owner_client.push_changes(trip, changes)

    assert [result["status"] for result in results] == [200] * batch_size
