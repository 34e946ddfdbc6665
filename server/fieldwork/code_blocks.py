"""Reserves sequence numbers for phones, so that sample codes never clash offline."""

import math
from collections import Counter
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db import transaction
from django.db.models import Count, OuterRef, QuerySet, Sum

from accounts.models import Device, User
from accounts.permissions import FIELD_ROLES, MANAGER_ROLES, get_org_id
from fieldwork.models import CodeBlock, CodeCounter, Sample
from projects.models import OPEN_EVENT_STATUSES, PlannedSample, SamplingEvent

BLOCK_SIZE = 50
SPARE_CODE_COUNT = 25


def count_required_codes(user: User) -> Counter[UUID]:
    """Returns, by project id, the remaining planned bottles of `user` plus the spare codes."""
    open_events = SamplingEvent.objects.filter(
        org_id=get_org_id(user), status__in=OPEN_EVENT_STATUSES, is_deleted=False
    )
    counts: Counter[UUID] = Counter()
    assigned_ids = []
    for event in open_events.only("project_id", "assignee_ids"):
        if user.id in event.assignee_ids:
            assigned_ids.append(event.id)
        if user.id in event.assignee_ids or user.role in MANAGER_ROLES:
            counts[event.project_id] = SPARE_CODE_COUNT
    plan = PlannedSample.objects.filter(event_id__in=assigned_ids, is_deleted=False)
    samples = Sample.objects.filter(
        event_id__in=assigned_ids, planned_sample__in=plan, void_reason=""
    )
    planned = Counter(dict(plan.values_list("project_id").annotate(Sum("count"))))
    collected = Counter(dict(samples.values_list("project_id").annotate(Count("id"))))
    return counts + (planned - collected)


def count_unused_codes(blocks: QuerySet[CodeBlock]) -> dict[CodeBlock, int]:
    samples = Sample.objects.filter(
        project=OuterRef("project"),
        sequence__gte=OuterRef("first_sequence"),
        sequence__lte=OuterRef("last_sequence"),
    )
    # Overflow codes share their block's last sequence.
    used_sequences = ArraySubquery(samples.values("sequence").distinct())
    return {
        block: BLOCK_SIZE - len(block.used_sequences)
        for block in blocks.annotate(used_sequences=used_sequences)
    }


@transaction.atomic
def reserve_block(project_id: UUID, device: Device, database_id: UUID) -> None:
    counter, _ = CodeCounter.objects.select_for_update().get_or_create(project_id=project_id)
    first_sequence = counter.project.sequence_offset + counter.next_sequence
    CodeBlock.objects.create(
        project_id=project_id,
        device=device,
        database_id=database_id,
        first_sequence=first_sequence,
        last_sequence=first_sequence + BLOCK_SIZE - 1,
    )
    counter.next_sequence += BLOCK_SIZE
    counter.save()


def replenish_code_blocks(device: Device, database_id: UUID) -> list[CodeBlock]:
    """Reserves the blocks that the phone lacks, and returns all of its unexhausted blocks."""
    if device.user.role not in FIELD_ROLES:
        return []
    missing_counts = count_required_codes(device.user)
    blocks = CodeBlock.objects.filter(
        device=device, database_id=database_id, project_id__in=missing_counts, is_exhausted=False
    )
    for block, unused_count in count_unused_codes(blocks).items():
        missing_counts[block.project_id] -= unused_count
        if unused_count == 0:
            blocks.filter(id=block.id).update(is_exhausted=True)
    for project_id, missing_count in missing_counts.items():
        for _ in range(math.ceil(missing_count / BLOCK_SIZE)):
            reserve_block(project_id, device, database_id)
    return list(blocks.order_by("id"))
