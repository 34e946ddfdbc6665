from django.urls import include, path

urlpatterns = [
    path("", include("accounts.urls")),
    path("", include("projects.urls")),
    path("", include("projects.importing.urls")),
    path("", include("fieldwork.urls")),
    path("", include("custody.urls")),
    path("", include("sync.urls")),
    path("", include("monitor.urls")),
    path("", include("reports.urls")),
]
