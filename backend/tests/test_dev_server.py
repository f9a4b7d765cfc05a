import sys
from contextlib import contextmanager

import psutil
import pytest

from dev.database import drop_database, get_database_name, replace_database_name
from dev.processes import is_listening, run_process, wait_until
from tests.live_api import LiveApi, find_free_port

COMMAND = [sys.executable, "-m", "dev.serve"]


@contextmanager
def run_dev_server(database_url):
    port = find_free_port()
    with run_process(COMMAND, {"DATABASE_URL": database_url, "PORT": str(port)}) as process:
        wait_until(lambda: is_listening(port))
        yield psutil.Process(process.pid), LiveApi(port)


@pytest.fixture(scope="module")
def api(process_variables):
    """A development server whose database does not exist before it starts."""
    test_url = process_variables["DATABASE_URL"]
    database_url = replace_database_name(test_url, f"{get_database_name(test_url)}_dev")
    with run_dev_server(database_url) as (_, live_api):
        yield live_api
    drop_database(database_url)


def test_fixed_code_signs_in(api):
    credentials = {"email": "traveller@example.com", "code": "12345678"}
    api.send_request("POST", "/auth/request-code", json=credentials)

    assert api.send_request("POST", "/auth/verify", json=credentials).status_code == 200


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8091", True), ("http://localhost.example.com", False)],
)
def test_cors_allows_only_localhost(api, origin, is_allowed):
    response = api.send_request("GET", "/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_worker_and_scheduler_exit_on_sigterm(process_variables):
    with run_dev_server(process_variables["DATABASE_URL"]) as (process, _):
        wait_until(lambda: len(process.children(recursive=True)) >= 2)
        children = process.children(recursive=True)

    _, running_children = psutil.wait_procs(children, timeout=30)

    assert running_children == []


@pytest.mark.parametrize(("name", "scheme"), [("DATABASE_URL", "postgres"), ("REDIS_URL", "redis")])
def test_unreachable_service_is_reported_in_one_line(
    process_variables, unreachable_address, capfd, name, scheme
):
    variables = process_variables | {name: f"{scheme}://{unreachable_address}/0"}

    with run_process(COMMAND, variables) as process:
        assert process.wait() == 1

    (line,) = capfd.readouterr().err.splitlines()
    assert name in line
