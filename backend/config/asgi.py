"""The server's entry point: HTTP and WebSockets on one port."""

import gc
import os
from importlib import import_module
from typing import Any

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")


def create_application() -> ProtocolTypeRouter:
    wsgi_application: Any = get_wsgi_application()
    # Every view is synchronous. A fixed thread pool serves them faster than Django's ASGI handler,
    # which starts a thread for each request and switches threads at each middleware.
    django_application = WSGIMiddleware(wsgi_application, workers=settings.REQUEST_THREAD_COUNT)

    # These modules need the app registry, which `get_wsgi_application` populates.
    from common.request_buffer import RequestBuffer
    from trips.routing import websocket_application

    return ProtocolTypeRouter(
        {"http": RequestBuffer(django_application), "websocket": websocket_application}
    )


application = create_application()

# Load the views now, then exclude all loaded code from garbage collection: a full collection that
# traverses it adds about 50 ms to a large request.
import_module(settings.ROOT_URLCONF)
gc.freeze()
