from rest_framework import status

from common.errors import ApiError
from trips.limits import MAX_BLOCKS_PER_TRIP, MAX_DAYS_PER_TRIP


class TripNotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "trip_not_found"
    default_detail = "This trip is no longer shared with you."


class OwnerRequiredError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "owner_required"
    default_detail = "Only the trip's owner can do this."


class TripIdTakenError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "trip_id_taken"
    default_detail = "This trip is already shared from another account."


class TripNotDeletedError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "trip_not_deleted"
    default_detail = "Only a trip in Recently deleted can be erased."


class OwnerCannotLeaveError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "owner_cannot_leave"
    default_detail = "You own this trip, so you can delete it but not leave it."


class ChangeError(ApiError):
    """Refuses one change of a batch; the other changes are still applied."""

    status_code: int = status.HTTP_400_BAD_REQUEST


class InvalidRecordError(ChangeError):
    default_code = "invalid_record"


class DayLimitError(ChangeError):
    default_code = "day_limit_reached"
    default_detail = f"A trip can have at most {MAX_DAYS_PER_TRIP} days."


class BlockLimitError(ChangeError):
    default_code = "block_limit_reached"
    default_detail = f"A trip can have at most {MAX_BLOCKS_PER_TRIP:,} blocks."


class WrongTripError(ChangeError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "wrong_trip"
    default_detail = "This belongs to another trip."


class RecordDeletedError(ChangeError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "record_deleted"
    default_detail = "This was deleted by another member."
