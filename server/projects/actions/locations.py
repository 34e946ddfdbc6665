from uuid import UUID

from accounts.models import User
from accounts.permissions import MANAGER_ROLES
from changes.registry import ActionData, register_action
from changes.unit_of_work import UnitOfWork
from common.serializers import EditSerializer, RecordSerializer
from projects.actions.serializers import PlanRecordIdSerializer
from projects.models import (
    OPEN_EVENT_STATUSES,
    EventStatus,
    Location,
    PlannedSample,
    Project,
    SamplingEvent,
)
from projects.records import LOCATION_FORM_FIELD_NAMES
from projects.short_codes import derive_short_code


class CreateLocationSerializer(RecordSerializer):
    class Meta:
        model = Location
        fields = ("id", "project_id", *LOCATION_FORM_FIELD_NAMES)


class UpdateLocationSerializer(EditSerializer):
    class Meta:
        model = Location
        fields = ("id", *LOCATION_FORM_FIELD_NAMES)


def reserve_short_code(project_id: UUID, location_id: UUID, short_code: str) -> str:
    """Returns `short_code`, with a suffix when another phone has used it in the project."""
    Project.objects.select_for_update(no_key=True).only("id").get(id=project_id)
    others = Location.objects.filter(project_id=project_id, is_deleted=False).exclude(
        id=location_id
    )
    return derive_short_code(short_code, set(others.values_list("short_code", flat=True)))


@register_action("createLocation", CreateLocationSerializer, MANAGER_ROLES)
def create_location(work: UnitOfWork, author: User, data: ActionData) -> None:
    project = work.get_record(Project, data["project_id"])
    short_code = reserve_short_code(project.id, data["id"], data["short_code"])
    work.insert_record(Location, **data | {"short_code": short_code})


@register_action("updateLocation", UpdateLocationSerializer, MANAGER_ROLES)
def update_location(work: UnitOfWork, author: User, data: ActionData) -> None:
    location = work.get_record(Location, data["id"])
    values = dict(data)
    if "short_code" in data:
        values["short_code"] = reserve_short_code(
            location.project_id, location.id, data["short_code"]
        )
    work.update_record(location, **values)


@register_action("deleteLocation", PlanRecordIdSerializer, MANAGER_ROLES)
def delete_location(work: UnitOfWork, author: User, data: ActionData) -> None:
    """Also removes the location from unfinished events. Finished events keep their plan."""
    location = work.get_record(Location, data["id"])
    work.update_record(location, is_deleted=True)
    events = list(
        SamplingEvent.objects.select_for_update(no_key=True).filter(
            project_id=location.project_id,
            status__in=(EventStatus.DRAFT, *OPEN_EVENT_STATUSES),
            location_ids__contains=[location.id],
        )
    )
    for event in events:
        location_ids = [key for key in event.location_ids if key != location.id]
        work.update_record(event, location_ids=location_ids)
    for planned_sample in PlannedSample.objects.filter(
        event__in=events, location=location, is_deleted=False
    ):
        work.update_record(planned_sample, is_deleted=True)
