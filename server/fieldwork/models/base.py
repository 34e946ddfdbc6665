from django.db import models

from projects.models import ProjectRecord, SamplingEvent


class FieldRecord(ProjectRecord):
    event = models.ForeignKey(SamplingEvent, models.PROTECT, related_name="+")

    class Meta:
        abstract = True
