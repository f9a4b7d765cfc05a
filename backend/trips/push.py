"""Validates a batch of changes and reports one result for each."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import ValidationError
from rest_framework.serializers import Serializer
from rest_framework.status import HTTP_200_OK

from common.errors import BadRequestError
from common.validation import get_display_message, validate_data
from trips.access import authorize_member
from trips.batch import Change, ChangeBatch
from trips.errors import ChangeError, InvalidRecordError
from trips.serializers.blocks import BLOCK_SERIALIZERS
from trips.serializers.records import DaySerializer, TombstoneSerializer, TripSerializer


def push_changes(
    *, user_id: UUID, trip_id: UUID, changes: list[dict[str, Any]], now: datetime
) -> list[dict[str, object]]:
    """Merge `changes` in order, as one revision, and return their results in the same order."""
    errors: dict[int, ChangeError] = {}
    valid_changes: dict[int, Change] = {}
    # Validation precedes the lock, so it does not delay other members' writes.
    for index, data in enumerate(changes):
        try:
            valid_changes[index] = _parse_change(data)
        except ChangeError as error:
            errors[index] = error

    with transaction.atomic():
        member = authorize_member(user_id=user_id, trip_id=trip_id, lock=True)
        batch = ChangeBatch(member, list(valid_changes.values()))
        for index, change in valid_changes.items():
            try:
                batch.apply_change(change)
            except ChangeError as error:
                errors[index] = error
        batch.save_changes(now)

    return [
        _build_result(data["record"]["id"], errors.get(index)) for index, data in enumerate(changes)
    ]


def _parse_change(data: dict[str, Any]) -> Change:
    serializer_class = _select_serializer_class(data)
    try:
        return Change(type=data["type"], record=validate_data(serializer_class, data["record"]))
    except ValidationError as error:
        raise InvalidRecordError(get_display_message(error)) from error


def _select_serializer_class(data: dict[str, Any]) -> type[Serializer]:
    match data:
        case {"type": "trip"}:
            return TripSerializer
        case {"type": "day"}:
            return DaySerializer
        case {"type": "block", "record": {"kind": str(kind)}} if kind in BLOCK_SERIALIZERS:
            return BLOCK_SERIALIZERS[kind]
        case {"type": "tombstone"}:
            return TombstoneSerializer
    raise InvalidRecordError(BadRequestError.default_detail)


def _build_result(record_id: str, error: ChangeError | None) -> dict[str, object]:
    if error is None:
        return {"id": record_id, "status": HTTP_200_OK}
    return {"id": record_id, "status": error.status_code, **error.get_body()}
