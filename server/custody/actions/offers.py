"""The relinquisher's half of a transfer."""

from rest_framework import serializers

from accounts.models import Role, User
from accounts.permissions import ALL_ROLES
from changes.registry import ActionData, register_action
from changes.unit_of_work import UnitOfWork
from common.errors import ApiError, ForbiddenError, InvalidError
from common.serializers import ApiSerializer, UtcDateTimeField
from custody.actions.custodian import check_seal_code, get_changed_cooler, get_held_seal
from custody.chain.appending import BrokenChainError, append_event
from custody.models import Cooler, CustodyEvent, TransferOffer
from custody.records import TransferOfferSerializer
from custody.serializers.events import ShippedEventSerializer


class OfferCoolerSerializer(ApiSerializer):
    offer = TransferOfferSerializer()


class ShipCoolerSerializer(OfferCoolerSerializer):
    event = ShippedEventSerializer()


class CancelOfferSerializer(ApiSerializer):
    id = serializers.UUIDField()
    cancelled_at = UtcDateTimeField()


def check_recipient(work: UnitOfWork, offer: ActionData, seal: CustodyEvent) -> None:
    if (offer["to_user_id"] is None) == (offer["to_lab_id"] is None):
        raise InvalidError("Exactly one of toUserId and toLabId must be set.")
    if offer["to_user_id"] == offer["from_user_id"]:
        raise ApiError(400, "offer_to_self", "toUserId equals fromUserId.")
    user = offer["to_user_id"] and work.get_record(User, offer["to_user_id"])
    lab_id = user.lab_id if user and user.role == Role.LAB else offer["to_lab_id"]
    if lab_id and str(lab_id) != seal.details["labId"]:
        raise ApiError(403, "wrong_lab", f"The cooler is not sealed for lab {lab_id}.")


@register_action("offerCooler", OfferCoolerSerializer, ALL_ROLES)
def offer_cooler(work: UnitOfWork, author: User, data: ActionData) -> None:
    offer = data["offer"]
    if offer["from_user_id"] != author.id:
        raise ForbiddenError("fromUserId is not the author.")
    cooler = get_changed_cooler(work, offer["cooler_id"])
    seal = get_held_seal(work, author, cooler, offer["last_event_id"])
    if work.get_record(CustodyEvent, offer["last_event_id"]).hash != offer["last_event_hash"]:
        raise BrokenChainError("lastEventHash is not the hash of lastEventId.")
    check_seal_code(offer["seal_code"], seal.details["sealCode"])
    check_recipient(work, offer, seal)
    work.insert_record(TransferOffer, project_id=cooler.project_id, **offer)


@register_action("shipCooler", ShipCoolerSerializer, ALL_ROLES)
def ship_cooler(work: UnitOfWork, author: User, data: ActionData) -> None:
    offer = data["offer"]
    cooler = work.get_record(Cooler, offer["cooler_id"])
    get_held_seal(work, author, cooler, data["event"]["prev_event_id"])
    event = append_event(work, author, cooler, data["event"])
    is_linked = (event.details["offerId"], event.id) == (str(offer["id"]), offer["last_event_id"])
    if not is_linked or offer["to_lab_id"] is None:
        raise InvalidError(
            "offer must be addressed to a lab, and it and event must cite each other."
        )
    offer_cooler(work, author, data)


@register_action("cancelOffer", CancelOfferSerializer, ALL_ROLES)
def cancel_offer(work: UnitOfWork, author: User, data: ActionData) -> None:
    """Stores the time even for an accepted offer, so that the row is the same in any sync order."""
    offer = work.get_record(TransferOffer, data["id"])
    if offer.from_user_id != author.id:
        raise ForbiddenError(f"Offer {offer.id} is another user's.")
    get_changed_cooler(work, offer.cooler_id)
    times = filter(None, [offer.cancelled_at, data["cancelled_at"]])
    work.update_record(offer, cancelled_at=min(times))
