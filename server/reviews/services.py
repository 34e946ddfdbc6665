from typing import Any
from uuid import UUID, uuid5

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
    """Creates at most one ReviewItem for each `kind`, `subject_id` and `cause_key`."""
    review_id = derive_review_id(work.org_id, kind, subject_id, cause_key)
    if work.find_record(ReviewItem, review_id) is None:
        work.insert_record(
            ReviewItem,
            id=review_id,
            kind=kind,
            subject_id=subject_id,
            project_id=project_id,
            user_id=user_id,
            details=details,
        )
