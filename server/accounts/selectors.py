import unicodedata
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


def normalize_name(name: str) -> str:
    return "".join(unicodedata.normalize("NFKC", name).casefold().split())


def is_other_members_name(user: User, name: str) -> bool:
    other_members = User.objects.filter(org_id=user.org_id).exclude(id=user.id)
    names = other_members.values_list("display_name", flat=True)
    return normalize_name(name) in map(normalize_name, names)
