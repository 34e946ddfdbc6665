from django.urls import path

from monitor.consumers import ChangesConsumer

websocket_urlpatterns = [
    path("changes", ChangesConsumer.as_asgi()),  # type: ignore[arg-type]
]
