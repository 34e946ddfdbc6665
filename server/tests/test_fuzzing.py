"""Schemathesis generates requests from openapi.yaml, and Django's test client sends them."""

import json

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode

from config.settings.base import env
from sync.tests.phone import build_item
from tests.action_cases import build_action_data, get_author_phone, push_json
from tests.callers import roll_back_writes
from tests.endpoint_cases import CALLERS_BY_OPERATION, build_path_ids, build_values
from tests.mutations import copy_references, rehash_events
from tests.openapi import ACTION_SCHEMAS, DOCUMENT, OPERATIONS, SCHEMAS

pytestmark = pytest.mark.django_db

SEED = env.int("FUZZ_SEED", default=0)
SETTINGS = settings(
    max_examples=env.int("FUZZ_EXAMPLES", default=5),
    phases=[Phase.generate],
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


def build_action_operation(action):
    content = {"application/json": {"schema": ACTION_SCHEMAS[action]}}
    body = {"required": True, "content": content}
    return {"operationId": action, "requestBody": body, "responses": {"200": {"description": ""}}}


# A few random pushes would miss most actions, so each action is an operation of its own.
ENVELOPE_SCHEMAS = SCHEMAS | {"PayloadRequest": SCHEMAS["CancelOfferPayloadRequest"]}
API_SCHEMA = schemathesis.openapi.from_dict(
    DOCUMENT | {"components": DOCUMENT["components"] | {"schemas": ENVELOPE_SCHEMAS}}
)
ACTION_PATHS = {f"/{action}": {"post": build_action_operation(action)} for action in ACTION_SCHEMAS}
PAYLOAD_SCHEMA = schemathesis.openapi.from_dict(DOCUMENT | {"paths": ACTION_PATHS})


def list_modes(operation):
    """Only a query or a JSON body can violate its schema."""
    method, path = OPERATIONS[operation]
    definition = DOCUMENT["paths"][path][method]
    has_query = any(parameter["in"] == "query" for parameter in definition.get("parameters", []))
    has_json_body = "application/json" in definition.get("requestBody", {}).get("content", {})
    return list(GenerationMode) if has_query or has_json_body else [GenerationMode.POSITIVE]


def generate_cases(strategy):
    cases = []

    @seed(SEED)
    @SETTINGS
    @given(strategy)
    def append_case(case):
        cases.append(case)

    append_case()
    return cases


def send_request_case(phone, case):
    request = requests.Request(**case.as_transport_kwargs(base_url="http://testserver")).prepare()
    media_type = request.headers.get("Content-Type")
    return phone.client.generic(request.method, request.path_url, request.body or b"", media_type)


@pytest.mark.parametrize(
    ("operation", "mode"), [(name, mode) for name in OPERATIONS for mode in list_modes(name)]
)
def test_no_generated_request_causes_a_server_error(tenant, phones, operation, mode):
    phone = phones[CALLERS_BY_OPERATION[operation][0]]
    strategy = API_SCHEMA.find_operation_by_id(operation).as_strategy(
        mode, path_parameters=build_path_ids(operation, tenant)
    )
    values = json.loads(json.dumps(build_values(operation, tenant, phone.user), default=str))
    for case in generate_cases(strategy):
        if mode == GenerationMode.POSITIVE:
            case.body, case.query = copy_references([case.body, case.query], [values, values])
            rehash_events(case.body)
        with roll_back_writes():
            status = send_request_case(phone, case).status_code
        assert status in (200, 204, 400, 403, 404, 409, 415), (case.query, case.body)


@pytest.mark.parametrize("action", ACTION_SCHEMAS)
def test_generated_payloads_reach_the_handler_without_a_server_error(tenant, action):
    operation = PAYLOAD_SCHEMA.find_operation_by_id(action)
    valid_cases = generate_cases(operation.as_strategy(GenerationMode.POSITIVE))
    invalid_cases = generate_cases(operation.as_strategy(GenerationMode.NEGATIVE))
    bodies = [copy_references(case.body, build_action_data(action, tenant)) for case in valid_cases]
    rehash_events(bodies)
    bodies += [case.body for case in valid_cases + invalid_cases]

    items = [build_item(action, body) for body in bodies]
    statuses = push_json(get_author_phone(action, tenant), items)

    assert 201 in statuses
    assert max(statuses) < 500
