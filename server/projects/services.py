from uuid import UUID

from django.db import transaction

from accounts.models import User
from changes.services import record_changes
from projects.models import ArchiveSubscription
from projects.selectors import get_organization_project


@transaction.atomic
def set_archive_subscription(user: User, project_id: UUID, *, is_subscribed: bool) -> None:
    project = get_organization_project(user, project_id)
    if is_subscribed:
        ArchiveSubscription.objects.get_or_create(user=user, project=project)
    else:
        ArchiveSubscription.objects.filter(user=user, project=project).delete()
    # The new revision makes the next pull recompute the user's grants.
    record_changes(project.org_id, [project], author_id=None)
