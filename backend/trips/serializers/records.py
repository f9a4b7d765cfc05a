from typing import Any

from rest_framework import serializers

from common.fields import OptionalTextField, TextField, TimestampField
from common.validation import INVALID_RANGE
from trips import limits
from trips.errors import DayLimitError
from trips.models import MemberRole, Trip
from trips.serializers.fields import SortIndexField, VersionVectorField


class TripSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = TextField("A title", max_length=limits.MAX_TRIP_TITLE_LENGTH, allow_blank=False)
    startDate = serializers.DateField(source="start_date", allow_null=True, default=None)
    endDate = serializers.DateField(source="end_date", allow_null=True, default=None)
    coverEmoji = OptionalTextField(
        "A cover emoji", max_length=limits.MAX_COVER_EMOJI_LENGTH, source="cover_emoji"
    )
    ownerId = serializers.UUIDField(source="owner_id", read_only=True)
    isShared = serializers.SerializerMethodField("get_is_shared")
    createdAt = TimestampField(source="created_at")
    updatedAt = TimestampField(source="updated_at")
    datesUpdatedAt = TimestampField(source="dates_updated_at")
    deletedAt = TimestampField(source="deleted_at", allow_null=True, default=None)
    deletionUpdatedAt = TimestampField(source="deletion_updated_at")

    def get_is_shared(self, trip: Trip) -> bool:
        """Always true: private trips never reach the server."""
        return True

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["start_date"] is None or attrs["end_date"] is None:
            return attrs
        day_count = (attrs["end_date"] - attrs["start_date"]).days + 1
        if day_count < 1:
            message = "The end date must be on or after the start date."
            raise serializers.ValidationError({"endDate": message}, INVALID_RANGE)
        if day_count > limits.MAX_DAYS_PER_TRIP:
            message = DayLimitError.default_detail
            raise serializers.ValidationError({"endDate": message}, INVALID_RANGE)
        return attrs


class TripSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField(source="trip_id")
    revision = serializers.IntegerField(source="trip.revision")
    role = serializers.ChoiceField(MemberRole.values)


class MemberSerializer(serializers.Serializer):
    tripId = serializers.UUIDField(source="trip_id")
    userId = serializers.UUIDField(source="user_id")
    role = serializers.ChoiceField(MemberRole.values)
    displayName = serializers.CharField(source="user.display_name")
    joinedAt = TimestampField(source="joined_at")


class DaySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    tripId = serializers.UUIDField(source="trip_id")
    date = serializers.DateField(allow_null=True, default=None)
    label: Any = TextField("A day label", max_length=limits.MAX_DAY_LABEL_LENGTH)
    sortIndex = SortIndexField()
    updatedAt = TimestampField(source="updated_at")
    positionUpdatedAt = TimestampField(source="position_updated_at")


class TombstoneSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    deletedAt = TimestampField(source="deleted_at")
    versionVector = VersionVectorField()
