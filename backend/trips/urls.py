from django.urls import path

from trips import views

urlpatterns = [
    path("trips", views.TripListView.as_view()),
    path("trips/<uuid:trip_id>", views.TripView.as_view()),
    path("trips/<uuid:trip_id>/changes", views.TripChangesView.as_view()),
    path("trips/<uuid:trip_id>/members/<uuid:user_id>", views.TripMemberView.as_view()),
]
