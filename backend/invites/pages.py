"""What a browser or iOS requests when somebody opens an invite link."""

from pathlib import Path

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe

from invites.codes import normalize_invite_code

FONT_DIRECTORY = Path(__file__).parent / "fonts"
CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'"


@require_safe
def render_invite_page(request: HttpRequest, code: str) -> HttpResponse:
    """Display `code` without looking it up, so the page reveals nothing about any trip."""
    normalized_code = normalize_invite_code(code)
    context = {"code": normalized_code, "app_store_url": settings.APP_STORE_URL}
    response = render(request, "invites/join.html", context, status=200 if normalized_code else 404)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


@require_safe
@cache_control(public=True, max_age=30 * 24 * 60 * 60)
def get_font(request: HttpRequest, font_path: Path) -> HttpResponse:
    """Serve a font of the invite page, so that no font host learns about its visitors."""
    return HttpResponse(font_path.read_bytes(), content_type="font/woff2")


@require_safe
def get_apple_app_site_association(request: HttpRequest) -> JsonResponse:
    app_ids = [settings.APPLE_APP_ID] if settings.APPLE_APP_ID else []
    details = [{"appIDs": app_ids, "components": [{"/": "/join/*"}]}]
    return JsonResponse({"applinks": {"details": details}})
