"""Checks every chain of an organization, in batches of bounded size."""

from collections.abc import Iterator
from itertools import islice
from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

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
from custody.models import Cooler, CustodyEvent
from fieldwork.models import Sample

SAMPLE_BATCH_SIZE = 2000
COOLER_BATCH_SIZE = 25

# The name of a chain's subject, and what is wrong with the chain.
AuditEntry = tuple[str, Finding]


def iterate_id_batches(rows: QuerySet[Any], batch_size: int) -> Iterator[list[UUID]]:
    record_ids = rows.values_list("id", flat=True).iterator()
    while batch := list(islice(record_ids, batch_size)):
        yield batch


def audit_samples(org_id: UUID) -> Iterator[AuditEntry]:
    for sample_ids in iterate_id_batches(Sample.objects.filter(org_id=org_id), SAMPLE_BATCH_SIZE):
        for bottle in load_bottles(Q(id__in=sample_ids)):
            if finding := select_finding(check_bottle(bottle)):
                yield f"sample {bottle.code}", finding


def audit_coolers(org_id: UUID) -> Iterator[AuditEntry]:
    """Also stores each changed result, which is what couriers and labs see of redacted chains."""
    for cooler_ids in iterate_id_batches(Cooler.objects.filter(org_id=org_id), COOLER_BATCH_SIZE):
        for record in load_cooler_records(org_id, cooler_ids):
            finding = select_finding(check_cooler(record))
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
    while batch := set(islice(logged_ids, SAMPLE_BATCH_SIZE)):
        stored_ids = CustodyEvent.objects.filter(id__in=batch).values_list("id", flat=True)
        for event_id in batch.difference(stored_ids):
            yield f"organization {org_id}", Finding(event_id, "the event was deleted")


def audit_organization(org_id: UUID) -> Iterator[AuditEntry]:
    for audit in (audit_samples, audit_coolers, audit_detached_events, audit_deleted_events):
        yield from audit(org_id)
