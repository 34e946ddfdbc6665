from rest_framework import serializers

from accounts.models import User
from accounts.permissions import FIELD_ROLES
from changes.registry import ActionData, Reference, register_action
from changes.unit_of_work import UnitOfWork
from common.errors import InvalidError
from common.serializers import ApiSerializer
from custody.actions.custodian import check_open_custody, get_changed_cooler
from custody.chain.appending import append_event, list_event_references
from custody.models import Cooler, CustodyEvent
from custody.serializers.details import MAX_BOTTLES_PER_COOLER, build_code_field
from custody.serializers.events import PackedEventSerializer, UnpackedEventSerializer
from fieldwork.models import Sample


class PackingSerializer(ApiSerializer):
    cooler_id = serializers.UUIDField()
    last_event_id = serializers.UUIDField(allow_null=True, help_text="The cooler's latest event.")
    codes = serializers.ListField(
        child=build_code_field(),
        max_length=MAX_BOTTLES_PER_COOLER,
        help_text="The bottles that are packed by code alone.",
    )


class PackBottlesSerializer(PackingSerializer):
    events = serializers.ListField(child=PackedEventSerializer(), max_length=MAX_BOTTLES_PER_COOLER)


class UnpackBottlesSerializer(PackingSerializer):
    events = serializers.ListField(
        child=UnpackedEventSerializer(), max_length=MAX_BOTTLES_PER_COOLER
    )


def list_packing_references(data: ActionData) -> list[Reference]:
    return [
        (Cooler, data["cooler_id"]),
        (CustodyEvent, data["last_event_id"]),
        *((Sample, event["subject_id"]) for event in data["events"]),
        *list_event_references(data["events"]),
    ]


def append_packing_events(work: UnitOfWork, author: User, data: ActionData) -> Cooler:
    cooler = get_changed_cooler(work, data["cooler_id"])
    check_open_custody(work, author, cooler, data["last_event_id"])
    for event in data["events"]:
        sample = work.get_record(Sample, event["subject_id"])
        if sample.project_id != cooler.project_id or event["details"]["coolerId"] != str(cooler.id):
            raise InvalidError(f"Event {event['id']} is not for cooler {cooler.id} or its project.")
        append_event(work, author, sample, event)
    return cooler


def save_code_only_bottles(work: UnitOfWork, cooler: Cooler, codes: set[str]) -> None:
    if len(codes) > MAX_BOTTLES_PER_COOLER:
        raise InvalidError(f"A cooler holds at most {MAX_BOTTLES_PER_COOLER} bottles.")
    if codes != set(cooler.code_only_bottles):
        work.update_record(cooler, code_only_bottles=sorted(codes))


@register_action("packBottles", PackBottlesSerializer, FIELD_ROLES, list_packing_references)
def pack_bottles(work: UnitOfWork, author: User, data: ActionData) -> None:
    cooler = append_packing_events(work, author, data)
    save_code_only_bottles(work, cooler, set(cooler.code_only_bottles) | set(data["codes"]))


@register_action("unpackBottles", UnpackBottlesSerializer, FIELD_ROLES, list_packing_references)
def unpack_bottles(work: UnitOfWork, author: User, data: ActionData) -> None:
    cooler = append_packing_events(work, author, data)
    save_code_only_bottles(work, cooler, set(cooler.code_only_bottles) - set(data["codes"]))
