from hashlib import sha256
from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers

from accounts.models import User
from accounts.permissions import FIELD_ROLES
from changes.registry import ActionData, Reference, register_action
from changes.unit_of_work import UnitOfWork
from common.models import POSITION_FIELD_NAMES
from common.serializers import ApiSerializer, RecordSerializer, UtcDateTimeField
from fieldwork.models import LocationVisit
from fieldwork.references import get_event_location, list_location_references
from projects.actions.events import lock_event
from projects.actions.locations import reserve_short_code
from projects.assignments import get_assigned_event
from projects.models import OPEN_EVENT_STATUSES, EventStatus, Location


class UpdateVisitSerializer(RecordSerializer):
    class Meta:
        model = LocationVisit
        fields = (
            "event_id",
            "location_id",
            "updated_at",
            "outcome",
            "outcome_reason",
            "observations",
            *POSITION_FIELD_NAMES,
        )

    def is_field_required(self, name: str) -> bool:
        return name in ("event_id", "location_id", "updated_at")


class AddFieldLocationSerializer(RecordSerializer):
    event_id = serializers.UUIDField()
    added_at = UtcDateTimeField()

    class Meta:
        model = Location
        fields = ("id", "event_id", "added_at", "name", "short_code", "type", "lat", "lon")


class FinishEventSerializer(ApiSerializer):
    id = serializers.UUIDField()


def derive_visit_id(event_id: UUID, location_id: UUID | None) -> UUID:
    """Returns a version 8 UUID. The app's `deriveVisitId` must return the same one."""
    digest = sha256(f"{event_id}:{location_id}".encode()).hexdigest()
    return UUID(f"{digest[:12]}8{digest[13:16]}8{digest[17:32]}")


def upsert_visit(
    work: UnitOfWork, author: User, event_id: UUID, location_id: UUID, **values: Any
) -> None:
    event = get_assigned_event(work, author, event_id)
    location = get_event_location(work, event, location_id)
    visit_id = derive_visit_id(event_id, location_id)
    if visit := work.find_record(LocationVisit, visit_id):
        work.update_record(visit, updated_by_id=author.id, **values)
        return
    work.insert_record(
        LocationVisit,
        id=visit_id,
        project_id=event.project_id,
        event=event,
        location=location,
        updated_by=author,
        **values,
    )


def list_visit_references(data: ActionData) -> list[Reference]:
    return [
        *list_location_references(data),
        (LocationVisit, derive_visit_id(data["event_id"], data["location_id"])),
    ]


@register_action("updateVisit", UpdateVisitSerializer, FIELD_ROLES, list_visit_references)
def update_visit(work: UnitOfWork, author: User, data: ActionData) -> None:
    upsert_visit(work, author, **data)


@register_action("addFieldLocation", AddFieldLocationSerializer, FIELD_ROLES)
def add_field_location(work: UnitOfWork, author: User, data: ActionData) -> None:
    values = dict(data)
    event = get_assigned_event(work, author, values.pop("event_id"))
    added_at = values.pop("added_at")
    values["short_code"] = reserve_short_code(event.project_id, data["id"], data["short_code"])
    location = work.insert_record(Location, project_id=event.project_id, **values)
    upsert_visit(work, author, event.id, location.id, updated_at=added_at)


@register_action("finishEvent", FinishEventSerializer, FIELD_ROLES)
def finish_event(work: UnitOfWork, author: User, data: ActionData) -> None:
    event = lock_event(work, get_assigned_event(work, author, data["id"]).id)
    if event.status in OPEN_EVENT_STATUSES:
        work.update_record(event, status=EventStatus.COMPLETED, updated_at=timezone.now())
    else:
        work.update_record(event)
