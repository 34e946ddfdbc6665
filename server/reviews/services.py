from typing import Any
from uuid import UUID, uuid5

from django.utils import timezone

from changes.unit_of_work import UnitOfWork
from reviews.models import ReviewItem, ReviewKind


def derive_review_id(org_id: UUID, kind: ReviewKind, subject_id: UUID, cause_key: str = "") -> UUID:
    return uuid5(org_id, f"{kind}:{subject_id}:{cause_key}")


def flag_for_review(
    work: UnitOfWork,
    kind: ReviewKind,
    subject_id: UUID,
    *,
    details: dict[str, Any],
    project_id: UUID | None = None,
    user_id: UUID | None = None,
    cause_key: str = "",
) -> None:
    """Creates at most one ReviewItem for each `kind`, `subject_id` and `cause_key`.

    A repeat replaces `details`, so that they do not depend on the order in which phones sync.
    """
    review_id = derive_review_id(work.org_id, kind, subject_id, cause_key)
    item = work.find_record(ReviewItem, review_id)
    if item is None:
        work.insert_record(
            ReviewItem,
            id=review_id,
            kind=kind,
            subject_id=subject_id,
            project_id=project_id,
            user_id=user_id,
            details=details,
        )
    elif item.resolved_at and item.resolved_by_id is None:
        # The cause of a withdrawn item has returned.
        work.update_record(item, resolved_at=None, user_id=user_id, details=details)
    elif item.details != details:
        work.update_record(item, user_id=user_id, details=details)


def withdraw_review_item(
    work: UnitOfWork, kind: ReviewKind, subject_id: UUID, cause_key: str = ""
) -> None:
    """Resolves, with no user and no note, an open ReviewItem whose cause has ended."""
    item = work.find_record(ReviewItem, derive_review_id(work.org_id, kind, subject_id, cause_key))
    if item is not None and item.resolved_at is None:
        work.update_record(item, resolved_at=timezone.now())
