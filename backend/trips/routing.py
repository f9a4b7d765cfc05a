from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from trips.consumers import TripEventsConsumer

websocket_application = URLRouter(
    [
        path("trips/<uuid:trip_id>/events", TripEventsConsumer.as_asgi()),
        re_path("", WebsocketDenier.as_asgi()),
    ]
)
