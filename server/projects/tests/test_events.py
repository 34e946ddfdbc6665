import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import UserFactory
from projects.models import PlannedSample, SamplingEvent
from projects.tests.factories import LocationFactory, PlannedSampleFactory, SamplingEventFactory
from projects.tests.payloads import build_event, build_line, build_location


def test_a_draft_reaches_its_technician_only_once_published(
    pm_phone, tech_phone, project, location
):
    data = build_event(project, [location], assigneeIds=[tech_phone.user.id])
    pm_phone.push_action("createEvent", data)
    assert tech_phone.pull_changes()["samplingEvents"] == {}
    pm_phone.push_action("updateEvent", {"id": data["id"], "shouldPublish": True})
    assert len(tech_phone.pull_changes()["plannedSamples"]) == 1


def test_a_late_publication_does_not_reopen_a_cancelled_event(pm_phone, owner_phone, event):
    owner_phone.push_action("cancelEvent", {"id": event.id})
    pm_phone.push_action("updateEvent", {"id": event.id, "shouldPublish": True})
    assert SamplingEvent.objects.get().status == "cancelled"


def test_edits_to_different_fields_of_a_line_both_survive(
    pm_phone, owner_phone, event, planned_sample
):
    for phone, changes in ((pm_phone, {"count": 2}), (owner_phone, {"preservative": ""})):
        line = {"ids": [planned_sample.id], **changes}
        phone.push_action("updateEvent", {"id": event.id, "editedLines": [line]})
    assert PlannedSample.objects.values_list("count", "preservative").get() == (2, "")


def test_removing_a_location_keeps_one_that_another_manager_added(
    pm_phone, owner_phone, event, location
):
    added = LocationFactory(project=event.project)
    owner_phone.push_action("updateEvent", {"id": event.id, "addedLocationIds": [added.id]})
    pm_phone.push_action("updateEvent", {"id": event.id, "removedLocationIds": [location.id]})
    assert SamplingEvent.objects.get().location_ids == [added.id]


def test_an_event_is_deferred_until_its_location_arrives(pm_phone, project):
    location_id = uuid.uuid4()
    data = build_event(project, [], addedLocationIds=[location_id])
    assert pm_phone.push_action("createEvent", data)["status"] == 202
    pm_phone.push_action("createLocation", build_location(project, id=location_id))
    assert SamplingEvent.objects.get().location_ids == [location_id]


@pytest.mark.parametrize(
    "overrides",
    [{"count": 0}, {"count": 21}, {"qcType": "trip_blank"}, {"analyses": []}, {"sortIndex": 2**40}],
)
def test_an_invalid_line_refuses_the_whole_event(pm_phone, project, location, overrides):
    data = build_event(project, [location], addedLines=[build_line([location], **overrides)])
    assert pm_phone.push_action("createEvent", data)["status"] == 400
    assert not SamplingEvent.objects.exists()


def test_a_date_moved_past_another_managers_end_date_makes_a_one_day_event(
    pm_phone, owner_phone, event
):
    owner_phone.push_action("updateEvent", {"id": event.id, "endDate": "2027-01-10"})
    assert (
        pm_phone.push_action("updateEvent", {"id": event.id, "date": "2027-02-01"})["status"] == 201
    )
    assert SamplingEvent.objects.get().end_date is None


def test_an_end_date_before_the_date_is_refused(pm_phone, project):
    data = build_event(project, [], endDate="2027-03-13")
    assert pm_phone.push_action("createEvent", data)["status"] == 400


def test_a_location_of_another_project_is_refused(pm_phone, project):
    data = build_event(project, [LocationFactory(project__org=project.org)])
    assert pm_phone.push_action("createEvent", data)["status"] == 400


def test_an_assignee_of_another_organization_is_refused(pm_phone, project):
    data = build_event(project, [], assigneeIds=[UserFactory().id])
    assert pm_phone.push_action("createEvent", data)["status"] == 403


def test_a_line_of_another_event_cannot_be_edited(pm_phone, event):
    other = PlannedSampleFactory(event=SamplingEventFactory(project=event.project))
    data = {"id": event.id, "editedLines": [{"ids": [other.id], "isDeleted": True}]}
    assert pm_phone.push_action("updateEvent", data)["status"] == 400


@pytest.mark.parametrize("action", ["updateEvent", "cancelEvent", "deleteEvent"])
def test_a_technician_cannot_change_the_plan(tech_phone, event, action):
    assert tech_phone.push_action(action, {"id": event.id})["status"] == 403


def test_the_query_count_of_a_save_does_not_grow_with_the_wells(pm_phone, project):
    def count_queries(well_count):
        data = build_event(project, LocationFactory.create_batch(well_count, project=project))
        line = {"ids": [target["id"] for target in data["addedLines"][0]["targets"]], "count": 2}
        with CaptureQueriesContext(connection) as queries:
            pm_phone.push_action("createEvent", data)
            result = pm_phone.push_action("updateEvent", {"id": data["id"], "editedLines": [line]})
        assert result["status"] == 201
        return len(queries)

    # The first push also creates the organization's cursors.
    count_queries(1)
    assert count_queries(375) == count_queries(12)
