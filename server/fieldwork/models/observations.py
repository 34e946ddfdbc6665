from django.db import models

from accounts.models import User
from common.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from common.models import MAGNITUDE_RANGE, PositionFields
from fieldwork.models.base import FieldRecord
from projects.models import Location


class ReadingSource(models.TextChoices):
    MANUAL = "manual"
    BLUETOOTH = "bluetooth"


class UploadState(models.TextChoices):
    PENDING = "pending"
    UPLOADED = "uploaded"
    FAILED = "failed"


class Reading(FieldRecord, PositionFields):
    location = models.ForeignKey(Location, models.PROTECT, db_index=False)
    parameter = models.CharField(max_length=MAX_NAME_LENGTH)
    value = models.FloatField(validators=MAGNITUDE_RANGE)
    unit = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    source = models.CharField(max_length=16, choices=ReadingSource)
    meter_id = models.CharField(max_length=MAX_NAME_LENGTH, null=True)
    # Readings of one purge log row share this id.
    purge_row_id = models.UUIDField(null=True)
    taken_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    taken_at = models.DateTimeField()
    # Empty unless the reading is voided.
    void_reason = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)

    class Meta:
        indexes = (models.Index(fields=["project", "taken_at"]),)


class Photo(FieldRecord, PositionFields):
    # Null for a photo of the site.
    location = models.ForeignKey(Location, models.PROTECT, null=True, db_index=False)
    caption = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    sha256 = models.CharField(max_length=64)
    object_key = models.CharField(max_length=200, blank=True)
    thumbnail_key = models.CharField(max_length=200, blank=True)
    upload_state = models.CharField(max_length=16, choices=UploadState, default=UploadState.PENDING)
    taken_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    taken_at = models.DateTimeField()
    is_deleted = models.BooleanField(default=False)

    class Meta:
        indexes = (models.Index(fields=["project", "taken_at"]),)
