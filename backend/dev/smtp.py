"""A local SMTP server that keeps its mail in memory, for tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import Message

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from dev.processes import LOOPBACK_HOST, wait_until


class Inbox:
    def __init__(self, port: int) -> None:
        self.url = f"smtp://{LOOPBACK_HOST}:{port}"
        self.messages: dict[str, Message] = {}

    async def handle_DATA(self, server: object, session: object, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.messages[envelope.rcpt_tos[0]] = message
        return "250 OK"

    def wait_for_code(self, recipient: str) -> str:
        wait_until(lambda: recipient in self.messages)
        return str(self.messages[recipient]["Subject"]).split()[0]


@contextmanager
def run_smtp_server(port: int) -> Iterator[Inbox]:
    inbox = Inbox(port)
    controller = Controller(inbox, LOOPBACK_HOST, port, ready_timeout=60)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
