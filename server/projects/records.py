"""The plan records that phones pull."""

from rest_framework import serializers

from common.limits import MAX_MAGNITUDE, MAX_NAME_LENGTH
from common.models import BOTTLE_FIELD_NAMES
from common.serializers import ApiSerializer, RecordSerializer
from projects.models import (
    MATERIAL_FIELD_NAMES,
    Analysis,
    Location,
    PlannedSample,
    Project,
    SamplingEvent,
)

LOCATION_FORM_FIELD_NAMES = (
    "name",
    "short_code",
    "type",
    "notes",
    "lat",
    "lon",
    "casing_elevation",
    "casing_diameter",
    "well_depth",
    "screen_top",
    "screen_bottom",
)


class PurgeCriterionSerializer(ApiSerializer):
    """Stable when three values span at most `tolerance`, or all are under `stableBelow`."""

    parameter = serializers.CharField(max_length=MAX_NAME_LENGTH)
    tolerance = serializers.FloatField(min_value=0, max_value=MAX_MAGNITUDE)
    is_percent = serializers.BooleanField()
    stable_below = serializers.FloatField(min_value=0, max_value=MAX_MAGNITUDE, allow_null=True)


class CoordinatesSerializer(ApiSerializer):
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lon = serializers.FloatField(min_value=-180, max_value=180)


class OutlinePathSerializer(ApiSerializer):
    is_closed = serializers.BooleanField()
    points = CoordinatesSerializer(many=True)


class ProjectSerializer(RecordSerializer):
    purge_criteria = PurgeCriterionSerializer(many=True, allow_null=True)
    site_outline = OutlinePathSerializer(many=True)

    class Meta:
        model = Project
        fields = (
            "id",
            "name",
            "short_code",
            "client",
            "site_address",
            "po_number",
            "lab_id",
            "time_zone",
            "length_unit",
            "purge_criteria",
            "site_outline",
            "created_by_id",
            "archived",
        )


class LocationSerializer(RecordSerializer):
    class Meta:
        model = Location
        fields = ("id", "project_id", *LOCATION_FORM_FIELD_NAMES, "is_deleted")


class SamplingEventSerializer(RecordSerializer):
    class Meta:
        model = SamplingEvent
        fields = (
            "id",
            "project_id",
            "name",
            "date",
            "end_date",
            "status",
            "assignee_ids",
            "location_ids",
            "instructions",
            "lab_instructions",
            "turnaround_days",
            "updated_at",
            "is_deleted",
        )


class PlannedSampleSerializer(RecordSerializer):
    class Meta:
        model = PlannedSample
        fields = (
            "id",
            "event_id",
            "location_id",
            *MATERIAL_FIELD_NAMES,
            *BOTTLE_FIELD_NAMES,
            "count",
            "instructions",
            "sort_index",
            "is_deleted",
        )


class AnalysisSerializer(RecordSerializer):
    class Meta:
        model = Analysis
        fields = (
            "id",
            "name",
            "matrix",
            "bottle_type",
            "bottle_count",
            "preservative",
            "hold_time_hours",
            "requires_cooling",
            "is_deleted",
        )
