from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from rest_framework.serializers import Serializer

from trips.access import authorize_member
from trips.serializers.blocks import BaseBlockSerializer
from trips.serializers.records import (
    DaySerializer,
    MemberSerializer,
    TombstoneSerializer,
    TripSerializer,
)

NO_CHANGES: dict[str, object] = {
    "trip": None,
    "members": None,
    "days": [],
    "blocks": [],
    "tombstones": [],
}


def pull_changes(*, user_id: UUID, trip_id: UUID, since: int) -> dict[str, object]:
    """Return the response body with every record that changed after revision `since`.

    The revision is read before the rows. A write that commits in between is therefore sent again
    by the next pull, and is never skipped.
    """
    trip = authorize_member(user_id=user_id, trip_id=trip_id).trip
    if trip.revision <= since:
        return {"revision": trip.revision, **NO_CHANGES}
    return {
        "revision": trip.revision,
        "trip": TripSerializer(trip).data,
        "members": _read_rows(trip.members.order_by("joined_at", "id"), MemberSerializer),
        "days": _read_rows(trip.days.filter(revision__gt=since), DaySerializer),
        "blocks": _read_rows(trip.blocks.filter(revision__gt=since), BaseBlockSerializer),
        "tombstones": _read_rows(trip.tombstones.filter(revision__gt=since), TombstoneSerializer),
    }


def _read_rows(queryset: QuerySet[Any], serializer_class: type[Serializer]) -> list[dict[str, Any]]:
    """Read the fields of `serializer_class` without instantiating a model for each row."""
    lookups = _get_lookups(serializer_class)
    return [dict(zip(lookups, row, strict=True)) for row in queryset.values_list(*lookups.values())]


@cache
def _get_lookups(serializer_class: type[Serializer]) -> dict[str, str]:
    """Map each field name to the ORM lookup of its source."""
    return {
        name: "__".join(field.source_attrs) for name, field in serializer_class().fields.items()
    }
