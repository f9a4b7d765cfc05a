from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field, inline_serializer
from rest_framework import serializers

from trips.serializers.blocks import describe_block
from trips.serializers.records import (
    DaySerializer,
    MemberSerializer,
    TombstoneSerializer,
    TripSerializer,
)

MAX_CHANGES_PER_BATCH = 500


def _describe_change() -> PolymorphicProxySerializer:
    """Describe a change in the OpenAPI file, as a union discriminated by `type`."""
    records = {
        "trip": TripSerializer(),
        "day": DaySerializer(),
        "block": describe_block(),
        "tombstone": TombstoneSerializer(),
    }
    return PolymorphicProxySerializer(
        "Change",
        {
            change_type: inline_serializer(
                f"{change_type.title()}Change",
                {"type": serializers.ChoiceField([change_type]), "record": record},
            )
            for change_type, record in records.items()
        },
        "type",
    )


@extend_schema_field(_describe_change())
class ChangeField(serializers.Field):
    """Requires only the `record.id` that a result echoes; the rest is validated per change."""

    def to_internal_value(self, data: Any) -> Any:
        match data:
            case {"record": {"id": str(record_id)}} if record_id.isprintable():
                return data
        raise serializers.ValidationError("Expected an object whose record.id is a string.")


class PushSerializer(serializers.Serializer):
    changes = serializers.ListField(
        child=ChangeField(),
        max_length=MAX_CHANGES_PER_BATCH,
        error_messages={"max_length": "At most {max_length} changes can be uploaded at once."},
    )


class ChangeResultSerializer(serializers.Serializer):
    id = serializers.CharField()
    status = serializers.ChoiceField([200, 400, 403, 404])
    code = serializers.CharField(required=False)
    detail = serializers.CharField(required=False)


class PushResponseSerializer(serializers.Serializer):
    results = ChangeResultSerializer(many=True)


class PullQuerySerializer(serializers.Serializer):
    since = serializers.IntegerField(
        min_value=0, default=0, help_text="The `revision` of the previous pull."
    )


class PullResponseSerializer(serializers.Serializer):
    revision = serializers.IntegerField()
    trip = TripSerializer(allow_null=True)
    members = serializers.ListField(child=MemberSerializer(), allow_null=True)
    days = DaySerializer(many=True)
    blocks = serializers.ListField(child=describe_block())
    tombstones = TombstoneSerializer(many=True)
