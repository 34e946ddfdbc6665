from uuid import UUID

from django.utils import timezone

from accounts.models import Invitation, User
from accounts.permissions import get_org_id
from accounts.services.mail import send_account_email
from accounts.services.request_limits import count_request
from accounts.services.team import check_role_lab
from common.errors import ApiError

MAX_INVITATIONS_PER_HOUR = 200


def invite_user(inviter: User, email: str, role: str, lab_id: UUID | None) -> None:
    """A repeat replaces the invitation and sends it again. Nothing is stored if sending fails."""
    org_id = get_org_id(inviter)
    check_role_lab(org_id, role, lab_id)
    # A member of another organization is invited like anyone else, which reveals no account.
    if User.objects.filter(org_id=org_id, email=email).exists():
        raise ApiError(409, "member_exists", "email belongs to a member of this organization.")
    count_request(f"invitation:{org_id}", MAX_INVITATIONS_PER_HOUR, "too_many_invitations")
    values = {"role": role, "lab_id": lab_id, "invited_by": inviter, "created_at": timezone.now()}
    invitation = Invitation(org_id=org_id, email=email, **values)
    subject = f"Join {invitation.org.name} on Vialtrail"
    send_account_email(email, subject, "accounts/invitation", {"invitation": invitation})
    Invitation.objects.update_or_create(org_id=org_id, email=email, defaults=values)


def withdraw_invitation(org_id: UUID, invitation_id: UUID) -> None:
    deleted_count, _ = Invitation.objects.filter(org_id=org_id, id=invitation_id).delete()
    if deleted_count == 0:
        raise ApiError(404, "invitation_closed", f"Invitation {invitation_id} is not pending.")
