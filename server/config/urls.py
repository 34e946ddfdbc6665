from django.urls import include, path

from common.health import HealthView

handler404 = "common.exception_handler.handle_unknown_path"

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("projects.urls")),
    path("", include("projects.importing.urls")),
    path("", include("custody.urls")),
    path("", include("sync.urls")),
    path("", include("monitor.urls")),
    path("", include("reports.urls")),
]
