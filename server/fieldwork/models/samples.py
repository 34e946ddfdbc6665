from django.core.validators import RegexValidator
from django.db import models

from accounts.models import User
from common.limits import MAX_CODE_LENGTH, MAX_SET_NAME_LENGTH, MAX_TEXT_LENGTH
from common.models import BottleFields, PositionFields
from fieldwork.models.base import FieldRecord
from projects.models import Location, MaterialFields, PlannedSample

validate_code = RegexValidator(r"^[A-Z0-9-]+\Z")


class SampleSet(FieldRecord, MaterialFields):
    """The bottles filled together, which a lab reports as one sample."""

    name = models.CharField(max_length=MAX_SET_NAME_LENGTH)
    # The calendar date of collection in the project's time zone.
    date = models.DateField()
    # Null for a blank.
    location = models.ForeignKey(Location, models.PROTECT, null=True)
    parent_set = models.ForeignKey("self", models.PROTECT, null=True, db_index=False)
    is_composite = models.BooleanField(default=False)

    class Meta:
        indexes = (models.Index(fields=["project", "name"]),)


class Sample(FieldRecord, BottleFields, PositionFields):
    """One bottle. Its status and print count are derived from custody events and label prints."""

    sample_set = models.ForeignKey(SampleSet, models.PROTECT, related_name="samples")
    planned_sample = models.ForeignKey(
        PlannedSample, models.PROTECT, null=True, related_name="samples"
    )
    code = models.CharField(max_length=MAX_CODE_LENGTH, validators=[validate_code])
    sequence = models.PositiveIntegerField()
    collected_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    # A correction changes `collected_at`; `recorded_at` keeps the time of the `collected` event.
    collected_at = models.DateTimeField()
    recorded_at = models.DateTimeField()
    # Empty unless the bottle is voided.
    void_reason = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)

    class Meta:
        constraints = (models.UniqueConstraint(fields=["org", "code"], name="unique_sample_code"),)
        indexes = (
            models.Index(fields=["project", "sequence"]),
            models.Index(fields=["collected_by", "event"]),
        )
