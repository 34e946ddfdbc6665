"""Repeatable ids. A user or device that a restored backup lacks gets its former id at sign-in,
so the phone's database and the records that cite the user still match."""

from itertools import count
from uuid import UUID, uuid5

from django.utils.crypto import salted_hmac

from accounts.models import User


def derive_user_id(email: str) -> UUID:
    """The keyed hash keeps the id from revealing `email`."""
    digest = salted_hmac("accounts.User.id", email, algorithm="sha256").digest()
    user_ids = (uuid5(UUID(bytes=digest[:16]), str(index)) for index in count())
    # Closing an organization releases its owner's email and keeps the row.
    other_users = User.objects.exclude(email=email)
    return next(key for key in user_ids if not other_users.filter(id=key).exists())


def derive_device_id(user: User, installation_id: UUID) -> UUID:
    return uuid5(user.id, str(installation_id))
