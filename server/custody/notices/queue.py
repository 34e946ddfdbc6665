"""Queues the notices that a change requires, in the transaction of the rules."""

import hashlib

from django.db import transaction
from django.db.models import F, Q, QuerySet

from changes.registry import ChangedIds
from changes.unit_of_work import UnitOfWork
from custody.models import CoolerStatus, CustodyEvent, LabNotice, Seal
from custody.notices.content import load_notice_content
from custody.notices.delivery import NoticeReason
from custody.tasks import send_pending_notices
from fieldwork.models import Sample
from projects.models import SamplingEvent


def select_affected_seals(work: UnitOfWork, changed_ids: ChangedIds) -> QuerySet[Seal]:
    """Selects the current seals that are new, or whose bottles or instructions may have changed."""
    edited_events = SamplingEvent.objects.filter(id__in=changed_ids[SamplingEvent])
    is_edited = Q(project__in=edited_events.values("project")) | Q(
        cooler__sample_ids__overlap=list(changed_ids[Sample])
    )
    is_incoming = Q(cooler__status__in=(CoolerStatus.SEALED, CoolerStatus.IN_TRANSIT))
    seals = Seal.objects.filter(cooler__org=work.org_id, code=F("cooler__seal_code"))
    seals = seals.select_related("project")
    return seals.filter(id__in=changed_ids[CustodyEvent]).union(
        seals.filter(is_incoming & is_edited)
    )


def compute_digest(value: object) -> str:
    return hashlib.sha256(repr(value).encode()).hexdigest()


def find_reason(notice: LabNotice, previous_notice: LabNotice | None) -> NoticeReason | None:
    """Returns None when `notice` repeats `previous_notice`."""
    if previous_notice is None:
        return NoticeReason.SEALED
    if notice.seal_id != previous_notice.seal_id:
        return NoticeReason.RESEALED
    if notice.contents_digest != previous_notice.contents_digest:
        return NoticeReason.CONTENTS
    if notice.instructions_digest != previous_notice.instructions_digest:
        return NoticeReason.INSTRUCTIONS
    return None


def queue_notice(seal: Seal) -> bool:
    """Returns False when the lab already has a notice with the same content."""
    content = load_notice_content(seal)
    notice = LabNotice(
        seal=seal,
        instructions_digest=compute_digest(content.instructions),
        contents_digest=compute_digest(content.bottles),
    )
    earlier_notices = LabNotice.objects.filter(seal__cooler=seal.cooler_id, seal__lab=seal.lab_id)
    reason = find_reason(notice, earlier_notices.last())
    if reason is not None:
        notice.reason = reason
        notice.save()
    return reason is not None


def publish_delivery_task() -> None:
    send_pending_notices.delay()


def queue_lab_notices(work: UnitOfWork, changed_ids: ChangedIds) -> None:
    if not any(changed_ids[model] for model in (CustodyEvent, Sample, SamplingEvent)):
        return
    queued_count = sum(queue_notice(seal) for seal in select_affected_seals(work, changed_ids))
    if queued_count:
        # `robust` logs a broker failure instead of raising it. The periodic task then sends.
        transaction.on_commit(publish_delivery_task, robust=True)
