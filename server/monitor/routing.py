from typing import Any

from django.urls import path

from monitor.consumers import ChangesConsumer

websocket_urlpatterns: list[Any] = [
    path("changes", ChangesConsumer.as_asgi()),  # type: ignore[arg-type]
]
