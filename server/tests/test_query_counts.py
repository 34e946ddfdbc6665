"""Each count must hold with and without stored history."""

import pytest

from fieldwork.tests.factories import SampleFactory
from projects.tests.factories import PlannedSampleFactory, SamplingEventFactory
from sync.tests.collection import build_collection_item


def build_collections(phone, event, action_count):
    lines = PlannedSampleFactory.create_batch(action_count, event=event, count=5)
    return [build_collection_item(phone.user, line) for line in lines]


@pytest.fixture(autouse=True, params=[0, 10], ids=lambda count: f"{count}_past_events")
def store_history(request, project, event, tech_phone):
    values = {"project": project, "assignee_ids": event.assignee_ids, "status": "completed"}
    for past_event in SamplingEventFactory.create_batch(request.param, **values):
        SampleFactory.create_batch(3, sample_set__event=past_event)
    # The first push also starts the event and creates the counters.
    tech_phone.push_items(*build_collections(tech_phone, event, 1))


def test_an_empty_pull_runs_8_queries(tech_phone, django_assert_num_queries):
    tech_phone.pull_changes()
    tech_phone.pull_changes()
    with django_assert_num_queries(8):
        assert tech_phone.pull_page()["rows"] == {}


def test_the_monitor_runs_11_queries(pm_phone, project, django_assert_num_queries):
    with django_assert_num_queries(11):
        assert pm_phone.client.get(f"/monitor/{project.id}").json()["entries"]


@pytest.mark.parametrize("action_count", [1, 100])
def test_a_push_runs_44_queries(tech_phone, event, action_count, django_assert_num_queries):
    items = build_collections(tech_phone, event, action_count)
    with django_assert_num_queries(44):
        assert tech_phone.push_items(*items) == [201] * action_count
