from uuid import UUID

from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.models import Invitation
from accounts.permissions import IsOwnerOfPathOrganization, get_org_id
from accounts.serializers.membership import (
    CreateOrganizationSerializer,
    InviteSerializer,
    ProfileSerializer,
    ReceivedInvitationSerializer,
)
from accounts.serializers.sessions import AccountSerializer
from accounts.services.invitations import invite_user
from accounts.services.membership import accept_invitation, create_organization
from changes.unit_of_work import open_unit_of_work
from common.serializers import validate_input
from common.views import describe_endpoint


class ProfileView(APIView):
    @describe_endpoint("updateProfile", request=ProfileSerializer, response=AccountSerializer)
    def put(self, request: Request) -> Response:
        user = get_request_user(request)
        with open_unit_of_work(get_org_id(user), user.id) as work:
            work.update_record(user, **validate_input(ProfileSerializer, request.data))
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


class InvitesView(APIView):
    permission_classes = (IsOwnerOfPathOrganization,)

    @describe_endpoint("inviteUser", request=InviteSerializer)
    def post(self, request: Request, org_id: UUID) -> Response:
        invite_user(get_request_user(request), **validate_input(InviteSerializer, request.data))
        return Response(status=204)


class ReceivedInvitationsView(APIView):
    permission_classes = (IsAuthenticated,)

    @describe_endpoint("listReceivedInvitations", response=ReceivedInvitationSerializer(many=True))
    def get(self, request: Request) -> Response:
        invitations = Invitation.objects.filter(email=get_request_user(request).email)
        invitations = invitations.select_related("org", "invited_by").order_by("-created_at")
        return Response(ReceivedInvitationSerializer(invitations, many=True).data)


class AcceptInvitationView(APIView):
    permission_classes = (IsAuthenticated,)

    @describe_endpoint("acceptInvitation", response=AccountSerializer)
    def post(self, request: Request, invitation_id: UUID) -> Response:
        user = get_request_user(request)
        accept_invitation(user, invitation_id)
        return Response(AccountSerializer(user).data)
