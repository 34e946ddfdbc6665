"""Keeps each cooler's ReviewItems equal to what its chain shows."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import F

from changes.unit_of_work import UnitOfWork
from common.times import format_utc_time
from custody.chain.loading import CoolerRecord, group_by
from custody.chain.state import filter_events, get_author_id, get_author_name, has_custody_gap
from custody.models import CustodyEvent, CustodyEventType, Seal
from reviews.models import ReviewItem, ReviewKind
from reviews.services import derive_review_id, flag_for_review, withdraw_review_item

MAX_RECEIPT_TEMPERATURE_C = 6
# Two correct phone clocks differ by less than this.
CLOCK_TOLERANCE = timedelta(minutes=5)


@dataclass(frozen=True)
class Condition:
    kind: ReviewKind
    cause_key: str
    is_present: bool
    details: dict[str, Any]
    event: CustodyEvent | None = None


def check_conflicts(record: CoolerRecord, shared_codes: set[str]) -> Iterator[Condition]:
    # A receipt ends its branch, so conflicting branches always start at a common predecessor.
    events = (event for event in record.chain.events if event.type != CustodyEventType.LAB_RECEIVED)
    groups = group_by(events, lambda event: event.prev_event_id).values()
    names = sorted({get_author_name(event) for group in groups if group[1:] for event in group})
    samples = [bottle.sample for bottle in record.bottles if bottle.sample]
    sealed_codes = {bottle.code for bottle in record.bottles if record.state.seal}
    causes: list[tuple[str, list[str], list[str]]] = [
        ("branches", [], names),
        ("voided_bottle", [sample.code for sample in samples if sample.void_reason], []),
        ("bottle_in_two_coolers", sorted(sealed_codes & shared_codes), []),
    ]
    for cause, codes, user_names in causes:
        details = {"cause": cause, "codes": codes, "userNames": user_names}
        yield Condition(ReviewKind.CUSTODY_CONFLICT, cause, bool(codes or user_names), details)


def check_gap(record: CoolerRecord) -> Iterator[Condition]:
    receipt, latest_event = record.state.receipt, record.state.latest_field_event
    if receipt:
        details = {
            "receiverName": get_author_name(receipt),
            "custodianName": latest_event and get_author_name(latest_event),
            "isSealScanned": receipt.details["isSealScanned"],
        }
        has_gap = has_custody_gap(record.state, record.chain.events, record.offers)
        yield Condition(ReviewKind.CUSTODY_GAP, "", has_gap, details, receipt)


def check_receipts(record: CoolerRecord) -> Iterator[Condition]:
    # Contents that have not arrived are assumed to need cooling.
    requires_cooling = not record.bottles or any(
        bottle.sample is None or bottle.sample.requires_cooling for bottle in record.bottles
    )
    for receipt in filter_events(record.chain.events, CustodyEventType.LAB_RECEIVED):
        names = ("isSealIntact", "temperatureC", "isIcePresent", "rejectedSamples")
        details = {name: receipt.details[name] for name in names}
        is_too_warm = requires_cooling and details["temperatureC"] > MAX_RECEIPT_TEMPERATURE_C
        is_exception = (
            is_too_warm or bool(details["rejectedSamples"]) or not details["isSealIntact"]
        )
        details.update(
            isTooWarm=is_too_warm, receiverName=get_author_name(receipt), note=receipt.note
        )
        yield Condition(
            ReviewKind.RECEIPT_EXCEPTION, str(receipt.id), is_exception, details, receipt
        )


def check_time_order(record: CoolerRecord) -> Iterator[Condition]:
    """Reports one backdated event for the whole cooler, since a wrong clock backdates many."""
    bottle_events = [event for bottle in record.bottles for event in bottle.chain.events]
    events = record.chain.events + bottle_events
    event_by_id: dict[UUID | None, CustodyEvent] = {event.id: event for event in events}
    collected_events = filter_events(bottle_events, CustodyEventType.COLLECTED)
    pairs = [
        *((collected, record.state.seal) for collected in collected_events),
        *((event_by_id.get(event.prev_event_id), event) for event in events),
    ]
    for previous, event in pairs:
        if previous and event and previous.device_time - event.device_time > CLOCK_TOLERANCE:
            details = {
                "eventType": event.type,
                "deviceTime": format_utc_time(event.device_time),
                "previousTime": format_utc_time(previous.device_time),
                "userName": get_author_name(event),
            }
            yield Condition(ReviewKind.TIME_OUT_OF_ORDER, "", True, details, event)
            return


def list_shared_codes(org_id: UUID, records: list[CoolerRecord]) -> set[str]:
    """Returns the codes in `records` that more than one current seal lists."""
    seals = Seal.objects.filter(
        org_id=org_id,
        code=F("cooler__seal_code"),
        bottle_codes__overlap=[bottle.code for record in records for bottle in record.bottles],
    )
    counts = Counter(
        code for codes in seals.values_list("bottle_codes", flat=True) for code in codes
    )
    return {code for code, count in counts.items() if count > 1}


def update_review_items(work: UnitOfWork, records: list[CoolerRecord]) -> None:
    shared_codes = list_shared_codes(work.org_id, records)
    entries = [
        (record.cooler, condition)
        for record in records
        for condition in (
            *check_conflicts(record, shared_codes),
            *check_gap(record),
            *check_receipts(record),
            *check_time_order(record),
        )
    ]
    work.prefetch_records(
        ReviewItem,
        (
            derive_review_id(work.org_id, row.kind, cooler.id, row.cause_key)
            for cooler, row in entries
        ),
    )
    for cooler, condition in entries:
        if not condition.is_present:
            withdraw_review_item(work, condition.kind, cooler.id, condition.cause_key)
            continue
        flag_for_review(
            work,
            condition.kind,
            cooler.id,
            details={"coolerName": cooler.name, "sealCode": cooler.seal_code, **condition.details},
            project_id=cooler.project_id,
            user_id=get_author_id(condition.event) if condition.event else None,
            cause_key=condition.cause_key,
        )
