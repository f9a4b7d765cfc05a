"""A shared trip and its records.

IDs and `*_updated_at` timestamps come from the devices; merge.py describes the timestamps. The
`revision` of a row is the trip's revision at the write that last changed the row.
"""

from django.conf import settings
from django.db import models
from django.db.models import F, Q

from trips import limits


class MemberRole(models.TextChoices):
    OWNER = "owner"
    EDITOR = "editor"


class BlockKind(models.TextChoices):
    TEXT = "text"
    CHECKLIST = "checklist"
    LOCATION = "location"
    LINK = "link"
    TIME = "time"
    PHONE = "phone"
    IMAGE = "image"


class Trip(models.Model):
    id = models.UUIDField(primary_key=True)
    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="owned_trips")
    revision = models.PositiveBigIntegerField(default=1)
    created_at = models.DateTimeField()

    title = models.CharField(max_length=limits.MAX_TRIP_TITLE_LENGTH)
    cover_emoji = models.CharField(max_length=limits.MAX_COVER_EMOJI_LENGTH, null=True)
    updated_at = models.DateTimeField()

    start_date = models.DateField(null=True)
    end_date = models.DateField(null=True)
    dates_updated_at = models.DateTimeField()

    deleted_at = models.DateTimeField(null=True)
    deletion_updated_at = models.DateTimeField()
    deletion_received_at = models.DateTimeField(
        null=True,
        db_index=True,
        help_text="Start of the retention period, by the server's clock instead of a device's.",
    )

    class Meta:
        constraints = (
            models.CheckConstraint(name="trip_title_is_not_empty", condition=~Q(title="")),
            models.CheckConstraint(
                name="trip_dates_are_ordered", condition=Q(end_date__gte=F("start_date"))
            ),
        )


class Member(models.Model):
    trip = models.ForeignKey(Trip, models.CASCADE, related_name="members", db_index=False)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=16, choices=MemberRole)
    joined_at = models.DateTimeField()

    class Meta:
        constraints = (
            models.UniqueConstraint(name="member_is_unique", fields=["trip", "user"]),
            models.UniqueConstraint(
                name="trip_has_one_owner", fields=["trip"], condition=Q(role=MemberRole.OWNER)
            ),
            models.CheckConstraint(
                name="member_role_is_known", condition=Q(role__in=MemberRole.values)
            ),
        )

    @property
    def is_owner(self) -> bool:
        return self.role == MemberRole.OWNER


class Day(models.Model):
    id = models.UUIDField(primary_key=True)
    trip = models.ForeignKey(Trip, models.CASCADE, related_name="days", db_index=False)
    revision = models.PositiveBigIntegerField()

    label = models.CharField(max_length=limits.MAX_DAY_LABEL_LENGTH, blank=True)
    updated_at = models.DateTimeField()

    date = models.DateField(null=True)
    sort_index = models.IntegerField()
    position_updated_at = models.DateTimeField()

    class Meta:
        indexes = (models.Index(name="day_trip_revision", fields=["trip", "revision"]),)


class Block(models.Model):
    id = models.UUIDField(primary_key=True)
    trip = models.ForeignKey(Trip, models.CASCADE, related_name="blocks", db_index=False)
    revision = models.PositiveBigIntegerField()
    kind = models.CharField(max_length=16, choices=BlockKind)

    payload = models.JSONField()
    updated_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="updated_blocks"
    )
    device_id = models.CharField(max_length=limits.MAX_DEVICE_ID_LENGTH)
    version_vector = models.JSONField()
    updated_at = models.DateTimeField()

    sort_index = models.IntegerField()
    position_updated_at = models.DateTimeField()

    # Not a foreign key: a block can arrive before its day, and can outlive it.
    day_id = models.UUIDField(null=True)
    day_id_updated_at = models.DateTimeField()

    pinned = models.BooleanField()
    pin_updated_at = models.DateTimeField()

    class Meta:
        indexes = (models.Index(name="block_trip_revision", fields=["trip", "revision"]),)
        constraints = (
            models.CheckConstraint(
                name="block_kind_is_known", condition=Q(kind__in=BlockKind.values)
            ),
        )


class Tombstone(models.Model):
    """The final state of a deleted day or block."""

    # The key includes the trip, so a tombstone cannot block an ID in another trip.
    pk = models.CompositePrimaryKey("trip_id", "id")
    id = models.UUIDField()
    trip = models.ForeignKey(Trip, models.CASCADE, related_name="tombstones", db_index=False)
    revision = models.PositiveBigIntegerField()
    deleted_at = models.DateTimeField()
    version_vector = models.JSONField()

    class Meta:
        indexes = (models.Index(name="tombstone_trip_revision", fields=["trip", "revision"]),)
