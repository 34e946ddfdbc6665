import pytest

from custody.tests.coolers import CoolerBuilder
from fieldwork.models import LocationVisit
from fieldwork.tests.factories import SampleFactory
from projects.tests.factories import SamplingEventFactory
from sync.tests.collection import build_collection_item, list_collected_events


@pytest.mark.parametrize("note", ["=1+1", "{=1+1}", "007", "https://example.com", "<r>&</r>"])
def test_case_29_a_note_stays_text(read_sheet, event, location, tech_phone, note):
    LocationVisit.objects.create(
        org=event.org,
        project=event.project,
        event=event,
        location=location,
        observations=note,
        updated_by=tech_phone.user,
        updated_at=event.updated_at,
    )
    assert read_sheet("Field notes")[0]["Observations"].rstrip() == note


def test_case_29_a_reading_stays_a_number_and_its_unit_is_intact(read_sheet, create_reading):
    create_reading("conductance", 612, "µS/cm")
    create_reading("orp", -120, "mV")
    rows = read_sheet("Readings")
    assert [(row["Value"], row["Unit"]) for row in rows] == [(612, "µS/cm"), (-120, "mV")]


def test_times_are_in_the_projects_zone(read_sheet, create_reading):
    create_reading("ph", 7, "pH")
    [row] = read_sheet("Readings")
    assert (row["Taken"].isoformat(), row["Time zone"]) == ("2027-01-08T21:30:00", "EST")


def test_a_water_elevation_converts_the_depths_unit(read_sheet, create_reading, location):
    location.casing_elevation = 612.5
    location.save()
    create_reading("depth_to_water", 3.048, "m")
    assert read_sheet("Water levels")[0]["Water elevation (ft)"] == 602.5


def test_voided_records_appear_only_on_their_own_sheets(read_sheet, create_reading, sample_set):
    create_reading("depth_to_water", 99, "ft", void_reason="Typo")
    SampleFactory(sample_set=sample_set, void_reason="Broken")
    assert read_sheet("Samples") == read_sheet("Readings") == read_sheet("Water levels") == []
    rows = read_sheet("Voided samples") + read_sheet("Voided readings")
    assert [row["Voided because"] for row in rows] == ["Broken", "Typo"]


@pytest.fixture
def received_cooler(project, planned_sample, tech_phone, lab_phone):
    item = build_collection_item(tech_phone.user, planned_sample, count=1)
    events = list_collected_events(item)
    builder = CoolerBuilder(project)
    tech_phone.push_items(item, *builder.build_sealed_cooler(tech_phone.user, events))
    rejections = [{"code": events[0]["details"]["code"], "reason": "broken"}]
    lab_phone.push_items(builder.build_receipt(lab_phone.user, rejectedSamples=rejections))
    return builder


def test_a_bottle_shows_its_seal_and_the_labs_rejection(read_sheet, received_cooler):
    [row] = read_sheet("Samples")
    assert (row["Seal"], row["Rejected by lab"]) == (received_cooler.seal_code, "Broken")


def test_an_events_custody_covers_its_bottles_and_coolers(read_sheet, received_cooler, event):
    steps = {row["Step"] for row in read_sheet("Custody", eventId=event.id)}
    assert steps == {"Collected", "Packed", "Sealed", "Lab received"}


def test_an_event_excludes_the_records_of_other_events(read_sheet, received_cooler, project):
    event_id = SamplingEventFactory(project=project).id
    assert read_sheet("Custody", eventId=event_id) == read_sheet("Samples", eventId=event_id) == []
