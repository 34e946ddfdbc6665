from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsOwnerOfPathOrganization
from accounts.selectors import select_members, select_sent_invitations
from accounts.serializers.team import (
    InviteSerializer,
    MemberRoleSerializer,
    MemberStatusSerializer,
    TeamSerializer,
)
from accounts.services.invitations import invite_user, withdraw_invitation
from accounts.services.membership import close_organization
from accounts.services.team import change_role, revoke_device, update_member
from common.serializers import validate_input
from common.views import describe_endpoint


class OwnerView(APIView):
    permission_classes = (IsOwnerOfPathOrganization,)


class OrganizationView(OwnerView):
    @describe_endpoint("closeOrganization")
    def delete(self, request: Request, org_id: UUID) -> Response:
        """Closes an organization with no project and no other member, and its owner's account."""
        close_organization(get_request_user(request))
        return Response(status=204)


class TeamView(OwnerView):
    @describe_endpoint("getTeam", response=TeamSerializer)
    def get(self, request: Request, org_id: UUID) -> Response:
        team = {"members": select_members(org_id), "invitations": select_sent_invitations(org_id)}
        return Response(TeamSerializer(team).data)


class InvitationsView(OwnerView):
    @describe_endpoint("inviteUser", request=InviteSerializer)
    def post(self, request: Request, org_id: UUID) -> Response:
        """A repeat for the same email replaces the invitation and sends it again."""
        invite_user(get_request_user(request), **validate_input(InviteSerializer, request.data))
        return Response(status=204)


class InvitationView(OwnerView):
    @describe_endpoint("withdrawInvitation")
    def delete(self, request: Request, org_id: UUID, invitation_id: UUID) -> Response:
        withdraw_invitation(org_id, invitation_id)
        return Response(status=204)


class MemberRoleView(OwnerView):
    @describe_endpoint("changeMemberRole", request=MemberRoleSerializer)
    def put(self, request: Request, org_id: UUID, user_id: UUID) -> Response:
        data = validate_input(MemberRoleSerializer, request.data)
        change_role(get_request_user(request), user_id, **data)
        return Response(status=204)


class MemberStatusView(OwnerView):
    @describe_endpoint("changeMemberStatus", request=MemberStatusSerializer)
    def put(self, request: Request, org_id: UUID, user_id: UUID) -> Response:
        data = validate_input(MemberStatusSerializer, request.data)
        update_member(get_request_user(request), user_id, **data)
        return Response(status=204)


class RevokeDeviceView(OwnerView):
    @describe_endpoint("revokeDevice")
    def post(self, request: Request, org_id: UUID, device_id: UUID) -> Response:
        revoke_device(org_id, device_id)
        return Response(status=204)
