from typing import Any
from uuid import UUID

from changes.unit_of_work import UnitOfWork
from projects.models import Location, SamplingEvent
from reviews.models import ReviewItem, ReviewKind
from reviews.services import derive_review_id, flag_for_review


def describe_sets(name_by_set_id: dict[UUID, str]) -> list[dict[str, str]]:
    entries = sorted((name, str(set_id)) for set_id, name in name_by_set_id.items())
    return [{"id": set_id, "name": name} for name, set_id in entries]


def describe_origin(work: UnitOfWork, event_id: UUID, location_id: UUID | None) -> dict[str, Any]:
    return {
        "eventId": str(event_id),
        "eventName": work.get_record(SamplingEvent, event_id).name,
        "locationId": location_id and str(location_id),
        "locationName": location_id and work.get_record(Location, location_id).name,
    }


def upsert_review_item(
    work: UnitOfWork,
    kind: ReviewKind,
    subject_id: UUID,
    *,
    details: dict[str, Any],
    cause_key: str = "",
    **references: UUID,
) -> None:
    """Also refreshes `details`, so that they do not depend on how the records were batched."""
    flag_for_review(work, kind, subject_id, details=details, cause_key=cause_key, **references)
    item = work.get_record(ReviewItem, derive_review_id(work.org_id, kind, subject_id, cause_key))
    if item.details != details:
        work.update_record(item, details=details)
