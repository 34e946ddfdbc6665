from typing import Any

from django.core.management.base import BaseCommand

from projects.project_codes import get_restored_sequence_offset
from sync.restore import finish_restore


class Command(BaseCommand):
    help = "Run it after restoring a backup and before starting the server."

    def handle(self, *args: Any, **options: Any) -> None:
        finish_restore()
        self.stdout.write(
            f"Started a new epoch. Existing projects continue above sequence "
            f"{get_restored_sequence_offset()}.\n"
            "Owners must repeat the sign-outs, deactivations, role changes and invitations that "
            "came after the backup."
        )
