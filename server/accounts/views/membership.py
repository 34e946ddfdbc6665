from uuid import UUID

from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.selectors import select_received_invitations
from accounts.serializers.membership import (
    CreateOrganizationSerializer,
    CurrentAccountSerializer,
    ProfileSerializer,
    ReceivedInvitationSerializer,
)
from accounts.serializers.sessions import AccountSerializer
from accounts.services.membership import accept_invitation, create_organization, rename_member
from common.serializers import validate_input
from common.views import describe_endpoint


class CurrentAccountView(APIView):
    permission_classes = (IsAuthenticated,)

    @describe_endpoint("getCurrentAccount", response=CurrentAccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(CurrentAccountSerializer(get_request_user(request)).data)


class ProfileView(APIView):
    @describe_endpoint("updateProfile", request=ProfileSerializer, response=AccountSerializer)
    def put(self, request: Request) -> Response:
        user = get_request_user(request)
        rename_member(user, **validate_input(ProfileSerializer, request.data))
        return Response(AccountSerializer(user).data)


class OrganizationsView(APIView):
    permission_classes = (IsAuthenticated,)

    @describe_endpoint(
        "createOrganization", request=CreateOrganizationSerializer, response=AccountSerializer
    )
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        create_organization(user, **validate_input(CreateOrganizationSerializer, request.data))
        return Response(AccountSerializer(user).data)


class ReceivedInvitationsView(APIView):
    permission_classes = (IsAuthenticated,)

    @describe_endpoint("listReceivedInvitations", response=ReceivedInvitationSerializer(many=True))
    def get(self, request: Request) -> Response:
        invitations = select_received_invitations(get_request_user(request))
        return Response(ReceivedInvitationSerializer(invitations, many=True).data)


class AcceptInvitationView(APIView):
    permission_classes = (IsAuthenticated,)

    @describe_endpoint("acceptInvitation", response=AccountSerializer)
    def post(self, request: Request, invitation_id: UUID) -> Response:
        user = get_request_user(request)
        accept_invitation(user, invitation_id)
        return Response(AccountSerializer(user).data)
