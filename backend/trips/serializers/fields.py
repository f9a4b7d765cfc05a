from typing import Any

from rest_framework import serializers

from common.fields import TextField, TimestampField, build_range_options
from trips.limits import MAX_DEVICE_ID_LENGTH

MAX_VERSION_VECTOR_ENTRIES = 200


class SortIndexField(serializers.IntegerField):
    def __init__(self) -> None:
        options = build_range_options("A position", -(2**31), 2**31 - 1)
        super().__init__(source="sort_index", **options)


class DeviceIdField(TextField):
    def __init__(self) -> None:
        super().__init__("A device name", max_length=MAX_DEVICE_ID_LENGTH, source="device_id")


class VersionVectorField(serializers.DictField):
    """Maps device IDs to timestamps. The validated value is JSON, ready to be stored."""

    child = TimestampField()
    key_field = DeviceIdField()

    def __init__(self) -> None:
        super().__init__(source="version_vector")

    def to_internal_value(self, data: Any) -> dict[str, str]:
        version_vector = super().to_internal_value(data)
        if len(version_vector) > MAX_VERSION_VECTOR_ENTRIES:
            raise serializers.ValidationError(
                f"Expected at most {MAX_VERSION_VECTOR_ENTRIES} entries."
            )
        for device_id in version_vector:
            self.key_field.run_validation(device_id)
        return self.to_representation(version_vector)
