import pytest

from accounts.models import Invitation, User
from accounts.tests.factories import DeviceFactory, LabFactory, UserFactory
from accounts.tests.support import (
    get_error,
    get_token_status,
    receive_code,
    run_concurrently,
    send_invitation,
    send_org_request,
    verify_code,
)
from sync.tests.phone import Phone


def change_role(phone, user, role, **body):
    return send_org_request(phone, "put", f"/members/{user.id}/role", role=role, **body)


def set_active(phone, user, active):
    return send_org_request(phone, "put", f"/members/{user.id}/status", active=active)


def revoke_device(phone, device):
    return send_org_request(phone, "post", f"/devices/{device.id}/revoke")


def get_team(phone):
    return send_org_request(phone, "get", "/team").json()


def list_devices(phone, user):
    return next(row["devices"] for row in get_team(phone)["members"] if row["id"] == str(user.id))


def test_the_team_lists_only_its_own_members_and_invitations(owner_phone):
    send_invitation(Phone(UserFactory(role="owner")), "other@example.com")
    send_invitation(owner_phone, "new@example.com")
    emails = {name: [row["email"] for row in rows] for name, rows in get_team(owner_phone).items()}
    assert emails == {"members": [owner_phone.user.email], "invitations": ["new@example.com"]}


def test_the_team_shows_the_last_sync_of_each_device(owner_phone, tech_phone):
    Phone(tech_phone.user)
    tech_phone.pull_changes()
    devices = list_devices(owner_phone, tech_phone.user)
    assert [device["lastSyncAt"] is None for device in devices] == [False, True]


def test_the_team_needs_a_constant_number_of_queries(owner_phone, org, django_assert_num_queries):
    DeviceFactory.create_batch(20, user__org=org)
    with django_assert_num_queries(4):
        get_team(owner_phone)


def test_a_role_change_reaches_the_member_by_pull(owner_phone, tech_phone, lab):
    tech_phone.pull_changes()
    change_role(owner_phone, tech_phone.user, "lab", labId=lab.id)
    user = tech_phone.pull_changes()["users"][str(tech_phone.user.id)]
    assert (user["role"], user["labId"]) == ("lab", str(lab.id))


def test_deactivation_ends_tokens_and_sign_in(owner_phone, tech_phone):
    email = tech_phone.user.email
    set_active(owner_phone, tech_phone.user, False)
    assert get_token_status(tech_phone.token) == 401
    assert get_error(verify_code(email, receive_code(email))) == (403, "account_deactivated")


def test_reactivation_restores_access(owner_phone, tech_phone):
    set_active(owner_phone, tech_phone.user, False)
    set_active(owner_phone, tech_phone.user, True)
    assert get_token_status(tech_phone.token) == 200


def test_revocation_affects_one_device(owner_phone, tech_phone):
    tablet = Phone(tech_phone.user)
    revoke_device(owner_phone, tech_phone.device)
    assert [get_token_status(phone.token) for phone in (tablet, tech_phone)] == [200, 401]
    assert [row["isSignedIn"] for row in list_devices(owner_phone, tablet.user)] == [True, False]


def test_the_last_active_owner_cannot_be_removed(owner_phone, org):
    UserFactory(org=org, role="owner", is_active=False)
    assert get_error(change_role(owner_phone, owner_phone.user, "pm")) == (409, "last_owner")
    assert get_error(set_active(owner_phone, owner_phone.user, False)) == (409, "last_owner")


@pytest.mark.django_db(transaction=True)
def test_concurrent_role_changes_leave_one_owner(org):
    phones = [Phone(UserFactory(org=org, role="owner")) for _ in range(6)]
    responses = run_concurrently(
        [lambda phone=phone: change_role(phone, phone.user, "pm") for phone in phones]
    )
    assert sorted(response.status_code for response in responses) == [204] * 5 + [409]
    assert User.objects.filter(role="owner").count() == 1


def test_a_project_manager_cannot_manage_the_team(pm_phone, tech_phone):
    responses = [
        send_org_request(pm_phone, "get", "/team"),
        send_invitation(pm_phone, "new@example.com"),
        change_role(pm_phone, pm_phone.user, "owner"),
        set_active(pm_phone, tech_phone.user, False),
        revoke_device(pm_phone, tech_phone.device),
    ]
    assert {response.status_code for response in responses} == {403}


def test_ids_of_another_organization_are_not_found(owner_phone, tech_phone):
    send_invitation(owner_phone, "new@example.com")
    other_owner = Phone(UserFactory(role="owner"))
    responses = [
        change_role(other_owner, tech_phone.user, "pm"),
        set_active(other_owner, tech_phone.user, False),
        revoke_device(other_owner, tech_phone.device),
        send_org_request(other_owner, "delete", f"/invites/{Invitation.objects.get().id}"),
    ]
    assert {response.status_code for response in responses} == {404}


def test_a_lab_edit_changes_only_its_fields(owner_phone, lab):
    owner_phone.push_action("updateLab", {"id": lab.id, "name": "Bayview"})
    pulled_lab = owner_phone.pull_changes()["labs"][str(lab.id)]
    assert (pulled_lab["name"], pulled_lab["contactEmail"]) == ("Bayview", lab.contact_email)


def test_only_a_manager_of_its_organization_edits_a_lab(owner_phone, lab_phone, lab):
    assert lab_phone.push_action("updateLab", {"id": lab.id, "name": "A"})["status"] == 403
    assert (
        owner_phone.push_action("updateLab", {"id": LabFactory().id, "name": "A"})["status"] == 403
    )
