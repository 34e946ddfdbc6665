from collections.abc import Iterator
from uuid import UUID

from rest_framework import serializers

from accounts.models import User
from accounts.permissions import FIELD_ROLES
from changes.registry import ActionData, Reference, register_action
from changes.unit_of_work import UnitOfWork
from common.errors import InvalidError
from common.serializers import RecordSerializer
from custody.models import Cooler
from fieldwork.models import LabelPrint, Sample
from projects.assignments import check_assignment

MAX_LABEL_COUNT = 1000


class PrintedLabelSerializer(RecordSerializer):
    class Meta:
        model = LabelPrint
        fields = ("id", "sample_id", "cooler_id", "code")

    def validate(self, attrs: ActionData) -> ActionData:
        if (attrs["sample_id"] is None) == (attrs["cooler_id"] is None):
            raise serializers.ValidationError("Exactly one of sampleId and coolerId must be set.")
        return attrs


class LogPrintsSerializer(RecordSerializer):
    labels = serializers.ListField(
        child=PrintedLabelSerializer(), min_length=1, max_length=MAX_LABEL_COUNT
    )

    class Meta:
        model = LabelPrint
        fields = ("method", "printer_name", "printed_at", "labels")


def list_print_references(data: ActionData) -> Iterator[Reference]:
    for label in data["labels"]:
        yield Sample, label["sample_id"]
        yield Cooler, label["cooler_id"]


def resolve_project_id(work: UnitOfWork, label: ActionData) -> UUID:
    if label["cooler_id"] is not None:
        # The cooler may have another seal by now, so `code` is not compared with it.
        return work.get_record(Cooler, label["cooler_id"]).project_id
    sample = work.get_record(Sample, label["sample_id"])
    if label["code"] != sample.code:
        raise InvalidError(f"code is not the code of sample {sample.id}.")
    return sample.project_id


@register_action("logPrints", LogPrintsSerializer, FIELD_ROLES, list_print_references)
def log_prints(work: UnitOfWork, author: User, data: ActionData) -> None:
    for label in data["labels"]:
        project_id = resolve_project_id(work, label)
        check_assignment(work, author, project_id)
        work.insert_record(
            LabelPrint,
            **label,
            project_id=project_id,
            method=data["method"],
            printer_name=data["printer_name"],
            printed_at=data["printed_at"],
            printed_by=author,
        )
