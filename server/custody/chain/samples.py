"""Compares a bottle's row with what its chain attests."""

from datetime import datetime
from typing import Any

from custody.models import CustodyEvent, CustodyEventType
from fieldwork.models import Sample, SampleSet


def matches_collected_event(sample: Sample, sample_set: SampleSet, event: CustodyEvent) -> bool:
    """The location and the collector are compared by id, so renaming them is harmless."""
    expected_details = {
        "code": sample.code,
        "sampleSetName": sample_set.name,
        "locationId": sample_set.location_id and str(sample_set.location_id),
        "matrix": sample_set.matrix,
        "qcType": sample_set.qc_type,
        "depthTop": sample_set.depth_top,
        "depthBottom": sample_set.depth_bottom,
        "bottleType": sample.bottle_type,
        "preservative": sample.preservative,
        "analyses": sample.analyses,
        "accuracyM": sample.accuracy_m,
        "isLowAccuracy": sample.is_low_accuracy,
    }
    return (
        (sample.collected_by_id, sample.recorded_at) == (event.to_user_id, event.device_time)
        and (sample.lat, sample.lon) == (event.lat, event.lon)
        and all(event.details[name] == value for name, value in expected_details.items())
    )


def derive_amended_fields(chain: list[CustodyEvent]) -> dict[str, tuple[Any, CustodyEvent]]:
    """Maps `collected_at` and `void_reason` to their value and the event that attests it.

    `chain` is in chain order and starts with the `collected` event.
    """
    fields = {"collected_at": (chain[0].device_time, chain[0]), "void_reason": ("", chain[0])}
    for event in chain:
        if event.type == CustodyEventType.CORRECTED:
            fields["collected_at"] = datetime.fromisoformat(event.details["newValue"]), event
        elif event.type == CustodyEventType.REJECTED:
            fields["void_reason"] = event.note, event
    return fields
