"""The rows of the access matrix."""

from contextlib import contextmanager

from django.db import transaction
from rest_framework.test import APIClient

from accounts.services.sessions import sign_out_device
from custody.models import TransferOffer
from sync.handover.tokens import issue_handover_token
from sync.tests.phone import Phone

MANAGERS = ("owner", "pm")
FIELD_WORKERS = ("tech", *MANAGERS)
# `other_org` is the owner of another organization.
MEMBERS = (*MANAGERS, "tech", "unassigned_tech", "courier", "lab", "other_lab", "other_org")
SESSIONS = (*MEMBERS, "invitee")
CALLERS = (*SESSIONS, "deactivated", "revoked", "no_token", "handover_token")


def create_token_phone(user, token):
    phone = Phone(user)
    phone.token = token
    phone.client = APIClient(headers={"Authorization": f"Bearer {token}"} if token else {})
    return phone


def create_caller_phones(tenant, other_tenant):
    owner, receiver = tenant.users["owner"], tenant.users["lab"]
    revoked_phone = Phone(owner)
    sign_out_device(revoked_phone.device)
    offer = TransferOffer.objects.get(id=tenant.lab_cooler.offer["id"])
    return tenant.phones | {
        "other_org": other_tenant.phones["owner"],
        "invitee": tenant.invitee_phone,
        "deactivated": tenant.add_member("owner", is_active=False),
        "revoked": revoked_phone,
        "no_token": create_token_phone(owner, ""),
        "handover_token": create_token_phone(receiver, issue_handover_token(receiver, offer)),
    }


@contextmanager
def roll_back_writes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
