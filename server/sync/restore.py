from itertools import count

from django.contrib.postgres.functions import RandomUUID
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from changes.models import Restore, RevisionCounter
from projects.models import Project
from projects.project_codes import get_restored_sequence_offset


def record_restore() -> None:
    """Also counts restores in file storage, because a dump lacks those that came after it."""
    for number in count(Restore.objects.count() + 1):
        restore = Restore.objects.create()
        key = f"restores/{number}.txt"
        if not default_storage.exists(key):
            default_storage.save(key, ContentFile(restore.finished_at.isoformat().encode()))
            return


@transaction.atomic
def finish_restore() -> None:
    """Makes phones send their retained items again, and skips the codes that they may hold."""
    record_restore()
    RevisionCounter.objects.update(epoch=RandomUUID())
    Project.objects.update(sequence_offset=get_restored_sequence_offset())
