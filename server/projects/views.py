from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsManager
from common.views import describe_endpoint
from projects.services import set_archive_subscription


class ArchiveSubscriptionView(APIView):
    """Whether the caller's pulls include the records of a project while it is archived."""

    permission_classes = (IsManager,)

    @describe_endpoint("subscribeToArchive")
    def put(self, request: Request, project_id: UUID) -> Response:
        set_archive_subscription(get_request_user(request), project_id, is_subscribed=True)
        return Response(status=204)

    @describe_endpoint("unsubscribeFromArchive")
    def delete(self, request: Request, project_id: UUID) -> Response:
        set_archive_subscription(get_request_user(request), project_id, is_subscribed=False)
        return Response(status=204)
