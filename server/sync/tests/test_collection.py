from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from custody.models import CustodyEvent
from fieldwork.models import Sample, SampleSet
from fieldwork.tests.factories import SampleSetFactory
from projects.tests.factories import LocationFactory, PlannedSampleFactory, SamplingEventFactory
from sync.tests.collection import build_collection_item, build_void_item, list_collected_events
from sync.tests.phone import Phone


def test_a_bottle_takes_its_values_from_the_collected_event(tech_phone, planned_sample):
    item = build_collection_item(tech_phone.user, planned_sample, count=1, code="P1-MW3-0150-2")
    assert tech_phone.push_items(item) == [201]
    sample = Sample.objects.get()
    assert (sample.sequence, sample.analyses, sample.lat) == (150, ["VOCs 8260D"], 44.76312)
    assert sample.sample_set.location == planned_sample.location


@pytest.mark.django_db(transaction=True)
def test_case_1_a_push_that_arrives_five_times_at_once_is_stored_once(tech_phone, planned_sample):
    item = build_collection_item(tech_phone.user, planned_sample, count=1)
    phones = [Phone(tech_phone.user) for _ in range(5)]
    barrier = Barrier(len(phones))

    def push_item(phone):
        barrier.wait()
        try:
            return phone.push_items(item)[0]
        finally:
            connection.close()

    with ThreadPoolExecutor(len(phones)) as executor:
        assert sorted(executor.map(push_item, phones)) == [200, 200, 200, 200, 201]
    assert (Sample.objects.count(), CustodyEvent.objects.count()) == (1, 1)


def test_100_collections_need_as_many_queries_as_one(tech_phone, event):
    def count_queries(item_count):
        lines = PlannedSampleFactory.create_batch(item_count, event=event, count=5)
        items = [build_collection_item(tech_phone.user, line) for line in lines]
        with CaptureQueriesContext(connection) as queries:
            assert tech_phone.push_items(*items) == [201] * item_count
        return len(queries)

    # The first push also starts the event and creates the counters.
    count_queries(1)
    assert count_queries(100) == count_queries(1)


def test_an_altered_event_refuses_the_whole_collection(tech_phone, planned_sample):
    item = build_collection_item(tech_phone.user, planned_sample)
    list_collected_events(item)[2]["details"]["preservative"] = "HNO3"
    assert tech_phone.push_items(item) == [409]
    assert (Sample.objects.count(), SampleSet.objects.count()) == (0, 0)


@pytest.mark.parametrize(
    "overrides",
    [
        {"code": "P1-MW3"},
        {"code": "P1-MW3-99999999999"},
        {"qcType": "trip_blank"},
        {"locationId": None},
        {"holdTimeHours": -1},
    ],
)
def test_an_invalid_bottle_is_refused(tech_phone, planned_sample, overrides):
    item = build_collection_item(tech_phone.user, planned_sample, count=1, **overrides)
    assert tech_phone.push_items(item) == [400]


def test_a_used_code_is_refused(tech_phone, planned_sample):
    items = [
        build_collection_item(tech_phone.user, planned_sample, count=1, code="P1-MW3-0001")
        for _ in range(2)
    ]
    assert tech_phone.push_items(*items) == [201, 409]


def test_nobody_collects_under_the_name_of_another_user(tech_phone, pm_phone, planned_sample):
    assert pm_phone.push_items(build_collection_item(tech_phone.user, planned_sample)) == [403]


def test_records_of_another_event_or_project_are_refused(tech_phone, planned_sample, project):
    other_event = SamplingEventFactory(project=project, assignee_ids=[tech_phone.user.id])
    other_set_id = SampleSetFactory(event=other_event).id
    overrides = [
        {"eventId": other_event.id},
        {"locationId": LocationFactory(project__org=project.org).id},
        {"set_values": {"id": other_set_id}},
        {"set_values": {"parentSetId": other_set_id}},
        {"set_values": {"childSetIds": [other_set_id]}},
    ]
    items = [
        build_collection_item(tech_phone.user, planned_sample, **values) for values in overrides
    ]
    assert tech_phone.push_items(*items) == [400] * 5


def test_a_plan_of_another_organization_is_forbidden(tech_phone):
    assert tech_phone.push_items(
        build_collection_item(tech_phone.user, PlannedSampleFactory())
    ) == [403]


def test_a_void_that_arrives_first_waits_for_its_bottle(tech_phone, planned_sample):
    item = build_collection_item(tech_phone.user, planned_sample, count=1)
    void_item = build_void_item(tech_phone.user, list_collected_events(item)[0])
    assert tech_phone.push_items(void_item) + tech_phone.push_items(item) == [202, 201]
    assert Sample.objects.get().void_reason == "Broken"


def test_a_void_needs_a_reason(tech_phone, planned_sample):
    item = build_collection_item(tech_phone.user, planned_sample)
    void_item = build_void_item(tech_phone.user, list_collected_events(item)[0], note=" ")
    assert tech_phone.push_items(item, void_item) == [201, 400]
