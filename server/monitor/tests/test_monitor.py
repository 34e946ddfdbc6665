from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from fieldwork.tests.factories import SampleFactory, SampleSetFactory
from monitor.tests.photos import add_photo
from projects.tests.factories import SamplingEventFactory
from sync.tests.collection import build_collection_item
from sync.tests.phone import Phone


@pytest.fixture
def get_monitor(pm_phone, project):
    return lambda **query: pm_phone.client.get(f"/monitor/{project.id}", query).json()


@pytest.fixture
def sample_set(event, location):
    return SampleSetFactory(event=event, location=location)


def create_event(project, status, day_offset):
    date = timezone.localdate() + timedelta(days=day_offset)
    return SamplingEventFactory(project=project, status=status, date=date)


def test_bottles_collected_together_are_one_entry(get_monitor, tech_phone, planned_sample):
    tech_phone.push_items(build_collection_item(tech_phone.user, planned_sample))
    (entry,) = get_monitor()["entries"]
    assert (entry["locationName"], len(entry["codes"]), entry["analyses"]) == (
        "MW-3",
        3,
        ["VOCs 8260D"],
    )


def test_an_entry_has_its_time_and_position(get_monitor, sample_set):
    SampleFactory(sample_set=sample_set)
    (entry,) = get_monitor()["entries"]
    assert (entry["time"], entry["lat"], entry["lon"]) == (
        "2027-01-08T14:45:00.000Z",
        44.76312,
        -85.62063,
    )


@pytest.mark.parametrize(
    ("void_reasons", "expected_count"), [(["", "Dropped"], 1), ([""] * 5, 3)], ids=["void", "extra"]
)
def test_progress_counts_unvoided_bottles_up_to_the_plan(
    get_monitor, sample_set, planned_sample, void_reasons, expected_count
):
    for reason in void_reasons:
        SampleFactory(sample_set=sample_set, planned_sample=planned_sample, void_reason=reason)
    progress = get_monitor()["progress"]
    assert (progress["collectedCount"], progress["plannedCount"]) == (expected_count, 3)


def test_the_limit_keeps_the_latest_entries_of_any_kind(get_monitor, tech_phone, event, sample_set):
    SampleFactory(sample_set=sample_set)
    for time in ("2027-01-08T14:00:00Z", "2027-01-08T15:00:00Z"):
        add_photo(tech_phone, event, takenAt=time)
    monitor = get_monitor(limit=2)
    assert [entry["kind"] for entry in monitor["entries"]] == ["photo", "collection"]
    assert monitor["hasMore"]


@pytest.mark.parametrize(
    ("search", "expected_kinds"),
    [
        ("mw-3 vocs", ["collection"]),
        ("P1-MW3-0007", ["collection"]),
        ("cracked", ["photo"]),
        ("photo", ["photo"]),
        ("mw-3 cracked", []),
        ("%", []),
    ],
)
def test_a_search_needs_every_word(
    get_monitor, tech_phone, event, sample_set, search, expected_kinds
):
    SampleFactory(sample_set=sample_set, code="P1-MW3-0007")
    add_photo(tech_phone, event, caption="Cracked cap")
    assert [entry["kind"] for entry in get_monitor(search=search)["entries"]] == expected_kinds


def test_a_deleted_photo_has_no_entry(get_monitor, tech_phone, event):
    tech_phone.push_action("deletePhoto", {"id": add_photo(tech_phone, event)})
    assert get_monitor()["entries"] == []


def test_a_pull_sets_the_last_sync_of_a_technician(get_monitor, tech_phone, event):
    assert get_monitor()["technicians"][0]["lastSyncAt"] is None
    tech_phone.pull_changes()
    assert get_monitor()["technicians"][0]["lastSyncAt"] is not None


@pytest.mark.parametrize(
    ("expected", "other"),
    [
        (("published", 0), ("in_progress", -90)),
        (("completed", -2), ("published", 88)),
        (("in_progress", 7), ("published", 3)),
        (("published", 30), ("cancelled", 0)),
        (("completed", -90), ("draft", 0)),
    ],
)
def test_progress_belongs_to_the_most_current_event(get_monitor, project, expected, other):
    expected_event = create_event(project, *expected)
    create_event(project, *other)
    assert get_monitor()["progress"]["eventId"] == str(expected_event.id)


def test_an_older_event_is_read_only_on_request(get_monitor, project):
    older_event = create_event(project, "completed", -180)
    create_event(project, "completed", -90)
    SampleFactory(sample_set__event=older_event)
    assert get_monitor()["entries"] == []
    assert len(get_monitor(eventId=older_event.id)["entries"]) == 1


def test_an_event_of_another_project_gives_no_entries(get_monitor):
    assert get_monitor(eventId=SampleFactory().event_id)["entries"] == []


def test_only_managers_of_the_organization_read_it(project, tech_phone, lab_phone, courier_phone):
    phones = [tech_phone, lab_phone, courier_phone, Phone(UserFactory(role="pm"))]
    statuses = [phone.client.get(f"/monitor/{project.id}").status_code for phone in phones]
    assert statuses == [403, 403, 403, 404]


@pytest.mark.parametrize("set_count", [1, 20])
def test_the_query_count_is_constant(get_monitor, event, set_count, django_assert_num_queries):
    SampleFactory.create_batch(set_count, sample_set__event=event)
    with django_assert_num_queries(11):
        get_monitor(search="vocs")
