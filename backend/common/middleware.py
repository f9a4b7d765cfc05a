from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils.cache import patch_vary_headers
from isal import igzip

View = Callable[[HttpRequest], HttpResponse]

MIN_COMPRESSED_BYTES = 2000


def compress_json(get_response: View) -> View:
    """Gzip with ISA-L, which is several times faster than Django's GZipMiddleware."""

    def middleware(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if (
            response.get("Content-Type") == "application/json"
            and len(response.content) >= MIN_COMPRESSED_BYTES
            and "gzip" in request.headers.get("Accept-Encoding", "")
        ):
            response.content = igzip.compress(response.content, compresslevel=2)
            response["Content-Encoding"] = "gzip"
            patch_vary_headers(response, ["Accept-Encoding"])
        return response

    return middleware


def disable_caching(get_response: View) -> View:
    """Keep tokens and trips out of the phone's HTTP cache, which outlives a sign-out."""

    def middleware(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.headers.setdefault("Cache-Control", "no-store")
        return response

    return middleware
