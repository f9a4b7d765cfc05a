"""Request data in the API's wire format."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

TIMESTAMP = "2026-06-01T10:00:00.000Z"
LATER_TIMESTAMP = "2026-06-01T11:00:00.000Z"
LATEST_TIMESTAMP = "2026-06-01T12:00:00.000Z"

PAYLOADS = {
    "text": {"body": "Tram 28"},
    "checklist": {
        "title": "Packing",
        "items": [{"id": str(uuid4()), "text": "Hat", "done": True, "doneUpdatedAt": TIMESTAMP}],
    },
    "location": {"name": "Castle", "lat": 38.7139, "lng": -9.1334, "address": None, "note": ""},
    "link": {"url": "https://example.com/a", "title": None},
    "time": {"start": "09:00", "end": "10:30", "text": "Breakfast"},
    "phone": {"number": "+1 (202) 555-0142", "label": "Hotel"},
    "image": {"remotePath": None, "width": 600, "height": 400, "caption": None},
}


def build_trip(trip_id=None, **overrides):
    return {
        "id": str(trip_id or uuid4()),
        "title": "Lisbon",
        "startDate": None,
        "endDate": None,
        "coverEmoji": None,
        "createdAt": TIMESTAMP,
        "updatedAt": TIMESTAMP,
        "datesUpdatedAt": TIMESTAMP,
        "deletedAt": None,
        "deletionUpdatedAt": TIMESTAMP,
        **overrides,
    }


def build_day(trip, **overrides):
    return {
        "id": str(uuid4()),
        "tripId": str(trip.id),
        "date": "2027-06-03",
        "label": "Alfama",
        "sortIndex": 1000,
        "updatedAt": TIMESTAMP,
        "positionUpdatedAt": TIMESTAMP,
        **overrides,
    }


def build_block(trip, kind="text", payload=None, **overrides):
    """`payload` overrides fields of the default payload of `kind`."""
    return {
        "id": str(uuid4()),
        "tripId": str(trip.id),
        "dayId": None,
        "kind": kind,
        "sortIndex": 1000,
        "pinned": False,
        "payload": PAYLOADS[kind] | (payload or {}),
        "updatedAt": TIMESTAMP,
        "updatedBy": str(trip.owner_id),
        "deviceId": "device-a",
        "versionVector": {"device-a": TIMESTAMP},
        "positionUpdatedAt": TIMESTAMP,
        "dayIdUpdatedAt": TIMESTAMP,
        "pinUpdatedAt": TIMESTAMP,
        **overrides,
    }


def build_checklist_item(**overrides):
    return {"id": str(uuid4()), "text": "", "done": False, "doneUpdatedAt": TIMESTAMP, **overrides}


def build_tombstone(record_id, **overrides):
    return {"id": str(record_id), "deletedAt": TIMESTAMP, "versionVector": {}, **overrides}


def build_changes(change_type, *records):
    return [{"type": change_type, "record": record} for record in records]


def build_image(size=(8, 8), color="teal", image_format="JPEG"):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format)
    return output.getvalue()
