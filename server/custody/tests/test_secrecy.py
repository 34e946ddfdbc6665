import json
import uuid

import pytest

from accounts.tests.factories import LabFactory, UserFactory
from custody.tests.coolers import CoolerBuilder
from projects.models import SamplingEvent
from projects.tests.factories import PlannedSampleFactory
from sync.tests.collection import build_collection_item, build_void_item, list_collected_events
from sync.tests.phone import Phone

PARENT_SET_ID = str(uuid.UUID(int=7))


@pytest.fixture
def duplicate_line(event, location):
    SamplingEvent.objects.update(instructions="Take the duplicate at MW-3.")
    return PlannedSampleFactory(
        event=event,
        location=location,
        qc_type="field_duplicate",
        depth_top=12.5625,
        depth_bottom=14,
    )


@pytest.fixture
def parent_events(tech_phone, planned_sample):
    item = build_collection_item(tech_phone.user, planned_sample, {"id": PARENT_SET_ID})
    assert tech_phone.push_items(item) == [201]
    return list_collected_events(item)


@pytest.fixture
def duplicate_events(tech_phone, duplicate_line, parent_events):
    item = build_collection_item(tech_phone.user, duplicate_line, {"parentSetId": PARENT_SET_ID})
    assert tech_phone.push_items(item) == [201]
    return list_collected_events(item)


def test_no_row_of_a_duplicate_gives_its_source(
    tech_phone, lab_phone, duplicate_line, parent_events, duplicate_events
):
    cooler = CoolerBuilder(duplicate_line.project)
    items = cooler.build_sealed_cooler(tech_phone.user, parent_events + duplicate_events)
    void_item = build_void_item(tech_phone.user, duplicate_events[0], "Dropped at MW-3")
    assert set(tech_phone.push_items(*items, void_item)) == {201}

    tables = lab_phone.pull_changes()

    samples = [tables["samples"][event["subjectId"]] for event in duplicate_events]
    sample_ids = {sample["id"] for sample in samples}
    events = [row for row in tables["custodyEvents"].values() if row["subjectId"] in sample_ids]
    sample_set = tables["sampleSets"][samples[0]["sampleSetId"]]
    text = json.dumps([samples, events, sample_set, tables["samplingEvents"]])
    source_ids = (duplicate_line.id, duplicate_line.location_id, PARENT_SET_ID)
    nonce = duplicate_events[0]["details"]["nonce"]
    secrets = (*map(str, source_ids), nonce, "MW", "44.76", "85.62", "12.5625", "T14:45")
    assert [secret for secret in secrets if secret in text] == []
    assert [
        (row["type"], row["deviceTime"], row["gpsTime"], row["syncedAt"]) for row in events
    ] == [("collected", "2027-01-08T05:00:00.000Z", None, None)] * 3


def test_a_duplicate_alone_brings_no_location_or_parent(
    tech_phone, lab_phone, project, location, duplicate_events
):
    tech_phone.push_items(
        *CoolerBuilder(project).build_sealed_cooler(tech_phone.user, duplicate_events)
    )

    page = lab_phone.pull_page()

    assert len(page["rows"]["samples"]) == 3
    secrets = (str(location.id), PARENT_SET_ID, "MW-3")
    assert [secret for secret in secrets if secret in json.dumps(page)] == []


def test_a_lab_gets_rows_in_id_order(
    tech_phone, lab_phone, project, parent_events, duplicate_events
):
    events = parent_events + duplicate_events
    tech_phone.push_items(*CoolerBuilder(project).build_sealed_cooler(tech_phone.user, events))

    event_ids = [row["id"] for row in lab_phone.pull_page()["rows"]["custodyEvents"]]

    assert event_ids == sorted(event_ids)


@pytest.mark.usefixtures("sealed_cooler")
def test_a_second_lab_sees_nothing_of_the_cooler(org, lab_phone):
    phone = Phone(UserFactory(org=org, role="lab", lab=LabFactory(org=org)))

    page = phone.pull_page()

    assert (set(page["rows"]), page["tombstones"]) == ({"organizations", "labs", "users"}, {})
    assert str(lab_phone.user.lab_id) not in json.dumps(page)


def test_a_lab_does_not_see_what_is_resealed_for_another(
    tech_phone, lab_phone, planned_sample, sealed_cooler
):
    collection = build_collection_item(tech_phone.user, planned_sample, count=1)
    [event] = list_collected_events(collection)
    opening = sealed_cooler.build_opening(tech_phone.user)
    sealed_cooler.lab_id = str(LabFactory(org=planned_sample.org).id)
    seal = sealed_cooler.build_seal(tech_phone.user, [event])
    assert tech_phone.push_items(collection, opening, seal) == [201] * 3

    text = json.dumps(lab_phone.pull_changes())

    assert sealed_cooler.seal_code in text
    assert event["details"]["code"] not in text
    assert event["subjectId"] not in text


def test_a_courier_gets_the_bottle_count_and_no_contents(
    tech_phone, courier_phone, sealed_cooler, collected_events
):
    assert "coolers" not in courier_phone.pull_changes()
    tech_phone.push_items(sealed_cooler.build_offer(tech_phone.user, courier_phone.user))

    tables = courier_phone.pull_changes()

    cooler = tables["coolers"][sealed_cooler.id]
    assert (cooler["sealCode"], cooler["bottleCount"]) == (sealed_cooler.seal_code, 3)
    assert collected_events[0]["details"]["code"] not in json.dumps(tables)
    assert collected_events[0]["subjectId"] not in json.dumps(tables)
