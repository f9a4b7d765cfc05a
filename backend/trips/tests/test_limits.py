"""Each limit is tested at its value (`excess` 0) and just past it (`excess` 1)."""

from datetime import date, timedelta

import pytest

from tests.builders import (
    LATER_TIMESTAMP,
    TIMESTAMP,
    build_block,
    build_changes,
    build_checklist_item,
    build_day,
    build_tombstone,
    build_trip,
)
from tests.factories import BlockFactory, DayFactory
from trips.models import Block, Day

# One code point, but two UTF-16 code units and four UTF-8 bytes.
EMOJI = "🚆"

parametrize_excess = pytest.mark.parametrize(("excess", "expected_status"), [(0, 200), (1, 400)])


@parametrize_excess
@pytest.mark.parametrize(
    ("kind", "field", "longest_value"),
    [
        ("text", "body", EMOJI * 5000),
        ("checklist", "title", EMOJI * 120),
        ("checklist", "items", [build_checklist_item() for _ in range(100)]),
        ("location", "name", EMOJI * 120),
        ("location", "address", EMOJI * 300),
        ("location", "note", EMOJI * 1000),
        ("link", "url", "https://example.com/".ljust(4000, EMOJI)),
        ("link", "title", EMOJI * 120),
        ("time", "text", EMOJI * 300),
        ("phone", "number", "1234".ljust(60)),
        ("phone", "label", EMOJI * 120),
        ("image", "caption", EMOJI * 300),
    ],
    ids=lambda value: value if len(value) < 20 else len(value),
)
def test_payload_field_length(
    trip, owner_client, kind, field, longest_value, excess, expected_status
):
    block = build_block(trip, kind, {field: longest_value + longest_value[-1:] * excess})

    assert owner_client.push_record(trip, "block", block)["status"] == expected_status


@parametrize_excess
def test_checklist_item_length(trip, owner_client, excess, expected_status):
    item = build_checklist_item(text=EMOJI * (200 + excess))
    block = build_block(trip, "checklist", {"items": [item]})

    assert owner_client.push_record(trip, "block", block)["status"] == expected_status


@parametrize_excess
@pytest.mark.parametrize(("field", "max_length"), [("title", 80), ("coverEmoji", 16)])
def test_trip_field_length(trip, owner_client, field, max_length, excess, expected_status):
    record = build_trip(trip.id, updatedAt=LATER_TIMESTAMP) | {field: EMOJI * (max_length + excess)}

    assert owner_client.push_record(trip, "trip", record)["status"] == expected_status


@parametrize_excess
def test_date_range_length(trip, owner_client, excess, expected_status):
    end_date = date(2027, 1, 1) + timedelta(days=365 + excess)
    record = build_trip(trip.id, startDate="2027-01-01", endDate=str(end_date))

    assert owner_client.push_record(trip, "trip", record)["status"] == expected_status


@parametrize_excess
def test_day_label_length(trip, owner_client, excess, expected_status):
    day = build_day(trip, label=EMOJI * (60 + excess))

    assert owner_client.push_record(trip, "day", day)["status"] == expected_status


@parametrize_excess
def test_device_id_length(trip, owner_client, excess, expected_status):
    block = build_block(trip, deviceId="d" * (64 + excess))

    assert owner_client.push_record(trip, "block", block)["status"] == expected_status


@parametrize_excess
def test_version_vector_size(trip, owner_client, excess, expected_status):
    version_vector = {f"device-{index}": TIMESTAMP for index in range(200 + excess)}
    block = build_block(trip, versionVector=version_vector)

    assert owner_client.push_record(trip, "block", block)["status"] == expected_status


@parametrize_excess
def test_sort_index_range(trip, owner_client, excess, expected_status):
    days = [build_day(trip, sortIndex=index) for index in [2**31 - 1 + excess, -(2**31) - excess]]

    results = owner_client.push_changes(trip, build_changes("day", *days))

    assert [result["status"] for result in results] == [expected_status] * 2


@parametrize_excess
def test_batch_size(trip, owner_client, excess, expected_status):
    changes = build_changes("day", build_day(trip)) * (500 + excess)

    response = owner_client.post(f"/trips/{trip.id}/changes", {"changes": changes})

    assert response.status_code == expected_status


def test_empty_trip_title_is_refused(trip, owner_client):
    result = owner_client.push_record(trip, "trip", build_trip(trip.id, title=""))

    assert result["detail"] == "A title is required."


def test_refusal_names_the_length_limit(trip, owner_client):
    result = owner_client.push_record(
        trip, "block", build_block(trip, "text", {"body": "a" * 5001})
    )

    assert result["detail"] == "A text block can have at most 5,000 characters."


def test_day_367_is_refused(trip, owner_client):
    Day.objects.bulk_create(DayFactory.build_batch(365, trip=trip))

    results = owner_client.push_changes(
        trip, build_changes("day", build_day(trip), build_day(trip))
    )

    assert [result.get("code") for result in results] == [None, "day_limit_reached"]


def test_block_5001_is_refused(trip, owner_client):
    Block.objects.bulk_create(BlockFactory.build_batch(4999, trip=trip))
    changes = build_changes("block", build_block(trip), build_block(trip))

    results = owner_client.push_changes(trip, changes)

    assert [result.get("code") for result in results] == [None, "block_limit_reached"]


def test_full_trip_accepts_an_edit(trip, owner_client):
    days = Day.objects.bulk_create(DayFactory.build_batch(366, trip=trip))
    edit = build_day(trip, id=str(days[0].id), updatedAt=LATER_TIMESTAMP)

    assert owner_client.push_record(trip, "day", edit)["status"] == 200


def test_full_trip_accepts_a_new_day_that_precedes_a_deletion(trip, owner_client):
    days = Day.objects.bulk_create(DayFactory.build_batch(366, trip=trip))
    changes = [
        *build_changes("day", build_day(trip)),
        *build_changes("tombstone", build_tombstone(days[0].id)),
    ]

    results = owner_client.push_changes(trip, changes)

    assert [result["status"] for result in results] == [200, 200]
