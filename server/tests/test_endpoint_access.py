import re
import uuid

import pytest
from asgiref.sync import async_to_sync
from channels.testing import WebsocketCommunicator
from rest_framework.schemas.generators import EndpointEnumerator

from config.asgi import application
from tests.callers import CALLERS, MEMBERS, SESSIONS, roll_back_writes
from tests.endpoint_cases import (
    CALLERS_BY_OPERATION,
    build_path_ids,
    build_values,
    send_request,
    send_valid_request,
)
from tests.openapi import DOCUMENT, OPERATIONS
from tests.tenant import PIN_HASH

pytestmark = pytest.mark.django_db

RECORD_ID_NAMES = ("labId", "eventId", "offerId", "recipientId")
OUTCOME_BY_STATUS = {401: "unauthenticated", 403: "refused", 404: "refused"}
OUTCOME_BY_CODE = {
    # It is raised after the caller has passed the access check.
    "organization_in_use": "allowed",
    "already_member": "refused",
    "account_deactivated": "unauthenticated",
}


def get_outcome(response):
    if response.status_code < 300:
        return "allowed"
    code = response.json()["code"]
    return OUTCOME_BY_CODE.get(code) or OUTCOME_BY_STATUS.get(response.status_code, code)


def get_expected_outcome(caller, allowed_callers):
    if caller in allowed_callers:
        return "allowed"
    accepts_sessions = allowed_callers[0] in SESSIONS
    return "refused" if accepts_sessions and caller in SESSIONS else "unauthenticated"


def test_the_matrix_covers_every_operation():
    assert CALLERS_BY_OPERATION.keys() == OPERATIONS.keys()


def test_the_openapi_file_lists_every_route_that_has_a_handler():
    endpoints = EndpointEnumerator().get_api_endpoints()
    assert {(method.lower(), path) for path, method, _ in endpoints} == set(OPERATIONS.values())


@pytest.mark.parametrize("operation", OPERATIONS)
def test_only_the_listed_callers_may_use_an_operation(tenant, phones, operation):
    outcomes = {}
    for caller, phone in phones.items():
        with roll_back_writes():
            outcomes[caller] = get_outcome(send_valid_request(phone, operation, tenant))

    allowed_callers = CALLERS_BY_OPERATION[operation]
    assert outcomes == {caller: get_expected_outcome(caller, allowed_callers) for caller in CALLERS}


def test_an_id_of_another_organization_is_refused(tenant, other_tenant, phones):
    statuses = {}
    for operation, (caller, *_) in CALLERS_BY_OPERATION.items():
        phone, other_path_ids = phones[caller], build_path_ids(operation, other_tenant)
        other_values = build_values(operation, other_tenant, phone.user)
        other_ids = {name: other_values[name] for name in RECORD_ID_NAMES if name in other_values}
        for name, other_id in (other_path_ids | other_ids).items():
            with roll_back_writes():
                path_ids = build_path_ids(operation, tenant) | {name: other_id}
                values = build_values(operation, tenant, phone.user) | {name: other_id}
                response = send_request(phone, operation, path_ids, values)
            statuses[operation, name] = response.status_code

    # The monitor's eventId only filters the project's events. The next test checks its reply.
    assert statuses.pop(("getMonitor", "eventId")) == 200
    assert {key: status for key, status in statuses.items() if status not in (400, 403, 404)} == {}


def test_the_monitor_is_empty_for_an_event_of_another_organization(tenant, other_tenant, phones):
    query = {"eventId": other_tenant.event.id}
    reply = send_valid_request(phones["pm"], "getMonitor", tenant, **query).json()
    assert (reply["progress"], reply["technicians"], reply["entries"]) == (None, [], [])


@pytest.mark.parametrize("operation", ["acceptHandover", "receiveHandover"])
def test_a_handover_token_covers_no_cooler_of_another_organization(other_tenant, phones, operation):
    assert send_valid_request(phones["handover_token"], operation, other_tenant).status_code == 403


@pytest.mark.parametrize("method", ["PUT", "PATCH", "DELETE"])
def test_no_caller_can_change_a_custody_event(phones, method):
    path = f"/custody-events/{uuid.uuid4()}"
    statuses = {name: phones[name].client.generic(method, path).status_code for name in CALLERS}
    assert statuses == dict.fromkeys(CALLERS, 401) | dict.fromkeys(MEMBERS, 405) | {"invitee": 403}


@pytest.mark.parametrize("operation", OPERATIONS)
def test_no_response_holds_a_pin_hash(tenant, phones, operation):
    phone = phones[CALLERS_BY_OPERATION[operation][0]]
    digest = PIN_HASH.rpartition("$")[2]
    assert digest.encode() not in send_valid_request(phone, operation, tenant).content


def test_no_schema_has_a_pin_hash_field():
    assert not re.search("pin_?hash|password", str(DOCUMENT["components"]), re.IGNORECASE)


@async_to_sync
async def receive_first_message(token):
    socket = WebsocketCommunicator(application, "/changes")
    await socket.connect(10)
    await socket.send_input({"type": "websocket.receive", "text": token})
    message = await socket.receive_output(10)
    await socket.disconnect(timeout=10)
    return message.get("text") or message["code"]


def test_only_members_may_open_the_socket(phones, monkeypatch):
    # Channels would close the connection that holds the test's transaction.
    monkeypatch.setattr("channels.db.close_old_connections", lambda: None)
    messages = {caller: receive_first_message(phone.token) for caller, phone in phones.items()}
    assert messages == dict.fromkeys(CALLERS, 4401) | dict.fromkeys(MEMBERS, "changed")
