"""Errors of the HTTP API. The app branches on `default_code` and displays `default_detail`."""

from rest_framework import status
from rest_framework.exceptions import APIException


class ApiError(APIException):
    default_code = "server_error"
    default_detail = "Something went wrong on our side. Try again in a moment."

    def get_body(self) -> dict[str, object]:
        return {"code": self.default_code, "detail": str(self.detail)}


class BadRequestError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "bad_request"
    default_detail = "Daystack couldn't read this. Update the app and try again."


class NotAuthenticatedError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "not_authenticated"
    default_detail = "Sign in to continue."


class RouteNotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "not_found"
    default_detail = "There is nothing at this address."


class RequestTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "request_too_large"

    def __init__(self, max_bytes: int) -> None:
        super().__init__(f"This is too large to upload. The limit is {max_bytes // 2**20} MB.")


class ThrottledError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "throttled"
    default_detail = "Too many attempts. Try again later."


class ServiceUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "Daystack is temporarily unavailable. Try again in a few minutes."
