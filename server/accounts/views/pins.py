from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_device, get_request_user
from accounts.serializers.pins import ChangePinSerializer, PinSerializer, ResetPinSerializer
from accounts.services.pins import change_pin, confirm_pin, reset_pin
from common.serializers import validate_input
from common.views import describe_endpoint


class PinView(APIView):
    @describe_endpoint("confirmPin", request=PinSerializer)
    def post(self, request: Request) -> Response:
        """Sets the user's first PIN, or checks the existing one."""
        confirm_pin(get_request_user(request).id, **validate_input(PinSerializer, request.data))
        return Response(status=204)

    @describe_endpoint("changePin", request=ChangePinSerializer)
    def put(self, request: Request) -> Response:
        """Also revokes the tokens of the user's other devices."""
        change_pin(get_request_device(request), **validate_input(ChangePinSerializer, request.data))
        return Response(status=204)


class ResetPinView(APIView):
    @describe_endpoint("resetPin", request=ResetPinSerializer)
    def post(self, request: Request) -> Response:
        """Takes a code from `POST /auth/code`, and revokes the tokens of other devices."""
        reset_pin(get_request_device(request), **validate_input(ResetPinSerializer, request.data))
        return Response(status=204)
