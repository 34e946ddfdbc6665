from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework_simplejwt import tokens

from accounts.tests.support import get_token_status, receive_code, verify_code
from sync.tests.phone import Phone


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (91, 401)])
def test_a_token_lasts_ninety_days(tech_phone, monkeypatch, age_days, expected_status):
    monkeypatch.setattr(tokens, "aware_utcnow", lambda: timezone.now() + timedelta(days=age_days))
    assert get_token_status(tech_phone.token) == expected_status


def test_a_refresh_leaves_the_previous_token_valid(tech_phone):
    new_token = tech_phone.client.post("/auth/refresh").json()["token"]
    assert new_token != tech_phone.token
    assert [get_token_status(token) for token in (tech_phone.token, new_token)] == [200, 200]


def test_sign_out_revokes_every_token_of_the_device(tech_phone):
    new_token = tech_phone.client.post("/auth/refresh").json()["token"]
    tech_phone.client.post("/auth/sign-out")
    assert [get_token_status(token) for token in (tech_phone.token, new_token)] == [401, 401]


def test_sign_out_leaves_other_devices_signed_in(tech_phone):
    tablet = Phone(tech_phone.user)
    tech_phone.client.post("/auth/sign-out")
    assert get_token_status(tablet.token) == 200


def test_a_new_sign_in_reuses_the_device_without_restoring_its_revoked_token(tech_phone):
    email, device = tech_phone.user.email, tech_phone.device
    tech_phone.client.post("/auth/sign-out")
    session = verify_code(email, receive_code(email), device.installation_id).json()
    assert session["deviceId"] == str(device.id)
    assert [get_token_status(token) for token in (tech_phone.token, session["token"])] == [401, 200]
