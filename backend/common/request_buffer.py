import asyncio
from collections.abc import Awaitable, Callable
from tempfile import SpooledTemporaryFile
from typing import Any

import orjson
from django.conf import settings

from common.errors import ApiError, RequestTooLargeError, ServiceUnavailableError

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]

MAX_BYTES_IN_MEMORY = 512 * 1024
# Half of the app's request timeout.
QUEUE_TIMEOUT_SECONDS = 5


class RequestBuffer:
    """ASGI middleware that keeps slow uploads and downloads off the request threads.

    It receives the whole body, up to its limit, before Django runs, and sends the response after
    Django has finished.
    """

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application
        self.free_threads = asyncio.Semaphore(settings.REQUEST_THREAD_COUNT)

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        is_image_upload = scope["method"] == "PUT"
        max_bytes = (
            settings.MAX_IMAGE_BYTES if is_image_upload else settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        )
        with SpooledTemporaryFile(MAX_BYTES_IN_MEMORY) as body:
            has_more_body = True
            while has_more_body:
                message = await receive()
                if message["type"] == "http.disconnect":
                    return
                body.write(message["body"])
                if body.tell() > max_bytes:
                    await _send_error(send, RequestTooLargeError(max_bytes))
                    return
                has_more_body = message["more_body"]

            async def receive_buffered_body() -> Message:
                body.seek(0)
                return {"type": "http.request", "body": body.read()}

            # Django reads as many bytes as Content-Length declares, and a chunked request has none.
            headers = [header for header in scope["headers"] if header[0] != b"content-length"]
            headers.append((b"content-length", b"%d" % body.tell()))
            await self._run_application({**scope, "headers": headers}, receive_buffered_body, send)

    async def _run_application(self, scope: Message, receive: Receive, send: Send) -> None:
        """Wait for a request thread, or answer 503 after QUEUE_TIMEOUT_SECONDS.

        Without the timeout, an overloaded process would serve only requests that their clients
        have already abandoned.
        """
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await self.free_threads.acquire()
        except TimeoutError:
            await _send_error(send, ServiceUnavailableError())
            return
        response_messages: list[Message] = []

        async def buffer_message(message: Message) -> None:
            response_messages.append(message)

        try:
            await self.application(scope, receive, buffer_message)
        finally:
            self.free_threads.release()
        for message in response_messages:
            await send(message)


async def _send_error(send: Send, error: ApiError) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": orjson.dumps(error.get_body())})
