"""Project short codes and sequence offsets, which skip whatever a lost history may have used."""

from itertools import count
from uuid import UUID

from accounts.models import Organization
from changes.models import Restore
from projects.models import Project

SKIPPED_PROJECTS_PER_RESTORE = 100
SKIPPED_SEQUENCES_PER_RESTORE = 100_000


def get_restored_sequence_offset() -> int:
    return Restore.objects.count() * SKIPPED_SEQUENCES_PER_RESTORE


def allocate_project_code(org_id: UUID, preferred_code: str = "") -> str:
    # The lock serializes concurrent allocations. Projects are never deleted.
    org = Organization.objects.select_for_update(no_key=True).get(id=org_id)
    projects = Project.objects.filter(org_id=org_id)
    if preferred_code and not projects.filter(short_code=preferred_code).exists():
        return preferred_code
    restore_count = Restore.objects.filter(finished_at__gt=org.created_at).count()
    numbers = count(projects.count() + restore_count * SKIPPED_PROJECTS_PER_RESTORE + 1)
    codes = (f"P{number}" for number in numbers)
    return next(code for code in codes if not projects.filter(short_code=code).exists())
