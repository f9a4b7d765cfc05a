"""Decides who may read or change a trip. Every trip route and the WebSocket call this module."""

from uuid import UUID

from trips.errors import OwnerRequiredError, TripNotFoundError
from trips.models import Member
from trips.revisions import lock_trips


def authorize_member(*, user_id: UUID, trip_id: UUID, lock: bool = False) -> Member:
    """Return the membership of `user_id`, with its trip loaded.

    With `lock`, the trip is locked first, so the result holds until the transaction ends.
    Raises TripNotFoundError for a non-member, and for an editor of a deleted trip.
    """
    if lock:
        lock_trips([trip_id])
    try:
        member = Member.objects.select_related("trip").get(trip_id=trip_id, user_id=user_id)
    except Member.DoesNotExist:
        raise TripNotFoundError from None
    if not _has_access(member):
        raise TripNotFoundError
    return member


def authorize_owner(*, user_id: UUID, trip_id: UUID, lock: bool = False) -> Member:
    """Like `authorize_member`, but raises OwnerRequiredError for an editor."""
    member = authorize_member(user_id=user_id, trip_id=trip_id, lock=lock)
    if not member.is_owner:
        raise OwnerRequiredError
    return member


def list_memberships(user_id: UUID) -> list[Member]:
    """Return the memberships that `authorize_member` would accept."""
    members = Member.objects.select_related("trip").filter(user_id=user_id).order_by("id")
    return [member for member in members if _has_access(member)]


def _has_access(member: Member) -> bool:
    # Editors keep their rows while a trip is deleted, so restoring it restores their access.
    return member.is_owner or member.trip.deleted_at is None
