from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User
from accounts.permissions import get_org_id
from projects.models import Project


def get_organization_project(user: User, project_id: UUID) -> Project:
    """Raises Http404 unless the organization of `user` has the project `project_id`."""
    return get_object_or_404(Project, id=project_id, org_id=get_org_id(user))
