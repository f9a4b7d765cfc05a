import pytest
from django.db import IntegrityError

from tests.factories import BlockFactory, InviteFactory, MemberFactory, TripFactory, UserFactory


@pytest.mark.parametrize(
    ("constraint_name", "create_row"),
    [
        ("trip_title_is_not_empty", lambda trip: TripFactory(title="")),
        (
            "trip_dates_are_ordered",
            lambda trip: TripFactory(start_date="2027-06-05", end_date="2027-06-04"),
        ),
        ("trip_has_one_owner", lambda trip: MemberFactory(trip=trip, role="owner")),
        ("member_is_unique", lambda trip: MemberFactory(trip=trip, user=trip.owner)),
        ("member_role_is_known", lambda trip: MemberFactory(trip=trip, role="viewer")),
        ("block_kind_is_known", lambda trip: BlockFactory(trip=trip, kind="video")),
        ("invite_code_is_normalized", lambda trip: InviteFactory(trip=trip, code="k7qm4xpd")),
        ("user_email_is_lowercase", lambda trip: UserFactory(email="Owner@example.com")),
    ],
)
def test_database_enforces_constraint(trip, constraint_name, create_row):
    with pytest.raises(IntegrityError, match=constraint_name):
        create_row(trip)
