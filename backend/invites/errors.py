from rest_framework import status

from common.errors import ApiError
from trips.limits import MAX_MEMBERS_PER_TRIP


class InviteNotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "invite_not_found"
    default_detail = "No invite has this code. Check it and try again."


class InviteExpiredError(ApiError):
    status_code = status.HTTP_410_GONE
    default_code = "invite_expired"
    default_detail = "This invite has expired. Ask the trip's owner for a new one."


class InviteRevokedError(ApiError):
    status_code = status.HTTP_410_GONE
    default_code = "invite_revoked"
    default_detail = "This invite was revoked. Ask the trip's owner for a new one."


class TripFullError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "trip_full"
    default_detail = f"This trip is full. A trip can have at most {MAX_MEMBERS_PER_TRIP} members."
