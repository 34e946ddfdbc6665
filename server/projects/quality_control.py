"""The rules for blanks and blind duplicates that several apps apply."""

from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from common.errors import InvalidError
from projects.models import QcType

BLANK_QC_TYPES = (QcType.TRIP_BLANK, QcType.FIELD_BLANK, QcType.EQUIPMENT_BLANK)


def check_blank_location(qc_type: str, location_id: UUID | None) -> None:
    if (qc_type in BLANK_QC_TYPES) != (location_id is None):
        raise InvalidError("locationId must be null exactly when qcType is a blank.")


def get_blind_time(collected_at: datetime, zone: ZoneInfo) -> datetime:
    """Returns the start of the day, because a duplicate's time of day would reveal its source.

    A hold time that counts from that instant never ends later than the true one.
    """
    return datetime.combine(collected_at.astimezone(zone), time.min, zone)
