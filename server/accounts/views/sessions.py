from django.utils import timezone
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_device, issue_session_token
from accounts.models import Device
from accounts.serializers.sessions import (
    SendCodeSerializer,
    SessionSerializer,
    VerifyCodeSerializer,
)
from accounts.services.email_codes import send_code
from accounts.services.sessions import sign_in_device, sign_out_device
from common.serializers import validate_input
from common.views import describe_endpoint


def build_session_response(device: Device) -> Response:
    session = {
        "token": issue_session_token(device),
        "issued_at": timezone.now(),
        "device_id": device.id,
        "account": device.user,
    }
    return Response(SessionSerializer(session).data)


class PublicView(APIView):
    # With an authentication class, an expired bearer header would get 401 here too.
    authentication_classes = ()
    permission_classes = ()


class SendCodeView(PublicView):
    @describe_endpoint("sendCode", request=SendCodeSerializer)
    def post(self, request: Request) -> Response:
        send_code(**validate_input(SendCodeSerializer, request.data))
        return Response(status=204)


class VerifyCodeView(PublicView):
    @describe_endpoint("verifyCode", request=VerifyCodeSerializer, response=SessionSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(VerifyCodeSerializer, request.data)
        return build_session_response(sign_in_device(**data))


class RefreshView(APIView):
    permission_classes = (IsAuthenticated,)

    @describe_endpoint("refreshSession", response=SessionSerializer)
    def post(self, request: Request) -> Response:
        """The previous token stays valid, so a lost reply signs nobody out."""
        return build_session_response(get_request_device(request))


class SignOutView(APIView):
    permission_classes = (IsAuthenticated,)

    @describe_endpoint("signOut")
    def post(self, request: Request) -> Response:
        """Revokes every token of the calling device."""
        sign_out_device(get_request_device(request))
        return Response(status=204)
