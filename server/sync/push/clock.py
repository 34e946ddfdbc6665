from contextlib import suppress
from datetime import datetime, timedelta

from django.db import IntegrityError
from django.utils import timezone

from accounts.models import Device
from accounts.permissions import get_org_id
from changes.unit_of_work import open_unit_of_work
from reviews.models import ReviewItem, ReviewKind
from reviews.services import derive_review_id, flag_for_review

MAX_CLOCK_OFFSET = timedelta(minutes=5)


def flag_clock_offset(device: Device, device_time: datetime) -> None:
    """Flags a wrong phone clock, at most once a day for each device."""
    now = timezone.now()
    offset = device_time - now
    if abs(offset) <= MAX_CLOCK_OFFSET:
        return
    day = now.date().isoformat()
    # IntegrityError means that a concurrent push has created the same ReviewItem.
    with suppress(IntegrityError), open_unit_of_work(get_org_id(device.user), None) as work:
        review_id = derive_review_id(work.org_id, ReviewKind.CLOCK_OFFSET, device.id, day)
        # Latency varies the offset, so a repeat would rewrite the item at every push.
        if work.find_record(ReviewItem, review_id):
            return
        flag_for_review(
            work,
            ReviewKind.CLOCK_OFFSET,
            device.id,
            user_id=device.user_id,
            details={"deviceName": device.name, "offsetSeconds": round(offset.total_seconds())},
            cause_key=day,
        )
