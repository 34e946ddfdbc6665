import uuid

import pytest

from fieldwork.models import Photo, Reading, Sample
from projects.tests.factories import PlannedSampleFactory
from reviews.models import ReviewItem
from sync.tests.collection import build_collection_item, build_void_item, list_collected_events
from sync.tests.phone import build_item

CAUSES = [
    "line_edited",
    "line_deleted",
    "location_deleted",
    "event_cancelled",
    "reassigned",
    "project_archived",
]

parametrize_order = pytest.mark.parametrize("order", [list, reversed], ids=["forward", "reversed"])


def build_line_edit(line, **changes):
    return build_item(
        "updateEvent", {"id": line.event_id, "editedLines": [{"ids": [line.id], **changes}]}
    )


def build_plan_change(cause, line):
    return {
        "line_edited": build_line_edit(line, preservative="HNO3", count=2),
        "line_deleted": build_line_edit(line, isDeleted=True),
        "location_deleted": build_item("deleteLocation", {"id": line.location_id}),
        "event_cancelled": build_item("cancelEvent", {"id": line.event_id}),
        "reassigned": build_item("updateEvent", {"id": line.event_id, "assigneeIds": []}),
        "project_archived": build_item("updateProject", {"id": line.project_id, "archived": True}),
    }[cause]


def push_in_order(pushes):
    for phone, *items in pushes:
        assert phone.push_items(*items) == [201] * len(items)


def get_details(kind="plan_changed"):
    return ReviewItem.objects.get(kind=kind).details


@parametrize_order
@pytest.mark.parametrize("cause", CAUSES)
def test_a_concurrent_plan_change_keeps_and_flags_the_bottles(
    pm_phone, tech_phone, planned_sample, cause, order
):
    pm_phone.pull_changes()
    collection = build_collection_item(tech_phone.user, planned_sample)
    push_in_order(
        order([(pm_phone, build_plan_change(cause, planned_sample)), (tech_phone, collection)])
    )
    details = get_details()
    assert (details["cause"], details["bottleCount"], Sample.objects.count()) == (cause, 3, 3)


@pytest.mark.parametrize("cause", CAUSES)
def test_a_change_to_work_that_the_manager_had_pulled_is_not_flagged(
    pm_phone, tech_phone, planned_sample, cause
):
    collection = build_collection_item(tech_phone.user, planned_sample)
    void_item = build_void_item(tech_phone.user, list_collected_events(collection)[0])
    tech_phone.push_items(collection)
    pm_phone.pull_changes()
    push_in_order([(pm_phone, build_plan_change(cause, planned_sample)), (tech_phone, void_item)])
    assert not ReviewItem.objects.filter(kind="plan_changed").exists()


@parametrize_order
def test_a_deleted_event_with_bottles_is_flagged_as_cancelled(
    pm_phone, tech_phone, planned_sample, order
):
    deletion = build_item("deleteEvent", {"id": planned_sample.event_id})
    collection = build_collection_item(tech_phone.user, planned_sample)
    push_in_order(order([(pm_phone, deletion), (tech_phone, collection)]))
    assert get_details()["cause"] == "event_cancelled"


def test_an_edited_line_lists_plan_and_sample_values(pm_phone, tech_phone, planned_sample):
    pm_phone.push_items(build_plan_change("line_edited", planned_sample))
    tech_phone.push_items(build_collection_item(tech_phone.user, planned_sample))
    assert get_details()["differences"] == [
        {"field": "count", "planned": 2, "collected": 3},
        {"field": "preservative", "planned": "HNO3", "collected": "HCl"},
    ]


def test_an_edit_of_another_line_is_not_flagged(pm_phone, tech_phone, event, planned_sample):
    edit = build_plan_change("line_edited", PlannedSampleFactory(event=event))
    push_in_order(
        [(pm_phone, edit), (tech_phone, build_collection_item(tech_phone.user, planned_sample))]
    )
    assert not ReviewItem.objects.exists()


def test_a_manager_collects_without_an_assignment(pm_phone, planned_sample):
    push_in_order([(pm_phone, build_collection_item(pm_phone.user, planned_sample))])
    assert not ReviewItem.objects.exists()


@parametrize_order
def test_case_4_the_records_of_a_deleted_location_arrive_flagged(
    pm_phone, tech_phone, planned_sample, order
):
    pm_phone.pull_changes()
    origin = {
        "eventId": planned_sample.event_id,
        "locationId": planned_sample.location_id,
        "takenAt": "2027-01-08T14:40:00.000Z",
        "lat": 44.76312,
        "lon": -85.62063,
        "accuracyM": 4,
        "isLowAccuracy": False,
    }
    reading = {"id": uuid.uuid4(), "parameter": "ph", "value": 7, "unit": "pH", "meterId": None}
    pushes = [
        (pm_phone, build_plan_change("location_deleted", planned_sample)),
        (tech_phone, build_collection_item(tech_phone.user, planned_sample, count=1)),
        (tech_phone, build_item("addReadings", origin | {"purgeRowId": None, "values": [reading]})),
        (
            tech_phone,
            build_item(
                "addPhoto", origin | {"id": uuid.uuid4(), "caption": "", "sha256": "0" * 64}
            ),
        ),
    ]
    push_in_order(order(pushes))
    details = get_details()
    assert [model.objects.count() for model in (Sample, Reading, Photo)] == [1, 1, 1]
    assert [details[key] for key in ("bottleCount", "readingCount", "photoCount")] == [1, 1, 1]
    assert details["locationName"] == "MW-3"


@parametrize_order
def test_a_line_that_two_users_collect_is_flagged(pm_phone, tech_phone, planned_sample, order):
    phones = [pm_phone, tech_phone]
    push_in_order(
        (phone, build_collection_item(phone.user, planned_sample)) for phone in order(phones)
    )
    expected_names = sorted(phone.user.display_name for phone in phones)
    assert get_details("collected_twice")["collectorNames"] == expected_names


def test_sets_that_share_a_name_are_kept_and_flagged_once(tech_phone, planned_sample):
    push_in_order(
        (tech_phone, build_collection_item(tech_phone.user, planned_sample, id=None))
        for _ in range(3)
    )
    details = get_details("duplicate_set_name")
    assert (details["name"], len(details["sampleSets"])) == ("MW3-20270108", 3)
