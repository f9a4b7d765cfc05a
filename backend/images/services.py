from hashlib import sha256
from typing import IO
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Sum

from images.errors import ImageLimitError, ImageNotFoundError
from images.jpeg import read_jpeg
from images.models import Image
from trips.access import authorize_member
from trips.limits import MAX_IMAGE_BYTES_PER_TRIP


def store_image(*, user_id: UUID, trip_id: UUID, stream: IO[bytes] | None) -> str:
    """Store the JPEG in `stream` and return its remote path, which is equal for equal bytes."""
    authorize_member(user_id=user_id, trip_id=trip_id)
    content = read_jpeg(stream)
    # The file is written before the trip is locked, so a slow store delays no other change.
    image = Image(
        remote_path=_build_remote_path(trip_id, sha256(content).hexdigest()),
        storage_name=default_storage.save(f"images/{uuid4()}.jpg", ContentFile(content)),
        byte_count=len(content),
    )
    is_attached = False
    try:
        is_attached = _attach_image(user_id=user_id, trip_id=trip_id, image=image)
    finally:
        if not is_attached:
            default_storage.delete(image.storage_name)
    return image.remote_path


def read_image(*, user_id: UUID, trip_id: UUID, digest: str) -> bytes:
    trip = authorize_member(user_id=user_id, trip_id=trip_id).trip
    try:
        image = trip.images.get(remote_path=_build_remote_path(trip_id, digest))
        with default_storage.open(image.storage_name) as file:
            return bytes(file.read())
    except (Image.DoesNotExist, FileNotFoundError):
        raise ImageNotFoundError from None


@transaction.atomic
def _attach_image(*, user_id: UUID, trip_id: UUID, image: Image) -> bool:
    """Save `image` in the trip. Returns False if the trip already has the same bytes."""
    trip = authorize_member(user_id=user_id, trip_id=trip_id, lock=True).trip
    if trip.images.filter(remote_path=image.remote_path).update(unreferenced_since=None):
        return False
    stored_bytes = trip.images.aggregate(total=Sum("byte_count", default=0))["total"]
    if stored_bytes + image.byte_count > MAX_IMAGE_BYTES_PER_TRIP:
        raise ImageLimitError
    image.trip = trip
    image.save()
    return True


def _build_remote_path(trip_id: UUID, digest: str) -> str:
    return f"/trips/{trip_id}/media/{digest}.jpg"
