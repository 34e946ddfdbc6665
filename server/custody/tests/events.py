"""Builds custody events in the JSON form that a phone pushes."""

import uuid

from django.utils import timezone

from common.times import format_utc_time
from custody.chain.hashing import GENESIS_HASH, hash_event_json

RECEIVING_TYPES = ("collected", "relinquished_received", "lab_received")
COOLER_TYPES = ("sealed", "shipped", "relinquished_received", "lab_received")


def build_event(event_type, subject_id, user, details, previous=None, **overrides):
    """`previous` is the JSON of the event to extend. `overrides` are applied before hashing."""
    is_receiving = event_type in RECEIVING_TYPES
    is_cooler = event_type in COOLER_TYPES or details.get("reason") == "seal_opened"
    event = {
        "id": str(uuid.uuid4()),
        "subjectType": "cooler" if is_cooler else "sample",
        "subjectId": str(subject_id),
        "type": event_type,
        "fromUserId": None if is_receiving else str(user.id),
        "toUserId": str(user.id) if is_receiving else None,
        "deviceTime": format_utc_time(timezone.now()),
        "gpsTime": format_utc_time(timezone.now()),
        "lat": 44.76312,
        "lon": -85.62063,
        "accuracyM": 4.2,
        "prevEventId": previous and previous["id"],
        "prevHash": previous["hash"] if previous else GENESIS_HASH,
        "note": "",
        **overrides,
    }
    event["details"] = {
        "schemaVersion": 1,
        "accuracyM": event["accuracyM"],
        "isLowAccuracy": False,
        "isMockLocation": False,
        "fromUserName": None if is_receiving else user.display_name,
        "toUserName": user.display_name if is_receiving else None,
        **details,
    }
    return event | {"hash": hash_event_json(event)}


def build_collected_event(user, sample, sample_set, location_name="MW-3"):
    """`sample` and `sample_set` are in their JSON form."""
    location_id = sample_set["locationId"] and str(sample_set["locationId"])
    sample_names = ("code", "bottleType", "preservative", "analyses", "isLowAccuracy")
    details = {
        **{name: sample[name] for name in sample_names},
        **{name: sample_set[name] for name in ("matrix", "qcType", "depthTop", "depthBottom")},
        "sampleSetName": sample_set["name"],
        "locationId": location_id,
        "locationName": location_id and location_name,
        "nonce": str(uuid.uuid4()),
    }
    position = {name: sample[name] for name in ("lat", "lon", "accuracyM")}
    return build_event(
        "collected", sample["id"], user, details, deviceTime=sample["recordedAt"], **position
    )
