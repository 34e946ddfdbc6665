"""The collection records that phones pull."""

from common.models import BOTTLE_FIELD_NAMES, POSITION_FIELD_NAMES
from common.serializers import RecordSerializer
from fieldwork.models import CodeBlock, LabelPrint, LocationVisit, Sample, SampleSet
from projects.models import MATERIAL_FIELD_NAMES


class SampleSetSerializer(RecordSerializer):
    class Meta:
        model = SampleSet
        fields = (
            "id",
            "event_id",
            "location_id",
            "name",
            "date",
            *MATERIAL_FIELD_NAMES,
            "parent_set_id",
            "is_composite",
        )


class SampleSerializer(RecordSerializer):
    class Meta:
        model = Sample
        fields = (
            "id",
            "event_id",
            "sample_set_id",
            "planned_sample_id",
            "code",
            "sequence",
            "collected_by_id",
            "collected_at",
            "recorded_at",
            *POSITION_FIELD_NAMES,
            *BOTTLE_FIELD_NAMES,
            "void_reason",
        )


class LocationVisitSerializer(RecordSerializer):
    class Meta:
        model = LocationVisit
        fields = (
            "id",
            "event_id",
            "location_id",
            "outcome",
            "outcome_reason",
            "unstable_reason",
            "observations",
            "updated_by_id",
            "updated_at",
            *POSITION_FIELD_NAMES,
        )


class LabelPrintSerializer(RecordSerializer):
    class Meta:
        model = LabelPrint
        fields = (
            "id",
            "sample_id",
            "cooler_id",
            "code",
            "method",
            "printer_name",
            "printed_by_id",
            "printed_at",
        )


class CodeBlockSerializer(RecordSerializer):
    class Meta:
        model = CodeBlock
        fields = ("project_id", "first_sequence", "last_sequence")
