from django.urls import path

from sync.handover import views as handover
from sync.views import PullView, PushView

urlpatterns = [
    path("sync/push", PushView.as_view()),
    path("sync/pull", PullView.as_view()),
    path("handover/code", handover.SendHandoverCodeView.as_view()),
    path("handover/verify", handover.VerifyHandoverCodeView.as_view()),
    path("handover/accept", handover.HandoverAcceptanceView.as_view()),
    path("handover/receive", handover.HandoverReceiptView.as_view()),
]
