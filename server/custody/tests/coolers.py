"""Builds the outbox items of a cooler, from creation to receipt."""

import uuid

from custody.tests.events import build_event
from sync.tests.phone import build_item

OFFER_TIME = "2027-01-08T21:00:00.000Z"
POSITION = {"lat": 44.76312, "lon": -85.62063, "accuracyM": 4.2, "isLowAccuracy": False}


class CoolerBuilder:
    """Each item extends `latest_event`. Keyword arguments override `details` or the offer."""

    def __init__(self, project):
        self.id = str(uuid.uuid4())
        self.project = project
        self.lab_id = str(project.lab_id)
        self.latest_event = self.seal_code = self.offer = None

    def append_event(self, event_type, user, details, **overrides):
        event = build_event(event_type, self.id, user, details, self.latest_event, **overrides)
        self.latest_event = event
        return event

    def build_creation(self):
        data = {"id": self.id, "projectId": self.project.id, "labId": self.lab_id}
        return build_item("createCooler", data | {"name": "Cooler 1", "createdAt": OFFER_TIME})

    def build_packing(self, user, previous_events):
        events = [
            build_event("packed", previous["subjectId"], user, {"coolerId": self.id}, previous)
            for previous in previous_events
        ]
        data = {"coolerId": self.id, "lastEventId": self.latest_event and self.latest_event["id"]}
        return build_item("packBottles", data | {"events": events, "codes": []})

    def build_seal(self, user, collected_events, **overrides):
        self.seal_code = f"VT-{uuid.uuid4().hex[:8].upper()}"
        samples = [
            {"code": event["details"]["code"], "collectedHash": event["hash"]}
            for event in collected_events
        ]
        details = {
            "sealCode": self.seal_code,
            "packTempC": 3.5,
            "labId": self.lab_id,
            "labName": "Lakeshore Analytical",
            "instructions": [],
            "samples": sorted(samples, key=lambda entry: entry["code"]),
        }
        event = self.append_event("sealed", user, details | overrides)
        return build_item("sealCooler", {"event": event})

    def build_sealed_cooler(self, user, collected_events):
        packing = self.build_packing(user, collected_events)
        return [self.build_creation(), packing, self.build_seal(user, collected_events)]

    def build_opening(self, user):
        details = {"reason": "seal_opened", "sealCode": self.seal_code}
        event = self.append_event("rejected", user, details, note="Added ice")
        return build_item("openCooler", {"event": event})

    def build_offer(self, holder, recipient, **overrides):
        self.offer = {
            "id": str(uuid.uuid4()),
            "coolerId": self.id,
            "sealCode": self.seal_code,
            "fromUserId": str(holder.id),
            "toUserId": None if recipient.lab_id else recipient.id,
            "toLabId": recipient.lab_id,
            "offeredAt": OFFER_TIME,
            "lastEventId": self.latest_event["id"],
            "lastEventHash": self.latest_event["hash"],
            "cancelledAt": None,
            **POSITION,
            **overrides,
        }
        return build_item("offerCooler", {"offer": self.offer})

    def build_cancellation(self):
        return build_item("cancelOffer", {"id": self.offer["id"], "cancelledAt": OFFER_TIME})

    def build_acceptance(self, user, **overrides):
        details = {
            "offerId": self.offer["id"],
            "sealCode": self.seal_code,
            "relinquishedAt": OFFER_TIME,
            "relinquishedPosition": POSITION,
        }
        event = self.append_event(
            "relinquished_received", user, details | overrides, fromUserId=self.offer["fromUserId"]
        )
        return build_item("acceptOffer", {"event": event})

    def build_receipt(self, user, **overrides):
        details = {
            "labId": str(user.lab_id or self.lab_id),
            "sealCode": self.seal_code,
            "isSealScanned": True,
            "isSealIntact": True,
            "temperatureC": 3.8,
            "isIcePresent": True,
            "rejectedSamples": [],
        }
        event = build_event("lab_received", self.id, user, details | overrides, self.latest_event)
        return build_item("receiveCooler", {"event": event})


def get_item_event(item):
    return item["payload"]["data"]["event"]


def push_refused_item(phone, item):
    """Returns the status and the error code."""
    result = phone.post_items(item).json()["results"][0]
    return result["status"], result["error"] and result["error"]["code"]
