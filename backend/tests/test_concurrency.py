from collections import Counter
from concurrent.futures import FIRST_COMPLETED, ThreadPoolExecutor, wait
from copy import copy

import pytest
from django.db import connection, transaction

from accounts.models import SignInCode
from accounts.services import delete_account
from dev.processes import wait_until
from tests.builders import LATER_TIMESTAMP, build_block, build_checklist_item, build_trip
from tests.client import get_error
from tests.factories import InviteFactory, MemberFactory, UserFactory
from tests.live_api import map_simultaneously
from trips.revisions import lock_trips

EMAIL = "traveller@example.com"


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def verify_simultaneously(live_api, codes):
    return map_simultaneously(
        lambda body: live_api.send_request("POST", "/auth/verify", json=body),
        [{"email": EMAIL, "code": code} for code in codes],
    )


def is_blocking_another_transaction():
    with connection.cursor() as cursor:
        cursor.execute("SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.rowcount > 0


@pytest.mark.parametrize("editor_count", [0, 8])
def test_20_simultaneous_joins_leave_10_members(live_api, trip, editor_count):
    MemberFactory.create_batch(editor_count, trip=trip)
    path = f"/invites/{InviteFactory(trip=trip).code}/join"

    responses = map_simultaneously(
        lambda user: live_api.send_request("POST", path, user), UserFactory.create_batch(20)
    )

    assert count_statuses(responses) == {200: 9 - editor_count, 409: 11 + editor_count}
    assert trip.members.count() == 10


@pytest.mark.parametrize("guess_count", [5, 20])
def test_parallel_guesses_get_five_attempts_in_all(live_api, client, guess_count):
    code = client.request_code(EMAIL)

    verify_simultaneously(live_api, [str(index) for index in range(guess_count)])

    assert SignInCode.objects.get().attempt_count == 5
    assert client.verify_code(EMAIL, code).status_code == 400


def test_code_sent_in_parallel_signs_in_once(live_api, client):
    responses = verify_simultaneously(live_api, [client.request_code(EMAIL)] * 5)

    assert count_statuses(responses) == {200: 1, 400: 4}


def test_trip_shared_in_parallel_is_created_once(live_api):
    owner = UserFactory()

    responses = map_simultaneously(
        lambda body: live_api.send_request("POST", "/trips", owner, json=body), [build_trip()] * 5
    )

    assert count_statuses(responses) == {201: 1, 200: 4}


def test_simultaneous_checks_of_one_checklist_all_survive(live_api, trip):
    items = [build_checklist_item() for _ in range(10)]
    block = build_block(trip, "checklist", {"items": items})
    check = {"done": True, "doneUpdatedAt": LATER_TIMESTAMP}

    def check_item(checked_item):
        new_items = [item | check if item is checked_item else item for item in items]
        live_api.push_block(trip, block | {"payload": {"items": new_items}})

    map_simultaneously(check_item, items)

    assert trip.blocks.get().payload["items"] == [item | check for item in items]


def test_reader_polling_during_concurrent_writes_misses_nothing(live_api, trip):
    blocks = [build_block(trip) for _ in range(80)]
    pulls = [live_api.pull_changes(trip)]

    with ThreadPoolExecutor(max_workers=8) as executor:
        writes = [executor.submit(live_api.push_block, trip, block) for block in blocks]
        while not all(write.done() for write in writes):
            pulls.append(live_api.pull_changes(trip, since=pulls[-1]["revision"]))
    pulls.append(live_api.pull_changes(trip, since=pulls[-1]["revision"]))

    received_ids = {block["id"] for pull in pulls for block in pull["blocks"]}
    assert received_ids == {block["id"] for block in blocks}


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/account", {"displayName": "Traveller"}),
        ("POST", "/trips", build_trip()),
        ("POST", "/invites/K7QM4XPD/join", None),
    ],
)
def test_write_during_the_deletion_of_its_account_gets_401(live_api, method, path, body):
    InviteFactory(code="K7QM4XPD")
    user = UserFactory()

    with ThreadPoolExecutor() as executor, transaction.atomic():
        # Deleting an instance clears its ID, which the request needs.
        delete_account(copy(user))
        write = executor.submit(live_api.send_request, method, path, user, json=body)
        wait_until(is_blocking_another_transaction)

    assert get_error(write.result()) == (401, "not_authenticated")


def test_request_that_finds_no_free_thread_gets_503(live_api, trip, settings):
    request_count = settings.REQUEST_THREAD_COUNT + 1

    with ThreadPoolExecutor(request_count) as executor, transaction.atomic():
        lock_trips([trip.id])
        writes = [
            executor.submit(live_api.push_block, trip, build_block(trip))
            for _ in range(request_count)
        ]
        wait(writes, return_when=FIRST_COMPLETED)

    assert count_statuses(write.result() for write in writes) == {200: request_count - 1, 503: 1}
