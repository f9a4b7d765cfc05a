"""Requests to a Uvicorn process on loopback, which uses the test database."""

import json
import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier
from uuid import uuid4

import requests
from websockets.sync.client import connect

from dev.processes import LOOPBACK_HOST, run_api
from tests.builders import build_changes
from tests.client import create_access_token

TIMEOUT_SECONDS = 30


class LiveApi:
    def __init__(self, port):
        self.address = f"{LOOPBACK_HOST}:{port}"
        self.url = f"http://{self.address}"

    def send_request(self, method, path, user=None, headers=None, **options):
        authorization = {"Authorization": f"Bearer {create_access_token(user)}"} if user else {}
        return requests.request(
            method,
            self.url + path,
            headers=authorization | (headers or {}),
            timeout=TIMEOUT_SECONDS,
            allow_redirects=False,
            **options,
        )

    def push_block(self, trip, block):
        body = {"changes": build_changes("block", block)}
        return self.send_request("POST", f"/trips/{trip.id}/changes", trip.owner, json=body)

    def pull_changes(self, trip, since=0):
        return self.send_request(
            "GET", f"/trips/{trip.id}/changes?since={since}", trip.owner
        ).json()

    def upload_image(self, trip, content):
        path = f"/trips/{trip.id}/media/{uuid4()}"
        return self.send_request("PUT", path, trip.owner, data=content)

    def open_socket(self, path):
        return connect(f"ws://{self.address}{path}", proxy=None)

    @contextmanager
    def subscribe(self, trip, access_token):
        with self.open_socket(f"/trips/{trip.id}/events") as websocket:
            websocket.send(json.dumps({"accessToken": access_token}))
            yield websocket


@contextmanager
def run_live_api(variables):
    port = find_free_port()
    with run_api(port, variables):
        yield LiveApi(port)


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return server.getsockname()[1]


def map_simultaneously(function, arguments):
    """Call `function` with each of `arguments`, on threads that start together."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
