from collections.abc import Iterator
from functools import cache
from typing import Any

from rest_framework.exceptions import ErrorDetail, ValidationError
from rest_framework.serializers import Serializer

from common.errors import BadRequestError

INVALID_FORMAT = "invalid_format"
INVALID_RANGE = "invalid_range"

# Errors with these codes come from what a traveller typed, and their messages are written for
# them. Any other code, such as "required" or "null", means that the client is faulty.
DISPLAYABLE_CODES = {"blank", "max_length", "max_value", "min_value", INVALID_FORMAT, INVALID_RANGE}


@cache
def get_shared_serializer(serializer_class: type[Serializer]) -> Serializer:
    """Return an instance without data. Building its fields costs more than validating a record."""
    return serializer_class()


def validate_data(serializer_class: type[Serializer], data: object) -> dict[str, Any]:
    """Return `data` as validated by `serializer_class`, or raise ValidationError."""
    return dict(get_shared_serializer(serializer_class).run_validation(data))


def get_display_message(error: ValidationError) -> str:
    for _, message in _iterate_messages(error.detail):
        if message.code in DISPLAYABLE_CODES:
            return str(message)
    return BadRequestError.default_detail


def get_field_errors(error: ValidationError) -> dict[str, list[str]]:
    """Group the messages of `error` by dotted field path, such as `payload.items.0.text`."""
    field_errors: dict[str, list[str]] = {}
    for path, message in _iterate_messages(error.detail):
        field_errors.setdefault(path, []).append(str(message))
    return field_errors


def _iterate_messages(detail: object, *path: str) -> Iterator[tuple[str, ErrorDetail]]:
    if isinstance(detail, ErrorDetail):
        yield ".".join(path), detail
    elif isinstance(detail, dict):
        for key, child in detail.items():
            yield from _iterate_messages(child, *path, str(key))
    elif isinstance(detail, list):
        for child in detail:
            yield from _iterate_messages(child, *path)
