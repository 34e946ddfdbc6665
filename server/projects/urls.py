from django.urls import path

from projects.views import ArchiveSubscriptionView

urlpatterns = [
    path("projects/<uuid:project_id>/archive-subscription", ArchiveSubscriptionView.as_view()),
]
