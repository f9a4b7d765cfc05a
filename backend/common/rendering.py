from collections.abc import Iterable, Mapping
from datetime import date, datetime

import orjson
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request


def format_timestamp(instant: datetime) -> str:
    """Format the UTC datetime `instant` as JavaScript's `Date.toISOString` does."""
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _format_date(value: date) -> str:
    return format_timestamp(value) if isinstance(value, datetime) else value.isoformat()


class JsonRenderer(BaseRenderer):
    """Renders serializer output, and also the UUIDs, dates and datetimes of `values()` rows."""

    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: object,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, object] | None = None,
    ) -> bytes:
        if data is None:
            return b""
        return orjson.dumps(data, default=_format_date, option=orjson.OPT_PASSTHROUGH_DATETIME)


class IgnoreAcceptNegotiation(DefaultContentNegotiation):
    """Never answers 406, so that a request with `Accept: image/jpeg` reaches its view."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type
