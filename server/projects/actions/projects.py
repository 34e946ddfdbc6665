from rest_framework import serializers

from accounts.models import Lab, User
from accounts.permissions import MANAGER_ROLES
from changes.registry import ActionData, register_action
from changes.unit_of_work import UnitOfWork
from common.serializers import EditSerializer, RecordSerializer
from projects.models import Project
from projects.project_codes import allocate_project_code, get_restored_sequence_offset
from projects.records import PurgeCriterionSerializer

MAX_PURGE_CRITERION_COUNT = 32
FORM_FIELD_NAMES = (
    "id",
    "name",
    "client",
    "site_address",
    "po_number",
    "lab_id",
    "time_zone",
    "length_unit",
)


class CreateProjectSerializer(RecordSerializer):
    previous_short_code = serializers.RegexField(
        r"^P[0-9]{1,7}$",
        allow_blank=True,
        help_text="Sent only after a restore. It is empty when the phone never pulled the code.",
    )

    class Meta:
        model = Project
        fields = (*FORM_FIELD_NAMES, "previous_short_code")

    def is_field_required(self, name: str) -> bool:
        return name != "previous_short_code"


class UpdateProjectSerializer(EditSerializer):
    purge_criteria = serializers.ListField(
        child=PurgeCriterionSerializer(), allow_null=True, max_length=MAX_PURGE_CRITERION_COUNT
    )

    class Meta:
        model = Project
        fields = (*FORM_FIELD_NAMES, "purge_criteria", "archived")


def check_lab(work: UnitOfWork, data: ActionData) -> None:
    if data.get("lab_id"):
        work.get_record(Lab, data["lab_id"])


@register_action("createProject", CreateProjectSerializer, MANAGER_ROLES)
def create_project(work: UnitOfWork, author: User, data: ActionData) -> None:
    check_lab(work, data)
    values = dict(data)
    previous_code = values.pop("previous_short_code", None)
    if previous_code is not None:
        if work.find_record(Project, data["id"]):
            return
        # Phones may hold code blocks of this project that the backup lacks.
        values["sequence_offset"] = get_restored_sequence_offset()
    short_code = allocate_project_code(work.org_id, previous_code or "")
    work.insert_record(Project, **values, short_code=short_code, created_by=author)


@register_action("updateProject", UpdateProjectSerializer, MANAGER_ROLES)
def update_project(work: UnitOfWork, author: User, data: ActionData) -> None:
    check_lab(work, data)
    work.update_record(work.get_record(Project, data["id"]), **data)
