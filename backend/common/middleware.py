import orjson
from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
)
from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin

from common.errors import ApiError, RequestTooLargeError


class NoStoreMiddleware(MiddlewareMixin):
    """Keeps tokens and trips out of the phone's HTTP cache, which outlives a sign-out."""

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        response.headers.setdefault("Cache-Control", "no-store")
        return response


class BodyLimitMiddleware:
    """ASGI middleware that answers 413 before Django spools an oversized body to disk."""

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        is_image_upload = scope["method"] == "PUT"
        max_bytes = (
            settings.MAX_IMAGE_BYTES if is_image_upload else settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        )
        received_bytes = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_bytes
            event = await receive()
            if event["type"] == "http.request":
                received_bytes += len(event.get("body", b""))
            if received_bytes > max_bytes:
                raise RequestTooLargeError(max_bytes)
            return event

        try:
            await self.application(scope, receive_within_limit, send)
        except RequestTooLargeError as error:
            await _send_error(send, error)


async def _send_error(send: ASGISendCallable, error: ApiError) -> None:
    await send(
        {
            "type": "http.response.start",
            "status": error.status_code,
            "headers": [(b"content-type", b"application/json")],
            "trailers": False,
        }
    )
    body = orjson.dumps(error.get_body())
    await send({"type": "http.response.body", "body": body, "more_body": False})
