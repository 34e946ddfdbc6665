from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from accounts.models import RequestCounter
from common.errors import ApiError

REQUEST_WINDOW = timedelta(hours=1)


@transaction.atomic
def count_request(key: str, limit: int, error_code: str) -> None:
    """Raises a 429 with `error_code` once `key` has had `limit` requests in its window."""
    now = timezone.now()
    counter, _ = RequestCounter.objects.select_for_update().get_or_create(key=key)
    if now - counter.window_started_at >= REQUEST_WINDOW:
        counter.window_started_at, counter.request_count = now, 0
    if counter.request_count >= limit:
        raise ApiError(429, error_code, f"The limit is {limit} requests per hour.")
    counter.request_count += 1
    counter.save()


def decrement_request_count(key: str) -> None:
    counters = RequestCounter.objects.filter(key=key, request_count__gt=0)
    counters.update(request_count=F("request_count") - 1)
