from itertools import permutations

import pytest

from projects.models import SamplingEvent
from sync.tests.collection import build_collection_item
from sync.tests.phone import build_item


def get_event_state():
    return SamplingEvent.objects.values_list("status", "is_deleted").get()


def test_the_first_sample_puts_a_published_event_in_progress(tech_phone, planned_sample):
    tech_phone.push_items(build_collection_item(tech_phone.user, planned_sample))
    assert get_event_state() == ("in_progress", False)


def test_an_event_without_field_records_stays_deleted(pm_phone, event):
    pm_phone.push_action("deleteEvent", {"id": event.id})
    assert get_event_state() == ("published", True)


@pytest.mark.parametrize("action", ["deleteEvent", "cancelEvent"])
@pytest.mark.parametrize("sync_order", list(permutations(["pm", "tech"])))
def test_a_removal_that_meets_samples_is_a_cancellation_in_either_order(
    pm_phone, tech_phone, planned_sample, action, sync_order
):
    pushes = {
        "pm": (pm_phone, build_item(action, {"id": planned_sample.event_id})),
        "tech": (tech_phone, build_collection_item(tech_phone.user, planned_sample)),
    }
    for role in sync_order:
        phone, item = pushes[role]
        assert phone.push_items(item) == [201]
    assert get_event_state() == ("cancelled", False)
