"""The hand-over on one phone, where the server checks the recipient's identity and PIN."""

from typing import Any
from uuid import UUID, uuid5

from django.shortcuts import get_object_or_404

from accounts.models import Role, User
from accounts.services.email_codes import consume_code, deliver_code
from accounts.services.mail import send_account_email
from accounts.services.request_limits import count_request
from common.errors import ApiError, ForbiddenError
from custody.actions.receipts import check_offer_recipient
from custody.models import CustodyEvent, CustodyEventType, Seal, TransferOffer
from sync.handover.tokens import issue_handover_token
from sync.push.batches import store_items
from sync.reconciliation import reconcile_organization

MAX_HANDOVER_CODES_PER_HOUR = 50


def check_not_cancelled(offer: TransferOffer) -> None:
    if offer.cancelled_at:
        raise ApiError(409, "offer_cancelled", f"Offer {offer.id} is cancelled.")


def get_parties(holder: User, offer_id: UUID, recipient_id: UUID) -> tuple[TransferOffer, User]:
    offer = TransferOffer.objects.filter(id=offer_id, from_user=holder).first()
    if offer is None:
        raise ApiError(404, "offer_not_synced", f"The user has no offer {offer_id}.")
    check_not_cancelled(offer)
    recipient = get_object_or_404(User, id=recipient_id, org_id=offer.org_id, is_active=True)
    check_offer_recipient(offer, recipient)
    return offer, recipient


def derive_code_key(offer: TransferOffer, recipient: User) -> str:
    """The code is typed into someone else's phone, so it must not work as a sign-in code."""
    return f"handover:{offer.id}:{recipient.id}"


def send_handover_code(holder: User, offer_id: UUID, recipient_id: UUID) -> None:
    offer, recipient = get_parties(holder, offer_id, recipient_id)

    def send_email(code: str) -> None:
        context = {"code": code, "holder_name": holder.display_name, "seal_code": offer.seal_code}
        send_account_email(recipient.email, "Your hand-over code", "sync/handover_code", context)

    # `deliver_code` counts per offer, and a holder can make any number of offers.
    counter_key = f"handover:{holder.id}:{recipient.id}"
    count_request(counter_key, MAX_HANDOVER_CODES_PER_HOUR, "too_many_codes")
    deliver_code(derive_code_key(offer, recipient), send_email)


def open_handover_session(
    holder: User, offer_id: UUID, recipient_id: UUID, code: str
) -> dict[str, Any]:
    offer, recipient = get_parties(holder, offer_id, recipient_id)
    consume_code(derive_code_key(offer, recipient), code)
    seal = Seal.objects.get(org_id=offer.org_id, code=offer.seal_code)
    return {
        "token": issue_handover_token(recipient, offer),
        "recipient": recipient,
        "bottle_codes": seal.bottle_codes if recipient.role == Role.LAB else [],
    }


def store_event(recipient: User, offer: TransferOffer, action: str, event: dict[str, Any]) -> None:
    """Stores the JSON `event` as the recipient's outbox item. Its id makes a repeat a duplicate."""
    if event["subjectId"] != str(offer.cooler_id):
        raise ForbiddenError(f"The token is for cooler {offer.cooler_id} alone.")
    payload = {"action": action, "schemaVersion": 1, "data": {"event": event}}
    [result] = store_items(recipient, [{"id": uuid5(offer.id, action), "payload": payload}])
    if result.error:
        raise result.error
    reconcile_organization(offer.org_id)


def is_repeat(recipient: User, offer: TransferOffer, conflict_code: str, **conditions: Any) -> bool:
    """After a lost reply, the recipient's own event exists. Another user's is a conflict."""
    events = CustodyEvent.objects.filter(subject_id=offer.cooler_id, **conditions)
    author_ids = set(events.values_list("to_user_id", flat=True))
    if author_ids and recipient.id not in author_ids:
        raise ApiError(409, conflict_code, "Another user has already recorded this event.")
    return bool(author_ids)


def store_acceptance(recipient: User, offer: TransferOffer, event: dict[str, Any]) -> None:
    if event["details"]["offerId"] != str(offer.id):
        raise ForbiddenError(f"The token is for offer {offer.id} alone.")
    conditions = {"type": CustodyEventType.RELINQUISHED_RECEIVED, "details__offerId": str(offer.id)}
    if not is_repeat(recipient, offer, "offer_accepted", **conditions):
        check_not_cancelled(offer)
        store_event(recipient, offer, "acceptOffer", event)


def store_receipt(recipient: User, offer: TransferOffer, event: dict[str, Any]) -> None:
    if not is_repeat(recipient, offer, "cooler_received", type=CustodyEventType.LAB_RECEIVED):
        store_event(recipient, offer, "receiveCooler", event)
