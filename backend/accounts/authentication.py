"""Identifies the caller. Authentication verifies the access token without a query."""

from uuid import UUID

from rest_framework.request import Request

from accounts.models import User
from common.errors import NotAuthenticatedError


def get_user_id(request: Request) -> UUID:
    """Return the caller's ID, for routes where a membership proves that the account exists."""
    return UUID(str(request.user.pk))


def get_user(request: Request) -> User:
    """Load the caller. Raises NotAuthenticatedError if the account has been deleted."""
    user = User.objects.filter(id=get_user_id(request)).first()
    if user is None:
        raise NotAuthenticatedError
    return user
