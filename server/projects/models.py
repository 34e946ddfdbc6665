from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.core.validators import RegexValidator
from django.db import models
from django.utils import timezone

from accounts.models import Lab, User
from common.limits import (
    MAX_EVENT_LOCATION_COUNT,
    MAX_NAME_LENGTH,
    MAX_SHORT_CODE_LENGTH,
    MAX_TEXT_LENGTH,
    MAX_TURNAROUND_DAYS,
)
from common.models import (
    HOLD_TIME_RANGE,
    LATITUDE_RANGE,
    LONGITUDE_RANGE,
    MAGNITUDE_RANGE,
    BottleFields,
    Record,
    build_range_validators,
)
from projects.validators import validate_time_zone

BOTTLE_COUNT_RANGE = build_range_validators(1, 20)


class Matrix(models.TextChoices):
    WATER = "water"
    SOIL = "soil"
    AIR = "air"
    OTHER = "other"


class QcType(models.TextChoices):
    NONE = "none"
    TRIP_BLANK = "trip_blank"
    FIELD_BLANK = "field_blank"
    EQUIPMENT_BLANK = "equipment_blank"
    FIELD_DUPLICATE = "field_duplicate"
    MS_MSD = "ms_msd"


class LengthUnit(models.TextChoices):
    FEET = "ft"
    METERS = "m"


class LocationType(models.TextChoices):
    WELL = "well"
    SOIL_BORING = "soil_boring"
    SURFACE_WATER = "surface_water"
    OUTFALL = "outfall"
    AIR = "air"
    OTHER = "other"


class EventStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


OPEN_EVENT_STATUSES = (EventStatus.PUBLISHED, EventStatus.IN_PROGRESS)


class Project(Record):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    short_code = models.CharField(max_length=MAX_SHORT_CODE_LENGTH)
    # Added to the sequence of each new code block. A restore raises it.
    sequence_offset = models.PositiveIntegerField(default=0)
    client = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    site_address = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    po_number = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    lab = models.ForeignKey(Lab, models.PROTECT, null=True)
    time_zone = models.CharField(max_length=64, validators=[validate_time_zone])
    length_unit = models.CharField(max_length=2, choices=LengthUnit, default=LengthUnit.FEET)
    # Null selects the app's default stabilization criteria.
    purge_criteria = models.JSONField(null=True)
    site_outline = models.JSONField(default=list)
    created_by = models.ForeignKey(User, models.PROTECT)
    archived = models.BooleanField(default=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["org", "short_code"], name="unique_project_code"),
        )


class ArchiveSubscription(models.Model):
    """A manager's request to keep an archived project's records on their phones."""

    user = models.ForeignKey(User, models.CASCADE)
    project = models.ForeignKey(Project, models.CASCADE, related_name="archive_subscriptions")

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["user", "project"], name="unique_subscription"),
        )


class ProjectRecord(Record):
    # Handlers copy it from a record that they have read, and projects are never deleted.
    project = models.ForeignKey(Project, models.DO_NOTHING, related_name="+", db_constraint=False)

    class Meta:
        abstract = True


class Location(ProjectRecord):
    """Lengths are in the project's unit; `casing_diameter` is in inches or millimeters."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    short_code = models.CharField(
        max_length=MAX_SHORT_CODE_LENGTH, validators=[RegexValidator(r"^[A-Z0-9]+\Z")]
    )
    type = models.CharField(max_length=16, choices=LocationType, default=LocationType.WELL)
    notes = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    lat = models.FloatField(null=True, validators=LATITUDE_RANGE)
    lon = models.FloatField(null=True, validators=LONGITUDE_RANGE)
    casing_elevation = models.FloatField(null=True, validators=MAGNITUDE_RANGE)
    casing_diameter = models.FloatField(null=True, validators=MAGNITUDE_RANGE)
    well_depth = models.FloatField(null=True, validators=MAGNITUDE_RANGE)
    screen_top = models.FloatField(null=True, validators=MAGNITUDE_RANGE)
    screen_bottom = models.FloatField(null=True, validators=MAGNITUDE_RANGE)
    is_deleted = models.BooleanField(default=False)


class SamplingEvent(ProjectRecord):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    date = models.DateField()
    end_date = models.DateField(null=True)
    status = models.CharField(max_length=16, choices=EventStatus, default=EventStatus.DRAFT)
    assignee_ids = ArrayField(models.UUIDField(), default=list, blank=True, size=100)
    location_ids = ArrayField(
        models.UUIDField(), default=list, blank=True, size=MAX_EVENT_LOCATION_COUNT
    )
    instructions = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    lab_instructions = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    # Null is the lab's standard turnaround.
    turnaround_days = models.IntegerField(
        null=True, validators=build_range_validators(1, MAX_TURNAROUND_DAYS)
    )
    updated_at = models.DateTimeField(default=timezone.now)
    is_deleted = models.BooleanField(default=False)

    class Meta:
        indexes = (GinIndex(fields=["assignee_ids"]), models.Index(fields=["org", "status"]))


class Assignment(Record):
    """A user's right to write field records. It is never removed, and phones do not pull it."""

    user_id = models.UUIDField()
    # An event or a project.
    target_id = models.UUIDField()


class MaterialFields(models.Model):
    """What is sampled. A sample set keeps a copy of its plan's values."""

    matrix = models.CharField(max_length=8, choices=Matrix, default=Matrix.WATER)
    qc_type = models.CharField(max_length=16, choices=QcType, default=QcType.NONE)
    depth_top = models.FloatField(null=True, validators=MAGNITUDE_RANGE)
    depth_bottom = models.FloatField(null=True, validators=MAGNITUDE_RANGE)

    class Meta:
        abstract = True


MATERIAL_FIELD_NAMES = ("matrix", "qc_type", "depth_top", "depth_bottom")


class PlannedSample(ProjectRecord, MaterialFields, BottleFields):
    event = models.ForeignKey(SamplingEvent, models.PROTECT, related_name="planned_samples")
    # Null for a blank.
    location = models.ForeignKey(Location, models.PROTECT, null=True)
    count = models.IntegerField(validators=BOTTLE_COUNT_RANGE)
    instructions = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    sort_index = models.IntegerField(default=0)
    is_deleted = models.BooleanField(default=False)


class Analysis(Record):
    """An entry of an organization's catalog, which fills in a planned sample."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    matrix = models.CharField(max_length=8, choices=Matrix)
    bottle_type = models.CharField(max_length=MAX_NAME_LENGTH)
    bottle_count = models.IntegerField(validators=BOTTLE_COUNT_RANGE)
    preservative = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    hold_time_hours = models.FloatField(null=True, validators=HOLD_TIME_RANGE)
    requires_cooling = models.BooleanField(default=True)
    is_deleted = models.BooleanField(default=False)

    class Meta:
        indexes = (models.Index(fields=["org"]),)
