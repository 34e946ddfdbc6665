import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import EmailCode
from common.emails import send_templated_email
from common.errors import ApiError

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
REQUEST_WINDOW = timedelta(hours=1)
MAX_REQUESTS_PER_WINDOW = 10


def hash_code(email: str, code: str) -> str:
    return salted_hmac("accounts.EmailCode", f"{email}:{code}", algorithm="sha256").hexdigest()


@transaction.atomic
def issue_code(email: str) -> str:
    now = timezone.now()
    row, _ = EmailCode.objects.select_for_update().get_or_create(email=email)
    if now - row.window_started_at >= REQUEST_WINDOW:
        row.window_started_at, row.window_request_count = now, 0
    if row.window_request_count >= MAX_REQUESTS_PER_WINDOW:
        raise ApiError(
            429, "too_many_codes", f"email has had {MAX_REQUESTS_PER_WINDOW} codes this hour."
        )
    code = f"{secrets.randbelow(10**6):06d}"
    row.code_hash, row.issued_at, row.attempt_count = hash_code(email, code), now, 0
    row.window_request_count += 1
    row.save()
    return code


def send_code(email: str) -> None:
    code = issue_code(email)
    try:
        send_templated_email(email, "Your Vialtrail code", "accounts/code", {"code": code})
    except OSError as error:
        raise ApiError(
            503, "mail_unavailable", "The SMTP server did not accept the email."
        ) from error


def consume_code(email: str, code: str) -> None:
    """Call it outside a transaction: a rollback would undo the attempt count."""
    with transaction.atomic():
        row = (
            EmailCode.objects.select_for_update().filter(email=email).exclude(code_hash="").first()
        )
        if row is None or timezone.now() - row.issued_at >= CODE_LIFETIME:
            raise ApiError(400, "code_expired", "email has no current code.")
        if row.attempt_count >= MAX_CODE_ATTEMPTS:
            raise ApiError(400, "code_locked", f"The code has had {MAX_CODE_ATTEMPTS} attempts.")
        is_correct = constant_time_compare(row.code_hash, hash_code(email, code))
        row.attempt_count += 1
        if is_correct:
            row.code_hash = ""
        row.save()
    if not is_correct:
        raise ApiError(400, "code_incorrect", "code does not match.")
