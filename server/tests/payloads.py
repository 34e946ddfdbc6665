"""Builds the `data` of actions. Each has every id field that its schema declares."""

import uuid
from copy import copy

from custody.tests.coolers import OFFER_TIME, POSITION, CoolerBuilder
from custody.tests.events import build_event
from projects.records import AnalysisSerializer, ProjectSerializer
from projects.tests import payloads as plan_payloads
from sync.tests.collection import build_collection_item


def get_item_data(item):
    return item["payload"]["data"]


def build_lab(tenant, user):
    return {"id": uuid.uuid4(), "name": "Bay Labs", "contactEmail": "intake@example.com"}


def build_analysis(tenant, user):
    return dict(AnalysisSerializer(tenant.analysis).data, id=uuid.uuid4())


def build_project(tenant, user):
    criterion = {"parameter": "ph", "tolerance": 0.2, "isPercent": False, "stableBelow": None}
    values = {"id": uuid.uuid4(), "previousShortCode": "", "purgeCriteria": [criterion]}
    return dict(ProjectSerializer(tenant.project).data, **values)


def build_location(tenant, user):
    return plan_payloads.build_location(tenant.project, eventId=tenant.event.id, addedAt=OFFER_TIME)


def build_sampling_event(tenant, user):
    edited_line = plan_payloads.build_line([], ids=[tenant.planned_sample.id], isDeleted=False)
    return plan_payloads.build_event(
        tenant.project,
        [tenant.location],
        assigneeIds=tenant.event.assignee_ids,
        shouldPublish=True,
        removedLocationIds=[tenant.location.id],
        editedLines=[edited_line],
    )


def build_visit(tenant, user):
    visit_values = {"eventId": tenant.event.id, "locationId": tenant.location.id, **POSITION}
    values = {"outcome": "done", "outcomeReason": "", "observations": "Clear"}
    return {**visit_values, **values, "updatedAt": OFFER_TIME}


def build_readings(tenant, user):
    visit_values = {"eventId": tenant.event.id, "locationId": tenant.location.id, **POSITION}
    value = {"parameter": "depth_to_water", "value": 12.4, "unit": "ft", "meterId": None}
    values = [{"id": uuid.uuid4(), **value}]
    return {**visit_values, "purgeRowId": None, "takenAt": OFFER_TIME, "values": values}


def build_collection(tenant, user):
    links = {"parentSetId": tenant.sample_set.id, "childSetIds": [tenant.duplicate_set.id]}
    item = build_collection_item(user, tenant.planned_sample, links, count=1)
    return get_item_data(item) | {"unstableReason": "Slow recharge"}


def build_correction(tenant, user):
    collected = tenant.collected_event
    times = {"oldValue": collected["deviceTime"], "newValue": OFFER_TIME}
    details = {"correctedEventId": collected["id"], "field": "collectedAt", **times}
    event = build_event("corrected", collected["subjectId"], user, details, collected, note="Late")
    return {"events": [event]}


def build_prints(tenant, user):
    event = tenant.collected_event
    label = {"sampleId": event["subjectId"], "coolerId": None, "code": event["details"]["code"]}
    labels = [{"id": uuid.uuid4(), **label}]
    return {"method": "printer", "printerName": "Truck", "printedAt": OFFER_TIME, "labels": labels}


def build_cooler(tenant, user):
    return get_item_data(CoolerBuilder(tenant.project).build_creation()) | {"lastEventId": None}


def build_packing(event_type, tenant, user):
    previous, details = tenant.collected_event, {"coolerId": tenant.open_cooler.id}
    event = build_event(event_type, previous["subjectId"], user, details, previous)
    return {**details, "lastEventId": None, "events": [event], "codes": ["P1-MW1-0001"]}


def build_seal(tenant, user):
    instructions = [{"eventId": str(tenant.event.id), "labInstructions": "", "turnaroundDays": 5}]
    cooler = copy(tenant.open_cooler)
    item = cooler.build_seal(user, [tenant.collected_event], instructions=instructions)
    return get_item_data(item)


def build_opening(tenant, user):
    return get_item_data(copy(tenant.sealed_cooler).build_opening(user))


def build_offer(tenant, user):
    return get_item_data(copy(tenant.sealed_cooler).build_offer(user, tenant.users["courier"]))


def build_shipment(tenant, user):
    cooler = copy(tenant.sealed_cooler)
    details = {"offerId": str(uuid.uuid4()), "carrier": "UPS", "trackingNumber": "1Z999"}
    event = cooler.append_event("shipped", user, details)
    cooler.build_offer(user, tenant.users["lab"], id=details["offerId"])
    return {"event": event, "offer": cooler.offer}


def build_acceptance(tenant, user):
    return get_item_data(copy(tenant.lab_cooler).build_acceptance(user))


def build_receipt(tenant, user):
    rejections = [{"code": "P1-MW1-0001", "reason": "broken"}]
    return get_item_data(tenant.lab_cooler.build_receipt(user, rejectedSamples=rejections))
