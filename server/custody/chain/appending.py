"""Checks a pushed custody event and stores it. Every read of a pushed record is by id."""

from collections.abc import Iterable
from uuid import UUID

from accounts.models import User
from accounts.selectors import is_other_members_name
from changes.registry import ActionData, Reference
from changes.unit_of_work import UnitOfWork
from common.errors import ApiError, ForbiddenError, InvalidError
from custody.chain.hashing import has_valid_hash, is_linked_to, is_valid_first_event
from custody.chain.samples import matches_collected_event
from custody.models import Cooler, CustodyEvent, CustodyEventType, SubjectType
from fieldwork.models import Sample, SampleSet


class BrokenChainError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(409, "broken_chain", message)


def list_event_references(events: Iterable[ActionData]) -> list[Reference]:
    return [(CustodyEvent, event["prev_event_id"]) for event in events]


def check_author(event: CustodyEvent, author: User) -> None:
    """A transfer's `from_user` is checked against its offer instead."""
    user_ids = (event.from_user_id, event.to_user_id)
    match event.type:
        case CustodyEventType.RELINQUISHED_RECEIVED:
            is_author = event.to_user_id == author.id
        case CustodyEventType.COLLECTED | CustodyEventType.LAB_RECEIVED:
            is_author = user_ids == (None, author.id)
        case _:
            is_author = user_ids == (author.id, None)
    if not is_author:
        raise ForbiddenError(f"fromUserId and toUserId of event {event.id} are not the author's.")


def check_user_name(work: UnitOfWork, user_id: UUID | None, name: str | None) -> None:
    """`name` may differ from the user's current name, because they may have changed it since."""
    if name is None:
        return
    if user_id is None:
        raise InvalidError("details names a user whose id is null.")
    user = work.get_record(User, user_id)
    if name != user.display_name and is_other_members_name(user, name):
        raise ForbiddenError(f"details gives user {user_id} the name of another member.")


def check_subject_id_unused(
    work: UnitOfWork, other_model: type[Sample | Cooler], subject_id: UUID
) -> None:
    """A sample and a cooler with one id would share a chain."""
    if work.find_record(other_model, subject_id):
        raise ApiError(409, "conflict", f"{subject_id} is the id of a {other_model.__name__}.")


def check_link(work: UnitOfWork, event: CustodyEvent) -> None:
    if event.prev_event_id is None:
        if not is_valid_first_event(event):
            raise BrokenChainError(f"Event {event.id} cannot start a chain.")
        return
    if event.type == CustodyEventType.COLLECTED or event.prev_event_id == event.id:
        raise BrokenChainError(f"Event {event.id} cannot extend {event.prev_event_id}.")
    # A receipt never waits for another phone.
    is_receipt = event.type == CustodyEventType.LAB_RECEIVED
    if is_receipt and work.find_record(CustodyEvent, event.prev_event_id) is None:
        return
    if not is_linked_to(event, work.get_record(CustodyEvent, event.prev_event_id)):
        raise BrokenChainError(
            f"prevHash of event {event.id} is not the hash of prevEventId on the same subject."
        )


def append_event(
    work: UnitOfWork, author: User, subject: Sample | Cooler, data: ActionData
) -> CustodyEvent:
    """Raises MissingRecordError when `prevEventId` has not arrived, which defers the item."""
    event = work.insert_record(CustodyEvent, project_id=subject.project_id, **data)
    subject_type = SubjectType.SAMPLE if isinstance(subject, Sample) else SubjectType.COOLER
    if (event.subject_type, event.subject_id) != (subject_type, subject.id):
        raise InvalidError(f"The subject of event {event.id} is not {subject_type} {subject.id}.")
    check_author(event, author)
    check_user_name(work, event.from_user_id, event.details["fromUserName"])
    check_user_name(work, event.to_user_id, event.details["toUserName"])
    if not has_valid_hash(event):
        raise BrokenChainError(f"hash of event {event.id} does not match its fields.")
    check_link(work, event)
    return event


def append_collected_event(
    work: UnitOfWork, author: User, sample: Sample, sample_set: SampleSet, data: ActionData
) -> CustodyEvent:
    check_subject_id_unused(work, Cooler, sample.id)
    event = append_event(work, author, sample, data)
    if not matches_collected_event(sample, sample_set, event) or (
        (sample.collected_at, sample.void_reason) != (event.device_time, "")
    ):
        raise InvalidError(f"Sample {sample.id} differs from its collected event.")
    return event
