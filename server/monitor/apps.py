from django.apps import AppConfig

from changes.signals import changes_committed
from monitor.notifications import notify_sockets


class MonitorConfig(AppConfig):
    name = "monitor"

    def ready(self) -> None:
        # The import registers an OpenAPI extension.
        import monitor.review_schema  # noqa: F401

        changes_committed.connect(notify_sockets)
