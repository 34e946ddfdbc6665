import logging

from django.db import models, transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from common.emails import send_templated_email
from custody.models import LabNotice
from custody.notices.content import load_notice_content
from custody.notices.lims_csv import build_lims_csv

logger = logging.getLogger(__name__)


class NoticeReason(models.TextChoices):
    """The label starts the subject of the email."""

    SEALED = "sealed", "Incoming cooler"
    RESEALED = "resealed", "Update, new seal"
    INSTRUCTIONS = "instructions", "Update, instructions changed"
    CONTENTS = "contents", "Update, bottle details changed"


def send_notice_email(notice: LabNotice) -> None:
    seal = notice.seal
    content = load_notice_content(seal)
    deadlines = [
        (bottle.deadline, bottle.analyses) for bottle in content.bottles if bottle.deadline
    ]
    earliest_deadline, earliest_analyses = min(deadlines, default=(None, ()))
    heading = NoticeReason(notice.reason).label
    context = {
        "heading": heading,
        "is_update": notice.reason != NoticeReason.SEALED,
        "seal": seal,
        "content": content,
        "deadline_text": earliest_deadline and f"{earliest_deadline:%b %-d, %Y, %H:%M %Z}",
        "deadline_analyses": ", ".join(earliest_analyses),
    }
    send_templated_email(
        seal.lab.contact_email,
        f"{heading}: {seal.code}, {seal.project.name}",
        "custody/lab_notice",
        context,
        attachments=[(f"{seal.code}.csv", build_lims_csv(seal, content), "text/csv")],
    )


@transaction.atomic
def deliver_notice(notice_id: int) -> None:
    """Skips a notice that another worker holds, or that follows an unsent one of its cooler."""
    pending_notices = LabNotice.objects.filter(sent_at=None)
    earlier_notices = pending_notices.filter(
        seal__cooler=OuterRef("seal__cooler"), seal__lab=OuterRef("seal__lab"), id__lt=notice_id
    )
    notice = (
        pending_notices.filter(~Exists(earlier_notices), id=notice_id)
        .select_related("seal__project", "seal__lab", "seal__org")
        .select_for_update(skip_locked=True, of=["self"])
        .first()
    )
    if notice is not None:
        send_notice_email(notice)
        notice.sent_at = timezone.now()
        notice.save(update_fields=["sent_at"])


def deliver_pending_notices() -> None:
    pending_notices = LabNotice.objects.filter(sent_at=None).order_by("id")
    for notice_id in pending_notices.values_list("id", flat=True):
        try:
            deliver_notice(notice_id)
        except Exception:
            # One failed notice must not block the others. It stays pending.
            logger.exception("Sending failed for notice_id=%s.", notice_id)
