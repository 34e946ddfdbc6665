"""Checks every chain of an organization, in batches of bounded size."""

from collections.abc import Callable, Iterator
from functools import partial
from itertools import islice
from typing import TypeVar
from uuid import UUID

from django.db.models import Exists, OuterRef, Q

from changes.models import Change
from changes.unit_of_work import open_unit_of_work
from custody.chain.loading import load_bottles, load_cooler_records
from custody.chain.verification import (
    Finding,
    check_bottle,
    check_cooler,
    get_verification_result,
    select_finding,
)
from custody.models import Cooler, CustodyEvent, VerificationResult
from fieldwork.models import Sample
from sync.reconciliation import run_rules

BATCH_SIZES = {Sample: 2000, Cooler: 25, CustodyEvent: 5000}

SubjectT = TypeVar("SubjectT")

# The name of a chain's subject, and what is wrong with the chain.
AuditEntry = tuple[str, Finding]


def verify_in_batches(
    model: type[Sample | Cooler],
    org_id: UUID,
    load_subjects: Callable[[list[UUID]], list[SubjectT]],
    check_subject: Callable[[SubjectT], Iterator[Finding]],
) -> Iterator[tuple[SubjectT, Finding | None]]:
    def verify_batch(ids: list[UUID]) -> list[tuple[SubjectT, Finding | None]]:
        return [(subject, select_finding(check_subject(subject))) for subject in load_subjects(ids)]

    subject_ids = model.objects.filter(org_id=org_id).values_list("id", flat=True).iterator()
    while batch := list(islice(subject_ids, BATCH_SIZES[model])):
        entries = verify_batch(batch)
        # During a push, a row can disagree with its events until the rules have run.
        if any(finding and finding.result == VerificationResult.INVALID for _, finding in entries):
            run_rules(org_id)
            entries = verify_batch(batch)
        yield from entries


def audit_samples(org_id: UUID) -> Iterator[AuditEntry]:
    entries = verify_in_batches(
        Sample, org_id, lambda ids: load_bottles(Q(id__in=ids)), check_bottle
    )
    for bottle, finding in entries:
        if finding:
            yield f"sample {bottle.code}", finding


def audit_coolers(org_id: UUID) -> Iterator[AuditEntry]:
    """Also stores each changed result, which is what couriers and labs see of redacted chains."""
    load_records = partial(load_cooler_records, org_id)
    for record, finding in verify_in_batches(Cooler, org_id, load_records, check_cooler):
        result = get_verification_result(finding)
        if result != record.cooler.verification_result:
            with open_unit_of_work(org_id, author_id=None) as work:
                work.update_record(record.cooler, verification_result=result)
        if finding:
            yield f"cooler {record.cooler.id}", finding


def audit_detached_events(org_id: UUID) -> Iterator[AuditEntry]:
    events = CustodyEvent.objects.filter(
        ~Exists(Sample.objects.filter(id=OuterRef("subject_id"))),
        ~Exists(Cooler.objects.filter(id=OuterRef("subject_id"))),
        org_id=org_id,
    )
    for event_id, subject_id in events.values_list("id", "subject_id").iterator():
        yield f"subject {subject_id}", Finding(event_id, "subjectId is no sample or cooler")


def audit_deleted_events(org_id: UUID) -> Iterator[AuditEntry]:
    """Nothing cites a chain's last event, so only the change log shows that it is gone."""
    changes = Change.objects.filter(org_id=org_id, model_label=CustodyEvent._meta.label)
    id_lists = changes.values_list("record_ids", flat=True).iterator(chunk_size=100)
    logged_ids = (event_id for event_ids in id_lists for event_id in event_ids)
    while batch := set(islice(logged_ids, BATCH_SIZES[CustodyEvent])):
        stored_ids = CustodyEvent.objects.filter(id__in=batch).values_list("id", flat=True)
        for event_id in batch.difference(stored_ids):
            yield f"organization {org_id}", Finding(event_id, "the event was deleted")


def audit_organization(org_id: UUID) -> Iterator[AuditEntry]:
    for audit in (audit_samples, audit_coolers, audit_detached_events, audit_deleted_events):
        yield from audit(org_id)
