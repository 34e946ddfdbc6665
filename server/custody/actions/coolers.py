"""The actions that create, edit, seal and open a cooler."""

from uuid import UUID

from rest_framework import serializers

from accounts.models import Lab, User
from accounts.permissions import FIELD_ROLES
from changes.registry import ActionData, Reference, register_action
from changes.unit_of_work import UnitOfWork
from common.errors import InvalidError
from common.serializers import ApiSerializer, RecordSerializer
from custody.actions.custodian import (
    check_open_custody,
    check_seal_code,
    get_changed_cooler,
    get_held_seal,
)
from custody.chain.appending import append_event, check_subject_id_unused, list_event_references
from custody.models import Cooler, Seal
from custody.serializers.events import RejectedEventSerializer, SealedEventSerializer
from fieldwork.models import Sample
from projects.assignments import check_assignment
from projects.models import Project, SamplingEvent


class CreateCoolerSerializer(RecordSerializer):
    class Meta:
        model = Cooler
        fields = ("id", "project_id", "name", "lab_id", "created_at")


class UpdateCoolerSerializer(RecordSerializer):
    last_event_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Cooler
        fields = ("id", "name", "lab_id", "last_event_id")


class SealCoolerSerializer(ApiSerializer):
    event = SealedEventSerializer()


class OpenCoolerSerializer(ApiSerializer):
    event = RejectedEventSerializer()


def list_cooler_references(data: ActionData) -> list[Reference]:
    return [(Project, data["project_id"]), (Lab, data["lab_id"]), (Sample, data["id"])]


def list_seal_references(data: ActionData) -> list[Reference]:
    return [(Cooler, data["event"]["subject_id"]), *list_event_references([data["event"]])]


def check_instructions(work: UnitOfWork, cooler: Cooler, entries: list[ActionData]) -> None:
    event_ids = {UUID(entry["eventId"]) for entry in entries}
    work.prefetch_records(SamplingEvent, event_ids)
    for event_id in event_ids:
        if work.get_record(SamplingEvent, event_id).project_id != cooler.project_id:
            raise InvalidError(f"Event {event_id} is not in the project of cooler {cooler.id}.")


@register_action("createCooler", CreateCoolerSerializer, FIELD_ROLES, list_cooler_references)
def create_cooler(work: UnitOfWork, author: User, data: ActionData) -> None:
    work.get_record(Project, data["project_id"])
    work.get_record(Lab, data["lab_id"])
    check_assignment(work, author, data["project_id"])
    check_subject_id_unused(work, Sample, data["id"])
    work.insert_record(Cooler, created_by=author, custodian=author, **data)


@register_action("updateCooler", UpdateCoolerSerializer, FIELD_ROLES)
def update_cooler(work: UnitOfWork, author: User, data: ActionData) -> None:
    cooler = work.get_record(Cooler, data["id"])
    check_open_custody(work, author, cooler, data["last_event_id"])
    work.update_record(cooler, name=data["name"], lab_id=work.get_record(Lab, data["lab_id"]).id)


@register_action("sealCooler", SealCoolerSerializer, FIELD_ROLES, list_seal_references)
def seal_cooler(work: UnitOfWork, author: User, data: ActionData) -> None:
    cooler = get_changed_cooler(work, data["event"]["subject_id"])
    check_open_custody(work, author, cooler, data["event"]["prev_event_id"])
    event = append_event(work, author, cooler, data["event"])
    check_instructions(work, cooler, event.details["instructions"])
    codes = [entry["code"] for entry in event.details["samples"]]
    # Any other order, such as the packing order, could reveal a blind duplicate's source.
    if not codes or codes != sorted(set(codes)):
        raise InvalidError("details.samples must hold distinct codes in ascending order.")
    work.insert_record(
        Seal,
        id=event.id,
        project_id=cooler.project_id,
        cooler_id=cooler.id,
        lab_id=work.get_record(Lab, UUID(event.details["labId"])).id,
        code=event.details["sealCode"],
        bottle_codes=codes,
    )


@register_action("openCooler", OpenCoolerSerializer, FIELD_ROLES, list_seal_references)
def open_cooler(work: UnitOfWork, author: User, data: ActionData) -> None:
    cooler = get_changed_cooler(work, data["event"]["subject_id"])
    seal = get_held_seal(work, author, cooler, data["event"]["prev_event_id"])
    event = append_event(work, author, cooler, data["event"])
    if event.details["reason"] != "seal_opened" or not event.note.strip():
        raise InvalidError("details.reason must be seal_opened, and note must not be blank.")
    check_seal_code(event.details["sealCode"], seal.details["sealCode"])
