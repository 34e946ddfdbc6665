from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.models import Device, User


def issue_session_token(device: Device) -> str:
    token = AccessToken()
    token["deviceId"] = str(device.id)
    token["tokenVersion"] = device.token_version
    return str(token)


def authenticate_device(encoded_token: bytes) -> Device:
    """Raises AuthenticationFailed for an expired token, a revoked device or an inactive user."""
    try:
        token = AccessToken(cast("Token", encoded_token))
        return Device.objects.select_related("user").get(
            id=token["deviceId"], token_version=token["tokenVersion"], user__is_active=True
        )
    except (TokenError, Device.DoesNotExist) as error:
        raise AuthenticationFailed("The token is invalid, expired or revoked.") from error


class DeviceTokenAuthentication(JWTAuthentication):
    def authenticate(self, request: Request) -> tuple[User, Device] | None:  # type: ignore[override]
        encoded_token = self.get_raw_token(self.get_header(request) or b"")
        if encoded_token is None:
            return None
        device = authenticate_device(encoded_token)
        return device.user, device


class DeviceTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.DeviceTokenAuthentication"
    name = "sessionToken"


def get_request_device(request: Request) -> Device:
    return cast("Device", request.auth)


def get_request_user(request: Request) -> User:
    return cast("User", request.user)
