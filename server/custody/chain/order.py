from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from custody.models import CustodyEvent


def get_time_key(event: CustodyEvent) -> tuple[datetime, UUID]:
    return event.device_time, event.id


def sort_chain(events: Sequence[CustodyEvent]) -> list[CustodyEvent]:
    """Orders `events` by their links. Clocks only interleave branches.

    An event whose predecessor is absent follows the events that descend from a first event.
    """
    known_ids = {None, *(event.id for event in events)}
    successors = defaultdict(list)
    for event in events:
        successors[event.prev_event_id].append(event)
    orphans = [event for event in events if event.prev_event_id not in known_ids]
    sorted_events = []
    for queue in (successors[None], orphans):
        while queue:
            queue.sort(key=get_time_key)
            sorted_events.append(queue.pop(0))
            queue += successors[sorted_events[-1].id]
    # Only altered links form a cycle. Its events are kept, so that verification names them.
    return list(dict.fromkeys([*sorted_events, *events]))


def find_latest_event(events: Sequence[CustodyEvent]) -> CustodyEvent | None:
    """Returns the chain head with the greatest `device_time`, then id."""
    extended_ids = {event.prev_event_id for event in events}
    heads = (event for event in events if event.id not in extended_ids)
    return max(heads, key=get_time_key, default=None)


def list_ancestry(events: Sequence[CustodyEvent], event: CustodyEvent | None) -> list[CustodyEvent]:
    """Returns `event`, then its predecessors among `events`, nearest first."""
    unvisited: dict[UUID | None, CustodyEvent] = {other.id: other for other in events}
    ancestry = []
    while event:
        ancestry.append(event)
        event = unvisited.pop(event.prev_event_id, None)
    return ancestry
