"""Sends the values that random generation rarely finds to every field."""

from io import BytesIO
from itertools import groupby, product

import pytest
from PIL import ExifTags, Image

from custody.notices.delivery import deliver_pending_notices
from monitor.tests.photos import add_photo, put_image
from sync.push.items import ValidPayload, validate_payload
from sync.tests.phone import build_item
from tests.action_cases import ACTION_CASES, build_action_data, get_author_phone, push_json
from tests.callers import roll_back_writes
from tests.endpoint_cases import CALLERS_BY_OPERATION, build_values, send_valid_request
from tests.mutations import get_value, is_reference, rehash_events, set_value
from tests.openapi import ACTION_SCHEMAS, iterate_fields

pytestmark = pytest.mark.django_db

UNSTORABLE_VALUES = ["a\0", "\ud800", "x" * 2001, 10**2001, {"\0": "\ud800"}]
# By format or type. Each field gets the last value that its serializer accepts.
EXTREME_VALUES = {
    "lowest": {
        "string": [" ", ""],
        "date": ["0001-01-01"],
        "date-time": ["1900-01-01T00:00:00.000Z", "0001-01-01T00:00:00.000Z"],
        "double": [-0.0, -90, -1e9],
        "integer": [1, -(2**31)],
    },
    "highest": {
        "string": ["💧" * 120, "💧" * 2000],
        "date": ["9999-12-31"],
        "date-time": ["2999-12-31T23:59:59.999999Z", "9999-12-31T23:59:59.999999Z"],
        "double": [90, 1e5, 1e9, 1e308, "NaN"],
        "integer": [20, 2**31 - 1, 2**63],
    },
    "special": {"string": ["=\r\n\x01\\u0000%s{0}<r>\"'\uffff"], "double": [5e-324]},
    "null": {kind: [None] for kind in ("string", "date", "date-time", "double", "integer")},
}


def get_field_kind(field):
    return field.get("format", field.get("type"))


def list_paths(action, kind=None):
    """Omits `isRedacted`, which only a pull sets."""
    return [
        path
        for path, field in iterate_fields(ACTION_SCHEMAS[action])
        if kind in (None, get_field_kind(field)) and path[-1] != "isRedacted"
    ]


def set_value_if_valid(item, user, path, value):
    data = item["payload"]["data"]
    previous_value = get_value(data, path)
    set_value(data, path, value)
    is_valid = isinstance(validate_payload(item["payload"], user), ValidPayload)
    if not is_valid:
        set_value(data, path, previous_value)
    return is_valid


def build_extreme_item(tenant, action, values_by_kind):
    item = build_item(action, build_action_data(action, tenant))
    for kind, values in values_by_kind.items():
        paths = [path for path in list_paths(action, kind) if not any(map(is_reference, path))]
        for path, value in product(paths, values):
            set_value_if_valid(item, get_author_phone(action, tenant).user, path, value)
    rehash_events(item)
    return item


def list_read_statuses(tenant):
    requests = [
        *((caller, "pullChanges", {}) for caller in ("owner", "tech", "courier", "lab")),
        *(("pm", "exportProject", {"kind": kind}) for kind in ("workbook", "equis", "wqx")),
        ("pm", "getMonitor", {}),
        ("pm", "getMonitor", {"eventId": ""}),
    ]
    return [
        send_valid_request(tenant.phones[caller], operation, tenant, **query).status_code
        for caller, operation, query in requests
    ]


@pytest.mark.parametrize("action", ACTION_CASES)
def test_no_field_accepts_a_value_that_cannot_be_stored(tenant, action):
    phone = get_author_phone(action, tenant)
    item = build_item(action, build_action_data(action, tenant))
    edits = [(path, value) for path in list_paths(action) for value in UNSTORABLE_VALUES]
    assert [
        path for path, value in edits if set_value_if_valid(item, phone.user, path, value)
    ] == []


