from datetime import timedelta

import pytest

from dev.processes import run_worker, wait_until
from images.models import Image
from images.tasks import delete_detached_images, purge_unreferenced_images
from tests.builders import build_image
from tests.client import Client
from tests.factories import BlockFactory


@pytest.fixture
def file_path(trip, owner_client, media_directory, clock):
    """The file of an image that the purge has found unreferenced once."""
    owner_client.upload_image(trip, build_image())
    purge_unreferenced_images()
    return next(media_directory.rglob("*.jpg"))


def create_referring_block(trip):
    payload = {"remotePath": Image.objects.get().remote_path}
    return BlockFactory(trip=trip, kind="image", payload=payload)


def purge_after(clock, days):
    clock.shift(timedelta(days=days))
    purge_unreferenced_images()


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (30, False)])
def test_unreferenced_image_is_deleted_after_30_days(file_path, clock, age_days, is_kept):
    purge_after(clock, age_days)

    assert (file_path.exists(), Image.objects.exists()) == (is_kept, is_kept)


def test_referenced_image_is_kept(trip, file_path, clock):
    create_referring_block(trip)

    purge_after(clock, days=31)

    assert file_path.exists()


def test_retention_restarts_when_the_last_block_is_deleted(trip, file_path, clock):
    block = create_referring_block(trip)
    purge_after(clock, days=29)
    block.delete()

    purge_after(clock, days=2)

    assert file_path.exists()


def test_retention_restarts_when_the_image_is_uploaded_again(trip, file_path, clock):
    purge_after(clock, days=29)
    Client(trip.owner).upload_image(trip, build_image())

    purge_after(clock, days=2)

    assert file_path.exists()


def test_real_worker_deletes_the_files_of_an_erased_trip(
    live_api, process_variables, media_directory, trip, owner_client, file_path
):
    owner_client.soft_delete_trip(trip)

    with run_worker(process_variables | {"MEDIA_STORAGE_URL": media_directory.as_uri()}):
        live_api.send_request("DELETE", f"/trips/{trip.id}", trip.owner)
        wait_until(lambda: not Image.objects.exists())

    assert not file_path.exists()


def test_scheduled_run_deletes_files_whose_task_was_lost(trip, file_path):
    trip.delete()

    delete_detached_images()

    assert not file_path.exists()
