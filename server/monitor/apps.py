from django.apps import AppConfig

from changes.signals import changes_committed
from monitor.notifications import notify_sockets


class MonitorConfig(AppConfig):
    name = "monitor"

    def ready(self) -> None:
        changes_committed.connect(notify_sockets)
