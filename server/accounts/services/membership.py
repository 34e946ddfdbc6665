from uuid import UUID

from django.conf import settings
from django.db import transaction

from accounts.models import Invitation, Organization, Role, User
from accounts.permissions import get_org_id
from accounts.selectors import is_other_members_name
from changes.models import Change
from changes.services import record_changes
from changes.unit_of_work import open_unit_of_work
from common.errors import ApiError
from common.limits import MAX_NAME_LENGTH


def lock_non_member(user: User) -> None:
    if User.objects.select_for_update(no_key=True).get(id=user.id).org_id is not None:
        raise ApiError(409, "already_member", f"User {user.id} already has an organization.")


def join_organization(user: User, org_id: UUID, role: str, lab_id: UUID | None = None) -> None:
    user.org_id, user.role, user.lab_id = org_id, role, lab_id
    # Colleagues pull this row before the user has entered a name.
    user.display_name = user.email.partition("@")[0][:MAX_NAME_LENGTH]
    user.save(update_fields=["org", "role", "lab", "display_name"])
    record_changes(org_id, [user], user.id)


@transaction.atomic
def create_organization(user: User, name: str) -> None:
    lock_non_member(user)
    if not settings.ALLOW_NEW_ORGANIZATIONS:
        raise ApiError(403, "new_organizations_disabled", "ALLOW_NEW_ORGANIZATIONS is false.")
    join_organization(user, Organization.objects.create(name=name).id, Role.OWNER)


@transaction.atomic
def accept_invitation(user: User, invitation_id: UUID) -> None:
    lock_non_member(user)
    invitations = Invitation.objects.select_for_update()
    invitation = invitations.filter(id=invitation_id, email=user.email).first()
    if invitation is None:
        raise ApiError(404, "invitation_closed", f"Invitation {invitation_id} is not pending.")
    invitation.delete()
    join_organization(user, invitation.org_id, invitation.role, invitation.lab_id)


def rename_member(user: User, display_name: str) -> None:
    """Custody forms identify people by name, so two members cannot share one."""
    if is_other_members_name(user, display_name):
        raise ApiError(409, "member_name_in_use", "displayName is the name of another member.")
    with open_unit_of_work(get_org_id(user), user.id) as work:
        work.update_record(user, display_name=display_name)


@transaction.atomic
def close_organization(owner: User) -> None:
    """Releases the email of an `owner` who created an organization by mistake.

    The next sign-in creates a new user, so no grant, device or phone database is carried over.
    """
    org_id = get_org_id(owner)
    # The lock waits for a project that is being created, and the delete for an acceptance.
    Organization.objects.select_for_update(no_key=True).get(id=org_id)
    Invitation.objects.filter(org_id=org_id).delete()
    has_projects = Change.objects.filter(org_id=org_id, model_label="projects.Project").exists()
    if has_projects or User.objects.filter(org_id=org_id).exclude(id=owner.id).exists():
        raise ApiError(409, "organization_in_use", f"{org_id} has a project or another member.")
    User.objects.filter(id=owner.id).update(email=f"{owner.id}@closed.invalid", is_active=False)
