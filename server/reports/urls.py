from django.urls import path

from reports.views import ExportView

urlpatterns = [path("projects/<uuid:project_id>/export", ExportView.as_view())]
