"""Checks who may act on a cooler, as of the event that the act extends."""

from uuid import UUID

from accounts.models import User
from changes.unit_of_work import UnitOfWork
from common.errors import ApiError
from custody.chain.appending import BrokenChainError
from custody.chain.state import SEALED_TYPES, get_author_id
from custody.models import Cooler, CustodyEvent, CustodyEventType, SubjectType


def get_changed_cooler(work: UnitOfWork, cooler_id: UUID) -> Cooler:
    """Logs the cooler as changed: the rules derive it again, and the next pull redelivers it."""
    cooler = work.get_record(Cooler, cooler_id)
    work.update_record(cooler)
    return cooler


def get_custodian_event(
    work: UnitOfWork, author: User, cooler: Cooler, event_id: UUID | None
) -> CustodyEvent | None:
    """Returns the event `event_id`, after checking that it leaves `author` as the custodian."""
    event = work.get_record(CustodyEvent, event_id) if event_id else None
    if event and (event.subject_type, event.subject_id) != (SubjectType.COOLER, cooler.id):
        raise BrokenChainError(f"Event {event_id} is not an event of cooler {cooler.id}.")
    if author.id != (get_author_id(event) if event else cooler.created_by_id):
        raise ApiError(403, "not_custodian", f"The author does not hold cooler {cooler.id}.")
    return event


def check_open_custody(
    work: UnitOfWork, author: User, cooler: Cooler, event_id: UUID | None
) -> None:
    event = get_custodian_event(work, author, cooler, event_id)
    if event and event.type != CustodyEventType.REJECTED:
        raise ApiError(409, "cooler_sealed", f"Cooler {cooler.id} is sealed as of {event_id}.")


def get_held_seal(
    work: UnitOfWork, author: User, cooler: Cooler, event_id: UUID | None
) -> CustodyEvent:
    """Returns the `sealed` event under which `author` holds `cooler` as of `event_id`."""
    event = get_custodian_event(work, author, cooler, event_id)
    if event is None or event.type not in SEALED_TYPES:
        raise ApiError(409, "cooler_not_sealed", f"Cooler {cooler.id} has no seal at {event_id}.")
    while event.type != CustodyEventType.SEALED and event.prev_event_id:
        event = work.get_record(CustodyEvent, event.prev_event_id)
    return event


def check_seal_code(seal_code: str | None, expected_code: str) -> None:
    if seal_code != expected_code:
        raise ApiError(409, "seal_mismatch", f"sealCode is not {expected_code}.")
