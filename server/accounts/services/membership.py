from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import Invitation, Organization, Role, User
from changes.services import record_changes
from common.errors import ApiError


def join_organization(user: User, org_id: UUID, role: str, lab_id: UUID | None = None) -> None:
    if not User.objects.filter(id=user.id, org=None).update(org=org_id, role=role, lab=lab_id):
        raise ApiError(409, "already_member", f"User {user.id} already has an organization.")
    user.refresh_from_db()
    record_changes(org_id, [user], user.id)


@transaction.atomic
def create_organization(user: User, name: str) -> None:
    join_organization(user, Organization.objects.create(name=name).id, Role.OWNER)


@transaction.atomic
def accept_invitation(user: User, invitation_id: UUID) -> None:
    invitations = Invitation.objects.select_for_update()
    invitation = get_object_or_404(invitations, id=invitation_id, email=user.email)
    invitation.delete()
    join_organization(user, invitation.org_id, invitation.role, invitation.lab_id)
