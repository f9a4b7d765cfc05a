"""The payload of each block kind. Payloads are stored as JSON, so their keys stay camelCase."""

from typing import Any

from rest_framework import serializers

from common.fields import (
    OptionalTextField,
    PatternField,
    TextField,
    TimestampField,
    build_range_options,
)
from common.validation import INVALID_RANGE

MAX_CHECKLIST_ITEMS = 100
MAX_JPEG_DIMENSION = 65535


class TimeOfDayField(PatternField):
    def __init__(self, **options: Any) -> None:
        super().__init__(
            "A time",
            max_length=5,
            pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]\Z",
            message="Use a time from 00:00 to 23:59.",
            **options,
        )


class TextPayloadSerializer(serializers.Serializer):
    body = TextField("A text block", max_length=5000)


class ChecklistItemSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    text = TextField("A checklist item", max_length=200)
    done = serializers.BooleanField()
    doneUpdatedAt = TimestampField()


class ChecklistPayloadSerializer(serializers.Serializer):
    title = OptionalTextField("A title", max_length=120)
    items = serializers.ListField(
        child=ChecklistItemSerializer(),
        max_length=MAX_CHECKLIST_ITEMS,
        error_messages={"max_length": "A checklist can have at most {max_length} items."},
    )


class LocationPayloadSerializer(serializers.Serializer):
    name = TextField("A place name", max_length=120, allow_blank=False)
    lat = serializers.FloatField(**build_range_options("Latitude", -90, 90))
    lng = serializers.FloatField(**build_range_options("Longitude", -180, 180))
    address = OptionalTextField("An address", max_length=300)
    note = OptionalTextField("A note", max_length=1000)


class LinkPayloadSerializer(serializers.Serializer):
    url = PatternField(
        "A link",
        max_length=4000,
        pattern=r"^[Hh][Tt][Tt][Pp][Ss]?://[^ \t\r\n]+\Z",
        message="Use an http or https address",
    )
    title = OptionalTextField("A title", max_length=120)


class TimePayloadSerializer(serializers.Serializer):
    start = TimeOfDayField()
    end = TimeOfDayField(allow_null=True, default=None)
    text = TextField("A time block", max_length=300)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end"] is not None and attrs["end"] <= attrs["start"]:
            raise serializers.ValidationError({"end": "End must be after start"}, INVALID_RANGE)
        return attrs


class PhonePayloadSerializer(serializers.Serializer):
    number = PatternField(
        "A phone number",
        max_length=60,
        pattern=r"^[ +()-]*([0-9][ +()-]*){4,20}\Z",
        message="Use 4 to 20 digits, with only spaces, +, -, ( and )",
    )
    label: Any = OptionalTextField("A label", max_length=120)


class ImagePayloadSerializer(serializers.Serializer):
    remotePath = PatternField(
        "An image address",
        max_length=200,
        pattern=r"^/trips/[0-9a-f-]{36}/media/[0-9a-f]{64}\.jpg\Z",
        message="This image wasn't uploaded. Choose it again.",
        allow_null=True,
        default=None,
    )
    width = serializers.IntegerField(**build_range_options("Image width", 1, MAX_JPEG_DIMENSION))
    height = serializers.IntegerField(**build_range_options("Image height", 1, MAX_JPEG_DIMENSION))
    caption = OptionalTextField("A caption", max_length=300)
