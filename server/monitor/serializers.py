from itertools import chain
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from common.limits import MAX_NAME_LENGTH
from common.serializers import ApiSerializer, RecordSerializer, UtcDateTimeField
from fieldwork.models import Reading, VisitOutcome
from monitor.feed import COOLER_EVENT_TYPES, Entry
from projects.models import QcType


class MonitorQuerySerializer(ApiSerializer):
    event_id = serializers.UUIDField(required=False, help_text="Defaults to the current events.")
    search = serializers.CharField(default="", allow_blank=True, max_length=MAX_NAME_LENGTH)
    limit = serializers.IntegerField(default=30, min_value=1, max_value=1000)


class EntrySerializer(ApiSerializer):
    id = serializers.UUIDField()
    time = UtcDateTimeField()
    lat = serializers.FloatField(allow_null=True)
    lon = serializers.FloatField(allow_null=True)
    accuracy_m = serializers.FloatField(allow_null=True)
    is_low_accuracy = serializers.BooleanField()


class FieldEntrySerializer(EntrySerializer):
    user_name = serializers.CharField()
    location_name = serializers.CharField(allow_null=True)


class LocationEntrySerializer(FieldEntrySerializer):
    event_id = serializers.UUIDField()
    location_id = serializers.UUIDField()


class CollectionEntrySerializer(FieldEntrySerializer):
    kind = serializers.ChoiceField(["collection"])
    sample_set_id = serializers.UUIDField()
    sample_set_name = serializers.CharField()
    qc_type = serializers.ChoiceField(QcType.choices)
    codes = serializers.ListField(child=serializers.CharField())
    voided_count = serializers.IntegerField()
    analyses = serializers.SerializerMethodField()

    def get_analyses(self, entry: Entry) -> list[str]:
        return list(dict.fromkeys(chain(*entry["analysis_lists"])))


class EntryMeasurementSerializer(RecordSerializer):
    class Meta:
        model = Reading
        fields = ("parameter", "value", "unit", "source")


class ReadingsEntrySerializer(LocationEntrySerializer):
    kind = serializers.ChoiceField(["readings"])
    purge_row_id = serializers.UUIDField(allow_null=True)
    measurements = EntryMeasurementSerializer(many=True)


class PhotoEntrySerializer(FieldEntrySerializer):
    kind = serializers.ChoiceField(["photo"])
    caption = serializers.CharField()


class VisitEntrySerializer(LocationEntrySerializer):
    kind = serializers.ChoiceField(["visit"])
    outcome = serializers.ChoiceField(VisitOutcome.choices)
    outcome_reason = serializers.CharField()
    observations = serializers.CharField()


class CoolerEntrySerializer(EntrySerializer):
    kind = serializers.ChoiceField(["cooler"])
    type = serializers.ChoiceField(COOLER_EVENT_TYPES)
    cooler_id = serializers.UUIDField()
    cooler_name = serializers.CharField()
    from_user_name = serializers.CharField(allow_null=True)
    to_user_name = serializers.CharField(allow_null=True)


ENTRY_SERIALIZERS: dict[str, Any] = {
    "collection": CollectionEntrySerializer(),
    "readings": ReadingsEntrySerializer(),
    "photo": PhotoEntrySerializer(),
    "visit": VisitEntrySerializer(),
    "cooler": CoolerEntrySerializer(),
}


@extend_schema_field(PolymorphicProxySerializer("FeedEntry", ENTRY_SERIALIZERS, "kind"))
class FeedEntryField(serializers.Field[Any, Any, Any, Any]):
    def to_representation(self, value: Entry) -> Any:
        return ENTRY_SERIALIZERS[value["kind"]].to_representation(value)


class MonitorProgressSerializer(ApiSerializer):
    event_id = serializers.UUIDField()
    planned_count = serializers.IntegerField()
    collected_count = serializers.IntegerField()


class MonitorTechnicianSerializer(ApiSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    last_sync_at = UtcDateTimeField(allow_null=True)


class MonitorSerializer(ApiSerializer):
    progress = MonitorProgressSerializer(allow_null=True)
    technicians = MonitorTechnicianSerializer(many=True)
    entries = serializers.ListField(child=FeedEntryField())
    has_more = serializers.BooleanField()
