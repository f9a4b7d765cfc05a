from django.urls import path

from invites import pages, views

urlpatterns = [
    path("trips/<uuid:trip_id>/invites", views.TripInviteListView.as_view()),
    path("trips/<uuid:trip_id>/invites/<str:code>", views.TripInviteView.as_view()),
    path("invites/<str:code>", views.InvitePreviewView.as_view()),
    path("invites/<str:code>/join", views.JoinTripView.as_view()),
    path("join/<str:code>", pages.render_invite_page, name="invite-page"),
    path(".well-known/apple-app-site-association", pages.get_apple_app_site_association),
    *(
        path(f"fonts/{font_path.name}", pages.get_font, {"font_path": font_path})
        for font_path in pages.FONT_DIRECTORY.glob("*.woff2")
    ),
]
