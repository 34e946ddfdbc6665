"""Stores collected bottles. Whatever a `collected` event attests is read from that event."""

import re
from uuid import UUID

from rest_framework import serializers

from accounts.models import User
from accounts.permissions import FIELD_ROLES
from changes.registry import ActionData, Reference, register_action
from changes.unit_of_work import UnitOfWork
from common.errors import InvalidError
from common.limits import MAX_TEXT_LENGTH
from common.serializers import ApiSerializer, RecordSerializer
from custody.chain.appending import append_collected_event
from custody.models import Cooler
from custody.serializers.events import CollectedEventSerializer
from fieldwork.actions.visits import derive_visit_id, upsert_visit
from fieldwork.models import LocationVisit, Sample, SampleSet
from fieldwork.references import get_event_location
from projects.assignments import get_assigned_event
from projects.models import Location, PlannedSample, SamplingEvent
from projects.quality_control import check_blank_location

MAX_BOTTLES_PER_COLLECTION = 500
# The project, the location or QC prefix, the sequence, and an optional overflow counter.
CODE_PATTERN = re.compile(r"[A-Z0-9]+-[A-Z0-9]+-(\d{4,9})(-\d+)?")


class CollectedBottleSerializer(RecordSerializer):
    event = CollectedEventSerializer()

    class Meta:
        model = Sample
        fields = ("planned_sample_id", "hold_time_hours", "requires_cooling", "event")


class CollectedSetSerializer(RecordSerializer):
    bottles = serializers.ListField(
        child=CollectedBottleSerializer(), min_length=1, max_length=MAX_BOTTLES_PER_COLLECTION
    )
    child_set_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_BOTTLES_PER_COLLECTION,
        help_text="The QC sets that were collected before this set, their parent.",
    )

    class Meta:
        model = SampleSet
        fields = ("id", "date", "parent_set_id", "is_composite", "child_set_ids", "bottles")

    def is_field_required(self, name: str) -> bool:
        return name != "child_set_ids"


class CollectSamplesSerializer(ApiSerializer):
    event_id = serializers.UUIDField()
    sets = serializers.ListField(
        child=CollectedSetSerializer(), min_length=1, max_length=MAX_BOTTLES_PER_COLLECTION
    )
    unstable_reason = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False)


def get_location_id(set_data: ActionData) -> UUID | None:
    location_id = set_data["bottles"][0]["event"]["details"]["locationId"]
    return UUID(location_id) if location_id else None


def list_references(data: ActionData) -> list[Reference]:
    references: list[Reference] = [(SamplingEvent, data["event_id"])]
    for set_data in data["sets"]:
        set_ids = (set_data["id"], set_data["parent_set_id"], *set_data.get("child_set_ids", ()))
        references.append((Location, get_location_id(set_data)))
        references += [(SampleSet, set_id) for set_id in set_ids]
        references += [(PlannedSample, item["planned_sample_id"]) for item in set_data["bottles"]]
        references += [(Cooler, item["event"]["subject_id"]) for item in set_data["bottles"]]
    if "unstable_reason" in data:
        visit_id = derive_visit_id(data["event_id"], get_location_id(data["sets"][0]))
        references.append((LocationVisit, visit_id))
    return references


def check_event(record: SampleSet | PlannedSample, event_id: UUID) -> None:
    if record.event_id != event_id:
        raise InvalidError(f"{type(record).__name__} {record.id} is not in event {event_id}.")


def insert_set(work: UnitOfWork, event: SamplingEvent, data: ActionData) -> SampleSet:
    details = data["bottles"][0]["event"]["details"]
    location_id = get_location_id(data)
    check_blank_location(details["qcType"], location_id)
    if data["parent_set_id"]:
        check_event(work.get_record(SampleSet, data["parent_set_id"]), event.id)
    return work.insert_record(
        SampleSet,
        id=data["id"],
        project_id=event.project_id,
        event_id=event.id,
        location_id=location_id and get_event_location(work, event, location_id).id,
        parent_set_id=data["parent_set_id"],
        date=data["date"],
        is_composite=data["is_composite"],
        name=details["sampleSetName"],
        matrix=details["matrix"],
        qc_type=details["qcType"],
        depth_top=details["depthTop"],
        depth_bottom=details["depthBottom"],
    )


def insert_bottle(work: UnitOfWork, author: User, sample_set: SampleSet, data: ActionData) -> None:
    custody_event, details = data["event"], data["event"]["details"]
    code_match = CODE_PATTERN.fullmatch(details["code"])
    if code_match is None:
        raise InvalidError(f"code {details['code']} is not <project>-<location>-<sequence>.")
    if data["planned_sample_id"]:
        check_event(work.get_record(PlannedSample, data["planned_sample_id"]), sample_set.event_id)
    sample = work.insert_record(
        Sample,
        id=custody_event["subject_id"],
        project_id=sample_set.project_id,
        event_id=sample_set.event_id,
        sample_set_id=sample_set.id,
        planned_sample_id=data["planned_sample_id"],
        code=details["code"],
        sequence=int(code_match[1]),
        collected_by_id=author.id,
        collected_at=custody_event["device_time"],
        recorded_at=custody_event["device_time"],
        lat=custody_event["lat"],
        lon=custody_event["lon"],
        accuracy_m=details["accuracyM"],
        is_low_accuracy=details["isLowAccuracy"],
        bottle_type=details["bottleType"],
        preservative=details["preservative"],
        analyses=details["analyses"],
        hold_time_hours=data["hold_time_hours"],
        requires_cooling=data["requires_cooling"],
    )
    append_collected_event(work, author, sample, sample_set, custody_event)


@register_action("collectSamples", CollectSamplesSerializer, FIELD_ROLES, list_references)
def collect_samples(work: UnitOfWork, author: User, data: ActionData) -> None:
    event = get_assigned_event(work, author, data["event_id"])
    for set_data in data["sets"]:
        sample_set = work.find_record(SampleSet, set_data["id"]) or insert_set(
            work, event, set_data
        )
        check_event(sample_set, event.id)
        for child_set_id in set_data.get("child_set_ids", ()):
            child_set = work.get_record(SampleSet, child_set_id)
            check_event(child_set, event.id)
            work.update_record(child_set, parent_set_id=sample_set.id)
        for bottle_data in set_data["bottles"]:
            insert_bottle(work, author, sample_set, bottle_data)
    first_set = data["sets"][0]
    if "unstable_reason" in data and (location_id := get_location_id(first_set)):
        upsert_visit(
            work,
            author,
            event.id,
            location_id,
            unstable_reason=data["unstable_reason"],
            updated_at=first_set["bottles"][0]["event"]["device_time"],
        )
