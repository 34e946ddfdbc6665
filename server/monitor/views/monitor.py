from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsManager
from common.serializers import validate_input
from common.views import describe_endpoint
from monitor.selectors import get_monitor
from monitor.serializers import MonitorQuerySerializer, MonitorSerializer
from projects.selectors import get_organization_project


class MonitorView(APIView):
    permission_classes = (IsManager,)

    @describe_endpoint(
        "getMonitor", parameters=[MonitorQuerySerializer], response=MonitorSerializer
    )
    def get(self, request: Request, project_id: UUID) -> Response:
        project = get_organization_project(get_request_user(request), project_id)
        query = validate_input(MonitorQuerySerializer, request.query_params)
        return Response(MonitorSerializer(get_monitor(project, **query)).data)
