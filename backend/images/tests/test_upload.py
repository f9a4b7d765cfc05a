import struct

import pytest

from images.models import Image
from tests.builders import build_block, build_changes, build_image
from tests.client import Client, get_error
from tests.factories import TripFactory

START_OF_FRAME = b"\xff\xc0"


def declare_dimensions(jpeg, width, height):
    """Rewrite the dimensions in the frame header of `jpeg`, leaving its pixel data as it is."""
    offset = jpeg.index(START_OF_FRAME) + 5
    return jpeg[:offset] + struct.pack(">HH", height, width) + jpeg[offset + 4 :]


def test_another_member_downloads_the_uploaded_bytes(trip, owner_client, editor_client):
    remote_path = owner_client.upload_image(trip, build_image()).json()["remotePath"]

    response = editor_client.get(remote_path, headers={"Accept": "image/jpeg"})

    assert (response["Content-Type"], response.content) == ("image/jpeg", build_image())


def test_new_bytes_get_a_new_path(trip, owner_client):
    first_response = owner_client.upload_image(trip, build_image(color="red"))
    second_response = owner_client.upload_image(trip, build_image(color="blue"))

    assert first_response.json()["remotePath"] != second_response.json()["remotePath"]


def test_repeated_upload_stores_one_file(trip, owner_client, media_directory):
    responses = [owner_client.upload_image(trip, build_image()).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert len(list(media_directory.rglob("*.jpg"))) == 1


def test_several_blocks_can_share_a_remote_path(trip, owner_client):
    payload = owner_client.upload_image(trip, build_image()).json()
    blocks = [build_block(trip, "image", payload) for _ in range(2)]

    results = owner_client.push_changes(trip, build_changes("block", *blocks))

    assert [result["status"] for result in results] == [200, 200]


def test_image_cannot_be_read_through_another_trip(trip, owner_client):
    remote_path = owner_client.upload_image(trip, build_image()).json()["remotePath"]
    other_trip = TripFactory()

    response = Client(other_trip.owner).get(remote_path.replace(str(trip.id), str(other_trip.id)))

    assert get_error(response) == (404, "image_not_found")


def test_image_whose_file_is_missing_is_not_found(trip, owner_client, media_directory):
    remote_path = owner_client.upload_image(trip, build_image()).json()["remotePath"]
    next(media_directory.rglob("*.jpg")).unlink()

    assert get_error(owner_client.get(remote_path)) == (404, "image_not_found")


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", build_image(image_format="PNG"), build_image((512, 512))[:-2000]],
    ids=["empty", "HTML", "PNG", "truncated JPEG"],
)
def test_content_that_is_not_a_whole_jpeg_is_refused(trip, owner_client, content):
    assert get_error(owner_client.upload_image(trip, content)) == (400, "invalid_image")


@pytest.mark.parametrize(
    ("size", "expected_status"), [((2048, 2048), 200), ((2049, 1), 400), ((1, 2049), 400)]
)
def test_long_edge_has_at_most_2048_pixels(trip, owner_client, size, expected_status):
    assert owner_client.upload_image(trip, build_image(size)).status_code == expected_status


@pytest.mark.parametrize("edge_pixels", [9000, 65000])
def test_dimensions_are_checked_before_decoding(trip, owner_client, edge_pixels):
    undecodable_jpeg = declare_dimensions(build_image(), edge_pixels, edge_pixels)[:-4]

    response = owner_client.upload_image(trip, undecodable_jpeg)

    assert response.json()["detail"] == "An image can be at most 2,048 pixels wide or tall."


@pytest.mark.parametrize(("excess", "expected_status"), [(0, 200), (1, 413)])
def test_image_has_at_most_10_mb(trip, owner_client, excess, expected_status):
    content = build_image().ljust(10 * 2**20 + excess, b"\0")

    assert owner_client.upload_image(trip, content).status_code == expected_status


@pytest.mark.parametrize(("excess", "expected_status"), [(0, 200), (1, 400)])
def test_trip_has_at_most_1_gb_of_images(trip, owner_client, excess, expected_status):
    Image.objects.create(trip=trip, byte_count=2**30 - len(build_image()) + excess)

    assert owner_client.upload_image(trip, build_image()).status_code == expected_status


def test_upload_over_the_quota_leaves_no_file(trip, owner_client, media_directory):
    Image.objects.create(trip=trip, byte_count=2**30)

    response = owner_client.upload_image(trip, build_image())

    assert get_error(response) == (400, "image_limit_reached")
    assert list(media_directory.rglob("*.jpg")) == []
