import pytest
from django.apps import apps

from tests.builders import build_block, build_day, build_image, build_tombstone, build_trip
from tests.client import get_error
from tests.factories import InviteFactory


def test_display_name_is_saved_unchanged(owner_client):
    owner_client.patch("/account", {"displayName": " Zoë 🚆"})

    assert owner_client.get("/account").json()["displayName"] == " Zoë 🚆"


@pytest.mark.parametrize(("length", "expected_status"), [(40, 200), (41, 400)])
def test_display_name_has_at_most_40_code_points(owner_client, length, expected_status):
    response = owner_client.patch("/account", {"displayName": "🚆" * length})

    assert response.status_code == expected_status


def test_email_cannot_be_changed(trip, owner_client):
    response = owner_client.patch("/account", {"displayName": "Owner", "email": "b@example.com"})

    assert response.json()["email"] == trip.owner.email


def test_new_display_name_reaches_other_members(trip, owner_client, editor_client):
    editor_client.patch("/account", {"displayName": "Editor"})

    members = owner_client.pull_changes(trip, since=trip.revision)["members"]

    assert [member["displayName"] for member in members] == ["", "Editor"]


def test_deleting_the_only_account_empties_every_table(trip, owner_client):
    owner_client.post("/auth/logout", owner_client.sign_in(trip.owner.email))
    owner_client.push_record(trip, "day", build_day(trip))
    owner_client.push_record(trip, "block", build_block(trip))
    owner_client.push_record(trip, "tombstone", build_tombstone(build_block(trip)["id"]))
    InviteFactory(trip=trip)

    owner_client.delete("/account")

    models = [model for model in apps.get_models() if not model.__module__.startswith("django.")]
    assert [model for model in models if model.objects.exists()] == []


def test_deletion_removes_the_files_of_owned_trips(
    transactional_db, trip, owner_client, media_directory
):
    owner_client.upload_image(trip, build_image())
    (file_path,) = media_directory.rglob("*.jpg")

    owner_client.delete("/account")

    assert not file_path.exists()


def test_deletion_of_an_editor_reaches_other_members(trip, owner_client, editor_client):
    editor_client.delete("/account")

    members = owner_client.pull_changes(trip, since=trip.revision)["members"]

    assert [member["role"] for member in members] == ["owner"]


def test_deletion_clears_updated_by_in_a_trip_that_the_user_left(
    trip, editor, owner_client, editor_client
):
    block = build_block(trip)
    editor_client.push_record(trip, "block", block)
    editor_client.delete(f"/trips/{trip.id}/members/{editor.id}")
    revision = owner_client.pull_changes(trip)["revision"]

    editor_client.delete("/account")

    assert owner_client.pull_changes(trip, revision)["blocks"] == [block | {"updatedBy": None}]


def test_unexpired_token_of_a_deleted_account_cannot_share_a_trip(owner_client):
    owner_client.delete("/account")

    assert get_error(owner_client.post("/trips", build_trip())) == (401, "not_authenticated")
