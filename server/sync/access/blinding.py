"""Withholds from a lab whatever ties a blind duplicate to its source."""

from zoneinfo import ZoneInfo

from common.times import format_utc_time
from custody.models import CustodyEventType
from fieldwork.models import Sample
from projects.models import QcType
from projects.quality_control import get_blind_time
from sync.pull.tables import Row

NO_POSITION = {"lat": None, "lon": None, "accuracyM": None}
NO_SOURCE = {"locationId": None, "depthTop": None, "depthBottom": None}


def map_blind_sample_times(sample_ids: list[str]) -> dict[str, str]:
    """Maps each blind duplicate among `sample_ids` to the time that a lab is told."""
    samples = Sample.objects.filter(id__in=sample_ids, sample_set__qc_type=QcType.FIELD_DUPLICATE)
    rows = samples.values_list("id", "collected_at", "project__time_zone")
    return {
        str(key): format_utc_time(get_blind_time(collected_at, ZoneInfo(zone)))
        for key, collected_at, zone in rows
    }


def redact_collected_event(event: Row, day_start: str) -> None:
    event.update(NO_POSITION, deviceTime=day_start, gpsTime=None, syncedAt=None)
    event.update(note="", isRedacted=True)
    event["details"].update(NO_SOURCE, locationName=None, nonce=None)
    event["details"].update(accuracyM=None, isLowAccuracy=False, isMockLocation=None)


def redact_blind_duplicates(rows_by_table: dict[str, list[Row]]) -> None:
    for sample_set in rows_by_table.get("sampleSets", []):
        if sample_set["qcType"] == QcType.FIELD_DUPLICATE:
            sample_set.update(NO_SOURCE, parentSetId=None)
    samples, events = rows_by_table.get("samples", []), rows_by_table.get("custodyEvents", [])
    day_starts = map_blind_sample_times(
        [sample["id"] for sample in samples] + [event["subjectId"] for event in events]
    )
    for sample in samples:
        if day_start := day_starts.get(sample["id"]):
            sample.update(NO_POSITION, collectedAt=day_start, recordedAt=day_start)
            sample.update(isLowAccuracy=False, voidReason=sample["voidReason"] and "Voided")
    # A duplicate is packed and corrected together with its source, so those events are omitted.
    events[:] = [
        event
        for event in events
        if event["subjectId"] not in day_starts or event["type"] == CustodyEventType.COLLECTED
    ]
    for event in events:
        if day_start := day_starts.get(event["subjectId"]):
            redact_collected_event(event, day_start)
