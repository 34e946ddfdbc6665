import uuid

import pytest

from fieldwork.models import LocationVisit
from projects.models import Location
from projects.tests.factories import LocationFactory

TIME = "2027-01-08T14:45:00.000Z"


def push_visit(phone, event, location, **values):
    data = {"eventId": event.id, "locationId": location.id, "updatedAt": TIME, **values}
    return phone.push_action("updateVisit", data)["status"]


def test_two_phones_edit_different_fields_of_one_visit(tech_phone, pm_phone, event, location):
    push_visit(tech_phone, event, location, outcome="not_sampled", outcomeReason="Dry")
    push_visit(pm_phone, event, location, observations="Cap missing")
    visit = LocationVisit.objects.get()
    assert (visit.outcome_reason, visit.observations) == ("Dry", "Cap missing")


def test_a_visit_to_another_project_is_refused(tech_phone, event):
    assert push_visit(tech_phone, event, LocationFactory(project__org=event.org)) == 400


def test_a_field_location_gets_a_visit_and_an_unused_short_code(tech_phone, event, location):
    data = {"id": uuid.uuid4(), "name": "MW 3", "shortCode": "MW3", "type": "well"}
    tech_phone.push_action(
        "addFieldLocation", data | {"eventId": event.id, "addedAt": TIME, "lat": None, "lon": None}
    )
    assert LocationVisit.objects.get().location_id == data["id"]
    assert Location.objects.get(id=data["id"]).short_code != location.short_code


@pytest.mark.parametrize("order", [list, reversed])
def test_a_cancellation_takes_precedence_over_finishing(tech_phone, pm_phone, event, order):
    for phone, action in order([(tech_phone, "finishEvent"), (pm_phone, "cancelEvent")]):
        assert phone.push_action(action, {"id": event.id})["status"] == 201
    event.refresh_from_db()
    assert event.status == "cancelled"
