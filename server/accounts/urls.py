from django.urls import path

from accounts.views import membership, pins, sessions, team

urlpatterns = [
    path("auth/code", sessions.SendCodeView.as_view()),
    path("auth/verify", sessions.VerifyCodeView.as_view()),
    path("auth/refresh", sessions.RefreshView.as_view()),
    path("auth/sign-out", sessions.SignOutView.as_view()),
    path("me", membership.CurrentAccountView.as_view()),
    path("me/pin", pins.PinView.as_view()),
    path("me/pin/reset", pins.ResetPinView.as_view()),
    path("me/profile", membership.ProfileView.as_view()),
    path("me/invites", membership.ReceivedInvitationsView.as_view()),
    path("me/invites/<uuid:invitation_id>/accept", membership.AcceptInvitationView.as_view()),
    path("orgs", membership.OrganizationsView.as_view()),
    path("orgs/<uuid:org_id>", team.OrganizationView.as_view()),
    path("orgs/<uuid:org_id>/team", team.TeamView.as_view()),
    path("orgs/<uuid:org_id>/invites", team.InvitationsView.as_view()),
    path("orgs/<uuid:org_id>/invites/<uuid:invitation_id>", team.InvitationView.as_view()),
    path("orgs/<uuid:org_id>/members/<uuid:user_id>/role", team.MemberRoleView.as_view()),
    path("orgs/<uuid:org_id>/members/<uuid:user_id>/status", team.MemberStatusView.as_view()),
    path("orgs/<uuid:org_id>/devices/<uuid:device_id>/revoke", team.RevokeDeviceView.as_view()),
]
