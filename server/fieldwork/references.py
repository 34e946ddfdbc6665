from uuid import UUID

from changes.registry import ActionData, Reference
from changes.unit_of_work import UnitOfWork
from common.errors import InvalidError
from projects.models import Location, SamplingEvent


def list_location_references(data: ActionData) -> list[Reference]:
    return [(SamplingEvent, data["event_id"]), (Location, data["location_id"])]


def get_event_location(work: UnitOfWork, event: SamplingEvent, location_id: UUID) -> Location:
    """Accepts any location of the event's project, a deleted or unplanned one too."""
    location = work.get_record(Location, location_id)
    if location.project_id != event.project_id:
        raise InvalidError(f"Location {location.id} is not in the project of event {event.id}.")
    return location
