from channels.security.websocket import WebsocketDenier
from django.urls import include, path, re_path

from common.views import HealthView
from trips.consumers import TripEventsConsumer

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("trips.urls")),
    path("", include("accounts.urls")),
    path("", include("invites.urls")),
    path("", include("images.urls")),
]

websocket_urlpatterns = [
    path("trips/<uuid:trip_id>/events", TripEventsConsumer.as_asgi()),
    re_path("", WebsocketDenier.as_asgi()),
]

handler400 = "common.views.handle_bad_request"
handler404 = "common.views.handle_not_found"
handler500 = "common.views.handle_server_error"
