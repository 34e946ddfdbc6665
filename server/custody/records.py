"""The custody records that phones pull."""

from common.models import POSITION_FIELD_NAMES
from common.serializers import RecordSerializer
from custody.models import Cooler, CustodyEvent, TransferOffer


class CoolerSerializer(RecordSerializer):
    class Meta:
        model = Cooler
        fields = (
            "id",
            "project_id",
            "name",
            "lab_id",
            "created_by_id",
            "created_at",
            "code_only_bottles",
            "status",
            "custodian_id",
            "seal_code",
            "pack_temp_c",
            "sample_ids",
            "bottle_count",
            "received_at",
            "verification_result",
        )


# `custody.serializers.events` describes it in the OpenAPI file, as a union by `type`.
class CustodyEventSerializer(RecordSerializer):
    class Meta:
        model = CustodyEvent
        fields: tuple[str, ...] = (
            "id",
            "subject_type",
            "subject_id",
            "type",
            "from_user_id",
            "to_user_id",
            "device_time",
            "gps_time",
            "lat",
            "lon",
            "accuracy_m",
            "prev_event_id",
            "prev_hash",
            "hash",
            "note",
            "details",
            "synced_at",
        )


class TransferOfferSerializer(RecordSerializer):
    class Meta:
        model = TransferOffer
        fields = (
            "id",
            "cooler_id",
            "seal_code",
            "from_user_id",
            "to_user_id",
            "to_lab_id",
            "offered_at",
            *POSITION_FIELD_NAMES,
            "last_event_id",
            "last_event_hash",
            "cancelled_at",
        )
