from django.db import models
from django.utils import timezone

from projects.models import ProjectRecord, SamplingEvent


class FieldRecord(ProjectRecord):
    event = models.ForeignKey(SamplingEvent, models.PROTECT, related_name="+")
    # When the record reached the server. Phones do not pull it.
    synced_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True
