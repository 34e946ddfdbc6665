import logging
from smtplib import SMTPRecipientsRefused
from typing import Any

from django.db import connection

from common.emails import send_templated_email
from common.errors import ApiError

logger = logging.getLogger(__name__)


def send_account_email(
    recipient: str, subject: str, template_name: str, context: dict[str, Any]
) -> None:
    """Sends during the request, so that a failure reaches the user who is waiting for the email."""
    if not connection.in_atomic_block:
        # Otherwise requests that wait for a stalled SMTP server exhaust the connection pool.
        connection.close()
    try:
        send_templated_email(recipient, subject, template_name, context)
    # Django raises ValueError for an address that it cannot encode.
    except (SMTPRecipientsRefused, ValueError) as error:
        raise ApiError(400, "email_refused", "email is not a deliverable address.") from error
    except OSError as error:
        logger.warning("The SMTP server did not accept %s: %r", template_name, error)
        raise ApiError(503, "mail_unavailable", "The SMTP server is unavailable.") from error
