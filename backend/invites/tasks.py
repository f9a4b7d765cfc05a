from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from invites.models import Invite

# While the row exists, a late guest is told that the invite expired, not that it is unknown.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


@shared_task
def purge_expired_invites() -> None:
    Invite.objects.filter(expires_at__lte=timezone.now() - EXPIRED_INVITE_RETENTION).delete()
