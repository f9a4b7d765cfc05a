import pytest

from tests.builders import LATER_TIMESTAMP, build_trip
from tests.client import Client, get_error
from tests.factories import InviteFactory, TripFactory, UserFactory


def test_sharing_sets_owner_id_and_is_shared():
    user, record = UserFactory(), build_trip(ownerId=None, isShared=False)

    response = Client(user).post("/trips", record)

    assert response.status_code == 201
    assert response.json() == record | {"ownerId": str(user.id), "isShared": True}


def test_repeated_sharing_changes_nothing(trip, owner_client):
    record = build_trip(trip.id, title="Porto", updatedAt=LATER_TIMESTAMP)

    response = owner_client.post("/trips", record)

    assert (response.status_code, response.json()["title"]) == (200, "Lisbon")


def test_id_of_another_account_cannot_be_shared(trip, editor_client):
    assert get_error(editor_client.post("/trips", build_trip(trip.id))) == (409, "trip_id_taken")


def test_trip_list_has_the_callers_memberships(trip, editor_client):
    TripFactory()
    own_trip = editor_client.post("/trips", build_trip()).json()

    assert editor_client.get("/trips").json() == [
        {"id": str(trip.id), "revision": 1, "role": "editor"},
        {"id": own_trip["id"], "revision": 1, "role": "owner"},
    ]


def test_trip_list_runs_two_queries(trip, owner_client, django_assert_num_queries):
    TripFactory.create_batch(5, owner=trip.owner)

    with django_assert_num_queries(2):
        owner_client.get("/trips")


@pytest.mark.parametrize("caller", ["owner_client", "editor_client"])
def test_removal_reaches_the_remaining_members(request, trip, editor, owner_client, caller):
    request.getfixturevalue(caller).delete(f"/trips/{trip.id}/members/{editor.id}")

    members = owner_client.pull_changes(trip, since=trip.revision)["members"]

    assert [member["userId"] for member in members] == [str(trip.owner_id)]


def test_removed_member_cannot_rejoin_with_an_open_invite(
    trip, editor, owner_client, editor_client
):
    invite = InviteFactory(trip=trip)

    owner_client.delete(f"/trips/{trip.id}/members/{editor.id}")

    assert get_error(editor_client.post(f"/invites/{invite.code}/join")) == (410, "invite_revoked")


def test_leaving_keeps_invites_open(trip, editor, editor_client):
    invite = InviteFactory(trip=trip)

    editor_client.delete(f"/trips/{trip.id}/members/{editor.id}")

    assert editor_client.post(f"/invites/{invite.code}/join").status_code == 200


def test_removal_can_be_repeated(trip, editor, owner_client):
    owner_client.delete(f"/trips/{trip.id}/members/{editor.id}")

    assert owner_client.delete(f"/trips/{trip.id}/members/{editor.id}").status_code == 204
