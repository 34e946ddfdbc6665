import re
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.core import mail
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.services.pins import confirm_pin
from custody.models import Cooler, CustodyEvent
from custody.tests.coolers import CoolerBuilder, get_item_event
from reviews.models import ReviewItem

PIN = "4321"


@pytest.fixture
def parties(tech_phone, lab_phone, sealed_cooler):
    confirm_pin(lab_phone.user.id, PIN)
    tech_phone.push_items(sealed_cooler.build_offer(tech_phone.user, lab_phone.user))
    return {"offerId": sealed_cooler.offer["id"], "recipientId": lab_phone.user.id}


@pytest.fixture
def code(tech_phone, parties):
    assert tech_phone.client.post("/handover/code", parties, format="json").status_code == 204
    return re.search(r"code is (\d{6})", mail.outbox[-1].body)[1]


@pytest.fixture
def recipient_client(tech_phone, parties, code):
    response = tech_phone.client.post("/handover/verify", parties | {"code": code}, format="json")
    return APIClient(headers={"Authorization": f"Bearer {response.json()['token']}"})


def post_event(client, step, item, pin=PIN):
    body = {"event": get_item_event(item), "pin": pin}
    return client.post(f"/handover/{step}", body, format="json")


def count_transfers():
    return CustodyEvent.objects.filter(type="relinquished_received").count()


def test_the_recipient_accepts_and_receives(recipient_client, lab_phone, sealed_cooler):
    post_event(recipient_client, "accept", sealed_cooler.build_acceptance(lab_phone.user))
    post_event(recipient_client, "receive", sealed_cooler.build_receipt(lab_phone.user))

    cooler = Cooler.objects.get()
    assert (cooler.status, cooler.verification_result) == ("received", "valid")
    assert not ReviewItem.objects.exists()


def test_a_wrong_pin_writes_nothing(recipient_client, lab_phone, sealed_cooler):
    item = sealed_cooler.build_acceptance(lab_phone.user)

    response = post_event(recipient_client, "accept", item, pin="0000")

    assert (response.json()["code"], count_transfers()) == ("pin_incorrect", 0)


def test_a_repeat_after_a_lost_reply_adds_no_event(recipient_client, lab_phone, sealed_cooler):
    seal_event = sealed_cooler.latest_event
    for _ in range(2):
        sealed_cooler.latest_event = seal_event
        item = sealed_cooler.build_acceptance(lab_phone.user)
        assert post_event(recipient_client, "accept", item).status_code == 204

    assert (count_transfers(), ReviewItem.objects.count()) == (1, 0)


def test_a_cancelled_offer_cannot_be_accepted(
    recipient_client, tech_phone, lab_phone, sealed_cooler
):
    tech_phone.push_items(sealed_cooler.build_cancellation())

    response = post_event(
        recipient_client, "accept", sealed_cooler.build_acceptance(lab_phone.user)
    )

    assert (response.json()["code"], count_transfers()) == ("offer_cancelled", 0)


def test_the_token_opens_no_other_endpoint(recipient_client, lab_phone):
    assert (
        recipient_client.get("/sync/pull", {"databaseId": lab_phone.database_id}).status_code == 401
    )


def test_the_token_covers_no_other_cooler(
    recipient_client, tech_phone, lab_phone, project, collected_events
):
    other = CoolerBuilder(project)
    items = other.build_sealed_cooler(tech_phone.user, collected_events)
    tech_phone.push_items(*items, other.build_offer(tech_phone.user, lab_phone.user))

    receipt = post_event(recipient_client, "receive", other.build_receipt(lab_phone.user))
    acceptance = post_event(recipient_client, "accept", other.build_acceptance(lab_phone.user))

    assert (receipt.status_code, acceptance.status_code) == (403, 403)


def test_the_token_expires_after_ten_minutes(recipient_client, lab_phone, sealed_cooler):
    item = sealed_cooler.build_acceptance(lab_phone.user)
    later = timezone.now() + timedelta(minutes=10, seconds=1)

    with patch("rest_framework_simplejwt.tokens.aware_utcnow", return_value=later):
        assert post_event(recipient_client, "accept", item).status_code == 401


@pytest.mark.usefixtures("parties")
def test_a_session_token_is_no_handover_token(lab_phone, sealed_cooler):
    item = sealed_cooler.build_acceptance(lab_phone.user)

    assert post_event(lab_phone.client, "accept", item).status_code == 401


def test_the_code_does_not_sign_the_recipient_in(lab_phone, code):
    body = {"email": lab_phone.user.email, "code": code, "deviceName": "Holder's phone"}

    response = APIClient().post(
        "/auth/verify", body | {"installationId": lab_phone.database_id}, format="json"
    )

    assert response.json()["code"] == "code_expired"


def test_only_the_addressee_gets_a_code(tech_phone, courier_phone, parties):
    body = parties | {"recipientId": courier_phone.user.id}

    response = tech_phone.client.post("/handover/code", body, format="json")

    assert response.json()["code"] == "not_recipient"


def test_only_the_holder_asks_for_a_code(courier_phone, parties):
    assert courier_phone.client.post("/handover/code", parties, format="json").status_code == 404
