"""For each outbox action, the callers who may push it and a builder of its data."""

import json
from functools import partial

from django.utils import timezone

from common.limits import MAX_PUSH_ITEM_COUNT
from monitor.tests.photos import build_photo_data
from sync.tests.collection import build_void_item
from tests import payloads
from tests.callers import FIELD_WORKERS, MANAGERS


def replace_id(build_data, record_name):
    """Returns the builder of an edit of the record `tenant.<record_name>`."""
    return lambda tenant, user: build_data(tenant, user) | {"id": getattr(tenant, record_name).id}


def build_event_id(tenant, user):
    return {"id": tenant.event.id}


def build_photo_edit(tenant, user):
    return {"id": tenant.photo_id, "caption": "Well cap"}


def build_void(tenant, user):
    return payloads.get_item_data(build_void_item(user, tenant.collected_event))


ACTION_CASES = {
    # These two cite no record, so `other_org` writes to its own organization.
    "createLab": ((*MANAGERS, "other_org"), payloads.build_lab),
    "createAnalysis": ((*MANAGERS, "other_org"), payloads.build_analysis),
    "updateLab": (MANAGERS, replace_id(payloads.build_lab, "lab")),
    "updateAnalysis": (MANAGERS, replace_id(payloads.build_analysis, "analysis")),
    "createProject": (MANAGERS, payloads.build_project),
    "updateProject": (MANAGERS, replace_id(payloads.build_project, "project")),
    "createLocation": (MANAGERS, payloads.build_location),
    "updateLocation": (MANAGERS, replace_id(payloads.build_location, "location")),
    "createEvent": (MANAGERS, payloads.build_sampling_event),
    "updateEvent": (MANAGERS, replace_id(payloads.build_sampling_event, "event")),
    "resolveReviewItem": (
        MANAGERS,
        lambda tenant, user: {"id": tenant.review_item.id, "resolutionNote": "Checked"},
    ),
    "addFieldLocation": (FIELD_WORKERS, payloads.build_location),
    "updateVisit": (FIELD_WORKERS, payloads.build_visit),
    "addReadings": (FIELD_WORKERS, payloads.build_readings),
    "voidReadings": (
        FIELD_WORKERS,
        lambda tenant, user: {"ids": [tenant.reading.id], "voidReason": "Wrong well"},
    ),
    "addPhoto": (FIELD_WORKERS, lambda tenant, user: build_photo_data(tenant.event)),
    "updateCaption": (FIELD_WORKERS, build_photo_edit),
    "deletePhoto": (FIELD_WORKERS, build_photo_edit),
    "collectSamples": (FIELD_WORKERS, payloads.build_collection),
    "correctSampleTimes": (FIELD_WORKERS, payloads.build_correction),
    "logPrints": (FIELD_WORKERS, payloads.build_prints),
    "createCooler": (FIELD_WORKERS, payloads.build_cooler),
    "updateCooler": (("tech",), replace_id(payloads.build_cooler, "open_cooler")),
    "packBottles": (("tech",), partial(payloads.build_packing, "packed")),
    "unpackBottles": (("tech",), partial(payloads.build_packing, "unpacked")),
    "sealCooler": (("tech",), payloads.build_seal),
    "openCooler": (("tech",), payloads.build_opening),
    "offerCooler": (("tech",), payloads.build_offer),
    "shipCooler": (("tech",), payloads.build_shipment),
    "cancelOffer": (
        ("tech",),
        lambda tenant, user: payloads.get_item_data(tenant.courier_cooler.build_cancellation()),
    ),
    "acceptOffer": (("lab",), payloads.build_acceptance),
    "receiveCooler": (("lab",), payloads.build_receipt),
    "voidSamples": (FIELD_WORKERS, build_void),
    "finishEvent": (FIELD_WORKERS, build_event_id),
    "cancelEvent": (MANAGERS, build_event_id),
    "deleteEvent": (MANAGERS, build_event_id),
    "deleteLocation": (MANAGERS, lambda tenant, user: {"id": tenant.location.id}),
}


def get_author_phone(action, tenant):
    return tenant.phones[ACTION_CASES[action][0][0]]


def build_action_data(action, tenant, user=None):
    """Returns a mutable JSON copy. Without `user`, the data is valid for `get_author_phone`."""
    data = ACTION_CASES[action][1](tenant, user or get_author_phone(action, tenant).user)
    return json.loads(json.dumps(data, default=str))


def push_json(phone, items):
    """Returns each item's status. DRF's test renderer would refuse some invalid values."""
    statuses = []
    for offset in range(0, len(items), MAX_PUSH_ITEM_COUNT):
        batch = items[offset : offset + MAX_PUSH_ITEM_COUNT]
        body = json.dumps({"deviceTime": timezone.now(), "items": batch}, default=str)
        response = phone.client.post("/sync/push", body, content_type="application/json")
        statuses += [result["status"] for result in response.json()["results"]]
    return statuses
