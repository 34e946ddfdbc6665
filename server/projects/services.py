from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from accounts.permissions import get_org_id
from changes.services import record_changes
from projects.models import ArchiveSubscription, Project


@transaction.atomic
def set_archive_subscription(user: User, project_id: UUID, *, is_subscribed: bool) -> None:
    project = get_object_or_404(Project, id=project_id, org_id=get_org_id(user))
    if is_subscribed:
        ArchiveSubscription.objects.get_or_create(user=user, project=project)
    else:
        ArchiveSubscription.objects.filter(user=user, project=project).delete()
    # The new revision makes the next pull recompute the user's grants.
    record_changes(project.org_id, [project], author_id=None)
