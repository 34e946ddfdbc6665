from datetime import timedelta
from uuid import UUID

from django.contrib.auth.hashers import check_password, make_password
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from common.errors import ApiError

MAX_PIN_FAILURES = 5
PIN_LOCK_DURATION = timedelta(minutes=5)


def verify_pin(user_id: UUID, pin: str) -> None:
    """Call it outside a transaction: a rollback would undo the failure count."""
    with transaction.atomic():
        user = User.objects.select_for_update(no_key=True).get(id=user_id)
        if user.pin_locked_until and user.pin_locked_until > timezone.now():
            raise ApiError(429, "pin_locked", f"PIN use is locked until {user.pin_locked_until}.")
        is_correct = check_password(pin, user.pin_hash)
        user.pin_failure_count = 0 if is_correct else user.pin_failure_count + 1
        if user.pin_failure_count == MAX_PIN_FAILURES:
            user.pin_failure_count, user.pin_locked_until = 0, timezone.now() + PIN_LOCK_DURATION
        user.save(update_fields=["pin_failure_count", "pin_locked_until"])
    if not is_correct:
        raise ApiError(400, "pin_incorrect", "pin does not match.")


def confirm_pin(user_id: UUID, pin: str) -> None:
    """Sets the first PIN of a user who has none, and otherwise verifies `pin`."""
    if not User.objects.filter(id=user_id, pin_hash="").update(pin_hash=make_password(pin)):
        verify_pin(user_id, pin)
