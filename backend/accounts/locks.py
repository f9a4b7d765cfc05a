from accounts.models import User
from common.errors import NotAuthenticatedError


def lock_user(user: User) -> None:
    """Lock `user` until the transaction ends. To rule out a deadlock, call it before `lock_trips`.

    Raises NotAuthenticatedError if the account has been deleted since `user` was loaded.
    """
    # `no_key` admits the foreign key check of a push, which runs while its trip is locked.
    if not User.objects.select_for_update(no_key=True).filter(id=user.id).exists():
        raise NotAuthenticatedError
