"""The recipient's half of a transfer, and the lab's receipt."""

from uuid import UUID

from accounts.models import Role, User
from accounts.permissions import ALL_ROLES
from changes.registry import ActionData, register_action
from changes.unit_of_work import UnitOfWork
from common.errors import ApiError, InvalidError
from common.serializers import ApiSerializer
from common.times import format_utc_time
from custody.actions.custodian import check_seal_code, get_changed_cooler
from custody.chain.appending import append_event
from custody.models import Cooler, CustodyEvent, TransferOffer
from custody.serializers.details import RelinquishedPositionSerializer
from custody.serializers.events import ReceiptEventSerializer, TransferEventSerializer
from projects.assignments import record_assignments


class AcceptOfferSerializer(ApiSerializer):
    event = TransferEventSerializer()


class ReceiveCoolerSerializer(ApiSerializer):
    event = ReceiptEventSerializer()


def check_offer_recipient(offer: TransferOffer, user: User) -> None:
    if user.id == offer.from_user_id:
        raise ApiError(400, "offer_to_self", f"User {user.id} made offer {offer.id}.")
    is_lab_member = user.role == Role.LAB and offer.to_lab_id and offer.to_lab_id == user.lab_id
    if offer.to_user_id != user.id and not is_lab_member:
        raise ApiError(403, "not_recipient", f"Offer {offer.id} is not for user {user.id}.")


@register_action("acceptOffer", AcceptOfferSerializer, ALL_ROLES)
def accept_offer(work: UnitOfWork, author: User, data: ActionData) -> None:
    """Ignores `cancelled_at`: an acceptance takes precedence over a concurrent cancellation."""
    event, details = data["event"], data["event"]["details"]
    offer = work.get_record(TransferOffer, UUID(details["offerId"]))
    check_offer_recipient(offer, author)
    check_seal_code(details["sealCode"], offer.seal_code)
    if (
        (event["from_user_id"], event["prev_event_id"]) != (offer.from_user_id, offer.last_event_id)
        or details["relinquishedAt"] != format_utc_time(offer.offered_at)
        or details["relinquishedPosition"] != RelinquishedPositionSerializer(offer).data
    ):
        raise InvalidError(f"event does not repeat the values of offer {offer.id}.")
    append_event(work, author, get_changed_cooler(work, offer.cooler_id), event)
    # A technician from outside the project may have to open the cooler and print a new seal.
    record_assignments(work, [author.id], offer.project_id)
    # The recipient's copy may come from a QR code, so the next pull replaces or removes it.
    work.update_record(offer)


def check_destination(work: UnitOfWork, author: User, cooler: Cooler, event: ActionData) -> None:
    if event["details"]["labId"] == str(author.lab_id):
        if author.lab_id in (cooler.lab_id, *cooler.seals.values_list("lab_id", flat=True)):
            return
        # The seal that names this lab may not have arrived, which defers the receipt.
        if event["prev_event_id"]:
            work.get_record(CustodyEvent, event["prev_event_id"])
    raise ApiError(403, "wrong_lab", f"Cooler {cooler.id} is not sealed for the author's lab.")


@register_action("receiveCooler", ReceiveCoolerSerializer, frozenset({Role.LAB}))
def receive_cooler(work: UnitOfWork, author: User, data: ActionData) -> None:
    cooler = get_changed_cooler(work, data["event"]["subject_id"])
    check_destination(work, author, cooler, data["event"])
    append_event(work, author, cooler, data["event"])
