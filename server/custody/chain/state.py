"""Derives a cooler's state from its events. The app's `coolerState.ts` has the same rules."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from custody.chain.order import find_latest_event, get_time_key, list_ancestry
from custody.models import CoolerStatus, CustodyEvent, CustodyEventType, TransferOffer

STATUS_BY_EVENT_TYPE: dict[str, CoolerStatus] = {
    CustodyEventType.SEALED: CoolerStatus.SEALED,
    CustodyEventType.SHIPPED: CoolerStatus.IN_TRANSIT,
    CustodyEventType.RELINQUISHED_RECEIVED: CoolerStatus.IN_TRANSIT,
}
# The types after which a cooler is under seal and can move on.
SEALED_TYPES = frozenset(STATUS_BY_EVENT_TYPE)


@dataclass(frozen=True)
class CoolerState:
    status: CoolerStatus
    # The latest event that is not a receipt.
    latest_field_event: CustodyEvent | None
    receipt: CustodyEvent | None
    seal_code: str | None
    # None when the cooler is open, or when the `sealed` event has not arrived.
    seal: CustodyEvent | None


def filter_events(events: Iterable[CustodyEvent], *event_types: str) -> list[CustodyEvent]:
    return [event for event in events if event.type in event_types]


def get_author_id(event: CustodyEvent) -> UUID | None:
    """After a cooler's event, its author is the custodian."""
    return event.to_user_id or event.from_user_id


def get_author_name(event: CustodyEvent) -> str:
    return event.details["toUserName"] or event.details["fromUserName"] or ""


def derive_cooler_state(events: list[CustodyEvent]) -> CoolerState:
    receipts = filter_events(events, CustodyEventType.LAB_RECEIVED)
    receipt = min(receipts, key=get_time_key, default=None)
    latest = find_latest_event([event for event in events if event not in receipts])
    status = STATUS_BY_EVENT_TYPE.get(latest.type if latest else "", CoolerStatus.OPEN)
    if receipt is None and status == CoolerStatus.OPEN:
        return CoolerState(status, latest, None, None, None)
    sources = list_ancestry(events, latest)
    if receipt:
        status = CoolerStatus.RECEIVED
        sources = [receipt] if receipt.details["isSealScanned"] else [*sources, receipt]
    seal_code = next(filter(None, (event.details.get("sealCode") for event in sources)), None)
    seals = filter_events(events, CustodyEventType.SEALED)
    seal = next((event for event in seals if event.details["sealCode"] == seal_code), None)
    return CoolerState(status, latest, receipt, seal_code, seal)


def has_custody_gap(
    state: CoolerState, events: list[CustodyEvent], offers: list[TransferOffer]
) -> bool:
    """A receipt needs an offer to its lab: one accepted, or the custodian's with a seal scan."""
    if state.receipt is None:
        return False
    details = state.receipt.details
    transfers = filter_events(events, CustodyEventType.RELINQUISHED_RECEIVED)
    accepted_ids = {transfer.details["offerId"] for transfer in transfers}
    latest_id = state.latest_field_event and state.latest_field_event.id
    return not any(
        str(offer.id) in accepted_ids
        or (
            details["isSealScanned"] and not offer.cancelled_at and offer.last_event_id == latest_id
        )
        for offer in offers
        if (str(offer.to_lab_id), offer.seal_code) == (details["labId"], details["sealCode"])
    )
