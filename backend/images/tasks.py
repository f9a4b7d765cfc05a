from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.db.models import Exists, OuterRef
from django.db.models.fields.json import KT
from django.utils import timezone

from images.models import Image
from trips.models import Block, BlockKind

# A device can restore a deleted block as a copy, which refers to the same file.
UNREFERENCED_IMAGE_RETENTION = timedelta(days=30)


@shared_task
def purge_unreferenced_images() -> None:
    now = timezone.now()
    is_referenced = Exists(
        Block.objects.alias(remote_path=KT("payload__remotePath")).filter(
            trip=OuterRef("trip"), kind=BlockKind.IMAGE, remote_path=OuterRef("remote_path")
        )
    )
    marked_images = Image.objects.exclude(unreferenced_since=None)
    marked_images.filter(is_referenced).update(unreferenced_since=None)
    Image.objects.filter(~is_referenced, unreferenced_since=None).update(unreferenced_since=now)
    cutoff = now - UNREFERENCED_IMAGE_RETENTION
    Image.objects.filter(~is_referenced, unreferenced_since__lte=cutoff).update(trip=None)
    delete_detached_images()


@shared_task
def delete_detached_images() -> None:
    """Delete each file before its row, so that the next run resumes an interrupted one."""
    for image in Image.objects.filter(trip=None):
        default_storage.delete(image.storage_name)
        image.delete()
