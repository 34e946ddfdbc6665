from datetime import timedelta
from uuid import UUID

from django.contrib.auth.hashers import check_password, make_password
from django.db import transaction
from django.utils import timezone

from accounts.models import Device, User
from accounts.services.email_codes import consume_code
from accounts.services.sessions import revoke_tokens
from common.errors import ApiError

MAX_PIN_FAILURES = 5
PIN_LOCK_DURATION = timedelta(minutes=5)


def check_pin_lock(user: User) -> None:
    if user.pin_locked_until and user.pin_locked_until > timezone.now():
        raise ApiError(429, "pin_locked", f"PIN use is locked until {user.pin_locked_until}.")


def verify_pin(user_id: UUID, pin: str) -> None:
    """Call it outside a transaction: a rollback would undo the failure count."""
    with transaction.atomic():
        user = User.objects.select_for_update(no_key=True).get(id=user_id)
        check_pin_lock(user)
        is_correct = check_password(pin, user.pin_hash)
        user.pin_failure_count = 0 if is_correct else user.pin_failure_count + 1
        if user.pin_failure_count == MAX_PIN_FAILURES:
            user.pin_failure_count, user.pin_locked_until = 0, timezone.now() + PIN_LOCK_DURATION
        user.save(update_fields=["pin_failure_count", "pin_locked_until"])
    check_pin_lock(user)
    if not is_correct:
        raise ApiError(400, "pin_incorrect", "pin does not match.")


def confirm_pin(user_id: UUID, pin: str) -> None:
    """Sets the first PIN of a user who has none, and otherwise verifies `pin`."""
    users = User.objects.filter(id=user_id, pin_hash="")
    # `exists` avoids computing a hash that an existing PIN makes unnecessary.
    if not (users.exists() and users.update(pin_hash=make_password(pin))):
        verify_pin(user_id, pin)


@transaction.atomic
def replace_pin(device: Device, new_pin: str) -> None:
    User.objects.filter(id=device.user_id).update(
        pin_hash=make_password(new_pin), pin_failure_count=0, pin_locked_until=None
    )
    # The user's other devices hold a verifier of the old PIN until they sign in again.
    revoke_tokens(Device.objects.filter(user_id=device.user_id).exclude(id=device.id))


def change_pin(device: Device, current_pin: str, new_pin: str) -> None:
    verify_pin(device.user_id, current_pin)
    replace_pin(device, new_pin)


def reset_pin(device: Device, code: str, new_pin: str) -> None:
    consume_code(device.user.email, code)
    replace_pin(device, new_pin)
