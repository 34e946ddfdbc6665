from rest_framework import serializers

from common.serializers import ApiSerializer, Fields, UtcDateTimeField
from fieldwork.records.samples import CodeBlockSerializer
from sync.pull.tables import TABLES


class PullQuerySerializer(ApiSerializer):
    since = serializers.CharField(
        required=False, max_length=200, help_text="The last reply's cursor."
    )
    database_id = serializers.UUIDField(
        help_text="Names the phone's database, which owns code blocks."
    )


class PulledRowsSerializer(ApiSerializer):
    def get_fields(self) -> Fields:
        return {table.name: table.serializer_class(many=True, required=False) for table in TABLES}


class PullReplySerializer(ApiSerializer):
    epoch = serializers.UUIDField()
    cursor = serializers.CharField()
    server_time = UtcDateTimeField()
    has_more = serializers.BooleanField()
    rows = PulledRowsSerializer()
    tombstones = serializers.DictField(
        child=serializers.ListField(child=serializers.UUIDField()),
        help_text="The ids to remove, by table.",
    )
    code_blocks = CodeBlockSerializer(many=True)
