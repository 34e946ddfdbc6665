from datetime import datetime

import pytest

from custody.models import Cooler
from custody.tests.coolers import CoolerBuilder
from custody.tests.events import build_event
from fieldwork.models import Sample
from reviews.models import ReviewItem
from sync.tests.collection import build_collection_item, build_void_item, list_collected_events
from sync.tests.phone import build_item


def list_open_reviews(kind):
    items = ReviewItem.objects.filter(kind=kind, resolved_at=None)
    return list(items.values_list("details", flat=True))


def list_conflict_causes():
    return [details["cause"] for details in list_open_reviews("custody_conflict")]


@pytest.mark.parametrize("step", [1, -1])
def test_two_first_seals_conflict_and_the_later_one_counts(
    tech_phone, project, collected_events, step
):
    cooler, seals = CoolerBuilder(project), []
    for _ in range(2):
        cooler.latest_event = None
        seals.append(cooler.build_seal(tech_phone.user, collected_events))
    events = [item["payload"]["data"]["event"] for item in seals]
    latest = max(events, key=lambda event: (event["deviceTime"], event["id"]))

    for item in [cooler.build_creation(), *seals[::step]]:
        assert tech_phone.push_items(item) == [201]

    assert Cooler.objects.get().seal_code == latest["details"]["sealCode"]
    assert list_conflict_causes() == ["branches"]


@pytest.mark.usefixtures("sealed_cooler")
def test_voiding_a_sealed_bottle_is_a_conflict(pm_phone, collected_events):
    pm_phone.push_items(build_void_item(pm_phone.user, collected_events[0]))

    assert list_conflict_causes() == ["voided_bottle"]
    assert Cooler.objects.get().verification_result == "valid"


@pytest.mark.usefixtures("sealed_cooler")
def test_a_conflict_lists_bottles_voided_in_separate_pushes(pm_phone, collected_events):
    for event in collected_events[:2]:
        pm_phone.push_items(build_void_item(pm_phone.user, event))

    [details] = list_open_reviews("custody_conflict")
    assert details["codes"] == sorted(event["details"]["code"] for event in collected_events[:2])


@pytest.mark.usefixtures("sealed_cooler")
def test_a_bottle_under_two_seals_conflicts_until_one_is_opened(
    pm_phone, project, collected_events
):
    cooler = CoolerBuilder(project)
    pm_phone.push_items(*cooler.build_sealed_cooler(pm_phone.user, collected_events[:1]))
    assert list_conflict_causes() == ["bottle_in_two_coolers"] * 2

    pm_phone.push_items(cooler.build_opening(pm_phone.user))

    assert list_conflict_causes() == []


def test_a_late_offer_closes_the_gap_and_its_cancellation_reopens_it(
    tech_phone, lab_phone, sealed_cooler
):
    lab_phone.push_items(sealed_cooler.build_receipt(lab_phone.user))
    assert len(list_open_reviews("custody_gap")) == 1

    tech_phone.push_items(sealed_cooler.build_offer(tech_phone.user, lab_phone.user))
    assert list_open_reviews("custody_gap") == []

    tech_phone.push_items(sealed_cooler.build_cancellation())
    assert len(list_open_reviews("custody_gap")) == 1


def test_an_unreadable_seal_leaves_a_gap_despite_an_offer(tech_phone, lab_phone, sealed_cooler):
    tech_phone.push_items(sealed_cooler.build_offer(tech_phone.user, lab_phone.user))

    lab_phone.push_items(sealed_cooler.build_receipt(lab_phone.user, isSealScanned=False))

    assert [gap["isSealScanned"] for gap in list_open_reviews("custody_gap")] == [False]


@pytest.mark.parametrize(
    ("details", "requires_cooling", "expected_count"),
    [
        ({"temperatureC": 6}, True, 0),
        ({"temperatureC": 6.4}, True, 1),
        ({"temperatureC": 21}, False, 0),
        ({"isSealIntact": False}, True, 1),
        ({"rejectedSamples": [{"code": "P1-MW3-0001", "reason": "broken"}]}, True, 1),
    ],
)
def test_receipt_exceptions_go_to_review(
    lab_phone, sealed_cooler, details, requires_cooling, expected_count
):
    Sample.objects.update(requires_cooling=requires_cooling)

    assert lab_phone.push_items(sealed_cooler.build_receipt(lab_phone.user, **details)) == [201]

    assert len(list_open_reviews("receipt_exception")) == expected_count


def test_bottles_that_arrive_after_their_seal_reach_the_lab(
    tech_phone, pm_phone, lab_phone, planned_sample
):
    collection = build_collection_item(pm_phone.user, planned_sample)
    events = [event | {"hash": None} for event in list_collected_events(collection)]
    cooler = CoolerBuilder(planned_sample.project)
    tech_phone.push_items(cooler.build_creation(), cooler.build_seal(tech_phone.user, events))
    assert lab_phone.pull_changes()["coolers"][cooler.id]["verificationResult"] == "incomplete"

    pm_phone.push_items(collection)

    tables = lab_phone.pull_changes()
    assert tables["coolers"][cooler.id]["verificationResult"] == "valid"
    assert [len(tables[name]) for name in ("samples", "locations", "samplingEvents")] == [3, 1, 1]


@pytest.mark.parametrize("step", [1, -1])
def test_the_later_of_two_corrections_wins_in_either_order(tech_phone, collected_events, step):
    collected = collected_events[0]
    times = ["2027-01-08T14:10:00.000Z", "2027-01-08T14:20:00.000Z"]
    details = {"correctedEventId": collected["id"], "field": "collectedAt"}

    for time in times[::step]:
        values = details | {"oldValue": collected["deviceTime"], "newValue": time}
        event = build_event(
            "corrected",
            collected["subjectId"],
            tech_phone.user,
            values,
            collected,
            deviceTime=time,
            note="Late",
        )
        assert tech_phone.push_items(build_item("correctSampleTimes", {"events": [event]})) == [201]

    sample = Sample.objects.get(id=collected["subjectId"])
    assert sample.collected_at == datetime.fromisoformat(times[1])
