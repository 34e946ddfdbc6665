import json
from copy import copy

import pytest

from custody.tests.coolers import CoolerBuilder
from fieldwork.models import Reading
from projects.tests.factories import SamplingEventFactory
from sync.tests.phone import Phone, build_item
from tests.action_cases import ACTION_CASES, build_action_data

pytestmark = pytest.mark.django_db

DIRECTORY = {"organizations", "users", "labs"}
COOLERS = {"coolers", "transferOffers", "custodyEvents"}
CONTENTS = {"projects", "locations", "samplingEvents", "sampleSets", "samples"}
FIELD_WORK = DIRECTORY | COOLERS | CONTENTS | {"analyses", "plannedSamples", "readings", "photos"}
TABLES_BY_CALLER = {
    "owner": FIELD_WORK | {"reviewItems"},
    "pm": FIELD_WORK | {"reviewItems"},
    "tech": FIELD_WORK,
    "unassigned_tech": DIRECTORY | {"analyses"},
    "courier": DIRECTORY | COOLERS,
    "lab": DIRECTORY | COOLERS | CONTENTS,
    "other_lab": DIRECTORY,
}


@pytest.fixture
def colleague_phone(tenant):
    """A technician who is assigned to another event of the same project."""
    phone = tenant.phones["unassigned_tech"]
    SamplingEventFactory(project=tenant.project, assignee_ids=[phone.user.id])
    return phone


def pull_tables(user):
    """Uses a new Phone, because the tenant's phones are shared between tests."""
    return Phone(user).pull_changes()


@pytest.mark.parametrize("caller", TABLES_BY_CALLER)
def test_a_role_receives_only_its_tables(tenant, caller):
    assert set(pull_tables(tenant.users[caller])) == TABLES_BY_CALLER[caller]


@pytest.mark.parametrize("role", ["courier", "lab"])
def test_a_recipient_receives_no_cooler_that_is_not_theirs(tenant, role):
    sealed_coolers = [tenant.sealed_cooler, tenant.courier_cooler, tenant.lab_cooler]
    expected_coolers = sealed_coolers if role == "lab" else [tenant.courier_cooler]
    cooler_ids = set(pull_tables(tenant.users[role])["coolers"])
    assert cooler_ids == {cooler.id for cooler in expected_coolers}


def test_no_role_receives_an_id_of_another_organization(tenant, other_tenant):
    other_ids = [key for rows in pull_tables(other_tenant.users["owner"]).values() for key in rows]
    text = json.dumps([pull_tables(user) for user in tenant.users.values()])
    assert str(other_tenant.project.id) in other_ids
    assert [record_id for record_id in other_ids if record_id in text] == []


@pytest.mark.parametrize("caller", ["unassigned_tech", "courier", "other_lab"])
def test_citing_records_makes_none_of_them_visible(tenant, caller):
    user = tenant.users[caller]
    expected_tables = pull_tables(user)

    items = [build_item(action, build_action_data(action, tenant, user)) for action in ACTION_CASES]
    tenant.phones[caller].push_items(*items)

    assert pull_tables(user) == expected_tables


def test_sealing_a_guessed_code_does_not_disclose_its_bottle(tenant, colleague_phone):
    cooler, user = CoolerBuilder(tenant.project), colleague_phone.user
    items = [cooler.build_creation(), cooler.build_seal(user, [tenant.collected_event])]
    assert colleague_phone.push_items(*items) == [201, 201]

    assert "samples" not in pull_tables(user)


def test_a_recipient_gets_a_bottle_that_the_holder_sealed_by_its_code(tenant):
    cooler, holder = copy(tenant.open_cooler), tenant.users["tech"]
    recipient = tenant.users["unassigned_tech"]
    seal = cooler.build_seal(holder, [tenant.collected_event])
    tenant.phones["tech"].push_items(seal, cooler.build_offer(holder, recipient))

    assert tenant.collected_event["subjectId"] in pull_tables(recipient)["samples"]


def test_a_technician_cannot_void_a_reading_of_another_event(tenant, colleague_phone):
    colleague_phone.push_action("voidReadings", build_action_data("voidReadings", tenant))
    assert Reading.objects.get(id=tenant.reading.id).void_reason == ""


def test_work_that_arrives_before_its_assignment_is_applied_with_it(tenant):
    phone, data = tenant.phones["unassigned_tech"], build_action_data("addReadings", tenant)
    assert phone.push_action("addReadings", data)["status"] == 202

    edits = [{"id": tenant.event.id, "assigneeIds": ids} for ids in ([phone.user.id], [])]
    tenant.phones["pm"].push_items(*(build_item("updateEvent", edit) for edit in edits))

    assert Reading.objects.filter(taken_by=phone.user).count() == 1


def test_a_technician_who_accepted_a_cooler_may_print_its_seal(tenant):
    cooler, phone = copy(tenant.sealed_cooler), tenant.phones["unassigned_tech"]
    tenant.phones["tech"].push_items(cooler.build_offer(tenant.users["tech"], phone.user))
    data = build_action_data("logPrints", tenant)
    data["labels"][0].update(sampleId=None, coolerId=cooler.id, code=cooler.seal_code)

    items = [cooler.build_acceptance(phone.user), build_item("logPrints", data)]
    assert phone.push_items(*items) == [201, 201]


def test_a_new_offer_does_not_reset_the_limit_of_handover_codes(tenant, monkeypatch):
    monkeypatch.setattr("sync.handover.services.MAX_HANDOVER_CODES_PER_HOUR", 1)
    cooler, phone = copy(tenant.sealed_cooler), tenant.phones["tech"]
    statuses = []
    for _ in range(2):
        phone.push_items(cooler.build_offer(phone.user, tenant.users["lab"]))
        body = {"offerId": cooler.offer["id"], "recipientId": tenant.users["lab"].id}
        statuses.append(phone.client.post("/handover/code", body, format="json").status_code)

    assert statuses == [204, 429]
