"""The planned samples in an event's payload. Values that many locations share are sent once."""

from rest_framework import serializers

from changes.registry import ActionData
from changes.unit_of_work import UnitOfWork
from common.errors import InvalidError
from common.limits import MAX_EVENT_LOCATION_COUNT
from common.models import BOTTLE_FIELD_NAMES
from common.serializers import ApiSerializer, RecordSerializer
from projects.models import MATERIAL_FIELD_NAMES, Location, PlannedSample, SamplingEvent
from projects.quality_control import check_blank_location

MAX_PLANNED_SAMPLE_COUNT = 10_000
LINE_FIELD_NAMES = (*MATERIAL_FIELD_NAMES, *BOTTLE_FIELD_NAMES, "count", "instructions")


class PlanTargetSerializer(ApiSerializer):
    id = serializers.UUIDField()
    location_id = serializers.UUIDField(allow_null=True)


class AddedPlanLineSerializer(RecordSerializer):
    targets = serializers.ListField(
        child=PlanTargetSerializer(), max_length=MAX_EVENT_LOCATION_COUNT
    )

    class Meta:
        model = PlannedSample
        fields = (*LINE_FIELD_NAMES, "sort_index", "targets")


class EditedPlanLineSerializer(RecordSerializer):
    ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_PLANNED_SAMPLE_COUNT)

    class Meta:
        model = PlannedSample
        fields = (*LINE_FIELD_NAMES, "is_deleted", "ids")

    def is_field_required(self, name: str) -> bool:
        return name == "ids"


def add_plan_lines(work: UnitOfWork, event: SamplingEvent, lines: list[ActionData]) -> None:
    """A sample at a deleted location is stored as deleted, as if the deletion had come later."""
    for line in lines:
        values = {name: value for name, value in line.items() if name != "targets"}
        for target in line["targets"]:
            location_id = target["location_id"]
            is_deleted = (
                location_id is not None and work.get_record(Location, location_id).is_deleted
            )
            planned_sample = work.insert_record(
                PlannedSample,
                project_id=event.project_id,
                event_id=event.id,
                is_deleted=is_deleted,
                **values,
                **target,
            )
            check_blank_location(planned_sample.qc_type, planned_sample.location_id)


def edit_plan_lines(work: UnitOfWork, event: SamplingEvent, lines: list[ActionData]) -> None:
    work.prefetch_records(PlannedSample, (key for line in lines for key in line["ids"]))
    for line in lines:
        values = {name: value for name, value in line.items() if name != "ids"}
        for planned_sample_id in line["ids"]:
            planned_sample = work.get_record(PlannedSample, planned_sample_id)
            if planned_sample.event_id != event.id:
                raise InvalidError(f"PlannedSample {planned_sample_id} is not in event {event.id}.")
            work.update_record(planned_sample, **values)
            check_blank_location(planned_sample.qc_type, planned_sample.location_id)
