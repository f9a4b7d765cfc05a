import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models.functions import Lower

MAX_DISPLAY_NAME_LENGTH = 40


class User(AbstractBaseUser):
    """An account. Users sign in with a mailed code, so `password` stays empty."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)

    USERNAME_FIELD = "email"

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="user_email_is_lowercase", condition=models.Q(email=Lower("email"))
            ),
        )


class SignInCode(models.Model):
    """The latest code of one email address, and the counters that limit that address."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64, blank=True, help_text="Empty once used.")
    expires_at = models.DateTimeField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    request_count = models.PositiveSmallIntegerField(default=0)
    request_window_ends_at = models.DateTimeField()
