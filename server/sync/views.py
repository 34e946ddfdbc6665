import orjson
from django.http import HttpResponse
from django.utils import timezone
from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_device
from accounts.models import Device
from accounts.permissions import get_org_id
from changes.services import check_epoch
from common.serializers import ErrorSerializer, validate_input
from sync.pull.serializers import PullQuerySerializer, PullReplySerializer
from sync.pull.services import pull_page
from sync.push.batches import store_items
from sync.push.clock import flag_clock_offset
from sync.push.serializers import PushReplySerializer, PushSerializer
from sync.reconciliation import reconcile_organization

PUSH_REFUSAL = PolymorphicProxySerializer(
    "PushRefusal", [PushReplySerializer, ErrorSerializer], None
)


class PushView(APIView):
    @extend_schema(
        operation_id="pushItems",
        request=PushSerializer,
        responses={200: PushReplySerializer, "4XX": PUSH_REFUSAL},
    )
    def post(self, request: Request) -> Response:
        """When every item is refused, the status is the first item's. Otherwise it is 200."""
        device = get_request_device(request)
        data = validate_input(PushSerializer, request.data)
        check_epoch(get_org_id(device.user), data.get("epoch"))
        flag_clock_offset(device, data["device_time"])
        results = store_items(device.user, data["items"])
        reconcile_organization(get_org_id(device.user))
        status = results[0].status if all(result.error for result in results) else 200
        return Response(PushReplySerializer({"results": results}).data, status)


class PullView(APIView):
    @extend_schema(
        operation_id="pullChanges",
        parameters=[PullQuerySerializer],
        responses={200: PullReplySerializer, "4XX": ErrorSerializer},
    )
    def get(self, request: Request) -> HttpResponse:
        device = get_request_device(request)
        query = validate_input(PullQuerySerializer, request.query_params)
        reply = pull_page(device, query["database_id"], query.get("since"))
        Device.objects.filter(id=device.id).update(last_sync_at=timezone.now())
        return HttpResponse(orjson.dumps(reply), "application/json")
