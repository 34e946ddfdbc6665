from django.urls import path

from monitor.views.photos import PhotoView, ThumbnailView

urlpatterns = [
    path("photos/<uuid:photo_id>", PhotoView.as_view()),
    path("photos/<uuid:photo_id>/thumbnail", ThumbnailView.as_view()),
]
