"""Requests to the in-process application."""

import json
from uuid import uuid4

from django.core import mail
from rest_framework.test import APIClient

from accounts.tokens import create_refresh_token
from tests.builders import LATER_TIMESTAMP, build_changes, build_trip


class Client(APIClient):
    default_format = "json"

    def __init__(self, user=None):
        super().__init__()
        if user is not None:
            self.credentials(HTTP_AUTHORIZATION=f"Bearer {create_access_token(user)}")

    def request_code(self, email):
        """Request a sign-in code, and return it as read from the mail."""
        assert self.post("/auth/request-code", {"email": email}).status_code == 204
        return mail.outbox[-1].subject.split()[0]

    def verify_code(self, email, code):
        return self.post("/auth/verify", {"email": email, "code": code})

    def sign_in(self, email):
        return self.verify_code(email, self.request_code(email)).json()

    def push_changes(self, trip, changes):
        response = self.post(
            f"/trips/{trip.id}/changes",
            json.dumps({"changes": changes}),
            content_type="application/json",
        )
        assert response.status_code == 200
        return response.json()["results"]

    def push_record(self, trip, change_type, record):
        return self.push_changes(trip, build_changes(change_type, record))[0]

    def pull_changes(self, trip, since=0):
        response = self.get(f"/trips/{trip.id}/changes?since={since}")
        assert response.status_code == 200
        return response.json()

    def soft_delete_trip(self, trip):
        record = build_trip(trip.id, deletedAt=LATER_TIMESTAMP, deletionUpdatedAt=LATER_TIMESTAMP)
        return self.push_record(trip, "trip", record)

    def upload_image(self, trip, content):
        return self.put(f"/trips/{trip.id}/media/{uuid4()}", content, content_type="image/jpeg")


def create_access_token(user):
    return str(create_refresh_token(user.id).access_token)


def get_error(response):
    return response.status_code, response.json()["code"]
