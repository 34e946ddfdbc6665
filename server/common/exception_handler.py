from typing import Any

from django.http import HttpRequest, JsonResponse
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from common.errors import ApiError, convert_validation_error

CODE_BY_STATUS = {
    401: "unauthenticated",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    429: "throttled",
}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """Gives every refusal the shape `{code, message}`."""
    if isinstance(error, ValidationError):
        error = convert_validation_error(error, "request")
    if isinstance(error, ApiError):
        return Response({"code": error.code, "message": error.message}, error.status_code)
    response = exception_handler(error, context)
    if response is not None:
        code = CODE_BY_STATUS.get(response.status_code, "invalid")
        response.data = {"code": code, "message": str(response.data["detail"])}
    return response


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "No endpoint has this path."}, status=404)
