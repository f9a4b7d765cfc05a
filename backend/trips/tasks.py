from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from trips.models import Trip
from trips.services import erase_trip

DELETED_TRIP_RETENTION = timedelta(days=30)


@shared_task
def purge_deleted_trips() -> None:
    cutoff = timezone.now() - DELETED_TRIP_RETENTION
    expired_trips = Trip.objects.filter(deletion_received_at__lte=cutoff)
    for trip_id in expired_trips.values_list("id", flat=True):
        with transaction.atomic():
            # The filter is evaluated again under the lock, which skips a trip restored meanwhile.
            trip = expired_trips.select_for_update().filter(id=trip_id).first()
            if trip is not None:
                erase_trip(trip)
