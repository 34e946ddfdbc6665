import io
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsManager
from common.serializers import ApiSerializer, ErrorSerializer, validate_input
from projects.models import SamplingEvent
from projects.selectors import get_organization_project
from reports.equis import write_equis_file
from reports.scope import ExportScope
from reports.workbook.writer import write_workbook
from reports.wqx import write_wqx_file

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
CSV_MEDIA_TYPE = "text/csv"
EXPORTERS = {
    "workbook": (write_workbook, XLSX_MEDIA_TYPE),
    "equis": (write_equis_file, CSV_MEDIA_TYPE),
    "wqx": (write_wqx_file, CSV_MEDIA_TYPE),
}


class ExportQuerySerializer(ApiSerializer):
    kind = serializers.ChoiceField(list(EXPORTERS))
    event_id = serializers.UUIDField(required=False)


class ExportView(APIView):
    permission_classes = (IsManager,)

    @extend_schema(
        operation_id="exportProject",
        parameters=[ExportQuerySerializer],
        responses={
            (200, XLSX_MEDIA_TYPE): OpenApiTypes.BINARY,
            (200, CSV_MEDIA_TYPE): OpenApiTypes.BINARY,
            "4XX": ErrorSerializer,
        },
    )
    def get(self, request: Request, project_id: UUID) -> HttpResponse:
        """Returns a data file of the project, or of its event `eventId`."""
        project = get_organization_project(get_request_user(request), project_id)
        query = validate_input(ExportQuerySerializer, request.query_params)
        if event_id := query.get("event_id"):
            get_object_or_404(SamplingEvent, id=event_id, project=project)
        write_file, media_type = EXPORTERS[query["kind"]]
        output = io.BytesIO()
        write_file(ExportScope(project, event_id), output)
        return HttpResponse(output.getvalue(), media_type, headers={"Cache-Control": "no-store"})
