"""The readings and photos that phones pull."""

from common.models import POSITION_FIELD_NAMES
from common.serializers import RecordSerializer
from fieldwork.models import Photo, Reading


class ReadingSerializer(RecordSerializer):
    class Meta:
        model = Reading
        fields = (
            "id",
            "event_id",
            "location_id",
            "parameter",
            "value",
            "unit",
            "source",
            "meter_id",
            "purge_row_id",
            "taken_by_id",
            "taken_at",
            *POSITION_FIELD_NAMES,
            "void_reason",
        )


class PhotoSerializer(RecordSerializer):
    class Meta:
        model = Photo
        fields = (
            "id",
            "event_id",
            "location_id",
            "caption",
            "sha256",
            "object_key",
            "upload_state",
            "taken_by_id",
            "taken_at",
            *POSITION_FIELD_NAMES,
            "is_deleted",
        )
