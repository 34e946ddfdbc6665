import uuid

from changes.models import RevisionCounter
from changes.unit_of_work import open_unit_of_work
from projects.tests.factories import LocationFactory, PlannedSampleFactory, ProjectFactory
from sync.tests.phone import Phone


def update_record(record, **values):
    with open_unit_of_work(record.org_id, None) as work:
        work.update_record(record, **values)


def test_a_pull_with_no_change_is_empty(pm_phone, project):
    pm_phone.pull_changes()
    assert pm_phone.pull_page()["rows"] == {}


def test_a_pull_delivers_only_the_changed_row(tech_phone, planned_sample, location):
    tech_phone.pull_changes()
    update_record(location, name="MW-3R")
    assert list(tech_phone.pull_page()["rows"]) == ["locations"]


def test_a_manager_receives_no_project_of_another_organization(pm_phone, project):
    ProjectFactory()
    assert list(pm_phone.pull_changes()["projects"]) == [str(project.id)]


def test_a_technician_receives_no_draft(tech_phone, event):
    update_record(event, status="draft")
    assert tech_phone.pull_changes()["samplingEvents"] == {}


def test_case_9_a_late_assignment_delivers_the_older_rows(tech_phone, event, planned_sample):
    update_record(event, assignee_ids=[])
    tech_phone.pull_changes()
    update_record(event, assignee_ids=[tech_phone.user.id])
    tables = tech_phone.pull_changes()
    assert [len(tables[name]) for name in ("projects", "locations", "plannedSamples")] == [1, 1, 1]


def test_a_removed_assignment_arrives_as_tombstones(tech_phone, event, planned_sample):
    tech_phone.pull_changes()
    update_record(event, assignee_ids=[])
    assert set(tech_phone.pull_page()["tombstones"]) == {
        "projects",
        "locations",
        "samplingEvents",
        "plannedSamples",
    }


def test_a_first_pull_delivers_every_row_across_pages(pm_phone, project, monkeypatch):
    monkeypatch.setattr("sync.pull.pages.PAGE_SIZE", 3)
    LocationFactory.create_batch(10, project=project)
    assert pm_phone.pull_page()["hasMore"]
    assert len(pm_phone.pull_changes()["locations"]) == 10


def test_the_change_log_delivers_every_row_across_pages(pm_phone, project, monkeypatch):
    monkeypatch.setattr("sync.pull.pages.PAGE_SIZE", 3)
    pm_phone.pull_changes()
    for location in LocationFactory.create_batch(10, project=project):
        update_record(location)
    assert pm_phone.pull_page()["hasMore"]
    assert len(pm_phone.pull_changes()["locations"]) == 10


def test_a_cursor_of_another_epoch_starts_from_zero(pm_phone, project):
    pm_phone.pull_changes()
    RevisionCounter.objects.update(epoch=uuid.uuid4())
    assert len(pm_phone.pull_page()["rows"]["projects"]) == 1


def test_a_malformed_cursor_gets_400(pm_phone):
    response = pm_phone.client.get("/sync/pull", {"since": "x", "databaseId": uuid.uuid4()})
    assert (response.status_code, response.json()["code"]) == (400, "invalid")


def test_an_assignment_arrives_with_codes_for_its_bottles_plus_25(tech_phone, event):
    PlannedSampleFactory.create_batch(2, event=event, count=20)
    blocks = tech_phone.pull_page()["codeBlocks"]
    assert [(b["firstSequence"], b["lastSequence"]) for b in blocks] == [(1, 50), (51, 100)]


def test_two_phones_of_one_user_get_different_blocks(tech_phone, event):
    tech_phone.pull_changes()
    assert Phone(tech_phone.user).pull_page()["codeBlocks"][0]["firstSequence"] == 51


def test_a_new_phone_database_does_not_reuse_blocks(tech_phone, event):
    tech_phone.pull_changes()
    tech_phone.database_id, tech_phone.cursor = uuid.uuid4(), None
    assert [block["firstSequence"] for block in tech_phone.pull_page()["codeBlocks"]] == [51]
