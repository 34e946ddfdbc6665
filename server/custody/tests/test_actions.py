import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import LabFactory, UserFactory
from custody.models import Cooler, CustodyEvent
from custody.tests.coolers import CoolerBuilder, get_item_event, push_refused_item
from custody.tests.events import build_event
from projects.tests.factories import SamplingEventFactory
from sync.tests.collection import build_collection_item, list_collected_events
from sync.tests.phone import Phone


def test_a_wrong_hash_is_a_broken_chain(tech_phone, sealed_cooler):
    item = sealed_cooler.build_opening(tech_phone.user)
    get_item_event(item)["note"] = "Edited after hashing"

    assert push_refused_item(tech_phone, item) == (409, "broken_chain")


def test_a_wrong_prev_hash_is_a_broken_chain(tech_phone, sealed_cooler):
    sealed_cooler.latest_event["hash"] = "f" * 64
    item = sealed_cooler.build_opening(tech_phone.user)

    assert push_refused_item(tech_phone, item) == (409, "broken_chain")


@pytest.mark.parametrize("previous_index", [None, 1], ids=["second first event", "other subject"])
def test_an_event_must_extend_its_own_chain(tech_phone, project, collected_events, previous_index):
    cooler = CoolerBuilder(project)
    previous = previous_index and collected_events[previous_index]
    item = cooler.build_packing(tech_phone.user, [])
    sample_id, details = collected_events[0]["subjectId"], {"coolerId": cooler.id}
    event = build_event("packed", sample_id, tech_phone.user, details, previous)
    item["payload"]["data"]["events"] = [event]

    assert tech_phone.push_items(cooler.build_creation(), item) == [201, 409]


def test_a_time_that_no_zone_can_show_is_refused(tech_phone, sealed_cooler):
    item = sealed_cooler.build_opening(tech_phone.user)
    get_item_event(item)["deviceTime"] = "0001-01-01T00:00:00.000Z"

    assert push_refused_item(tech_phone, item) == (400, "invalid")


def test_only_the_custodian_opens_a_cooler(pm_phone, sealed_cooler):
    item = sealed_cooler.build_opening(pm_phone.user)

    assert push_refused_item(pm_phone, item) == (403, "not_custodian")


def test_only_the_custodian_offers_a_cooler(courier_phone, lab_phone, sealed_cooler):
    item = sealed_cooler.build_offer(courier_phone.user, lab_phone.user)

    assert push_refused_item(courier_phone, item) == (403, "not_custodian")


def test_a_recipient_cannot_push_the_holders_offer(tech_phone, courier_phone, sealed_cooler):
    item = sealed_cooler.build_offer(tech_phone.user, courier_phone.user)

    assert push_refused_item(courier_phone, item) == (403, "forbidden")


def test_a_holder_cannot_push_the_recipients_acceptance(tech_phone, courier_phone, sealed_cooler):
    tech_phone.push_items(sealed_cooler.build_offer(tech_phone.user, courier_phone.user))
    acceptance = sealed_cooler.build_acceptance(courier_phone.user)

    assert push_refused_item(tech_phone, acceptance) == (400, "offer_to_self")


def test_an_offer_to_oneself_is_refused(tech_phone, sealed_cooler):
    item = sealed_cooler.build_offer(tech_phone.user, tech_phone.user)

    assert push_refused_item(tech_phone, item) == (400, "offer_to_self")


@pytest.mark.parametrize(
    ("details", "expected"),
    [
        ({"sealCode": "VT-0000-0000"}, (409, "seal_mismatch")),
        ({"relinquishedAt": "2027-01-01T00:00:00.000Z"}, (400, "invalid")),
        ({"offerId": str(uuid.UUID(int=1))}, (202, None)),
    ],
)
def test_a_transfer_must_match_an_offer(
    tech_phone, courier_phone, sealed_cooler, details, expected
):
    tech_phone.push_items(sealed_cooler.build_offer(tech_phone.user, courier_phone.user))
    item = sealed_cooler.build_acceptance(courier_phone.user, **details)

    assert push_refused_item(courier_phone, item) == expected
    assert not CustodyEvent.objects.filter(type="relinquished_received").exists()


def test_a_sealed_cooler_takes_no_bottle(tech_phone, sealed_cooler, collected_events):
    item = sealed_cooler.build_packing(tech_phone.user, collected_events)

    assert push_refused_item(tech_phone, item) == (409, "cooler_sealed")


def test_a_cooler_takes_no_bottle_of_another_project(org, tech_phone, collected_events):
    other_event = SamplingEventFactory(project__org=org, assignee_ids=[tech_phone.user.id])
    cooler = CoolerBuilder(other_event.project)
    items = cooler.build_sealed_cooler(tech_phone.user, collected_events)

    assert tech_phone.push_items(*items) == [201, 400, 201]
    assert Cooler.objects.get().sample_ids == []


def test_another_lab_cannot_receive_the_cooler(org, sealed_cooler):
    phone = Phone(UserFactory(org=org, role="lab", lab=LabFactory(org=org)))

    assert push_refused_item(phone, sealed_cooler.build_receipt(phone.user)) == (403, "wrong_lab")


def test_another_organization_cannot_open_the_cooler(sealed_cooler):
    phone = Phone(UserFactory(role="owner"))

    assert push_refused_item(phone, sealed_cooler.build_opening(phone.user)) == (403, "forbidden")


def test_query_count_of_packing_does_not_grow_with_the_scans(tech_phone, project, planned_sample):
    def count_queries(bottle_count):
        collection = build_collection_item(tech_phone.user, planned_sample, count=bottle_count)
        tech_phone.push_items(collection)
        cooler, events = CoolerBuilder(project), list_collected_events(collection)
        scans = [cooler.build_packing(tech_phone.user, [event]) for event in events]
        items = [cooler.build_creation(), *scans, cooler.build_seal(tech_phone.user, events)]
        with CaptureQueriesContext(connection) as queries:
            assert set(tech_phone.push_items(*items)) == {201}
        return len(queries)

    assert count_queries(2) == count_queries(40)
