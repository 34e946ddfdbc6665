"""Derives what an event's field records imply for its status, in any sync order."""

from functools import reduce
from operator import or_

from django.db.models import Exists, OuterRef, Q

from changes.registry import ChangedIds, register_rule
from changes.unit_of_work import UnitOfWork
from fieldwork.models import LocationVisit, Photo, Reading, Sample
from projects.models import EventStatus, SamplingEvent

FIELD_RECORD_MODELS = (Sample, Reading, Photo, LocationVisit)


@register_rule
def update_event_statuses(work: UnitOfWork, changed_ids: ChangedIds) -> None:
    """With field records, a published event is in progress and a deleted one is cancelled."""
    if not any(changed_ids[model] for model in (SamplingEvent, *FIELD_RECORD_MODELS)):
        return
    has_field_records = reduce(
        or_,
        (Q(Exists(model.objects.filter(event=OuterRef("id")))) for model in FIELD_RECORD_MODELS),
    )
    events = SamplingEvent.objects.select_for_update(no_key=True).filter(
        Q(status=EventStatus.PUBLISHED) | Q(is_deleted=True), has_field_records, org_id=work.org_id
    )
    for event in events.order_by("id"):
        status = EventStatus.CANCELLED if event.is_deleted else EventStatus.IN_PROGRESS
        work.update_record(event, status=status, is_deleted=False)
