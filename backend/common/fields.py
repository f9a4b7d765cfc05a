from datetime import UTC, datetime
from typing import Any

from django.core.validators import RegexValidator
from rest_framework import serializers

from common.validation import INVALID_FORMAT


class TextField(serializers.CharField):
    """A user's text, never trimmed. `subject` names the field in error messages."""

    def __init__(self, subject: str, *, max_length: int, **options: Any) -> None:
        options.setdefault("allow_blank", True)
        options["error_messages"] = {
            "blank": f"{subject} is required.",
            "max_length": f"{subject} can have at most {max_length:,} characters.",
        }
        super().__init__(max_length=max_length, trim_whitespace=False, **options)


class OptionalTextField(TextField):
    """A TextField that is null when the request omits it."""

    def __init__(self, subject: str, *, max_length: int, **options: Any) -> None:
        super().__init__(subject, max_length=max_length, allow_null=True, default=None, **options)


class PatternField(TextField):
    """A non-empty TextField that fails with `message` unless it matches `pattern`."""

    def __init__(self, subject: str, *, pattern: str, message: str, **options: Any) -> None:
        super().__init__(subject, allow_blank=False, **options)
        self.validators.append(RegexValidator(pattern, message, INVALID_FORMAT))


class TimestampField(serializers.DateTimeField):
    """An ISO 8601 instant with an offset, converted to UTC and truncated to milliseconds."""

    def to_internal_value(self, value: Any) -> datetime:
        try:
            parsed = datetime.fromisoformat(value)
            instant = parsed.astimezone(UTC)
        except (TypeError, ValueError, OverflowError):
            self.fail("invalid", format="YYYY-MM-DDTHH:mm:ss.sssZ")
        if parsed.tzinfo is None:
            self.fail("invalid", format="YYYY-MM-DDTHH:mm:ss.sssZ")
        return instant.replace(microsecond=instant.microsecond // 1000 * 1000)

    def to_representation(self, value: datetime) -> str:
        """Format the UTC datetime `value` as JavaScript's `Date.toISOString` does."""
        return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def build_range_options(subject: str, minimum: int, maximum: int) -> dict[str, Any]:
    """Return the options of a number field that accepts `minimum` to `maximum`, inclusive."""
    message = f"{subject} must be between {minimum:,} and {maximum:,}."
    return {
        "min_value": minimum,
        "max_value": maximum,
        "error_messages": {"min_value": message, "max_value": message},
    }
