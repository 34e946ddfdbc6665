from uuid import UUID

from django.db.models import F, Prefetch, QuerySet

from accounts.models import Device, Invitation, User


def select_members(org_id: UUID) -> QuerySet[User]:
    devices = Device.objects.order_by("-is_signed_in", F("last_sync_at").desc(nulls_last=True))
    members = User.objects.filter(org_id=org_id).order_by("-is_active", "display_name", "id")
    return members.prefetch_related(Prefetch("devices", devices))


def select_sent_invitations(org_id: UUID) -> QuerySet[Invitation]:
    return Invitation.objects.filter(org_id=org_id).order_by("email")


def select_received_invitations(user: User) -> QuerySet[Invitation]:
    invitations = Invitation.objects.filter(email=user.email)
    return invitations.select_related("org", "invited_by").order_by("-created_at")
