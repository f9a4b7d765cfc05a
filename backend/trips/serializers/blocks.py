from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from common.fields import TimestampField
from trips.models import BlockKind
from trips.serializers import payloads
from trips.serializers.fields import DeviceIdField, SortIndexField, VersionVectorField


class BaseBlockSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    tripId = serializers.UUIDField(source="trip_id")
    dayId = serializers.UUIDField(source="day_id", allow_null=True, default=None)
    kind = serializers.ChoiceField(BlockKind.values)
    sortIndex = SortIndexField()
    pinned = serializers.BooleanField()
    payload: serializers.Field = serializers.JSONField()
    updatedAt = TimestampField(source="updated_at")
    updatedBy = serializers.UUIDField(source="updated_by_id", allow_null=True, read_only=True)
    deviceId = DeviceIdField()
    versionVector = VersionVectorField()
    positionUpdatedAt = TimestampField(source="position_updated_at")
    dayIdUpdatedAt = TimestampField(source="day_id_updated_at")
    pinUpdatedAt = TimestampField(source="pin_updated_at")

    def validate_payload(self, payload: dict[str, Any]) -> Any:
        """Convert the UUIDs and datetimes in `payload` to the strings that are stored."""
        return self.fields["payload"].to_representation(payload)


class TextBlockSerializer(BaseBlockSerializer):
    kind = serializers.ChoiceField([BlockKind.TEXT.value])
    payload = payloads.TextPayloadSerializer()


class ChecklistBlockSerializer(BaseBlockSerializer):
    kind = serializers.ChoiceField([BlockKind.CHECKLIST.value])
    payload = payloads.ChecklistPayloadSerializer()


class LocationBlockSerializer(BaseBlockSerializer):
    kind = serializers.ChoiceField([BlockKind.LOCATION.value])
    payload = payloads.LocationPayloadSerializer()


class LinkBlockSerializer(BaseBlockSerializer):
    kind = serializers.ChoiceField([BlockKind.LINK.value])
    payload = payloads.LinkPayloadSerializer()


class TimeBlockSerializer(BaseBlockSerializer):
    kind = serializers.ChoiceField([BlockKind.TIME.value])
    payload = payloads.TimePayloadSerializer()


class PhoneBlockSerializer(BaseBlockSerializer):
    kind = serializers.ChoiceField([BlockKind.PHONE.value])
    payload = payloads.PhonePayloadSerializer()


class ImageBlockSerializer(BaseBlockSerializer):
    kind = serializers.ChoiceField([BlockKind.IMAGE.value])
    payload = payloads.ImagePayloadSerializer()


BLOCK_SERIALIZERS: dict[str, type[serializers.Serializer]] = {
    BlockKind.TEXT.value: TextBlockSerializer,
    BlockKind.CHECKLIST.value: ChecklistBlockSerializer,
    BlockKind.LOCATION.value: LocationBlockSerializer,
    BlockKind.LINK.value: LinkBlockSerializer,
    BlockKind.TIME.value: TimeBlockSerializer,
    BlockKind.PHONE.value: PhoneBlockSerializer,
    BlockKind.IMAGE.value: ImageBlockSerializer,
}


def describe_block() -> PolymorphicProxySerializer:
    """Describe a block in the OpenAPI file, as a union discriminated by `kind`."""
    return PolymorphicProxySerializer("Block", dict(BLOCK_SERIALIZERS), "kind")
