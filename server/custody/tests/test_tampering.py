from io import StringIO
from unittest.mock import patch

import pytest
from django.core.management import CommandError, call_command
from django.db import connection

from accounts.models import User
from changes.unit_of_work import open_unit_of_work
from custody.models import Cooler
from custody.tests.coolers import CoolerBuilder
from custody.tests.fixture_files import read_fixture
from projects.models import ProjectRecord
from sync.pull.tables import TABLES

FIXTURE = read_fixture("custody-tamper-cases.json")
TABLE_BY_NAME = {table.name: table for table in TABLES}


def apply_change(org, operation, table, row):
    model, fields = TABLE_BY_NAME[table].model, TABLE_BY_NAME[table].fields
    values = {fields[name].source: value for name, value in row.items()}
    if operation == "delete":
        model.objects.filter(id=row["id"]).delete()
    elif operation == "update":
        model.objects.filter(id=row["id"]).update(**values)
    else:
        if issubclass(model, ProjectRecord):
            values["project_id"] = FIXTURE["rows"]["projects"][0]["id"]
        if model is User:
            values["email"] = f"{row['role']}@example.com"
        with open_unit_of_work(org.id, None) as work:
            work.insert_record(model, **values)


def store_record(org, omitted_ids=()):
    with connection.cursor() as cursor:
        cursor.execute("ALTER TABLE custody_custodyevent DISABLE TRIGGER refuse_update_or_delete")
    for table, rows in FIXTURE["rows"].items():
        for row in rows:
            if row["id"] not in omitted_ids:
                apply_change(org, "insert", table, row)


def run_audit():
    """Returns the exit status and the output of `verify_custody`."""
    output = StringIO()
    try:
        call_command("verify_custody", stdout=output)
    except CommandError as error:
        return error.returncode, output.getvalue()
    return 0, output.getvalue()


@pytest.mark.parametrize("case", FIXTURE["cases"], ids=lambda case: case["title"])
def test_verification_gives_the_result_of_the_shared_case(org, case):
    store_record(org, case["omittedEventIds"])
    for change in case["changes"]:
        apply_change(org, **change)

    exit_status, output = run_audit()

    cooler, result = Cooler.objects.get(), case["serverResult"]
    assert cooler.verification_result == result
    assert exit_status == (0 if result == "valid" else 1)
    finding = f"{result}: cooler {cooler.id}, event {case['eventId']}"
    assert ("0 invalid, 0 incomplete" if result == "valid" else finding) in output


@pytest.mark.parametrize("event_id", FIXTURE["timelineEventIds"])
@pytest.mark.parametrize("field_name", FIXTURE["hashedFieldChanges"])
def test_a_changed_hashed_field_is_invalid_and_names_the_event(org, event_id, field_name):
    store_record(org)
    event = next(row for row in FIXTURE["rows"]["custodyEvents"] if row["id"] == event_id)
    value = FIXTURE["hashedFieldChanges"][field_name]
    row = {
        "id": event_id,
        field_name: event["details"] | value if field_name == "details" else value,
    }
    apply_change(org, "update", "custodyEvents", row)

    exit_status, output = run_audit()

    assert (exit_status, Cooler.objects.get().verification_result) == (1, "invalid")
    assert any(line.startswith("invalid") and event_id in line for line in output.splitlines())


def test_a_push_whose_rules_have_not_run_is_not_tampering(tech_phone, project, collected_events):
    items = CoolerBuilder(project).build_sealed_cooler(tech_phone.user, collected_events)
    with patch("sync.views.reconcile_organization"):
        assert tech_phone.push_items(*items) == [201] * 3

    assert run_audit() == (0, "Checked 7 events: 0 invalid, 0 incomplete.\n")


def test_an_event_that_has_not_arrived_does_not_fail_the_audit(
    tech_phone, lab_phone, sealed_cooler
):
    sealed_cooler.build_offer(tech_phone.user, lab_phone.user)
    acceptance = sealed_cooler.build_acceptance(lab_phone.user)
    assert lab_phone.push_items(acceptance, sealed_cooler.build_receipt(lab_phone.user)) == [
        202,
        201,
    ]

    exit_status, output = run_audit()

    assert exit_status == 0
    assert f"incomplete: cooler {sealed_cooler.id}" in output
