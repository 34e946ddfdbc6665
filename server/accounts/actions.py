from accounts.models import Lab, User
from accounts.permissions import MANAGER_ROLES
from accounts.records import LabSerializer
from changes.registry import ActionData, register_action
from changes.unit_of_work import UnitOfWork
from common.serializers import EditSerializer


class UpdateLabSerializer(EditSerializer):
    class Meta:
        model = Lab
        fields = LabSerializer.Meta.fields


@register_action("createLab", LabSerializer, MANAGER_ROLES)
def create_lab(work: UnitOfWork, author: User, data: ActionData) -> None:
    work.insert_record(Lab, **data)


@register_action("updateLab", UpdateLabSerializer, MANAGER_ROLES)
def update_lab(work: UnitOfWork, author: User, data: ActionData) -> None:
    work.update_record(work.get_record(Lab, data["id"]), **data)
