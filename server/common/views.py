from collections.abc import Callable
from typing import Any, TypeVar

from drf_spectacular.utils import extend_schema

from common.serializers import ErrorSerializer

HandlerT = TypeVar("HandlerT", bound=Callable[..., Any])


def describe_endpoint(
    operation_id: str, *, request: Any = None, response: Any = None, **options: Any
) -> Callable[[HandlerT], HandlerT]:
    """Documents a handler that answers 200 with `response`, or 204 without one."""
    responses = {204 if response is None else 200: response, "4XX": ErrorSerializer}
    return extend_schema(operation_id=operation_id, request=request, responses=responses, **options)
