from django.urls import path

from images import views

urlpatterns = [
    path("trips/<uuid:trip_id>/media/<uuid:block_id>", views.ImageUploadView.as_view()),
    path("trips/<uuid:trip_id>/media/<slug:digest>.jpg", views.ImageView.as_view()),
]
