from django.db import models

from accounts.models import User
from common.limits import MAX_TEXT_LENGTH
from common.models import PositionFields
from fieldwork.models.base import FieldRecord
from projects.models import Location


class VisitOutcome(models.TextChoices):
    OPEN = "open"
    DONE = "done"
    NOT_SAMPLED = "not_sampled"


class LocationVisit(FieldRecord, PositionFields):
    """Phones derive the id from the event and the location, so two phones edit one row."""

    location = models.ForeignKey(Location, models.PROTECT)
    outcome = models.CharField(max_length=16, choices=VisitOutcome, default=VisitOutcome.OPEN)
    # Why the location was not sampled, or was closed with fewer bottles than planned.
    outcome_reason = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    # Why a well was sampled before its purge readings stabilized.
    unstable_reason = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    observations = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    updated_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    updated_at = models.DateTimeField()

    class Meta:
        constraints = (models.UniqueConstraint(fields=["event", "location"], name="unique_visit"),)
