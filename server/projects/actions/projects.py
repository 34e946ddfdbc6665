from accounts.models import Lab, Organization, User
from accounts.permissions import MANAGER_ROLES
from changes.registry import ActionData, register_action
from changes.unit_of_work import UnitOfWork
from common.serializers import EditSerializer, RecordSerializer
from projects.models import Project
from projects.records import PurgeCriterionSerializer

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
    class Meta:
        model = Project
        fields = FORM_FIELD_NAMES


class UpdateProjectSerializer(EditSerializer):
    purge_criteria = PurgeCriterionSerializer(many=True, allow_null=True)

    class Meta:
        model = Project
        fields = (*FORM_FIELD_NAMES, "purge_criteria", "archived")


def check_lab(work: UnitOfWork, data: ActionData) -> None:
    if data.get("lab_id"):
        work.get_record(Lab, data["lab_id"])


def allocate_short_code(work: UnitOfWork) -> str:
    # The lock serializes concurrent allocations. Projects are never deleted.
    Organization.objects.select_for_update(no_key=True).get(id=work.org_id)
    return f"P{Project.objects.filter(org_id=work.org_id).count() + 1}"


@register_action("createProject", CreateProjectSerializer, MANAGER_ROLES)
def create_project(work: UnitOfWork, author: User, data: ActionData) -> None:
    check_lab(work, data)
    work.insert_record(Project, **data, short_code=allocate_short_code(work), created_by=author)


@register_action("updateProject", UpdateProjectSerializer, MANAGER_ROLES)
def update_project(work: UnitOfWork, author: User, data: ActionData) -> None:
    check_lab(work, data)
    work.update_record(work.get_record(Project, data["id"]), **data)
