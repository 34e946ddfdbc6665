from uuid import UUID

from django.db.models import F, QuerySet

from accounts.models import Device, User
from accounts.services.email_codes import consume_code
from accounts.services.identities import derive_device_id, derive_user_id
from common.errors import ApiError


def sign_in_device(email: str, code: str, installation_id: UUID, device_name: str) -> Device:
    consume_code(email, code)
    user, _ = User.objects.get_or_create(email=email, defaults={"id": derive_user_id(email)})
    if not user.is_active:
        raise ApiError(403, "account_deactivated", "The user is deactivated.")
    values = {"name": device_name, "is_signed_in": True}
    device, _ = Device.objects.update_or_create(
        user=user,
        installation_id=installation_id,
        defaults=values,
        create_defaults={**values, "id": derive_device_id(user, installation_id)},
    )
    return device


def revoke_tokens(devices: QuerySet[Device]) -> None:
    devices.update(token_version=F("token_version") + 1, is_signed_in=False)


def sign_out_device(device: Device) -> None:
    revoke_tokens(Device.objects.filter(id=device.id))
