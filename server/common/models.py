import uuid
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from common.limits import MAX_ANALYSIS_COUNT, MAX_HOLD_TIME_HOURS, MAX_MAGNITUDE, MAX_NAME_LENGTH


def build_range_validators(minimum: float, maximum: float) -> list[Any]:
    return [MinValueValidator(minimum), MaxValueValidator(maximum)]


LATITUDE_RANGE = build_range_validators(-90, 90)
LONGITUDE_RANGE = build_range_validators(-180, 180)
HOLD_TIME_RANGE = build_range_validators(0, MAX_HOLD_TIME_HOURS)
MAGNITUDE_RANGE = build_range_validators(-MAX_MAGNITUDE, MAX_MAGNITUDE)


class Record(models.Model):
    """A row of one organization. Phones generate the id of each record that they create."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Set by the server alone. An index and a constraint on each table would only slow inserts.
    org = models.ForeignKey(
        "accounts.Organization",
        models.DO_NOTHING,
        related_name="+",
        db_index=False,
        db_constraint=False,
    )

    class Meta:
        abstract = True


class PositionFields(models.Model):
    """Where a phone was. Without a fix every value is null."""

    lat = models.FloatField(null=True, validators=LATITUDE_RANGE)
    lon = models.FloatField(null=True, validators=LONGITUDE_RANGE)
    accuracy_m = models.FloatField(null=True, validators=build_range_validators(0, MAX_MAGNITUDE))
    is_low_accuracy = models.BooleanField(default=False)

    class Meta:
        abstract = True


POSITION_FIELD_NAMES = ("lat", "lon", "accuracy_m", "is_low_accuracy")


class BottleFields(models.Model):
    """A container and what the lab does with it. A sample keeps a copy of its plan's values."""

    bottle_type = models.CharField(max_length=MAX_NAME_LENGTH)
    preservative = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    analyses = ArrayField(models.CharField(max_length=MAX_NAME_LENGTH), size=MAX_ANALYSIS_COUNT)
    hold_time_hours = models.FloatField(null=True, validators=HOLD_TIME_RANGE)
    requires_cooling = models.BooleanField(default=True)

    class Meta:
        abstract = True


BOTTLE_FIELD_NAMES = (
    "bottle_type",
    "preservative",
    "analyses",
    "hold_time_hours",
    "requires_cooling",
)
