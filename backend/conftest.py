import socket
from uuid import uuid4

import pytest
from django.conf import settings as django_settings
from django.db import connection
from django.utils import timezone

from config import celery_app
from config.environment import parse_storage_url
from dev.database import replace_database_name
from dev.processes import LOOPBACK_HOST
from tests.client import Client
from tests.factories import MemberFactory, TripFactory
from tests.live_api import run_live_api


@pytest.fixture(autouse=True)
def isolate_services(db, settings, media_directory):
    """Give each test its own rate limits and files, and run its Celery tasks synchronously."""
    settings.CACHES = {"default": {**settings.CACHES["default"], "KEY_PREFIX": uuid4().hex}}
    settings.STORAGES = {"default": parse_storage_url(media_directory.as_uri())}
    settings.CELERY_TASK_ALWAYS_EAGER = True


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def clock(time_machine):
    """Stop the clock; `clock.shift` advances it."""
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    return time_machine


@pytest.fixture
def client():
    return Client()


@pytest.fixture
def trip():
    return TripFactory()


@pytest.fixture
def editor(trip):
    return MemberFactory(trip=trip).user


@pytest.fixture
def owner_client(trip):
    return Client(trip.owner)


@pytest.fixture
def editor_client(editor):
    return Client(editor)


@pytest.fixture(scope="session")
def process_variables(django_db_setup, tmp_path_factory, unreachable_address):
    """The environment of a server process that uses the test database and cannot send mail."""
    database_name = connection.settings_dict["NAME"]
    return {
        "DATABASE_URL": replace_database_name(django_settings.DATABASE_URL, database_name),
        "EMAIL_URL": f"smtp://{unreachable_address}",
        "MEDIA_STORAGE_URL": tmp_path_factory.mktemp("media").as_uri(),
    }


@pytest.fixture(scope="session")
def unreachable_address():
    """A loopback address that is reserved for the tests and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_HOST, 0))
        yield f"{LOOPBACK_HOST}:{reserved_socket.getsockname()[1]}"


@pytest.fixture(scope="session")
def session_api(process_variables):
    with run_live_api(process_variables) as api:
        yield api


@pytest.fixture
def live_api(session_api, transactional_db):
    """A real server process. The test commits its rows, so that the process can read them."""
    # A test's worker would otherwise run the tasks that earlier tests and runs have enqueued.
    celery_app.control.purge()
    return session_api
