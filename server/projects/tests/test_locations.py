import json
from pathlib import Path

import pytest

from projects.models import Location, PlannedSample, SamplingEvent
from projects.short_codes import derive_short_code
from projects.tests.factories import ProjectFactory
from projects.tests.payloads import build_event, build_location

CASES_PATH = Path(__file__).parents[3] / "test/fixtures/location-short-codes.json"


@pytest.mark.parametrize("case", json.loads(CASES_PATH.read_text("utf-8")))
def test_short_codes_match_the_shared_fixture(case):
    assert derive_short_code(case["name"], set(case["takenCodes"])) == case["expected"]


def test_a_short_code_that_another_phone_used_gets_a_suffix(pm_phone, project, location):
    data = build_location(project, shortCode=location.short_code)
    pm_phone.push_action("createLocation", data)
    assert Location.objects.get(id=data["id"]).short_code == "MW3X2"


def test_a_location_does_not_clash_with_its_own_short_code(pm_phone, location):
    pm_phone.push_action("updateLocation", {"id": location.id, "name": "MW-3R", "shortCode": "MW3"})
    assert Location.objects.values_list("name", "short_code").get() == ("MW-3R", "MW3")


@pytest.mark.parametrize("overrides", [{"shortCode": "mw-3"}, {"lat": 91}, {"name": ""}])
def test_an_invalid_location_is_refused(pm_phone, project, overrides):
    assert (
        pm_phone.push_action("createLocation", build_location(project, **overrides))["status"]
        == 400
    )


def test_a_location_in_another_organization_is_refused(pm_phone):
    assert pm_phone.push_action("createLocation", build_location(ProjectFactory()))["status"] == 403


@pytest.mark.parametrize(("status", "is_removed"), [("published", True), ("completed", False)])
def test_a_deleted_location_leaves_only_unfinished_events(
    pm_phone, location, planned_sample, status, is_removed
):
    SamplingEvent.objects.update(status=status)
    pm_phone.push_action("deleteLocation", {"id": location.id})
    assert PlannedSample.objects.get().is_deleted == is_removed
    assert SamplingEvent.objects.get().location_ids == ([] if is_removed else [location.id])


def test_an_event_that_arrives_after_the_deletion_omits_the_location(
    pm_phone, owner_phone, project, location
):
    owner_phone.push_action("deleteLocation", {"id": location.id})
    pm_phone.push_action("createEvent", build_event(project, [location]))
    assert PlannedSample.objects.get().is_deleted
    assert SamplingEvent.objects.get().location_ids == []
