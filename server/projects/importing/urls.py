from django.urls import path

from projects.importing.views import ImportPreviewView, ImportView

urlpatterns = [
    path("projects/<uuid:project_id>/location-import", ImportView.as_view()),
    path("projects/<uuid:project_id>/location-import/preview", ImportPreviewView.as_view()),
]
