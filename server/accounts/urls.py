from django.urls import path

from accounts.views import membership, sessions

urlpatterns = [
    path("auth/code", sessions.SendCodeView.as_view()),
    path("auth/verify", sessions.VerifyCodeView.as_view()),
    path("me/pin", sessions.PinView.as_view()),
    path("me/profile", membership.ProfileView.as_view()),
    path("me/invites", membership.ReceivedInvitationsView.as_view()),
    path("me/invites/<uuid:invitation_id>/accept", membership.AcceptInvitationView.as_view()),
    path("orgs", membership.OrganizationsView.as_view()),
    path("orgs/<uuid:org_id>/invites", membership.InvitesView.as_view()),
]
