"""Flags field records and plan edits that were made without knowledge of each other."""

from collections import Counter, defaultdict
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Model

from changes.registry import ChangedIds, register_rule
from changes.unit_of_work import UnitOfWork
from fieldwork.models import LocationVisit, Photo, Reading, Sample
from fieldwork.rules.plan_conflicts import (
    AUTHOR_FIELD_NAMES,
    Cause,
    RecordGroup,
    list_causes,
    list_differences,
    list_record_groups,
    prefetch_plan,
)
from fieldwork.rules.plan_edits import get_last_pull_times, record_plan_edits
from fieldwork.rules.review_details import describe_origin, describe_sets
from projects.models import PlannedSample
from reviews.models import ReviewKind
from reviews.services import flag_for_review

LOCATION_CAUSES = (Cause.LINE_EDITED, Cause.LINE_DELETED, Cause.LOCATION_DELETED)


class Conflict(NamedTuple):
    event_id: UUID
    user_id: UUID
    cause: Cause
    plan_record_id: UUID


def find_conflicts(
    work: UnitOfWork, groups: list[RecordGroup]
) -> dict[Conflict, list[RecordGroup]]:
    """Skips the records that the editor had pulled before changing the plan."""
    prefetch_plan(work, groups)
    candidates = [
        (Conflict(group.event_id, group.user_id, cause, plan_record_id), group)
        for group in groups
        for cause, plan_record_id in list_causes(work, group)
    ]
    last_pull_times = get_last_pull_times({conflict.plan_record_id for conflict, _ in candidates})
    groups_by_conflict = defaultdict(list)
    for conflict, group in candidates:
        last_pull_at = last_pull_times.get(conflict.plan_record_id)
        if last_pull_at is None or group.last_synced_at > last_pull_at:
            groups_by_conflict[conflict].append(group)
    return groups_by_conflict


def merge_differences(line: PlannedSample, groups: list[RecordGroup]) -> list[dict[str, Any]]:
    differences = {
        repr(difference): difference
        for group in groups
        for difference in list_differences(line, group)
    }
    return [differences[key] for key in sorted(differences)]


def flag_conflict(work: UnitOfWork, conflict: Conflict, groups: list[RecordGroup]) -> None:
    counts: Counter[type[Model]] = Counter()
    for group in groups:
        counts[group.model] += group.record_count
    location_id = groups[0].location_id if conflict.cause in LOCATION_CAUSES else None
    differences = []
    if conflict.cause == Cause.LINE_EDITED:
        line = work.get_record(PlannedSample, conflict.plan_record_id)
        differences = merge_differences(line, groups)
    flag_for_review(
        work,
        ReviewKind.PLAN_CHANGED,
        conflict.event_id,
        cause_key=f"{conflict.cause}:{conflict.plan_record_id}:{conflict.user_id}",
        project_id=groups[0].project_id,
        user_id=conflict.user_id,
        details={
            "cause": conflict.cause,
            **describe_origin(work, conflict.event_id, location_id),
            "sampleSets": describe_sets(
                {group.set_id: group.set_name for group in groups if group.set_id}
            ),
            "bottleCount": counts[Sample],
            "readingCount": counts[Reading],
            "photoCount": counts[Photo],
            "visitCount": counts[LocationVisit],
            "differences": differences,
        },
    )


@register_rule
def flag_plan_changes(work: UnitOfWork, changed_ids: ChangedIds) -> None:
    """Reads a whole event only after a plan edit, or when one of the changed records conflicts."""
    event_ids = record_plan_edits(work.org_id, changed_ids)
    changed_groups = [
        group
        for model in AUTHOR_FIELD_NAMES
        if changed_ids[model]
        for group in list_record_groups(model._default_manager.filter(pk__in=changed_ids[model]))
    ]
    event_ids.update(conflict.event_id for conflict in find_conflicts(work, changed_groups))
    if not event_ids:
        return
    event_groups = [
        group
        for model in AUTHOR_FIELD_NAMES
        for group in list_record_groups(model._default_manager.filter(event__in=event_ids))
    ]
    for conflict, groups in find_conflicts(work, event_groups).items():
        flag_conflict(work, conflict, groups)
