import uuid

import pytest

from accounts.models import Invitation, Organization
from accounts.services import invitations
from accounts.tests.factories import LabFactory, UserFactory
from accounts.tests.support import (
    get_error,
    get_token_status,
    patch_smtp_failure,
    receive_code,
    send_invitation,
    send_org_request,
    verify_code,
)
from changes.services import record_changes
from projects.tests.factories import ProjectFactory
from sync.tests.phone import Phone

EMAIL = "new@example.com"


@pytest.fixture
def new_phone(db):
    return Phone(UserFactory(org=None, email=EMAIL, display_name=""))


def create_organization(phone):
    return phone.client.post("/orgs", {"name": "Bayview"}, format="json")


def accept_invitation(phone, invitation_id):
    return phone.client.post(f"/me/invites/{invitation_id}/accept")


def test_the_creator_of_an_organization_is_its_owner(new_phone):
    account = create_organization(new_phone).json()
    assert (account["orgId"], account["role"]) == (str(Organization.objects.get().id), "owner")


def test_a_repeated_request_creates_no_second_organization(new_phone):
    create_organization(new_phone)
    assert get_error(create_organization(new_phone)) == (409, "already_member")
    assert Organization.objects.count() == 1


def test_an_operator_can_disable_new_organizations(new_phone, settings):
    settings.ALLOW_NEW_ORGANIZATIONS = False
    assert new_phone.client.get("/me").json()["canCreateOrganization"] is False
    assert get_error(create_organization(new_phone)) == (403, "new_organizations_disabled")


def test_a_user_who_signed_in_before_the_invitation_joins_with_its_role(
    new_phone, owner_phone, lab
):
    send_invitation(owner_phone, EMAIL.upper(), "lab", labId=lab.id)
    [invitation] = new_phone.client.get("/me/invites").json()
    account = accept_invitation(new_phone, invitation["id"]).json()
    assert [account[key] for key in ("orgId", "role", "labId")] == [
        str(lab.org_id),
        "lab",
        str(lab.id),
    ]


def test_a_repeated_acceptance_reports_the_membership(tech_phone):
    assert get_error(accept_invitation(tech_phone, uuid.uuid4())) == (409, "already_member")


def test_an_invitation_is_valid_only_for_its_address(new_phone, owner_phone):
    send_invitation(owner_phone, "other@example.com")
    assert accept_invitation(new_phone, Invitation.objects.get().id).status_code == 404


def test_a_withdrawn_invitation_cannot_be_accepted(new_phone, owner_phone):
    send_invitation(owner_phone, EMAIL)
    invitation_id = Invitation.objects.get().id
    send_org_request(owner_phone, "delete", f"/invites/{invitation_id}")
    assert get_error(accept_invitation(new_phone, invitation_id)) == (404, "invitation_closed")


def test_a_repeated_invitation_is_sent_again_and_replaces_the_first(owner_phone, mailoutbox):
    send_invitation(owner_phone, EMAIL, "tech")
    send_invitation(owner_phone, EMAIL, "pm")
    assert [message.to for message in mailoutbox] == [[EMAIL], [EMAIL]]
    assert Invitation.objects.get().role == "pm"


def test_inviting_an_existing_member_is_refused(owner_phone, tech_phone):
    assert get_error(send_invitation(owner_phone, tech_phone.user.email)) == (409, "member_exists")


def test_an_invitation_does_not_reveal_a_member_of_another_organization(owner_phone):
    assert send_invitation(owner_phone, UserFactory().email).status_code == 204


def test_role_lab_requires_a_lab_of_the_organization(owner_phone):
    assert send_invitation(owner_phone, EMAIL, "lab").status_code == 400
    assert send_invitation(owner_phone, EMAIL, "lab", labId=LabFactory().id).status_code == 400


def test_an_smtp_failure_is_reported_and_stores_no_invitation(owner_phone):
    with patch_smtp_failure():
        assert get_error(send_invitation(owner_phone, EMAIL)) == (503, "mail_unavailable")
    assert not Invitation.objects.exists()


def test_invitations_are_limited_per_organization(owner_phone, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_INVITATIONS_PER_HOUR", 1)
    send_invitation(owner_phone, "first@example.com")
    assert get_error(send_invitation(owner_phone, EMAIL)) == (429, "too_many_invitations")


def test_the_organization_name_is_escaped_in_the_email(owner_phone, mailoutbox):
    Organization.objects.update(name="<b>A & B</b>\nInc")
    send_invitation(owner_phone, EMAIL)
    assert mailoutbox[0].subject == "Join <b>A & B</b> Inc on Vialtrail"
    assert "&lt;b&gt;A &amp; B&lt;/b&gt;" in mailoutbox[0].alternatives[0].content


def test_a_new_name_reaches_colleagues(tech_phone, pm_phone):
    pm_phone.pull_changes()
    tech_phone.client.put("/me/profile", {"displayName": "Ana Reyes"}, format="json")
    assert pm_phone.pull_changes()["users"][str(tech_phone.user.id)]["displayName"] == "Ana Reyes"


def test_closing_an_empty_organization_releases_the_email_of_its_owner(owner_phone):
    email = owner_phone.user.email
    send_org_request(owner_phone, "delete")
    assert get_token_status(owner_phone.token) == 401
    assert verify_code(email, receive_code(email)).json()["account"]["orgId"] is None


def test_an_organization_with_another_member_cannot_be_closed(owner_phone, tech_phone):
    assert get_error(send_org_request(owner_phone, "delete")) == (409, "organization_in_use")


def test_an_organization_with_a_project_cannot_be_closed(owner_phone, org, lab):
    project = ProjectFactory(org=org, lab=lab, created_by=owner_phone.user)
    record_changes(org.id, [project], owner_phone.user.id)
    assert get_error(send_org_request(owner_phone, "delete")) == (409, "organization_in_use")
