from contextlib import suppress
from typing import cast
from uuid import UUID

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.errors import InvalidRefreshTokenError
from accounts.models import User


def create_refresh_token(user_id: UUID) -> RefreshToken:
    # `RefreshToken.for_user` would store the usable token in the database.
    token = RefreshToken()
    token["user_id"] = str(user_id)
    return token


def refresh_access_token(refresh_token: str) -> str:
    return str(_decode_refresh_token(refresh_token).access_token)


def revoke_refresh_token(refresh_token: str) -> None:
    """Blacklist `refresh_token`. A token that is already unusable is ignored."""
    with suppress(InvalidRefreshTokenError):
        _decode_refresh_token(refresh_token).blacklist()


def _decode_refresh_token(refresh_token: str) -> RefreshToken:
    try:
        # Simple JWT annotates the encoded string as a Token.
        token = RefreshToken(cast(Token, refresh_token))
    except TokenError as error:
        raise InvalidRefreshTokenError from error
    if not User.objects.filter(id=token["user_id"]).exists():
        raise InvalidRefreshTokenError
    return token
