"""The token with which a recipient acts on the holder's phone."""

from datetime import timedelta
from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from custody.models import TransferOffer


class HandoverToken(Token):
    """Its own `token_type` makes every other endpoint refuse it."""

    token_type = "handover"
    lifetime = timedelta(minutes=10)


def issue_handover_token(recipient: User, offer: TransferOffer) -> str:
    token = HandoverToken()
    token["userId"] = str(recipient.id)
    token["offerId"] = str(offer.id)
    return str(token)


class HandoverTokenAuthentication(JWTAuthentication):
    def authenticate(self, request: Request) -> tuple[User, TransferOffer] | None:  # type: ignore[override]
        encoded_token = self.get_raw_token(self.get_header(request) or b"")
        if encoded_token is None:
            return None
        try:
            token = HandoverToken(cast("Token", encoded_token))
            offer = TransferOffer.objects.get(id=token["offerId"])
            return User.objects.get(id=token["userId"], org_id=offer.org_id, is_active=True), offer
        except (TokenError, TransferOffer.DoesNotExist, User.DoesNotExist) as error:
            raise AuthenticationFailed("The hand-over token is invalid or expired.") from error


class HandoverTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "sync.handover.tokens.HandoverTokenAuthentication"
    name = "handoverToken"


def get_request_offer(request: Request) -> TransferOffer:
    return cast("TransferOffer", request.auth)
