from collections.abc import Mapping
from hashlib import sha256
from typing import Any

import rfc8785

from common.times import format_utc_time
from custody.models import CustodyEvent

GENESIS_HASH = "0" * 64

HASHED_FIELD_NAMES = (
    "prevHash",
    "subjectId",
    "type",
    "fromUserId",
    "toUserId",
    "deviceTime",
    "gpsTime",
    "lat",
    "lon",
    "note",
    "details",
)


def hash_event_json(event: Mapping[str, Any]) -> str:
    return sha256(rfc8785.dumps([event[name] for name in HASHED_FIELD_NAMES])).hexdigest()


def hash_event(event: CustodyEvent) -> str:
    return hash_event_json(
        {
            "prevHash": event.prev_hash,
            "subjectId": str(event.subject_id),
            "type": event.type,
            "fromUserId": event.from_user_id and str(event.from_user_id),
            "toUserId": event.to_user_id and str(event.to_user_id),
            "deviceTime": format_utc_time(event.device_time),
            "gpsTime": event.gps_time and format_utc_time(event.gps_time),
            "lat": event.lat,
            "lon": event.lon,
            "note": event.note,
            "details": event.details,
        }
    )


def has_valid_hash(event: CustodyEvent) -> bool:
    """The hash covers the `accuracy_m` column through its copy in `details`."""
    try:
        return hash_event(event) == event.hash and event.accuracy_m == event.details["accuracyM"]
    except rfc8785.CanonicalizationError:
        return False


def is_linked_to(event: CustodyEvent, previous: CustodyEvent) -> bool:
    return (event.subject_type, event.subject_id, event.prev_hash) == (
        previous.subject_type,
        previous.subject_id,
        previous.hash,
    )


def is_valid_first_event(event: CustodyEvent) -> bool:
    return event.prev_hash == GENESIS_HASH and event.type in ("collected", "sealed")
