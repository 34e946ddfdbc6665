from uuid import UUID

from django.utils import timezone

from accounts.models import Invitation, Lab, Role, User
from accounts.permissions import get_org_id
from common.emails import send_templated_email
from common.errors import InvalidError


def check_role_lab(org_id: UUID, role: str, lab_id: UUID | None) -> None:
    if (role == Role.LAB) != (lab_id is not None):
        raise InvalidError("labId is required for role lab, and must be null for other roles.")
    if lab_id and not Lab.objects.filter(id=lab_id, org_id=org_id).exists():
        raise InvalidError(f"labId {lab_id} is not a lab of this organization.")


def invite_user(inviter: User, email: str, role: str, lab_id: UUID | None) -> None:
    org_id = get_org_id(inviter)
    check_role_lab(org_id, role, lab_id)
    values = {"role": role, "lab_id": lab_id, "invited_by": inviter, "created_at": timezone.now()}
    invitation, _ = Invitation.objects.update_or_create(org_id=org_id, email=email, defaults=values)
    subject = f"Join {invitation.org.name} on Vialtrail"
    send_templated_email(email, subject, "accounts/invitation", {"invitation": invitation})
