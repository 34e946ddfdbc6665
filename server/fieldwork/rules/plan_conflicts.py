"""Compares field records with the current plan."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from django.db.models import Count, F, Max, Model, Q, QuerySet

from accounts.models import User
from accounts.permissions import MANAGER_ROLES
from changes.unit_of_work import UnitOfWork
from common.models import BOTTLE_FIELD_NAMES
from common.serializers import convert_to_json_name
from fieldwork.models import LocationVisit, Photo, Reading, Sample
from projects.models import (
    MATERIAL_FIELD_NAMES,
    EventStatus,
    Location,
    PlannedSample,
    Project,
    SamplingEvent,
)

AUTHOR_FIELD_NAMES: dict[type[Model], str] = {
    Sample: "collected_by",
    Reading: "taken_by",
    Photo: "taken_by",
    LocationVisit: "updated_by",
}


class Cause(StrEnum):
    LINE_EDITED = "line_edited"
    LINE_DELETED = "line_deleted"
    LOCATION_DELETED = "location_deleted"
    EVENT_CANCELLED = "event_cancelled"
    REASSIGNED = "reassigned"
    PROJECT_ARCHIVED = "project_archived"


@dataclass(frozen=True)
class RecordGroup:
    """One user's records of one model at one location. Bottles are also split by set and line."""

    model: type[Model]
    project_id: UUID
    event_id: UUID
    location_id: UUID | None
    user_id: UUID
    record_count: int
    last_synced_at: datetime
    # Only bottles have the remaining fields.
    set_id: UUID | None = None
    set_name: str = ""
    planned_sample_id: UUID | None = None
    unvoided_count: int = 0
    line_values: dict[str, Any] = field(default_factory=dict)


def list_record_groups(records: QuerySet[Any]) -> list[RecordGroup]:
    names = ["project_id", "event_id"]
    columns = {"user_id": F(AUTHOR_FIELD_NAMES[records.model])}
    aggregates = {"record_count": Count("id"), "last_synced_at": Max("synced_at")}
    line_field_names: tuple[str, ...] = ()
    if records.model is Sample:
        line_field_names = (*BOTTLE_FIELD_NAMES, *MATERIAL_FIELD_NAMES)
        names += ["planned_sample_id", *BOTTLE_FIELD_NAMES]
        columns |= {"set_id": F("sample_set_id"), "set_name": F("sample_set__name")}
        columns |= {key: F(f"sample_set__{key}") for key in ("location_id", *MATERIAL_FIELD_NAMES)}
        aggregates["unvoided_count"] = Count("id", filter=Q(void_reason=""))
    else:
        names.append("location_id")
    groups = []
    for row in records.values(*names, **columns).annotate(**aggregates):
        line_values = {name: row.pop(name) for name in line_field_names}
        groups.append(RecordGroup(records.model, line_values=line_values, **row))
    return groups


def prefetch_plan(work: UnitOfWork, groups: list[RecordGroup]) -> None:
    work.prefetch_records(User, (group.user_id for group in groups))
    work.prefetch_records(Project, (group.project_id for group in groups))
    work.prefetch_records(SamplingEvent, (group.event_id for group in groups))
    work.prefetch_records(Location, filter(None, (group.location_id for group in groups)))
    work.prefetch_records(
        PlannedSample, filter(None, (group.planned_sample_id for group in groups))
    )


def list_differences(line: PlannedSample, group: RecordGroup) -> list[dict[str, Any]]:
    """Fewer bottles than planned is unfinished work, so only more is a difference."""
    values = group.line_values | {"count": max(group.unvoided_count, line.count)}
    return [
        {"field": convert_to_json_name(name), "planned": getattr(line, name), "collected": value}
        for name, value in values.items()
        if value != getattr(line, name)
    ]


def list_causes(work: UnitOfWork, group: RecordGroup) -> Iterator[tuple[Cause, UUID]]:
    """Yields each way in which `group` departs from the plan, with the plan record's id."""
    event = work.get_record(SamplingEvent, group.event_id)
    user = work.get_record(User, group.user_id)
    if work.get_record(Project, group.project_id).archived:
        yield Cause.PROJECT_ARCHIVED, group.project_id
    if event.is_deleted or event.status == EventStatus.CANCELLED:
        yield Cause.EVENT_CANCELLED, event.id
    if user.role not in MANAGER_ROLES and user.id not in event.assignee_ids:
        yield Cause.REASSIGNED, event.id
    # Deleting a location deletes its lines too, which is one change.
    if group.location_id and work.get_record(Location, group.location_id).is_deleted:
        yield Cause.LOCATION_DELETED, group.location_id
    elif group.planned_sample_id:
        line = work.get_record(PlannedSample, group.planned_sample_id)
        if line.is_deleted:
            yield Cause.LINE_DELETED, line.id
        elif list_differences(line, group):
            yield Cause.LINE_EDITED, line.id
