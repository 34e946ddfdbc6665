import uuid
from datetime import timedelta

from django.utils import timezone

from accounts.tests.factories import LabFactory
from projects.models import Project
from reviews.models import ReviewItem
from sync.models import PushedItem
from sync.tests.phone import build_item


def build_project_item(**overrides):
    data = {
        "id": str(uuid.uuid4()),
        "name": "Depot",
        "client": "",
        "siteAddress": "",
        "poNumber": "",
        "labId": None,
        "timeZone": "America/Detroit",
        "lengthUnit": "ft",
    }
    return build_item("createProject", data | overrides)


def test_a_repeated_item_is_applied_once(pm_phone):
    item = build_project_item()
    assert pm_phone.push_items(item, item) + pm_phone.push_items(item) == [201, 200, 200]
    assert Project.objects.count() == 1


def test_other_content_under_a_known_item_id_is_flagged(pm_phone):
    item = build_project_item()
    pm_phone.push_items(item)
    assert pm_phone.push_items(build_project_item() | {"id": item["id"]}) == [200]
    assert ReviewItem.objects.get().kind == "item_id_reused"


def test_case_5_an_invalid_item_does_not_stop_later_items(pm_phone):
    items = [build_project_item(), build_project_item(name="a\0"), build_project_item()]
    assert pm_phone.push_items(*items) == [201, 400, 201]


def test_a_push_of_only_refused_items_has_the_first_status(tech_phone):
    assert tech_phone.post_items(build_project_item()).status_code == 403


def test_a_refused_payload_is_kept_and_flagged(pm_phone):
    pm_phone.push_items(build_project_item(name="\ud83d"))
    assert rb"\ud83d" in bytes(PushedItem.objects.get(state="refused").payload)
    assert ReviewItem.objects.get().kind == "item_refused"


def test_a_refused_item_is_judged_again_when_resent(tech_phone):
    item = build_project_item()
    tech_phone.push_items(item)
    tech_phone.user.role = "pm"
    tech_phone.user.save()
    assert tech_phone.push_items(item) == [201]


def test_a_record_id_that_is_already_stored_gets_409(pm_phone, project):
    assert pm_phone.push_items(build_project_item(id=project.id), build_project_item()) == [
        409,
        201,
    ]


def test_an_id_of_another_organization_gets_403(pm_phone):
    assert pm_phone.push_items(build_project_item(labId=LabFactory().id)) == [403]


def test_a_deferred_item_is_applied_when_its_record_arrives(pm_phone, owner_phone):
    project_id = uuid.uuid4()
    edit = build_item("updateProject", {"id": project_id, "name": "Renamed"})
    assert pm_phone.push_items(edit) == [202]
    owner_phone.push_items(build_project_item(id=project_id))
    assert Project.objects.get().name == "Renamed"


def test_an_item_deferred_for_over_an_hour_reaches_the_review_list(pm_phone):
    pm_phone.push_action("updateProject", {"id": uuid.uuid4(), "name": "Renamed"})
    PushedItem.objects.update(received_at=timezone.now() - timedelta(minutes=61))
    (review_item,) = pm_phone.pull_changes()["reviewItems"].values()
    assert review_item["kind"] == "item_deferred"


def test_edits_to_different_fields_are_both_kept(pm_phone, owner_phone, project):
    pm_phone.push_action("updateProject", {"id": project.id, "name": "Renamed"})
    owner_phone.push_action("updateProject", {"id": project.id, "client": "Acme"})
    project.refresh_from_db()
    assert (project.name, project.client) == ("Renamed", "Acme")


def test_a_clock_offset_over_five_minutes_is_flagged(pm_phone):
    pm_phone.post_items(build_project_item(), device_time=timezone.now() - timedelta(minutes=6))
    assert ReviewItem.objects.get().kind == "clock_offset"


def test_a_later_push_does_not_rewrite_the_days_clock_offset(pm_phone):
    for minute_count in (6, 60):
        device_time = timezone.now() + timedelta(minutes=minute_count)
        pm_phone.post_items(build_project_item(), device_time=device_time)
    assert ReviewItem.objects.get().details["offsetSeconds"] <= 360
