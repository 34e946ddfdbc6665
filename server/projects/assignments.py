"""Decides where a technician may write.

Offline work must survive a reassignment, so a past assignment counts. A missing one raises
MissingRecordError, which defers the item: after a restore, the assignment can arrive later.
"""

from collections.abc import Iterable
from uuid import UUID, uuid5

from accounts.models import User
from accounts.permissions import MANAGER_ROLES
from changes.unit_of_work import UnitOfWork
from projects.models import Assignment, SamplingEvent


def derive_assignment_id(user_id: UUID, target_id: UUID) -> UUID:
    return uuid5(user_id, str(target_id))


def record_assignments(work: UnitOfWork, user_ids: Iterable[UUID], *target_ids: UUID) -> None:
    pairs = [(user_id, target_id) for user_id in user_ids for target_id in target_ids]
    pair_by_id = {derive_assignment_id(*pair): pair for pair in pairs}
    work.prefetch_records(Assignment, pair_by_id)
    for assignment_id, (user_id, target_id) in sorted(pair_by_id.items()):
        if work.find_record(Assignment, assignment_id) is None:
            work.insert_record(Assignment, id=assignment_id, user_id=user_id, target_id=target_id)


def check_assignment(work: UnitOfWork, author: User, target_id: UUID) -> None:
    """`target_id` is the id of an event or of a project."""
    if author.role not in MANAGER_ROLES:
        work.get_record(Assignment, derive_assignment_id(author.id, target_id))


def get_assigned_event(work: UnitOfWork, author: User, event_id: UUID) -> SamplingEvent:
    event = work.get_record(SamplingEvent, event_id)
    if author.id not in event.assignee_ids:
        check_assignment(work, author, event.id)
    return event
