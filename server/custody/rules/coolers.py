"""Derives the cached fields of each cooler that a change may affect."""

from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Model, Q

from changes.registry import ChangedIds
from changes.unit_of_work import UnitOfWork
from custody.chain.loading import CoolerRecord, load_bottles, load_cooler_records
from custody.chain.samples import derive_amended_fields
from custody.chain.state import get_author_id
from custody.chain.verification import check_cooler, get_verification_result, select_finding
from custody.models import Cooler, CoolerStatus, CustodyEvent, CustodyEventType, Seal, SubjectType
from custody.rules.reviews import update_review_items
from custody.selectors import select_sealed_codes
from fieldwork.models import Sample


def update_changed_fields(work: UnitOfWork, record: Model, **values: Any) -> None:
    if changes := {name: value for name, value in values.items() if getattr(record, name) != value}:
        work.update_record(record, **changes)


def settle_amendments(work: UnitOfWork, changed_ids: ChangedIds) -> None:
    """When two phones amend one bottle, chain order decides and not the order of arrival."""
    amendments = CustodyEvent.objects.filter(
        id__in=changed_ids[CustodyEvent],
        subject_type=SubjectType.SAMPLE,
        type__in=(CustodyEventType.CORRECTED, CustodyEventType.REJECTED),
    )
    for bottle in load_bottles(Q(id__in=amendments.values("subject_id"))):
        if bottle.sample and not bottle.chain.altered_events:
            fields = derive_amended_fields(bottle.chain.events)
            values = {name: value for name, (value, _) in fields.items()}
            update_changed_fields(work, bottle.sample, **values)


def list_affected_cooler_ids(org_id: UUID, changed_ids: ChangedIds) -> set[UUID]:
    """Adds the coolers that hold a changed bottle, or that share a bottle with a changed cooler."""
    if not changed_ids[CustodyEvent]:
        return changed_ids[Cooler]
    subject_ids = CustodyEvent.objects.filter(id__in=changed_ids[CustodyEvent]).values("subject_id")
    packed_events = CustodyEvent.objects.filter(
        subject_id__in=subject_ids.exclude(type=CustodyEventType.COLLECTED),
        type=CustodyEventType.PACKED,
    )
    sample_codes = ArraySubquery(Sample.objects.filter(id__in=subject_ids).values("code"))
    sealed_codes = ArraySubquery(select_sealed_codes(Seal.objects.filter(cooler__in=subject_ids)))
    seals = Seal.objects.filter(
        Q(bottle_codes__overlap=sample_codes) | Q(bottle_codes__overlap=sealed_codes), org_id=org_id
    )
    open_coolers = Cooler.objects.filter(
        org_id=org_id, status=CoolerStatus.OPEN, code_only_bottles__overlap=sample_codes
    )
    return {
        *changed_ids[Cooler],
        *map(UUID, packed_events.values_list("details__coolerId", flat=True).distinct()),
        *seals.values_list("cooler_id", flat=True),
        *open_coolers.values_list("id", flat=True),
    }


def derive_cooler_fields(record: CoolerRecord) -> dict[str, Any]:
    cooler, state = record.cooler, record.state
    latest_event = state.receipt or state.latest_field_event
    return {
        "status": state.status,
        "custodian_id": get_author_id(latest_event) if latest_event else cooler.created_by_id,
        "seal_code": state.seal_code,
        "lab_id": UUID(state.seal.details["labId"]) if state.seal else cooler.lab_id,
        "pack_temp_c": state.seal and state.seal.details["packTempC"],
        "sample_ids": [bottle.sample.id for bottle in record.bottles if bottle.sample],
        "bottle_count": len(record.bottles),
        "received_at": state.receipt and state.receipt.device_time,
        "content_version": record.sealed_sample_count,
    }


def update_coolers(work: UnitOfWork, changed_ids: ChangedIds) -> None:
    cooler_ids = list_affected_cooler_ids(work.org_id, changed_ids)
    if not cooler_ids:
        return
    records = load_cooler_records(work.org_id, cooler_ids)
    intact_records = [record for record in records if not record.chain.altered_events]
    for record in intact_records:
        update_changed_fields(work, record.cooler, **derive_cooler_fields(record))
    for record in records:
        result = get_verification_result(select_finding(check_cooler(record)))
        update_changed_fields(work, record.cooler, verification_result=result)
    work.flush_writes()
    update_review_items(work, intact_records)
