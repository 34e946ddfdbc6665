import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone

from common.limits import MAX_NAME_LENGTH
from common.models import Record


class Role(models.TextChoices):
    OWNER = "owner"
    PM = "pm"
    TECH = "tech"
    COURIER = "courier"
    LAB = "lab"


class Organization(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)


class Lab(Record):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    contact_email = models.EmailField()

    class Meta:
        indexes = (models.Index(fields=["org"]),)


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    org = models.ForeignKey(Organization, models.PROTECT, null=True)
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    role = models.CharField(max_length=16, choices=Role, default=Role.TECH)
    lab = models.ForeignKey(Lab, models.PROTECT, null=True)
    # simplejwt reads this name. The API calls it `active`.
    is_active = models.BooleanField(default=True)
    pin_hash = models.CharField(max_length=128, blank=True)
    pin_failure_count = models.PositiveSmallIntegerField(default=0)
    pin_locked_until = models.DateTimeField(null=True)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "email"


class Device(models.Model):
    """One user on one installation of the app."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, models.PROTECT, related_name="devices")
    installation_id = models.UUIDField()
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    last_sync_at = models.DateTimeField(null=True)
    # Incrementing it ends every token of this device.
    token_version = models.PositiveIntegerField(default=1)
    is_signed_in = models.BooleanField(default=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["user", "installation_id"], name="unique_device"),
        )


class Invitation(Record):
    email = models.EmailField(db_index=True)
    role = models.CharField(max_length=16, choices=Role)
    lab = models.ForeignKey(Lab, models.PROTECT, null=True)
    invited_by = models.ForeignKey(User, models.PROTECT)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (models.UniqueConstraint(fields=["org", "email"], name="unique_invitation"),)


class EmailCode(models.Model):
    """The latest unused one-time code of an address."""

    # The `key` of `deliver_code`, which is the address itself for a sign-in code.
    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    issued_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveSmallIntegerField(default=0)


class RequestCounter(models.Model):
    """A rate limit in a lockable row. Parallel requests can exceed a cache-based throttle."""

    key = models.TextField(primary_key=True)
    window_started_at = models.DateTimeField(default=timezone.now)
    request_count = models.PositiveSmallIntegerField(default=0)
