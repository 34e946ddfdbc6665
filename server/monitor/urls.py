from django.urls import path

from monitor.views.monitor import MonitorView
from monitor.views.photos import PhotoView, ThumbnailView

urlpatterns = [
    path("monitor/<uuid:project_id>", MonitorView.as_view()),
    path("photos/<uuid:photo_id>", PhotoView.as_view()),
    path("photos/<uuid:photo_id>/thumbnail", ThumbnailView.as_view()),
]
