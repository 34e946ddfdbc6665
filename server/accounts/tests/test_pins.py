from collections import Counter

import pytest
from django.contrib.auth.hashers import check_password
from django.utils import timezone

from accounts.models import User
from accounts.tests.support import (
    build_wrong_code,
    get_error,
    get_token_status,
    receive_code,
    run_concurrently,
)
from sync.tests.phone import Phone


def confirm_pin(phone, pin):
    return phone.client.post("/me/pin", {"pin": pin}, format="json")


def change_pin(phone, current_pin):
    return phone.client.put("/me/pin", {"currentPin": current_pin, "newPin": "2468"}, format="json")


def reset_pin(phone, code):
    return phone.client.post("/me/pin/reset", {"code": code, "newPin": "2468"}, format="json")


def lock_pin(phone):
    for _ in range(5):
        confirm_pin(phone, "0000")


@pytest.fixture
def phone(tech_phone):
    confirm_pin(tech_phone, "1234")
    return tech_phone


def test_the_first_pin_is_stored_as_a_password_hash(phone):
    assert check_password("1234", User.objects.get(id=phone.user.id).pin_hash)


def test_a_different_pin_does_not_replace_the_first(phone):
    assert get_error(confirm_pin(phone, "0000")) == (400, "pin_incorrect")
    assert confirm_pin(phone, "1234").status_code == 204


@pytest.mark.parametrize("pin", ["123", "12345", "12a4", "", None])
def test_a_pin_must_have_four_digits(tech_phone, pin):
    assert get_error(confirm_pin(tech_phone, pin)) == (400, "invalid")


def test_five_wrong_pins_lock_the_correct_one(phone):
    lock_pin(phone)
    assert get_error(confirm_pin(phone, "1234")) == (429, "pin_locked")


def test_the_lock_expires(phone):
    lock_pin(phone)
    User.objects.update(pin_locked_until=timezone.now())
    assert confirm_pin(phone, "1234").status_code == 204


@pytest.mark.django_db(transaction=True)
def test_parallel_wrong_pins_lock_at_the_fifth(phone):
    devices = [Phone(phone.user) for _ in range(12)]
    responses = run_concurrently(
        [lambda device=device: confirm_pin(device, "0000") for device in devices]
    )
    assert Counter(response.status_code for response in responses) == {400: 4, 429: 8}


def test_a_change_replaces_the_pin(phone):
    change_pin(phone, "1234")
    assert [confirm_pin(phone, pin).status_code for pin in ("1234", "2468")] == [400, 204]


def test_a_change_requires_the_current_pin(phone):
    assert get_error(change_pin(phone, "0000")) == (400, "pin_incorrect")


def test_a_change_revokes_only_the_other_devices_of_the_user(phone, pm_phone):
    tablet = Phone(phone.user)
    change_pin(phone, "1234")
    assert [get_token_status(device.token) for device in (phone, tablet, pm_phone)] == [
        200,
        401,
        200,
    ]


def test_an_emailed_code_resets_a_locked_pin(phone):
    lock_pin(phone)
    reset_pin(phone, receive_code(phone.user.email))
    assert confirm_pin(phone, "2468").status_code == 204


def test_a_reset_with_a_wrong_code_keeps_the_pin(phone):
    response = reset_pin(phone, build_wrong_code(receive_code(phone.user.email)))
    assert get_error(response) == (400, "code_incorrect")
    assert confirm_pin(phone, "1234").status_code == 204


def test_a_reset_refuses_the_code_of_another_address(phone):
    assert get_error(reset_pin(phone, receive_code("other@example.com"))) == (400, "code_expired")
