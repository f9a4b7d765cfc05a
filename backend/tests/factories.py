"""Database rows. builders.py has the records of requests."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from django.utils import timezone
from factory import LazyFunction, SelfAttribute, Sequence, SubFactory, post_generation
from factory.django import DjangoModelFactory

from accounts.models import User
from invites.codes import generate_invite_code
from invites.models import Invite
from trips.models import Block, Day, Member, MemberRole, Trip

CREATION_TIME = datetime(2026, 6, 1, 10, tzinfo=UTC)


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = Sequence(lambda index: f"user{index}@example.com")


class TripFactory(DjangoModelFactory):
    class Meta:
        model = Trip
        skip_postgeneration_save = True

    id = LazyFunction(uuid4)
    owner = SubFactory(UserFactory)
    title = "Lisbon"
    created_at = updated_at = dates_updated_at = deletion_updated_at = CREATION_TIME

    @post_generation
    def add_owner_membership(self, create, extracted):
        MemberFactory(trip=self, user=self.owner, role=MemberRole.OWNER)


class MemberFactory(DjangoModelFactory):
    class Meta:
        model = Member

    trip = SubFactory(TripFactory)
    user = SubFactory(UserFactory)
    role = MemberRole.EDITOR
    joined_at = CREATION_TIME


class DayFactory(DjangoModelFactory):
    class Meta:
        model = Day

    id = LazyFunction(uuid4)
    revision = 1
    sort_index = 1000
    updated_at = position_updated_at = CREATION_TIME


class BlockFactory(DjangoModelFactory):
    class Meta:
        model = Block

    id = LazyFunction(uuid4)
    revision = 1
    kind = "text"
    payload = LazyFunction(lambda: {"body": "Tram 28"})
    version_vector = LazyFunction(dict)
    sort_index = 1000
    pinned = False
    updated_at = position_updated_at = day_id_updated_at = pin_updated_at = CREATION_TIME


class InviteFactory(DjangoModelFactory):
    class Meta:
        model = Invite

    code = LazyFunction(generate_invite_code)
    trip = SubFactory(TripFactory)
    created_by = SelfAttribute("trip.owner")
    expires_at = LazyFunction(lambda: timezone.now() + timedelta(days=7))
