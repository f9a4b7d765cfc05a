from uuid import uuid4

import pytest

from tests.builders import PAYLOADS, TIMESTAMP, build_block, build_checklist_item, build_trip
from tests.client import get_error

UNREADABLE_MESSAGE = "Daystack couldn't read this. Update the app and try again."
LINK_MESSAGE = "Use an http or https address"
PHONE_MESSAGE = "Use 4 to 20 digits, with only spaces, +, -, ( and )"
TIME_MESSAGE = "Use a time from 00:00 to 23:59."


@pytest.mark.parametrize(
    ("kind", "payload"),
    [
        *PAYLOADS.items(),
        ("text", {"body": ""}),
        ("text", {"body": "\n\n  leading and trailing \r\n"}),
        ("text", {"body": 'e\u0301 \u202e京都 A < B & "C" \\u0000 \u2028 \x01'}),
        ("checklist", {"title": "", "items": []}),
        ("location", {"name": " ", "lat": -90, "lng": 180}),
        ("location", {"lat": 0.1 + 0.2, "lng": 1e-7}),
        ("link", {"url": "HTTP://localhost"}),
        ("link", {"url": "https://例え.example/a\u00a0b?q=" + "x" * 1500}),
        ("time", {"start": "00:00", "end": "23:59", "text": ""}),
        ("time", {"start": "22:40", "end": None}),
        ("phone", {"number": "1234"}),
        ("phone", {"number": "1 " * 20}),
    ],
)
def test_valid_payload_is_returned_unchanged(trip, owner_client, kind, payload):
    block = build_block(trip, kind, payload)

    owner_client.push_record(trip, "block", block)

    assert owner_client.pull_changes(trip)["blocks"] == [block]


@pytest.mark.parametrize(
    ("kind", "payload", "expected_detail"),
    [
        ("text", {"body": None}, UNREADABLE_MESSAGE),
        ("text", {"body": "NUL \x00"}, UNREADABLE_MESSAGE),
        ("text", {"body": "half a surrogate pair \ud83d"}, UNREADABLE_MESSAGE),
        ("checklist", {"items": [{"text": "No ID"}]}, UNREADABLE_MESSAGE),
        ("location", {"name": ""}, "A place name is required."),
        ("location", {"lat": 90.0001}, "Latitude must be between -90 and 90."),
        ("location", {"lat": -90.0001}, "Latitude must be between -90 and 90."),
        ("location", {"lng": 180.0001}, "Longitude must be between -180 and 180."),
        ("location", {"lng": -180.0001}, "Longitude must be between -180 and 180."),
        ("location", {"lat": "NaN"}, UNREADABLE_MESSAGE),
        ("link", {"url": "javascript:alert(1)"}, LINK_MESSAGE),
        ("link", {"url": "example.com"}, LINK_MESSAGE),
        ("link", {"url": "https://"}, LINK_MESSAGE),
        ("link", {"url": "https://example.com/a b"}, LINK_MESSAGE),
        ("link", {"url": "https://example.com\n"}, LINK_MESSAGE),
        ("time", {"start": "24:00"}, TIME_MESSAGE),
        ("time", {"start": "9:00"}, TIME_MESSAGE),
        ("time", {"end": "10:60"}, TIME_MESSAGE),
        ("time", {"start": "22:40", "end": "06:15"}, "End must be after start"),
        ("time", {"start": "14:00", "end": "14:00"}, "End must be after start"),
        ("phone", {"number": "+(1) 2-3"}, PHONE_MESSAGE),
        ("phone", {"number": "1" * 21}, PHONE_MESSAGE),
        ("phone", {"number": "555 0142 ext 3"}, PHONE_MESSAGE),
        ("phone", {"number": "\u0661\u0662\u0663\u0664"}, PHONE_MESSAGE),
        ("image", {"width": 0}, "Image width must be between 1 and 65,535."),
        ("image", {"height": 65536}, "Image height must be between 1 and 65,535."),
        (
            "image",
            {"remotePath": "https://example.com/a.jpg"},
            "This image wasn't uploaded. Choose it again.",
        ),
        (
            "image",
            {"remotePath": f"/trips/{uuid4()}/media/{'0' * 64}.jpg"},
            "This image belongs to another trip. Choose it again.",
        ),
    ],
)
def test_invalid_payload_is_refused_with_a_reason(
    trip, owner_client, kind, payload, expected_detail
):
    result = owner_client.push_record(trip, "block", build_block(trip, kind, payload))

    assert (result["status"], result["detail"]) == (400, expected_detail)


@pytest.mark.parametrize(
    "overrides",
    [
        {"id": "not-a-uuid"},
        {"kind": "video"},
        {"kind": ["text"]},
        {"payload": "Tram 28"},
        {"updatedAt": "2027-06-01T10:00:00"},
        {"updatedAt": "0001-01-01T00:00:00+01:00"},
        {"updatedAt": 1811844000000},
        {"versionVector": {"device-a": "yesterday"}},
        {"versionVector": {"\x00": TIMESTAMP}},
    ],
    ids=ascii,
)
def test_malformed_block_is_refused(trip, owner_client, overrides):
    result = owner_client.push_record(trip, "block", build_block(trip) | overrides)

    assert (result["status"], result["detail"]) == (400, UNREADABLE_MESSAGE)


def test_unknown_change_type_is_refused(trip, owner_client):
    assert owner_client.push_record(trip, "expense", {"id": str(uuid4())})["status"] == 400


@pytest.mark.parametrize("changes", [None, {}, [None], [{"type": "day", "record": {}}]], ids=ascii)
def test_batch_without_record_ids_is_refused_as_a_whole(trip, owner_client, changes):
    response = owner_client.post(f"/trips/{trip.id}/changes", {"changes": changes})

    assert get_error(response) == (400, "validation_error")


def test_unknown_fields_are_dropped(trip, owner_client):
    owner_client.push_record(trip, "block", build_block(trip, "image", {"localUri": "a.jpg"}))

    assert trip.blocks.get().payload == PAYLOADS["image"]


def test_omitted_optional_field_becomes_null(trip, owner_client):
    block = build_block(trip, "link") | {"payload": {"url": "https://example.com"}}

    owner_client.push_record(trip, "block", block)

    assert trip.blocks.get().payload == {"url": "https://example.com", "title": None}


def test_timestamps_are_returned_in_utc_with_milliseconds(trip, owner_client):
    timestamp = "2027-06-01T15:30:00.123999+05:30"
    payload = {"items": [build_checklist_item(doneUpdatedAt=timestamp)]}
    overrides = {"updatedAt": timestamp, "versionVector": {"device-a": timestamp}}

    owner_client.push_record(trip, "block", build_block(trip, "checklist", payload, **overrides))

    (block,) = owner_client.pull_changes(trip)["blocks"]
    assert {
        block["updatedAt"],
        block["versionVector"]["device-a"],
        block["payload"]["items"][0]["doneUpdatedAt"],
    } == {"2027-06-01T10:00:00.123Z"}


def test_validation_error_names_its_field(owner_client):
    record = build_trip(startDate="2027-06-05", endDate="2027-06-04")
    message = "The end date must be on or after the start date."

    assert owner_client.post("/trips", record).json() == {
        "code": "validation_error",
        "detail": message,
        "fields": {"endDate": [message]},
    }
