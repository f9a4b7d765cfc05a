import logging

from django.db import OperationalError as DatabaseOperationalError
from kombu.exceptions import OperationalError as BrokerOperationalError
from redis import RedisError
from rest_framework import exceptions
from rest_framework.response import Response

from common.errors import (
    ApiError,
    BadRequestError,
    NotAuthenticatedError,
    ServiceUnavailableError,
    ThrottledError,
)
from common.validation import get_display_message, get_field_errors

logger = logging.getLogger(__name__)


def handle_exception(error: Exception, context: object) -> Response | None:
    """Convert `error` to a `{code, detail, fields?}` response, or return None for a 500."""
    match error:
        case (
            NotAuthenticatedError()
            | exceptions.NotAuthenticated()
            | exceptions.AuthenticationFailed()
        ):
            return _build_response(NotAuthenticatedError(), {"WWW-Authenticate": "Bearer"})
        case ApiError():
            return _build_response(error)
        case exceptions.ValidationError():
            body = {
                "code": "validation_error",
                "detail": get_display_message(error),
                "fields": get_field_errors(error),
            }
            return Response(body, status=error.status_code)
        # The JSON parser raises RecursionError for a deeply nested body.
        case exceptions.ParseError() | RecursionError():
            return _build_response(BadRequestError())
        case exceptions.Throttled():
            wait_seconds = getattr(error, "wait", None) or 60
            return _build_response(ThrottledError(), {"Retry-After": str(wait_seconds)})
        case exceptions.APIException():
            body = {"code": error.default_code, "detail": str(error.detail)}
            return Response(body, status=error.status_code)
        case RedisError() | BrokerOperationalError() | DatabaseOperationalError():
            logger.error("PostgreSQL or Redis is unavailable.", exc_info=error)
            return _build_response(ServiceUnavailableError())
    return None


def _build_response(error: ApiError, headers: dict[str, str] | None = None) -> Response:
    return Response(error.get_body(), status=error.status_code, headers=headers)
