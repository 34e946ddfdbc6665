from uuid import UUID

from django.utils import timezone
from rest_framework import serializers

from accounts.models import User
from accounts.permissions import MANAGER_ROLES
from changes.registry import ActionData, register_action
from changes.unit_of_work import UnitOfWork
from common.errors import InvalidError
from common.limits import MAX_EVENT_LOCATION_COUNT
from common.serializers import EditSerializer, RecordSerializer
from projects.actions.planned_samples import (
    MAX_PLANNED_SAMPLE_COUNT,
    AddedPlanLineSerializer,
    EditedPlanLineSerializer,
    add_plan_lines,
    edit_plan_lines,
)
from projects.actions.serializers import PlanRecordIdSerializer
from projects.assignments import record_assignments
from projects.models import EventStatus, Location, Project, SamplingEvent

FORM_FIELD_NAMES = (
    "name",
    "date",
    "end_date",
    "assignee_ids",
    "instructions",
    "lab_instructions",
    "turnaround_days",
)


class EventFormSerializer(RecordSerializer):
    should_publish = serializers.BooleanField()
    added_location_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_EVENT_LOCATION_COUNT
    )
    added_lines = serializers.ListField(
        child=AddedPlanLineSerializer(), max_length=MAX_PLANNED_SAMPLE_COUNT
    )

    class Meta:
        model = SamplingEvent
        fields = ("id", *FORM_FIELD_NAMES, "should_publish", "added_location_ids", "added_lines")


class CreateEventSerializer(EventFormSerializer):
    class Meta:
        model = SamplingEvent
        fields = (*EventFormSerializer.Meta.fields, "project_id")


# Locations are added and removed one by one, so an edit keeps those that others added meanwhile.
class UpdateEventSerializer(EditSerializer, EventFormSerializer):
    removed_location_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_EVENT_LOCATION_COUNT
    )
    edited_lines = serializers.ListField(
        child=EditedPlanLineSerializer(), max_length=MAX_PLANNED_SAMPLE_COUNT
    )

    class Meta:
        model = SamplingEvent
        fields = (*EventFormSerializer.Meta.fields, "removed_location_ids", "edited_lines")


def check_references(work: UnitOfWork, project_id: UUID, data: ActionData) -> None:
    work.prefetch_records(User, data.get("assignee_ids", []))
    for user_id in data.get("assignee_ids", []):
        work.get_record(User, user_id)
    targets = [target for line in data.get("added_lines", []) for target in line["targets"]]
    location_ids = {target["location_id"] for target in targets} - {None}
    location_ids.update(data.get("added_location_ids", []), data.get("removed_location_ids", []))
    work.prefetch_records(Location, location_ids)
    for location_id in location_ids:
        if work.get_record(Location, location_id).project_id != project_id:
            raise InvalidError(f"Location {location_id} is not in project {project_id}.")


def lock_event(work: UnitOfWork, event_id: UUID) -> SamplingEvent:
    """Rereads the event under a row lock, for a write that depends on its current values."""
    event = work.get_record(SamplingEvent, event_id)
    event.refresh_from_db(from_queryset=SamplingEvent.objects.select_for_update(no_key=True))
    return event


def apply_event_form(work: UnitOfWork, event: SamplingEvent, data: ActionData) -> None:
    check_references(work, event.project_id, data)
    record_assignments(work, data.get("assignee_ids", []), event.id, event.project_id)
    values = {name: data[name] for name in FORM_FIELD_NAMES if name in data}
    removed_ids = set(data.get("removed_location_ids", []))
    added_ids = [
        key
        for key in data.get("added_location_ids", [])
        if not work.get_record(Location, key).is_deleted
    ]
    location_ids = dict.fromkeys([*event.location_ids, *added_ids])
    values["location_ids"] = [key for key in location_ids if key not in removed_ids]
    if len(values["location_ids"]) > MAX_EVENT_LOCATION_COUNT:
        raise InvalidError(f"An event has at most {MAX_EVENT_LOCATION_COUNT} locations.")
    if data.get("should_publish") and event.status == EventStatus.DRAFT:
        values["status"] = EventStatus.PUBLISHED
    work.update_record(event, **values, updated_at=timezone.now())
    if event.end_date and event.end_date < event.date:
        if "date" in data and "end_date" in data:
            raise InvalidError(f"endDate {event.end_date} is before date {event.date}.")
        # Two managers each changed one of the dates.
        work.update_record(event, end_date=None)
    add_plan_lines(work, event, data.get("added_lines", []))
    edit_plan_lines(work, event, data.get("edited_lines", []))


@register_action("createEvent", CreateEventSerializer, MANAGER_ROLES)
def create_event(work: UnitOfWork, author: User, data: ActionData) -> None:
    project = work.get_record(Project, data["project_id"])
    event = work.insert_record(SamplingEvent, id=data["id"], project_id=project.id)
    apply_event_form(work, event, data)


@register_action("updateEvent", UpdateEventSerializer, MANAGER_ROLES)
def update_event(work: UnitOfWork, author: User, data: ActionData) -> None:
    apply_event_form(work, lock_event(work, data["id"]), data)


@register_action("cancelEvent", PlanRecordIdSerializer, MANAGER_ROLES)
def cancel_event(work: UnitOfWork, author: User, data: ActionData) -> None:
    event = work.get_record(SamplingEvent, data["id"])
    work.update_record(event, status=EventStatus.CANCELLED, updated_at=timezone.now())


@register_action("deleteEvent", PlanRecordIdSerializer, MANAGER_ROLES)
def delete_event(work: UnitOfWork, author: User, data: ActionData) -> None:
    """The event status rule turns the deletion into a cancellation if field records exist."""
    event = work.get_record(SamplingEvent, data["id"])
    work.update_record(event, is_deleted=True, updated_at=timezone.now())
