import pytest

from changes.registry import ACTIONS
from sync.tests.phone import build_item
from tests.action_cases import ACTION_CASES, build_action_data, get_author_phone
from tests.callers import CALLERS, FIELD_WORKERS, MEMBERS, SESSIONS
from tests.mutations import get_value, rehash_events, set_value
from tests.openapi import ACTION_SCHEMAS, iterate_fields

pytestmark = pytest.mark.django_db

# These fields are random values that name no record.
OPAQUE_ID_NAMES = ("nonce", "purgeRowId")
FIELDS = [
    (action, path, field)
    for action, schema in ACTION_SCHEMAS.items()
    for path, field in iterate_fields(schema)
]
CUSTODY_ACTIONS = sorted({action for action, path, _ in FIELDS if path[-1] == "fromUserId"})


def list_paths(action, is_selected):
    return [path for name, path, field in FIELDS if name == action and is_selected(path[-1], field)]


def push_actions(phone, entries):
    """Returns the status of each `(action, data)` entry, or that of a request refused whole."""
    if not entries:
        return []
    response = phone.post_items(*(build_item(*entry) for entry in entries))
    results = response.json().get("results", [{"status": response.status_code}] * len(entries))
    return [result["status"] for result in results]


def push_edited_copies(tenant, action, value_by_path):
    """Pushes one copy of the valid data for each edit, and maps each path to its copy's status."""
    entries = []
    for path, value in value_by_path.items():
        data = build_action_data(action, tenant)
        set_value(data, path, str(value))
        rehash_events(data)
        entries.append((action, data))
    statuses = push_actions(get_author_phone(action, tenant), entries)
    return dict(zip(value_by_path, statuses, strict=True))


def push_in_own_name(tenant, phone, actions):
    entries = [(action, build_action_data(action, tenant, phone.user)) for action in actions]
    return dict(zip(actions, push_actions(phone, entries), strict=True))


def get_refusal_status(caller, action):
    if caller == "unassigned_tech" and ACTION_CASES[action][0] == FIELD_WORKERS:
        # The item is deferred until the technician is assigned. Nothing permits the photo edits.
        return 403 if action in ("updateCaption", "deletePhoto") else 202
    if (caller, action) == ("tech", "acceptOffer"):
        return 400
    return 403 if caller in SESSIONS else 401


def map_nullable_ids(tenant):
    """Returns a record id for each field that is null in the valid data."""
    return {
        **dict.fromkeys(("fromUserId", "toUserId"), tenant.users["tech"].id),
        **dict.fromkeys(("prevEventId", "lastEventId"), tenant.sealed_cooler.latest_event["id"]),
        "toLabId": tenant.lab.id,
        "coolerId": tenant.sealed_cooler.id,
        "locationId": tenant.location.id,
    }


def test_the_matrix_covers_every_action():
    assert ACTION_CASES.keys() == ACTIONS.keys() == ACTION_SCHEMAS.keys()


@pytest.mark.parametrize("caller", CALLERS)
def test_a_caller_may_push_only_the_listed_actions(tenant, phones, caller):
    allowed_actions = [name for name, (callers, _) in ACTION_CASES.items() if caller in callers]
    refused_actions = [name for name in ACTIONS if name not in allowed_actions]
    change_count = tenant.count_changes()

    statuses = push_in_own_name(tenant, phones[caller], refused_actions)
    assert statuses == {action: get_refusal_status(caller, action) for action in refused_actions}
    assert tenant.count_changes() == change_count

    statuses = push_in_own_name(tenant, phones[caller], allowed_actions)
    assert statuses == dict.fromkeys(allowed_actions, 201)


@pytest.mark.parametrize("action", ACTIONS)
def test_each_id_of_another_organization_is_refused(tenant, other_tenant, action):
    other_data = build_action_data(action, other_tenant)
    assert get_author_phone(action, other_tenant).push_action(action, other_data)["status"] == 201
    other_ids = {
        path: get_value(other_data, path) or map_nullable_ids(other_tenant)[path[-1]]
        for path in list_paths(action, lambda name, field: field.get("format") == "uuid")
        if path[-1] not in OPAQUE_ID_NAMES
    }
    change_counts = tenant.count_changes(), other_tenant.count_changes()

    statuses = push_edited_copies(tenant, action, other_ids)

    assert [path for path, status in statuses.items() if status not in (400, 403, 409)] == []
    assert (tenant.count_changes(), other_tenant.count_changes()) == change_counts


@pytest.mark.parametrize("caller", MEMBERS)
def test_nobody_can_push_another_users_custody_act(tenant, phones, caller):
    actions = [name for name in CUSTODY_ACTIONS if get_author_phone(name, tenant) != phones[caller]]
    entries = [(action, build_action_data(action, tenant)) for action in actions]
    assert 201 not in push_actions(phones[caller], entries)


@pytest.mark.parametrize("action", ["acceptOffer", "receiveCooler"])
def test_a_receiver_cannot_push_the_act_of_a_colleague_at_the_same_lab(tenant, action):
    phone = tenant.add_member("lab", lab=tenant.lab)
    assert phone.push_action(action, build_action_data(action, tenant))["status"] == 403


@pytest.mark.parametrize("action", [name for name, path, _ in FIELDS if path[-1] == "toUserName"])
def test_an_event_cannot_attest_another_members_name(tenant, action):
    paths = list_paths(action, lambda name, field: name in ("fromUserName", "toUserName"))
    edits = dict.fromkeys(paths, f" {tenant.users['owner'].display_name.upper()}")
    assert set(push_edited_copies(tenant, action, edits).values()) <= {400, 403}


def test_no_other_payload_field_names_the_author():
    assert [(action, path) for action, path, _ in FIELDS if str(path[-1]).endswith("By")] == []


def test_a_member_cannot_take_a_colleagues_name(tenant):
    body = {"displayName": tenant.users["owner"].display_name.upper()}
    response = tenant.phones["tech"].client.put("/me/profile", body, format="json")
    assert (response.status_code, response.json()["code"]) == (409, "member_name_in_use")


def test_an_event_under_the_authors_former_name_is_accepted(tenant):
    phone, data = tenant.phones["tech"], build_action_data("openCooler", tenant)
    assert phone.client.put("/me/profile", {"displayName": "Ana"}, format="json").status_code == 200
    assert phone.push_action("openCooler", data)["status"] == 201
