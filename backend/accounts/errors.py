from rest_framework import status

from common.errors import ApiError


class InvalidCodeError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_code"
    default_detail = "Code invalid or expired"


class InvalidRefreshTokenError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_refresh_token"
    default_detail = "Sign in again to continue."
