import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")


def create_application() -> ProtocolTypeRouter:
    django_application = get_asgi_application()

    # These modules import models, which requires the app registry that the call above populates.
    from common.middleware import BodyLimitMiddleware
    from config.urls import websocket_urlpatterns

    return ProtocolTypeRouter(
        {
            "http": BodyLimitMiddleware(django_application),
            "websocket": URLRouter(websocket_urlpatterns),
        }
    )


application = create_application()
