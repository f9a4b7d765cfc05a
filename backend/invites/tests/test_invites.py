import re
from datetime import datetime, timedelta
from urllib.parse import quote

import pytest
from django.utils import timezone

from invites.models import Invite
from invites.tasks import purge_expired_invites
from tests.client import Client, get_error
from tests.factories import InviteFactory, MemberFactory, UserFactory

CODE = "K7QM4XPD"

parametrize_lookups = pytest.mark.parametrize(
    ("method", "path"), [("GET", f"/invites/{CODE}"), ("POST", f"/invites/{CODE}/join")]
)


@pytest.fixture
def invite(trip):
    return InviteFactory(trip=trip, code=CODE)


@pytest.fixture
def guest_client():
    return Client(UserFactory())


def test_new_invite_has_a_link_with_an_unambiguous_code(trip, owner_client):
    invite = owner_client.post(f"/trips/{trip.id}/invites").json()

    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", invite["code"])
    assert invite["url"] == f"http://testserver/join/{invite['code']}"


def test_new_invite_expires_in_seven_days(trip, owner_client, clock):
    invite = owner_client.post(f"/trips/{trip.id}/invites").json()

    assert datetime.fromisoformat(invite["expiresAt"]) == timezone.now() + timedelta(days=7)


def test_list_has_only_the_active_invites_of_the_trip(trip, invite, owner_client):
    InviteFactory(trip=trip, revoked=True)
    InviteFactory(trip=trip, expires_at=timezone.now())
    InviteFactory()

    invites = owner_client.get(f"/trips/{trip.id}/invites").json()

    assert [invite["code"] for invite in invites] == [CODE]


def test_invite_of_another_trip_cannot_be_revoked(trip, owner_client):
    response = owner_client.delete(f"/trips/{trip.id}/invites/{InviteFactory().code}")

    assert get_error(response) == (404, "invite_not_found")


def test_preview_describes_the_trip(guest_client):
    InviteFactory(code=CODE, trip__cover_emoji="🚋", trip__start_date="2027-06-03")

    assert guest_client.get(f"/invites/{CODE}").json() == {
        "tripTitle": "Lisbon",
        "coverEmoji": "🚋",
        "startDate": "2027-06-03",
        "endDate": None,
        "memberCount": 1,
        "isMember": False,
    }


def test_preview_recognizes_a_member(invite, editor_client):
    assert editor_client.get(f"/invites/{CODE}").json()["isMember"] is True


@pytest.mark.parametrize("text", ["k7qm4xpd", " K7QM 4XPD\n", "k7qm-4xpd", "K7QM\u20114XPD"])
def test_code_ignores_case_spaces_and_hyphens(invite, guest_client, text):
    assert guest_client.get(f"/invites/{quote(text)}").status_code == 200


@pytest.mark.parametrize("text", ["K7QM4XPE", "K7QM4XP", "K7QM4XPDD", "K7QM\x004XPD"])
def test_unknown_code_is_not_found(invite, guest_client, text):
    assert get_error(guest_client.get(f"/invites/{quote(text)}")) == (404, "invite_not_found")


@parametrize_lookups
def test_expired_invite_is_refused(guest_client, clock, method, path):
    InviteFactory(code=CODE, expires_at=timezone.now())

    assert get_error(guest_client.generic(method, path)) == (410, "invite_expired")


@parametrize_lookups
def test_revoked_invite_is_refused(trip, invite, owner_client, guest_client, method, path):
    owner_client.delete(f"/trips/{trip.id}/invites/{CODE}")

    assert get_error(guest_client.generic(method, path)) == (410, "invite_revoked")


@parametrize_lookups
def test_invite_of_a_deleted_trip_is_not_found(
    trip, invite, owner_client, guest_client, method, path
):
    owner_client.soft_delete_trip(trip)

    assert get_error(guest_client.generic(method, path)) == (404, "invite_not_found")


def test_joining_adds_an_editor_whom_the_owner_pulls(trip, invite, owner_client, guest_client):
    response = guest_client.post(f"/invites/{CODE}/join")

    assert response.json() == {"tripId": str(trip.id)}
    members = owner_client.pull_changes(trip, since=trip.revision)["members"]
    assert [member["role"] for member in members] == ["owner", "editor"]


def test_member_of_a_full_trip_can_join_again_without_effect(trip, invite, owner_client):
    MemberFactory.create_batch(9, trip=trip)
    expected_state = owner_client.pull_changes(trip)

    assert owner_client.post(f"/invites/{CODE}/join").status_code == 200
    assert owner_client.pull_changes(trip) == expected_state


def test_eleventh_member_is_refused(trip, invite, guest_client):
    MemberFactory.create_batch(9, trip=trip)

    assert get_error(guest_client.post(f"/invites/{CODE}/join")) == (409, "trip_full")


@parametrize_lookups
def test_lookups_are_throttled_per_user(guest_client, method, path):
    status_codes = [guest_client.generic(method, path).status_code for _ in range(31)]

    assert status_codes == [404] * 30 + [429]


def test_lookups_are_throttled_per_ip_address():
    status_codes = [Client(UserFactory()).get(f"/invites/{CODE}").status_code for _ in range(121)]

    assert status_codes == [404] * 120 + [429]


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (30, 0)])
def test_invite_is_purged_30_days_after_it_expires(age_days, expected_count):
    InviteFactory(expires_at=timezone.now() - timedelta(days=age_days))

    purge_expired_invites()

    assert Invite.objects.count() == expected_count