def test_an_item_with_an_unstorable_value_is_refused_alone(tenant):
    data = build_action_data("createLab", tenant)
    items = [build_item("createLab", data | {"name": name}) for name in [*UNSTORABLE_VALUES, "Bay"]]
    assert push_json(tenant.phones["pm"], items) == [400] * len(UNSTORABLE_VALUES) + [201]


@pytest.mark.parametrize("values", EXTREME_VALUES.values(), ids=EXTREME_VALUES)
def test_accepted_extreme_values_break_no_rule_and_no_read(tenant, values):
    statuses = []
    for phone, actions in groupby(ACTION_CASES, lambda action: get_author_phone(action, tenant)):
        items = [build_extreme_item(tenant, action, values) for action in actions]
        statuses += push_json(phone, items)
        deliver_pending_notices()

    assert set(statuses) <= {201, 400}
    assert statuses.count(201) > statuses.count(400)
    assert set(list_read_statuses(tenant)) == {200}


@pytest.mark.parametrize("copy_count", [0, 2], ids=["empty", "repeated"])
@pytest.mark.parametrize("action", [name for name in ACTION_CASES if list_paths(name, "array")])
def test_an_empty_list_or_a_repeated_entry_is_applied_or_refused(tenant, action, copy_count):
    for path in list_paths(action, "array"):
        data = build_action_data(action, tenant)
        set_value(data, path, get_value(data, path) * copy_count)
        rehash_events(data)
        with roll_back_writes():
            [status] = push_json(get_author_phone(action, tenant), [build_item(action, data)])
        assert status in (201, 400, 409), path


def test_every_payload_list_and_text_has_a_limit():
    bounds = {"maxItems", "maxLength", "maximum", "enum", "pattern", "properties", "oneOf"}
    assert [
        (action, path)
        for action, schema in ACTION_SCHEMAS.items()
        for path, field in iterate_fields(schema)
        if not bounds & field.keys()
        and get_field_kind(field) not in ("boolean", "uuid", "date", "date-time")
    ] == []


def test_no_request_field_fails_on_an_unstorable_value(tenant, phones):
    statuses = set()
    for operation, (caller, *_) in CALLERS_BY_OPERATION.items():
        phone = phones[caller]
        for name in build_values(operation, tenant, phone.user):
            for value in UNSTORABLE_VALUES:
                with roll_back_writes():
                    response = send_valid_request(phone, operation, tenant, **{name: value})
                statuses.add(response.status_code)
    assert max(statuses) == 400


@pytest.mark.parametrize(
    "numbers", ["-1.5.0.0", f"1.{10**30}.0.{2**127}", f"1.2.{10**30}.{2**127}"]
)
def test_a_forged_cursor_delivers_no_hidden_row(tenant, numbers):
    phone = tenant.phones["other_lab"]
    first_page = send_valid_request(phone, "pullChanges", tenant).json()
    cursor = f"{first_page['epoch']}.{numbers}"
    page = send_valid_request(phone, "pullChanges", tenant, since=cursor).json()
    assert page["rows"].keys() <= first_page["rows"].keys()


def test_a_photo_whose_exif_data_cannot_be_rewritten_is_refused(tenant):
    exif, output = Image.Exif(), BytesIO()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    Image.new("L", (8, 8)).save(output, "JPEG", exif=exif)
    # Turns the text tag Make into XResolution, which must be a number.
    content = output.getvalue().replace(b"\x01\x0f", b"\x01\x1a", 1)
    photo_id = add_photo(tenant.phones["tech"], tenant.event, content)

    assert put_image(tenant.phones["tech"], photo_id, content).json()["code"] == "photo_invalid"


@pytest.mark.parametrize("time_zone", ["Factory", "localtime"])
def test_a_time_zone_that_phones_lack_is_refused(tenant, time_zone):
    data = {"id": tenant.project.id, "timeZone": time_zone}
    assert tenant.phones["pm"].push_action("updateProject", data)["status"] == 400
