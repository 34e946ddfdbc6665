from uuid import UUID

from drf_spectacular.types import OpenApiTypes
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsManager
from common.serializers import validate_input
from common.views import describe_endpoint
from projects.importing.columns import FIELD_NAMES
from projects.importing.parser import ImportOptions, ParsedFile, parse_location_file
from projects.importing.serializers import (
    ImportOptionsSerializer,
    ImportPreviewSerializer,
    ImportResultSerializer,
)
from projects.importing.services import build_preview, import_locations
from projects.models import Project
from projects.selectors import get_organization_project

UPLOAD_SCHEMA = {
    "request": {"application/octet-stream": OpenApiTypes.BINARY},
    "parameters": [ImportOptionsSerializer],
}


def parse_upload(request: Request, project_id: UUID) -> tuple[Project, ParsedFile]:
    project = get_organization_project(get_request_user(request), project_id)
    values = validate_input(ImportOptionsSerializer, request.query_params)
    columns = {name: values.pop(name) for name in FIELD_NAMES if name in values}
    options = ImportOptions(columns=columns, **values)
    return project, parse_location_file(request.body, project.length_unit, options)


class ImportPreviewView(APIView):
    permission_classes = (IsManager,)

    @describe_endpoint("previewLocations", response=ImportPreviewSerializer, **UPLOAD_SCHEMA)
    def post(self, request: Request, project_id: UUID) -> Response:
        """Reads the location file in the body, and saves nothing."""
        preview = build_preview(*parse_upload(request, project_id))
        return Response(ImportPreviewSerializer(preview).data)


class ImportView(APIView):
    permission_classes = (IsManager,)

    @describe_endpoint("importLocations", response=ImportResultSerializer, **UPLOAD_SCHEMA)
    def post(self, request: Request, project_id: UUID) -> Response:
        """Saves what the preview shows for the same file and options. It is repeatable."""
        counts = import_locations(get_request_user(request), *parse_upload(request, project_id))
        return Response(ImportResultSerializer(counts).data)
