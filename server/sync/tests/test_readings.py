import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import UserFactory
from fieldwork.models import Reading
from projects.tests.factories import LocationFactory, SamplingEventFactory
from sync.tests.phone import Phone, build_item


def build_value(**overrides):
    value = {"parameter": "ph", "value": 7.0, "unit": "pH", "meterId": None}
    return {"id": str(uuid.uuid4()), **value, **overrides}


def build_readings_item(event, values, **overrides):
    data = {
        "eventId": event.id,
        "locationId": event.location_ids[0],
        "purgeRowId": None,
        "takenAt": "2027-01-08T14:45:00.000Z",
        "lat": 44.76312,
        "lon": -85.62063,
        "accuracyM": 4,
        "isLowAccuracy": False,
        "values": values,
    }
    return build_item("addReadings", data | overrides)


def build_void_item(value, reason="Typing error"):
    return build_item("voidReadings", {"ids": [value["id"]], "voidReason": reason})


def test_source_follows_meter_id_and_author_follows_token(tech_phone, event):
    values = [build_value(meterId="GDX-EA 064004P2"), build_value()]
    assert tech_phone.push_items(build_readings_item(event, values)) == [201]
    assert set(Reading.objects.values_list("source", "meter_id", "taken_by")) == {
        ("bluetooth", "GDX-EA 064004P2", tech_phone.user.id),
        ("manual", None, tech_phone.user.id),
    }


def test_case_6_nul_in_meter_id_refuses_only_that_item(tech_phone, event):
    items = [
        build_readings_item(event, [build_value(meterId=meter_id)])
        for meter_id in ("GDX-EA 1", "GDX-EA 2\0\0", "GDX-EA 3")
    ]
    assert tech_phone.push_items(*items) == [201, 400, 201]


@pytest.mark.parametrize(
    "overrides", [{"value": None}, {"value": "NaN"}, {"value": 1e10}, {"parameter": ""}]
)
def test_one_invalid_value_refuses_the_whole_row(tech_phone, event, overrides):
    item = build_readings_item(event, [build_value(), build_value(**overrides)])
    assert tech_phone.push_items(item) == [400]
    assert not Reading.objects.exists()


@pytest.mark.parametrize("value_count", [0, 33])
def test_value_count_is_bounded(tech_phone, event, value_count):
    values = [build_value() for _ in range(value_count)]
    assert tech_phone.push_items(build_readings_item(event, values)) == [400]


def test_reused_id_does_not_overwrite_a_reading(tech_phone, event):
    value = build_value()
    items = [build_readings_item(event, [value | {"value": number}]) for number in (7, 9)]
    assert tech_phone.push_items(*items) == [201, 409]
    assert Reading.objects.get().value == 7


def test_location_of_another_project_is_refused(tech_phone, event):
    location = LocationFactory(project__org=event.org)
    item = build_readings_item(event, [build_value()], locationId=location.id)
    assert tech_phone.push_items(item) == [400]


def test_event_of_another_organization_is_forbidden(tech_phone, event):
    item = build_readings_item(event, [build_value()], eventId=SamplingEventFactory().id)
    assert tech_phone.push_items(item) == [403]


def test_courier_cannot_add_readings(courier_phone, event):
    assert courier_phone.push_items(build_readings_item(event, [build_value()])) == [403]


def test_user_of_another_organization_cannot_void(tech_phone, event):
    value = build_value()
    tech_phone.push_items(build_readings_item(event, [value]))
    assert Phone(UserFactory(role="pm")).push_items(build_void_item(value)) == [403]


def test_void_requires_a_reason(tech_phone, event):
    value = build_value()
    items = [build_readings_item(event, [value]), build_void_item(value, " ")]
    assert tech_phone.push_items(*items) == [201, 400]


def test_void_that_precedes_its_reading_is_applied_later(tech_phone, event):
    value = build_value()
    assert tech_phone.push_items(build_void_item(value)) == [202]
    tech_phone.push_items(build_readings_item(event, [value]))
    assert Reading.objects.get().void_reason == "Typing error"


def test_query_count_does_not_grow_with_row_count(tech_phone, event):
    def count_queries(row_count):
        rows = [[build_value() for _ in range(8)] for _ in range(row_count)]
        with CaptureQueriesContext(connection) as queries:
            statuses = tech_phone.push_items(*(build_readings_item(event, row) for row in rows))
        assert statuses == [201] * row_count
        return len(queries)

    # The first field record also changes the event's status.
    count_queries(1)
    assert count_queries(96) == count_queries(2)


def test_purge_criteria_are_pulled_as_they_were_pushed(pm_phone, project):
    criteria = [{"parameter": "turbidity", "tolerance": 10, "isPercent": True, "stableBelow": 5}]
    pm_phone.push_action("updateProject", {"id": project.id, "purgeCriteria": criteria})
    assert pm_phone.pull_changes()["projects"][str(project.id)]["purgeCriteria"] == criteria
