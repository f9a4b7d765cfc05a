from django.db import transaction
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from accounts.locks import lock_user
from accounts.models import SignInCode, User
from trips.revisions import increment_revision, lock_trips
from trips.services import erase_trip


@transaction.atomic
def set_display_name(*, user: User, display_name: str) -> None:
    lock_user(user)
    trips = lock_trips(user.memberships.values_list("trip_id", flat=True))
    user.display_name = display_name
    user.save(update_fields=["display_name"])
    for trip in trips:
        increment_revision(trip)


@transaction.atomic
def delete_account(user: User) -> None:
    """Erase `user` and the trips that they own, and remove their ID from every other trip."""
    lock_user(user)
    trip_ids = {
        *user.memberships.values_list("trip_id", flat=True),
        *user.updated_blocks.values_list("trip_id", flat=True).distinct(),
    }
    for trip in lock_trips(trip_ids):
        if trip.owner_id == user.id:
            erase_trip(trip)
        else:
            revision = increment_revision(trip)
            user.updated_blocks.filter(trip=trip).update(updated_by=None, revision=revision)
    SignInCode.objects.filter(email=user.email).delete()
    OutstandingToken.objects.filter(user=user).delete()
    user.delete()
