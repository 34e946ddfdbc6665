from rest_framework import serializers

from accounts.models import User
from accounts.permissions import FIELD_ROLES
from changes.registry import ActionData, Reference, register_action
from changes.unit_of_work import UnitOfWork
from common.limits import MAX_TEXT_LENGTH
from common.models import POSITION_FIELD_NAMES
from common.serializers import ApiSerializer, RecordSerializer
from fieldwork.models import Reading
from fieldwork.models.observations import ReadingSource
from fieldwork.references import get_event_location, list_location_references
from projects.assignments import get_assigned_event

# A Go Direct meter has at most 32 channels.
MAX_VALUE_COUNT = 32


class ReadingValueSerializer(RecordSerializer):
    class Meta:
        model = Reading
        fields = ("id", "parameter", "value", "unit", "meter_id")


# The values of one purge row or one capture share their time and position.
class AddReadingsSerializer(RecordSerializer):
    values = serializers.ListField(
        child=ReadingValueSerializer(), min_length=1, max_length=MAX_VALUE_COUNT
    )

    class Meta:
        model = Reading
        fields = (
            "event_id",
            "location_id",
            "purge_row_id",
            "taken_at",
            *POSITION_FIELD_NAMES,
            "values",
        )


class VoidReadingsSerializer(ApiSerializer):
    ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_VALUE_COUNT
    )
    void_reason = serializers.CharField(max_length=MAX_TEXT_LENGTH)


def list_voided_references(data: ActionData) -> list[Reference]:
    return [(Reading, reading_id) for reading_id in data["ids"]]


@register_action("addReadings", AddReadingsSerializer, FIELD_ROLES, list_location_references)
def add_readings(work: UnitOfWork, author: User, data: ActionData) -> None:
    event = get_assigned_event(work, author, data["event_id"])
    get_event_location(work, event, data["location_id"])
    shared_fields = {name: value for name, value in data.items() if name != "values"}
    for value_fields in data["values"]:
        work.insert_record(
            Reading,
            **shared_fields,
            **value_fields,
            source=ReadingSource.BLUETOOTH if value_fields["meter_id"] else ReadingSource.MANUAL,
            project_id=event.project_id,
            taken_by=author,
        )


@register_action("voidReadings", VoidReadingsSerializer, FIELD_ROLES, list_voided_references)
def void_readings(work: UnitOfWork, author: User, data: ActionData) -> None:
    for reading_id in data["ids"]:
        reading = work.get_record(Reading, reading_id)
        get_assigned_event(work, author, reading.event_id)
        work.update_record(reading, void_reason=data["void_reason"])
