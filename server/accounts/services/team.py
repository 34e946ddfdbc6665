from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import Device, Lab, Organization, Role, User
from accounts.permissions import get_org_id
from accounts.services.sessions import sign_out_device
from changes.unit_of_work import open_unit_of_work
from common.errors import ApiError, InvalidError


def check_role_lab(org_id: UUID, role: str, lab_id: UUID | None) -> None:
    if (role == Role.LAB) != (lab_id is not None):
        raise InvalidError("labId is required for role lab, and must be null for other roles.")
    if lab_id and not Lab.objects.filter(id=lab_id, org_id=org_id).exists():
        raise InvalidError(f"labId {lab_id} is not a lab of this organization.")


def update_member(author: User, user_id: UUID, **values: object) -> None:
    org_id = get_org_id(author)
    with open_unit_of_work(org_id, author.id) as work:
        # Without the lock, two owners could remove each other in concurrent transactions.
        Organization.objects.select_for_update(no_key=True).get(id=org_id)
        work.update_record(get_object_or_404(User, id=user_id, org_id=org_id), **values)
        work.flush_writes()
        if not User.objects.filter(org_id=org_id, role=Role.OWNER, is_active=True).exists():
            raise ApiError(409, "last_owner", f"User {user_id} is the last active owner.")


def change_role(author: User, user_id: UUID, role: str, lab_id: UUID | None) -> None:
    check_role_lab(get_org_id(author), role, lab_id)
    update_member(author, user_id, role=role, lab_id=lab_id)


def revoke_device(org_id: UUID, device_id: UUID) -> None:
    sign_out_device(get_object_or_404(Device, id=device_id, user__org_id=org_id))
