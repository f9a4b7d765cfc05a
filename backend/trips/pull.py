from uuid import UUID

from common.rows import read_rows
from common.validation import get_shared_serializer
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
        "trip": get_shared_serializer(TripSerializer).to_representation(trip),
        "members": read_rows(trip.members.order_by("joined_at", "id"), MemberSerializer),
        "days": read_rows(trip.days.filter(revision__gt=since), DaySerializer),
        "blocks": read_rows(trip.blocks.filter(revision__gt=since), BaseBlockSerializer),
        "tombstones": read_rows(trip.tombstones.filter(revision__gt=since), TombstoneSerializer),
    }
