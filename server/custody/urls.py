from django.urls import path

from custody.views import CustodyEventView

urlpatterns = [path("custody-events/<uuid:event_id>", CustodyEventView.as_view())]
