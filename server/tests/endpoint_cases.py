"""For each operation, the callers who may use it and a valid request."""

import json
import uuid
from urllib.parse import urlencode

from django.utils import timezone

from accounts.services.email_codes import deliver_code
from custody.models import TransferOffer
from monitor.tests.photos import IMAGE
from sync.handover.services import derive_code_key
from sync.tests.phone import build_item
from tests.callers import CALLERS, FIELD_WORKERS, MANAGERS, MEMBERS, SESSIONS
from tests.openapi import OPERATIONS
from tests.payloads import build_acceptance, build_receipt
from tests.tenant import PIN

OPERATIONS_BY_CALLERS = {
    CALLERS: "checkHealth sendCode",
    tuple(caller for caller in CALLERS if caller != "deactivated"): "verifyCode",
    SESSIONS: "refreshSession signOut getCurrentAccount listReceivedInvitations",
    ("invitee",): "acceptInvitation createOrganization",
    MEMBERS: "confirmPin changePin resetPin updateProfile pullChanges pushItems",
    ("owner",): "getTeam inviteUser withdrawInvitation changeMemberRole changeMemberStatus "
    "revokeDevice closeOrganization",
    MANAGERS: "getMonitor exportProject previewLocations importLocations subscribeToArchive "
    "unsubscribeFromArchive",
    FIELD_WORKERS: "getPhoto getThumbnail",
    ("tech",): "uploadPhoto sendHandoverCode verifyHandoverCode",
    ("handover_token",): "acceptHandover receiveHandover",
}
CALLERS_BY_OPERATION = {
    name: callers for callers, names in OPERATIONS_BY_CALLERS.items() for name in names.split()
}
LOCATION_FILE = b"Name,Latitude,Longitude\nMW-99,44.5,-85.25\n", "application/octet-stream"
FILES = {
    "uploadPhoto": (IMAGE, "image/jpeg"),
    "previewLocations": LOCATION_FILE,
    "importLocations": LOCATION_FILE,
}


def issue_code(key):
    codes = []
    deliver_code(key, codes.append)
    return codes[0]


def build_path_ids(operation, tenant):
    ids = {
        "org_id": tenant.org.id,
        "user_id": tenant.users["courier"].id,
        "device_id": tenant.phones["courier"].device.id,
        "invitation_id": tenant.invitation.id,
        "project_id": tenant.project.id,
        "photo_id": tenant.photo_id,
    }
    return {name: str(value) for name, value in ids.items() if name in OPERATIONS[operation][1]}


def build_values(operation, tenant, user):
    """Returns the JSON body, or the query of a GET."""
    parties = {"offerId": tenant.lab_cooler.offer["id"], "recipientId": tenant.users["lab"].id}
    match operation:
        case "sendCode":
            return {"email": user.email}
        case "verifyCode":
            device = {"installationId": uuid.uuid4(), "deviceName": "Pixel"}
            return {"email": user.email, "code": issue_code(user.email), **device}
        case "confirmPin":
            return {"pin": PIN}
        case "changePin":
            return {"currentPin": PIN, "newPin": "1111"}
        case "resetPin":
            return {"code": issue_code(user.email), "newPin": "1111"}
        case "updateProfile":
            return {"displayName": "Ana Reyes"}
        case "createOrganization":
            return {"name": "Bay Consulting"}
        case "inviteUser" | "changeMemberRole":
            return {"email": "new@example.com", "role": "lab", "labId": tenant.lab.id}
        case "changeMemberStatus":
            return {"active": False}
        case "getMonitor" | "exportProject":
            return {"kind": "equis", "eventId": tenant.event.id}
        case "pullChanges":
            return {"databaseId": uuid.uuid4()}
        case "pushItems":
            item = build_item("cancelOffer", {"id": uuid.uuid4(), "cancelledAt": timezone.now()})
            return {"deviceTime": timezone.now(), "items": [item]}
        case "sendHandoverCode":
            return parties
        case "verifyHandoverCode":
            key = derive_code_key(TransferOffer(id=parties["offerId"]), tenant.users["lab"])
            return parties | {"code": issue_code(key)}
        case "acceptHandover":
            return build_acceptance(tenant, user) | {"pin": PIN}
        case "receiveHandover":
            return build_receipt(tenant, user) | {"pin": PIN}
    return {}


def send_request(phone, operation, path_ids, values):
    method, path_template = OPERATIONS[operation]
    path = path_template.format(**path_ids)
    if method == "get":
        return phone.client.get(f"{path}?{urlencode(values, errors='surrogatepass')}")
    body, media_type = FILES.get(operation, (json.dumps(values, default=str), "application/json"))
    return phone.client.generic(method.upper(), path, body, media_type)


def send_valid_request(phone, operation, tenant, **overrides):
    values = build_values(operation, tenant, phone.user) | overrides
    return send_request(phone, operation, build_path_ids(operation, tenant), values)
