import secrets
from collections.abc import Callable
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import EmailCode
from accounts.services.mail import send_account_email
from accounts.services.request_limits import count_request, decrement_request_count
from common.errors import ApiError

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
MAX_CODES_PER_HOUR = 10


def hash_code(key: str, code: str) -> str:
    return salted_hmac("accounts.EmailCode", f"{key}:{code}", algorithm="sha256").hexdigest()


def deliver_code(key: str, send_email: Callable[[str], None]) -> None:
    """Issues a code that only `consume_code(key, ...)` accepts.

    If `send_email` raises ApiError, the code is neither stored nor counted against the limit.
    """
    counter_key = f"code:{key}"
    count_request(counter_key, MAX_CODES_PER_HOUR, "too_many_codes")
    code = f"{secrets.randbelow(10**6):06d}"
    try:
        send_email(code)
    except ApiError:
        decrement_request_count(counter_key)
        raise
    values = {"code_hash": hash_code(key, code), "issued_at": timezone.now(), "attempt_count": 0}
    EmailCode.objects.update_or_create(email=key, defaults=values)


def send_code(email: str) -> None:
    """Sends a code for sign-in or a PIN reset. Its key is `email`."""

    def send_email(code: str) -> None:
        send_account_email(email, "Your Vialtrail code", "accounts/code", {"code": code})

    deliver_code(email, send_email)


def consume_code(key: str, code: str) -> None:
    """Call it outside a transaction: a rollback would undo the attempt count."""
    with transaction.atomic():
        row = EmailCode.objects.select_for_update().filter(email=key).first()
        if row is None or timezone.now() - row.issued_at >= CODE_LIFETIME:
            raise ApiError(400, "code_expired", "There is no current code.")
        if row.attempt_count >= MAX_CODE_ATTEMPTS:
            raise ApiError(400, "code_locked", f"The code has had {MAX_CODE_ATTEMPTS} attempts.")
        if constant_time_compare(row.code_hash, hash_code(key, code)):
            row.delete()
            return
        row.attempt_count += 1
        row.save()
    raise ApiError(400, "code_incorrect", "code does not match.")
