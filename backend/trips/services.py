from datetime import datetime
from uuid import UUID

from django.db import transaction

from accounts.locks import lock_user
from accounts.models import User
from images.tasks import delete_detached_images
from trips.access import authorize_member, authorize_owner
from trips.errors import OwnerCannotLeaveError, TripIdTakenError, TripNotDeletedError
from trips.merge import Record
from trips.models import MemberRole, Trip
from trips.revisions import increment_revision


@transaction.atomic
def share_trip(*, owner: User, record: Record, now: datetime) -> tuple[Trip, bool]:
    """Return the trip and whether this call created it. A repeated call changes nothing."""
    lock_user(owner)
    deletion_received_at = now if record["deleted_at"] else None
    trip, is_created = Trip.objects.get_or_create(
        id=record["id"],
        defaults={**record, "owner": owner, "deletion_received_at": deletion_received_at},
    )
    if trip.owner_id != owner.id:
        raise TripIdTakenError
    if is_created:
        trip.members.create(user=owner, role=MemberRole.OWNER, joined_at=now)
    return trip, is_created


@transaction.atomic
def erase_deleted_trip(*, user_id: UUID, trip_id: UUID) -> None:
    trip = authorize_owner(user_id=user_id, trip_id=trip_id, lock=True).trip
    if trip.deleted_at is None:
        raise TripNotDeletedError
    erase_trip(trip)


def erase_trip(trip: Trip) -> None:
    """Delete the locked `trip` with its rows, then close its sockets and delete its files."""
    increment_revision(trip)
    trip.delete()
    # If the broker is down, the task's scheduled run deletes the files.
    transaction.on_commit(delete_detached_images.delay, robust=True)


@transaction.atomic
def leave_trip(*, user_id: UUID, trip_id: UUID) -> None:
    member = authorize_member(user_id=user_id, trip_id=trip_id, lock=True)
    if member.is_owner:
        raise OwnerCannotLeaveError
    member.delete()
    increment_revision(member.trip)


@transaction.atomic
def remove_editor(*, user_id: UUID, trip_id: UUID, editor_id: UUID) -> None:
    """Remove `editor_id`, if still a member, and revoke the invites that would readmit them."""
    trip = authorize_owner(user_id=user_id, trip_id=trip_id, lock=True).trip
    trip.members.filter(user_id=editor_id, role=MemberRole.EDITOR).delete()
    trip.invites.update(revoked=True)
    increment_revision(trip)
