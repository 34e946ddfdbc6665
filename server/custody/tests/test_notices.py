import csv
import io
from smtplib import SMTPException
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from accounts.tests.factories import LabFactory
from custody.tasks import send_pending_notices
from custody.tests.coolers import CoolerBuilder
from fieldwork.models import Sample
from projects.tests.factories import PlannedSampleFactory
from sync.tests.collection import build_collection_item, list_collected_events
from sync.tests.phone import build_item

SEND_METHOD = "django.core.mail.EmailMessage.send"


@pytest.fixture
def push_seal(tech_phone, project, django_capture_on_commit_callbacks):
    def push_sealed_cooler(collected_events):
        builder = CoolerBuilder(project)
        items = builder.build_sealed_cooler(tech_phone.user, collected_events)
        with django_capture_on_commit_callbacks(execute=True):
            assert tech_phone.push_items(*items) == [201] * 3
        return builder

    return push_sealed_cooler


def read_csv_rows(message):
    return list(csv.DictReader(io.StringIO(message.attachments[0].content.lstrip("\ufeff"))))


def read_all_text(message):
    parts = [*message.alternatives, *message.attachments]
    return " ".join([message.subject, message.body, *(part.content for part in parts)])


def build_event_update(event, **values):
    return build_item("updateEvent", {"id": event.id, **values})


def test_notice_states_contents_instructions_turnaround_and_deadline(
    push_seal, collected_events, event, lab, mailoutbox
):
    event.lab_instructions, event.turnaround_days = "Report to the MDL.", 2
    event.save()
    # The 336 hours span the start of daylight saving time.
    Sample.objects.update(collected_at="2027-03-08T14:45:00Z")
    push_seal(collected_events)
    [message] = mailoutbox
    assert message.to == [lab.contact_email]
    codes = [collected["details"]["code"] for collected in collected_events]
    for text in [*codes, "Report to the MDL.", "2 days", "Mar 22, 2027, 10:45 EDT"]:
        assert text in message.body
        assert text in message.alternatives[0].content
    assert [row["bottle_code"] for row in read_csv_rows(message)] == codes


def test_mail_outage_delays_the_notice_without_failing_the_push(
    push_seal, collected_events, mailoutbox
):
    with patch(SEND_METHOD, side_effect=SMTPException) as send_message:
        push_seal(collected_events)
    assert send_message.call_count == 1
    send_pending_notices()
    assert len(mailoutbox) == 1


def test_broker_outage_delays_the_notice_without_failing_the_push(
    push_seal, collected_events, mailoutbox
):
    with patch.object(send_pending_notices, "delay", side_effect=OperationalError):
        push_seal(collected_events)
    assert mailoutbox == []
    send_pending_notices()
    assert len(mailoutbox) == 1


def test_periodic_task_sends_a_notice_once(sealed_cooler, mailoutbox):
    send_pending_notices()
    send_pending_notices()
    assert len(mailoutbox) == 1


def test_changed_instructions_send_an_update(sealed_cooler, pm_phone, event, mailoutbox):
    assert pm_phone.push_items(build_event_update(event, labInstructions="Add MTBE.")) == [201]
    send_pending_notices()
    assert mailoutbox[1].subject.startswith("Update, instructions changed")
    assert "Add MTBE." in mailoutbox[1].body


def test_unrelated_event_edit_sends_no_update(sealed_cooler, pm_phone, event, mailoutbox):
    assert pm_phone.push_items(build_event_update(event, instructions="Gate code 12.")) == [201]
    send_pending_notices()
    assert len(mailoutbox) == 1


def reseal_cooler(builder, phone, collected_events, **details):
    opening = builder.build_opening(phone.user)
    seal = builder.build_seal(phone.user, collected_events, **details)
    assert phone.push_items(opening, seal) == [201, 201]


def test_new_seal_sends_an_update(sealed_cooler, tech_phone, collected_events, mailoutbox):
    reseal_cooler(sealed_cooler, tech_phone, collected_events)
    send_pending_notices()
    assert mailoutbox[1].subject.startswith(f"Update, new seal: {sealed_cooler.seal_code}")


def test_update_waits_for_the_unsent_notice_before_it(sealed_cooler, tech_phone, collected_events):
    reseal_cooler(sealed_cooler, tech_phone, collected_events)
    with patch(SEND_METHOD, side_effect=SMTPException) as send_message:
        send_pending_notices()
    assert send_message.call_count == 1


def test_seal_for_another_lab_is_its_first_notice(
    sealed_cooler, tech_phone, collected_events, org, mailoutbox
):
    other_lab = LabFactory(org=org, contact_email="other@example.com")
    reseal_cooler(sealed_cooler, tech_phone, collected_events, labId=str(other_lab.id))
    send_pending_notices()
    assert mailoutbox[1].to == ["other@example.com"]
    assert mailoutbox[1].subject.startswith("Incoming cooler")


def test_bottles_that_sync_after_the_seal_send_an_update(
    tech_phone, pm_phone, project, planned_sample, mailoutbox
):
    collection = build_collection_item(pm_phone.user, planned_sample)
    builder = CoolerBuilder(project)
    seal = builder.build_seal(tech_phone.user, list_collected_events(collection))
    assert tech_phone.push_items(builder.build_creation(), seal) == [201, 201]
    send_pending_notices()
    assert pm_phone.push_items(collection) == [201]
    send_pending_notices()
    statuses = [{row["status"] for row in read_csv_rows(message)} for message in mailoutbox]
    assert statuses == [{"details_pending"}, {"sealed"}]


def test_notice_hides_the_source_of_a_blind_duplicate(
    push_seal, tech_phone, event, location, mailoutbox
):
    line = PlannedSampleFactory(
        event=event,
        location=location,
        qc_type="field_duplicate",
        depth_top=17.25,
        depth_bottom=19.75,
    )
    collection = build_collection_item(tech_phone.user, line, {"name": "DUP-20270108-0050"})
    assert tech_phone.push_items(collection) == [201]
    Sample.objects.update(collected_at="2027-01-08T14:45:00Z")
    collected_events = list_collected_events(collection)
    push_seal(collected_events)
    text = read_all_text(mailoutbox[0])
    assert "DUP-20270108-0050" in text
    assert [secret for secret in ("MW-3", ":45", "17.25", "19.75") if secret in text] == []


def test_text_that_resembles_a_formula_or_markup_stays_text(
    push_seal, collected_events, project, mailoutbox
):
    project.name, project.client = "=1+1", "<b>Río µ"
    project.save()
    push_seal(collected_events)
    row = read_csv_rows(mailoutbox[0])[0]
    assert (row["project"], row["client"]) == ("'=1+1", "<b>Río µ")
    assert "&lt;b&gt;Río µ" in mailoutbox[0].alternatives[0].content
