from functools import cache
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field, inline_serializer
from rest_framework import serializers

from changes.registry import ACTIONS
from common.limits import MAX_PUSH_ITEM_COUNT
from common.serializers import ApiSerializer, ErrorSerializer, Fields, UtcDateTimeField

SCHEMA_VERSIONS = [1]


def build_envelope_fields(action_names: list[str]) -> Fields:
    return {
        "action": serializers.ChoiceField(action_names),
        "schemaVersion": serializers.ChoiceField(SCHEMA_VERSIONS),
    }


class PayloadEnvelopeSerializer(ApiSerializer):
    def get_fields(self) -> Fields:
        return build_envelope_fields(list(ACTIONS))


def build_payload_serializers() -> dict[str, Any]:
    return {
        name: inline_serializer(
            f"{name[0].upper()}{name[1:]}Payload",
            {**build_envelope_fields([name]), "data": action.serializer_class()},
        )
        for name, action in sorted(ACTIONS.items())
    }


@extend_schema_field(
    PolymorphicProxySerializer("Payload", cache(build_payload_serializers), "action")
)
class PayloadField(serializers.Field[Any, Any, Any, Any]):
    """Passes the payload through: each is validated on its own, so one bad item fails alone."""

    def validate_empty_values(self, data: Any) -> tuple[bool, Any]:
        return (True, None) if data is None else super().validate_empty_values(data)

    def to_internal_value(self, data: Any) -> Any:
        return data


class OutboxItemSerializer(ApiSerializer):
    id = serializers.UUIDField()
    table = serializers.CharField(max_length=64)
    payload = PayloadField()


class PushSerializer(ApiSerializer):
    device_time = UtcDateTimeField()
    epoch = serializers.UUIDField(required=False, help_text="The epoch of the phone's last pull.")
    items = serializers.ListField(
        child=OutboxItemSerializer(), min_length=1, max_length=MAX_PUSH_ITEM_COUNT
    )


class ItemResultSerializer(ApiSerializer):
    id = serializers.UUIDField()
    status = serializers.IntegerField(help_text="201 applied, 200 duplicate, 202 deferred, or 4xx.")
    error = ErrorSerializer(allow_null=True)


class PushReplySerializer(ApiSerializer):
    results = ItemResultSerializer(many=True)
