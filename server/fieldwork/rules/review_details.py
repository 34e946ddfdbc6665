from typing import Any
from uuid import UUID

from changes.unit_of_work import UnitOfWork
from projects.models import Location, SamplingEvent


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
