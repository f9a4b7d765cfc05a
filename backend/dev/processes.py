"""Starts the server's processes on loopback, for development, tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from tempfile import TemporaryDirectory

from config.environment import BACKEND_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
# With Uvicorn's default of 5 seconds, a connection closes just as the app's next poll arrives.
KEEP_ALIVE_SECONDS = 75

Process = subprocess.Popen[bytes]


@contextmanager
def run_process(command: list[str], variables: Mapping[str, str]) -> Iterator[Process]:
    """Run `command` with the environment plus `variables`, and terminate it on exit.

    Its output goes to stderr, because a benchmark prints its results on stdout.
    """
    with subprocess.Popen(
        command, cwd=BACKEND_DIRECTORY, env={**os.environ, **variables}, stdout=sys.stderr
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_api(port: int, variables: Mapping[str, str]) -> Iterator[Process]:
    command = [sys.executable, "-m", "uvicorn", "config.asgi:application"]
    options = [f"--port={port}", f"--timeout-keep-alive={KEEP_ALIVE_SECONDS}"]
    with run_process([*command, *options], variables) as process:
        wait_until(lambda: is_listening(port))
        yield process


@contextmanager
def run_worker(variables: Mapping[str, str]) -> Iterator[Process]:
    """Run a Celery worker with the beat scheduler."""
    command = [sys.executable, "-m", "celery", "--app=config", "--quiet", "worker", "--beat"]
    with (
        TemporaryDirectory() as directory,
        run_process([*command, f"--schedule={directory}/schedule"], variables) as process,
    ):
        yield process


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} seconds.")
        time.sleep(0.02)
