"""One serializer for each custody event type, and their union in the OpenAPI file."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerExtension
from rest_framework import serializers

from common.serializers import UtcDateTimeField
from custody.records import CustodyEventSerializer
from custody.serializers import details as details_serializers
from custody.serializers.details import build_hash_field


# In validated data, `details` keeps its camelCase JSON form, which is hashed and stored.
class TypedEventSerializer(CustodyEventSerializer):
    prev_hash = build_hash_field()
    hash = build_hash_field()
    synced_at = UtcDateTimeField(allow_null=True, read_only=True)
    is_redacted = serializers.BooleanField(
        help_text="Set by a pull that withholds fields. The hash cannot then be recomputed."
    )

    class Meta(CustodyEventSerializer.Meta):
        fields = (*CustodyEventSerializer.Meta.fields, "is_redacted")

    def is_field_required(self, name: str) -> bool:
        return name not in ("synced_at", "is_redacted")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs.pop("is_redacted", None)
        return attrs | {"details": self.fields["details"].to_representation(attrs["details"])}


class CollectedEventSerializer(TypedEventSerializer):
    type = serializers.ChoiceField(["collected"])
    details = details_serializers.CollectedDetailsSerializer()


class PackedEventSerializer(TypedEventSerializer):
    type = serializers.ChoiceField(["packed"])
    details = details_serializers.PackingDetailsSerializer()


class UnpackedEventSerializer(TypedEventSerializer):
    type = serializers.ChoiceField(["unpacked"])
    details = details_serializers.PackingDetailsSerializer()


class SealedEventSerializer(TypedEventSerializer):
    type = serializers.ChoiceField(["sealed"])
    details = details_serializers.SealedDetailsSerializer()


class ShippedEventSerializer(TypedEventSerializer):
    type = serializers.ChoiceField(["shipped"])
    details = details_serializers.ShippedDetailsSerializer()


class TransferEventSerializer(TypedEventSerializer):
    type = serializers.ChoiceField(["relinquished_received"])
    details = details_serializers.TransferDetailsSerializer()


class ReceiptEventSerializer(TypedEventSerializer):
    type = serializers.ChoiceField(["lab_received"])
    details = details_serializers.ReceiptDetailsSerializer()


class RejectedEventSerializer(TypedEventSerializer):
    type = serializers.ChoiceField(["rejected"])
    details = details_serializers.RejectedDetailsSerializer()


class CorrectedEventSerializer(TypedEventSerializer):
    type = serializers.ChoiceField(["corrected"])
    details = details_serializers.CorrectedDetailsSerializer()


SERIALIZER_BY_EVENT_TYPE = {
    "collected": CollectedEventSerializer,
    "packed": PackedEventSerializer,
    "unpacked": UnpackedEventSerializer,
    "sealed": SealedEventSerializer,
    "shipped": ShippedEventSerializer,
    "relinquished_received": TransferEventSerializer,
    "lab_received": ReceiptEventSerializer,
    "rejected": RejectedEventSerializer,
    "corrected": CorrectedEventSerializer,
}


class CustodyEventUnion(OpenApiSerializerExtension):  # type: ignore[no-untyped-call]
    target_class = CustodyEventSerializer

    def map_serializer(self, auto_schema: Any, direction: Any) -> dict[str, Any]:
        references = {
            event_type: auto_schema.resolve_serializer(serializer_class(), direction).ref
            for event_type, serializer_class in SERIALIZER_BY_EVENT_TYPE.items()
        }
        mapping = {event_type: reference["$ref"] for event_type, reference in references.items()}
        return {
            "oneOf": list(references.values()),
            "discriminator": {"propertyName": "type", "mapping": mapping},
        }
