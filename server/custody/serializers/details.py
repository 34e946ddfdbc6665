"""The `details` object of each custody event type. The hash covers every field."""

from typing import Any

from rest_framework import serializers

from common.limits import (
    MAX_ANALYSIS_COUNT,
    MAX_CODE_LENGTH,
    MAX_MAGNITUDE,
    MAX_NAME_LENGTH,
    MAX_SET_NAME_LENGTH,
    MAX_TEXT_LENGTH,
    MAX_TURNAROUND_DAYS,
)
from common.models import POSITION_FIELD_NAMES
from common.serializers import ApiSerializer, RecordSerializer, UtcDateTimeField, VerbatimCharField
from custody.models import TransferOffer
from projects.models import Matrix, QcType

MAX_BOTTLES_PER_COOLER = 500


def build_name_field(**options: Any) -> VerbatimCharField:
    return VerbatimCharField(max_length=MAX_NAME_LENGTH, allow_blank=True, **options)


def build_code_field(**options: Any) -> serializers.RegexField:
    return serializers.RegexField(r"^[A-Z0-9-]+$", max_length=MAX_CODE_LENGTH, **options)


def build_hash_field(**options: Any) -> serializers.RegexField:
    return serializers.RegexField(r"^[0-9a-f]{64}$", **options)


def build_magnitude_field(min_value: float = -MAX_MAGNITUDE) -> serializers.FloatField:
    return serializers.FloatField(min_value=min_value, max_value=MAX_MAGNITUDE, allow_null=True)


def build_temperature_field(**options: Any) -> serializers.FloatField:
    return serializers.FloatField(min_value=-100, max_value=100, **options)


class DetailsSerializer(ApiSerializer):
    schema_version = serializers.ChoiceField([1])
    accuracy_m = build_magnitude_field(min_value=0)
    is_low_accuracy = serializers.BooleanField()
    is_mock_location = serializers.BooleanField(allow_null=True)
    from_user_name = build_name_field(allow_null=True)
    to_user_name = build_name_field(allow_null=True)


class CollectedDetailsSerializer(DetailsSerializer):
    code = build_code_field()
    sample_set_name = VerbatimCharField(max_length=MAX_SET_NAME_LENGTH)
    location_id = serializers.UUIDField(allow_null=True)
    location_name = build_name_field(allow_null=True)
    matrix = serializers.ChoiceField(Matrix.choices)
    qc_type = serializers.ChoiceField(QcType.choices)
    depth_top = build_magnitude_field()
    depth_bottom = build_magnitude_field()
    bottle_type = build_name_field()
    preservative = build_name_field()
    analyses = serializers.ListField(child=build_name_field(), max_length=MAX_ANALYSIS_COUNT)
    nonce = serializers.UUIDField(
        allow_null=True,
        help_text="Random, so that redacted values cannot be found by testing the hash.",
    )


class PackingDetailsSerializer(DetailsSerializer):
    cooler_id = serializers.UUIDField()


class SealedSampleSerializer(ApiSerializer):
    code = build_code_field()
    collected_hash = build_hash_field(allow_null=True)


class SealedInstructionsSerializer(ApiSerializer):
    event_id = serializers.UUIDField()
    lab_instructions = VerbatimCharField(max_length=MAX_TEXT_LENGTH, allow_blank=True)
    turnaround_days = serializers.IntegerField(
        min_value=1, max_value=MAX_TURNAROUND_DAYS, allow_null=True
    )


class SealedDetailsSerializer(DetailsSerializer):
    seal_code = build_code_field()
    pack_temp_c = build_temperature_field(allow_null=True)
    lab_id = serializers.UUIDField()
    lab_name = build_name_field()
    instructions = serializers.ListField(
        child=SealedInstructionsSerializer(), max_length=MAX_BOTTLES_PER_COOLER
    )
    samples = serializers.ListField(
        child=SealedSampleSerializer(), max_length=MAX_BOTTLES_PER_COOLER
    )


class ShippedDetailsSerializer(DetailsSerializer):
    offer_id = serializers.UUIDField()
    carrier = VerbatimCharField(max_length=MAX_NAME_LENGTH)
    tracking_number = build_name_field()


class RelinquishedPositionSerializer(RecordSerializer):
    class Meta:
        model = TransferOffer
        fields = POSITION_FIELD_NAMES


class TransferDetailsSerializer(DetailsSerializer):
    offer_id = serializers.UUIDField()
    seal_code = build_code_field()
    relinquished_at = UtcDateTimeField()
    relinquished_position = RelinquishedPositionSerializer()


class RejectedSampleSerializer(ApiSerializer):
    code = build_code_field()
    reason = serializers.ChoiceField(["broken", "missing", "headspace", "mislabeled"])


class ReceiptDetailsSerializer(DetailsSerializer):
    lab_id = serializers.UUIDField()
    seal_code = build_code_field()
    is_seal_scanned = serializers.BooleanField()
    is_seal_intact = serializers.BooleanField()
    temperature_c = build_temperature_field()
    is_ice_present = serializers.BooleanField()
    rejected_samples = serializers.ListField(
        child=RejectedSampleSerializer(), max_length=MAX_BOTTLES_PER_COOLER
    )


class RejectedDetailsSerializer(DetailsSerializer):
    reason = serializers.ChoiceField(["seal_opened", "voided"])
    seal_code = build_code_field(allow_null=True)


class CorrectedDetailsSerializer(DetailsSerializer):
    corrected_event_id = serializers.UUIDField()
    field = serializers.ChoiceField(["collectedAt"])
    old_value = UtcDateTimeField()
    new_value = UtcDateTimeField()
