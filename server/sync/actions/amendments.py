"""Voids bottles and corrects their time. Each amendment is a new custody event."""

from datetime import datetime
from uuid import UUID

from rest_framework import serializers

from accounts.models import User
from accounts.permissions import FIELD_ROLES
from changes.registry import ActionData, Reference, register_action
from changes.unit_of_work import UnitOfWork
from common.errors import InvalidError
from common.serializers import ApiSerializer
from custody.chain.appending import append_event, list_event_references
from custody.models import CustodyEvent
from custody.serializers.events import CorrectedEventSerializer, RejectedEventSerializer
from fieldwork.models import Sample
from projects.assignments import check_assignment
from sync.actions.collection import MAX_BOTTLES_PER_COLLECTION


class VoidSamplesSerializer(ApiSerializer):
    events = serializers.ListField(
        child=RejectedEventSerializer(), min_length=1, max_length=MAX_BOTTLES_PER_COLLECTION
    )


class CorrectSampleTimesSerializer(ApiSerializer):
    events = serializers.ListField(
        child=CorrectedEventSerializer(), min_length=1, max_length=MAX_BOTTLES_PER_COLLECTION
    )


def list_references(data: ActionData) -> list[Reference]:
    return [
        *((Sample, event["subject_id"]) for event in data["events"]),
        *list_event_references(data["events"]),
    ]


def get_corrected_event_id(event: ActionData) -> UUID:
    return UUID(event["details"]["correctedEventId"])


def list_correction_references(data: ActionData) -> list[Reference]:
    corrected_ids = map(get_corrected_event_id, data["events"])
    return [*list_references(data), *((CustodyEvent, event_id) for event_id in corrected_ids)]


def append_amendment(work: UnitOfWork, author: User, event: ActionData) -> Sample:
    if not event["note"].strip():
        raise InvalidError(f"note of event {event['id']} must give the reason.")
    sample = work.get_record(Sample, event["subject_id"])
    check_assignment(work, author, sample.project_id)
    append_event(work, author, sample, event)
    return sample


@register_action("voidSamples", VoidSamplesSerializer, FIELD_ROLES, list_references)
def void_samples(work: UnitOfWork, author: User, data: ActionData) -> None:
    for event in data["events"]:
        if event["details"]["reason"] != "voided":
            raise InvalidError(f"details.reason of event {event['id']} must be voided.")
        work.update_record(append_amendment(work, author, event), void_reason=event["note"])


@register_action(
    "correctSampleTimes", CorrectSampleTimesSerializer, FIELD_ROLES, list_correction_references
)
def correct_sample_times(work: UnitOfWork, author: User, data: ActionData) -> None:
    for event in data["events"]:
        corrected_event = work.get_record(CustodyEvent, get_corrected_event_id(event))
        if corrected_event.subject_id != event["subject_id"]:
            raise InvalidError(f"correctedEventId of event {event['id']} has another subject.")
        collected_at = datetime.fromisoformat(event["details"]["newValue"])
        work.update_record(append_amendment(work, author, event), collected_at=collected_at)
