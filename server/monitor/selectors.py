from datetime import date
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Count, Max, Q
from django.utils import timezone

from accounts.models import User
from fieldwork.models import Sample
from monitor.feed import list_entries
from projects.models import OPEN_EVENT_STATUSES, EventStatus, PlannedSample, Project, SamplingEvent

MAX_RUNNING_EVENT_COUNT = 5


def rank_event(event: SamplingEvent, today: date) -> tuple[bool, int, bool]:
    """Orders by distance from `today`, so an event that nobody finished hides no later one."""
    days_until_start = (event.date - today).days
    days_since_end = (today - (event.end_date or event.date)).days
    is_started = event.status == EventStatus.IN_PROGRESS
    day_distance = max(0, days_since_end, 0 if is_started else days_until_start)
    return event.status == EventStatus.CANCELLED, day_distance, not is_started


def list_monitored_events(project: Project, event_id: UUID | None) -> list[SamplingEvent]:
    """Without `event_id`, returns the running events, the next one and the last closed ones."""
    events = SamplingEvent.objects.filter(project=project, is_deleted=False).order_by("-date", "id")
    if event_id is not None:
        return list(events.filter(id=event_id))
    today = timezone.localdate(timezone=ZoneInfo(project.time_zone))
    is_upcoming = Q(status=EventStatus.PUBLISHED, date__gt=today)
    running_events = events.filter(~is_upcoming, status__in=OPEN_EVENT_STATUSES)
    current_events = running_events[:MAX_RUNNING_EVENT_COUNT].union(
        events.filter(is_upcoming).reverse()[:1],
        events.filter(status=EventStatus.COMPLETED)[:1],
        events.filter(status=EventStatus.CANCELLED)[:1],
        all=True,
    )
    return sorted(current_events, key=lambda event: rank_event(event, today))


def get_progress(event: SamplingEvent) -> dict[str, Any]:
    """Counts the bottles that are not voided, at most the planned number for each line."""
    lines = PlannedSample.objects.filter(event=event, is_deleted=False).values_list("id", "count")
    samples = Sample.objects.filter(event=event, void_reason="")
    counts = dict(samples.values_list("planned_sample_id").annotate(Count("id")))
    return {
        "event_id": event.id,
        "planned_count": sum(count for _, count in lines),
        "collected_count": sum(min(count, counts.get(line_id, 0)) for line_id, count in lines),
    }


def get_monitor(
    project: Project, search: str, limit: int, event_id: UUID | None = None
) -> dict[str, Any]:
    events = list_monitored_events(project, event_id)
    entries = list_entries(project, [event.id for event in events], search, limit + 1)
    technicians = (
        User.objects.filter(org_id=project.org_id, id__in=events[0].assignee_ids if events else [])
        .annotate(last_sync_at=Max("devices__last_sync_at"))
        .order_by("display_name")
    )
    return {
        "progress": get_progress(events[0]) if events else None,
        "technicians": technicians,
        "entries": entries[:limit],
        "has_more": len(entries) > limit,
    }
