"""Builds the outbox items of collecting and amending bottles."""

import itertools
import uuid

from custody.tests.events import build_collected_event, build_event
from projects.records import PlannedSampleSerializer
from sync.tests.phone import build_item

SEQUENCES = itertools.count(1)


def build_bottle(user, line, code_prefix, set_name):
    sample = line | {
        "id": uuid.uuid4(),
        "code": line.get("code") or f"{code_prefix}-{next(SEQUENCES):04}",
        "recordedAt": "2027-01-08T14:45:00.000Z",
        "lat": 44.76312,
        "lon": -85.62063,
        "accuracyM": 4,
        "isLowAccuracy": False,
    }
    return {
        "plannedSampleId": line["id"],
        "holdTimeHours": line["holdTimeHours"],
        "requiresCooling": line["requiresCooling"],
        "event": build_collected_event(user, sample, line | {"name": set_name}),
    }


def build_collection_item(user, planned_sample, set_values=None, **line_values):
    """Collects `planned_sample` into a new set. The overrides use JSON names."""
    line = PlannedSampleSerializer(planned_sample).data | line_values
    location = planned_sample.location
    prefix = (
        "DUP" if line["qcType"] == "field_duplicate" else location.short_code if location else "TB"
    )
    sample_set = {
        "id": str(uuid.uuid4()),
        "name": f"{prefix}-20270108",
        "date": "2027-01-08",
        "parentSetId": None,
        "isComposite": False,
    } | (set_values or {})
    code_prefix, set_name = f"{planned_sample.project.short_code}-{prefix}", sample_set.pop("name")
    sample_set["bottles"] = [
        build_bottle(user, line, code_prefix, set_name) for _ in range(line["count"])
    ]
    return build_item("collectSamples", {"eventId": line["eventId"], "sets": [sample_set]})


def list_collected_events(item):
    sample_sets = item["payload"]["data"]["sets"]
    return [bottle["event"] for sample_set in sample_sets for bottle in sample_set["bottles"]]


def build_void_item(user, previous_event, note="Broken"):
    details = {"reason": "voided", "sealCode": None}
    event = build_event(
        "rejected", previous_event["subjectId"], user, details, previous_event, note=note
    )
    return build_item("voidSamples", {"events": [event]})
