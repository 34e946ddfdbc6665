import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import User
from changes.unit_of_work import open_unit_of_work
from monitor.review_schema import DETAILS_SERIALIZERS
from monitor.tests.photos import build_photo_data
from reviews.models import ReviewItem
from reviews.services import flag_for_review, withdraw_review_item
from sync.models import PushedItem
from sync.tests.phone import build_item

SUBJECT_ID = uuid.uuid4()


def flag_gap(org):
    with open_unit_of_work(org.id, None) as work:
        flag_for_review(work, "custody_gap", SUBJECT_ID, details={})


def resolve_item(phone, note="Confirmed by phone"):
    data = {"id": ReviewItem.objects.get().id, "resolutionNote": note}
    return phone.push_action("resolveReviewItem", data)["status"]


def push_overdue_caption(phone, photo_id):
    phone.push_action("updateCaption", {"id": photo_id, "caption": "Cap"})
    PushedItem.objects.update(received_at=timezone.now() - timedelta(hours=2))
    phone.pull_changes()


def list_open_kinds(phone):
    items = phone.pull_changes()["reviewItems"].values()
    return [item["kind"] for item in items if item["resolvedAt"] is None]


def test_a_resolution_reaches_other_managers_with_its_author(org, pm_phone, owner_phone):
    flag_gap(org)
    resolve_item(pm_phone)
    (item,) = owner_phone.pull_changes()["reviewItems"].values()
    assert (item["resolvedBy"], item["resolutionNote"]) == (
        str(pm_phone.user.id),
        "Confirmed by phone",
    )


def test_a_resolution_needs_a_note(org, pm_phone):
    flag_gap(org)
    assert resolve_item(pm_phone, note="") == 400


def test_a_technician_cannot_resolve(org, tech_phone):
    flag_gap(org)
    assert resolve_item(tech_phone) == 403


def test_a_refused_item_leaves_the_list_once_it_is_applied(pm_phone, tech_phone, event):
    item = build_item("addPhoto", build_photo_data(event))
    for role, expected_kinds in (("courier", ["item_refused"]), ("tech", [])):
        User.objects.filter(id=tech_phone.user.id).update(role=role)
        tech_phone.push_items(item)
        assert list_open_kinds(pm_phone) == expected_kinds


def test_a_deferred_item_leaves_the_list_once_it_is_applied(pm_phone, tech_phone, event):
    data = build_photo_data(event)
    push_overdue_caption(tech_phone, data["id"])
    assert list_open_kinds(pm_phone) == ["item_deferred"]
    tech_phone.push_action("addPhoto", data)
    assert list_open_kinds(pm_phone) == []


@pytest.mark.parametrize(("is_resolved", "expected_kinds"), [(False, ["custody_gap"]), (True, [])])
def test_a_returning_cause_reopens_only_a_withdrawn_item(
    org, pm_phone, is_resolved, expected_kinds
):
    flag_gap(org)
    if is_resolved:
        resolve_item(pm_phone)
    with open_unit_of_work(org.id, None) as work:
        withdraw_review_item(work, "custody_gap", SUBJECT_ID)
    flag_gap(org)
    assert list_open_kinds(pm_phone) == expected_kinds


def test_the_details_of_the_sync_kinds_match_the_schema(tech_phone, event):
    item = build_item("addPhoto", build_photo_data(event))
    invalid_item = build_item("addPhoto", {})
    tech_phone.push_items(item, invalid_item, invalid_item | {"id": item["id"]})
    tech_phone.post_items(item, device_time=timezone.now() - timedelta(days=1))
    push_overdue_caption(tech_phone, uuid.uuid4())
    validity_by_kind = {
        review.kind: DETAILS_SERIALIZERS[review.kind](data=review.details).is_valid()
        for review in ReviewItem.objects.all()
    }
    kinds = ("item_refused", "item_id_reused", "clock_offset", "item_deferred")
    assert validity_by_kind == dict.fromkeys(kinds, True)
