from accounts.models import User
from accounts.permissions import MANAGER_ROLES
from changes.registry import ActionData, register_action
from changes.unit_of_work import UnitOfWork
from common.serializers import EditSerializer
from projects.models import Analysis
from projects.records import AnalysisSerializer


class UpdateAnalysisSerializer(EditSerializer, AnalysisSerializer):
    pass


@register_action("createAnalysis", AnalysisSerializer, MANAGER_ROLES)
def create_analysis(work: UnitOfWork, author: User, data: ActionData) -> None:
    work.insert_record(Analysis, **data)


@register_action("updateAnalysis", UpdateAnalysisSerializer, MANAGER_ROLES)
def update_analysis(work: UnitOfWork, author: User, data: ActionData) -> None:
    work.update_record(work.get_record(Analysis, data["id"]), **data)
