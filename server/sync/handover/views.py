from typing import Any, cast

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.services.pins import verify_pin
from common.serializers import ApiSerializer, validate_input
from common.views import describe_endpoint
from sync.handover import services
from sync.handover.serializers import (
    HandoverAcceptanceSerializer,
    HandoverReceiptSerializer,
    HandoverSessionSerializer,
    SendHandoverCodeSerializer,
    VerifyHandoverCodeSerializer,
)
from sync.handover.tokens import HandoverTokenAuthentication, get_request_offer


class SendHandoverCodeView(APIView):
    @describe_endpoint("sendHandoverCode", request=SendHandoverCodeSerializer)
    def post(self, request: Request) -> Response:
        """Emails a one-time code to a recipient of the user's own offer."""
        data = validate_input(SendHandoverCodeSerializer, request.data)
        services.send_handover_code(get_request_user(request), **data)
        return Response(status=204)


class VerifyHandoverCodeView(APIView):
    @describe_endpoint(
        "verifyHandoverCode",
        request=VerifyHandoverCodeSerializer,
        response=HandoverSessionSerializer,
    )
    def post(self, request: Request) -> Response:
        """Returns a ten-minute token for this offer and for its cooler's receipt."""
        data = validate_input(VerifyHandoverCodeSerializer, request.data)
        session = services.open_handover_session(get_request_user(request), **data)
        return Response(HandoverSessionSerializer(session).data)


def read_confirmed_event(request: Request, serializer_class: type[ApiSerializer]) -> dict[str, Any]:
    """Returns the request's event in JSON form, after checking the recipient's PIN."""
    data = validate_input(serializer_class, request.data)
    verify_pin(get_request_user(request).id, data["pin"])
    return dict(cast("dict[str, Any]", request.data)["event"])


class HandoverAcceptanceView(APIView):
    authentication_classes = (HandoverTokenAuthentication,)

    @describe_endpoint("acceptHandover", request=HandoverAcceptanceSerializer)
    def post(self, request: Request) -> Response:
        event = read_confirmed_event(request, HandoverAcceptanceSerializer)
        services.store_acceptance(get_request_user(request), get_request_offer(request), event)
        return Response(status=204)


class HandoverReceiptView(APIView):
    authentication_classes = (HandoverTokenAuthentication,)

    @describe_endpoint("receiveHandover", request=HandoverReceiptSerializer)
    def post(self, request: Request) -> Response:
        event = read_confirmed_event(request, HandoverReceiptSerializer)
        services.store_receipt(get_request_user(request), get_request_offer(request), event)
        return Response(status=204)
