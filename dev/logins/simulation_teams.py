"""Creates signed-in teams without emailed codes. Import it in `manage.py shell`."""

import json
from typing import Any
from uuid import UUID, uuid5

from django.db import transaction
from django.utils import timezone

from accounts.authentication import issue_session_token
from accounts.models import Device, Lab, Organization, Role, User
from accounts.serializers.sessions import SessionSerializer

ROLES = (Role.PM, Role.TECH, Role.TECH, Role.COURIER, Role.LAB)


def create_session(lab: Lab, index: int, role: Role) -> dict[str, Any]:
    user_id = uuid5(lab.id, str(index))
    user = User.objects.create(
        id=user_id,
        org_id=lab.org_id,
        email=f"{user_id}@example.com",
        display_name=f"{role} {index}",
        role=role,
        lab=lab if role == Role.LAB else None,
    )
    device = Device.objects.create(user=user, installation_id=user_id, name="Field phone")
    token = issue_session_token(device)
    return {"token": token, "issued_at": timezone.now(), "device_id": device.id, "account": user}


def create_team(seed: int) -> list[dict[str, Any]]:
    org = Organization.objects.create(id=uuid5(UUID(int=0), str(seed)), name=f"Seed {seed}")
    lab = Lab.objects.create(
        id=uuid5(org.id, "lab"), org=org, name="Lab", contact_email="receiving@example.com"
    )
    sessions = [create_session(lab, index, role) for index, role in enumerate(ROLES)]
    return list(SessionSerializer(sessions, many=True).data)


@transaction.atomic
def print_teams(seeds: list[int]) -> None:
    print(json.dumps([create_team(seed) for seed in seeds]))
