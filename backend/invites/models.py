from django.conf import settings
from django.db import models

from invites.codes import CODE_LENGTH, CODE_PATTERN
from trips.models import Trip


class Invite(models.Model):
    code = models.CharField(max_length=CODE_LENGTH, unique=True)
    trip = models.ForeignKey(Trip, models.CASCADE, related_name="invites")
    created_by = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="invites")
    expires_at = models.DateTimeField()
    revoked = models.BooleanField(default=False)

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="invite_code_is_normalized", condition=models.Q(code__regex=CODE_PATTERN)
            ),
        )
