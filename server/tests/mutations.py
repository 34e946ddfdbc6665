"""Edits payloads so that they still pass the hash check and reach the later checks."""

from contextlib import suppress
from functools import reduce
from operator import getitem

from rest_framework.exceptions import ValidationError

from custody.chain.hashing import hash_event
from custody.models import CustodyEvent
from custody.serializers.events import SERIALIZER_BY_EVENT_TYPE

EVENT_SERIALIZERS = {name: build() for name, build in SERIALIZER_BY_EVENT_TYPE.items()}
REFERENCE_SUFFIXES = ("Id", "Ids", "Hash", "UserName")
REFERENCE_NAMES = {
    "id",
    "ids",
    "code",
    "sealCode",
    "subjectType",
    "pin",
    "currentPin",
    "reason",
    "timeZone",
}


def is_reference(key):
    """True for a field that the server compares with a stored or a fixed value."""
    name = str(key)
    return name in REFERENCE_NAMES or name.endswith(REFERENCE_SUFFIXES) or "relinquished" in name


def get_value(data, path):
    return reduce(getitem, path, data)


def set_value(data, path, value):
    get_value(data, path[:-1])[path[-1]] = value


def rehash_event(event):
    with suppress(ValidationError, KeyError):
        values = EVENT_SERIALIZERS[str(event["type"])].run_validation(event)
        event["accuracyM"] = values["details"]["accuracyM"]
        event["hash"] = hash_event(CustodyEvent(**values))


def rehash_events(data):
    if isinstance(data, list):
        for child in data:
            rehash_events(child)
    elif isinstance(data, dict):
        rehash_events(list(data.values()))
        match data:
            case {"prevHash": _}:
                rehash_event(data)
            case {"event": {"hash": event_hash}, "offer": dict(offer)}:
                offer["lastEventHash"] = event_hash


def copy_references(data, valid_data):
    """Returns `data` with its references and its empty values replaced from `valid_data`."""
    if data in ("", []) and valid_data:
        return valid_data
    if isinstance(data, list) and isinstance(valid_data, list):
        return list(map(copy_references, data, valid_data))
    if isinstance(data, dict) and isinstance(valid_data, dict):
        values = {key: copy_references(value, valid_data.get(key)) for key, value in data.items()}
        return values | {
            key: valid_data[key] for key in data if key in valid_data and is_reference(key)
        }
    return data
