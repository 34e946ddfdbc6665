"""Base serializers: snake_case in Python, camelCase in JSON.

They have no docstrings, which the OpenAPI file would repeat for every subclass.
"""

from datetime import UTC, datetime
from typing import Any, ClassVar

from django.db import models
from rest_framework import serializers

from common.limits import MAX_YEAR, MIN_YEAR
from common.times import format_utc_time

Fields = dict[str, "serializers.Field[Any, Any, Any, Any]"]


class UtcDateTimeField(serializers.DateTimeField):
    timezone = UTC

    def to_internal_value(self, value: datetime | str) -> datetime:
        time = super().to_internal_value(value)
        if not MIN_YEAR <= time.year <= MAX_YEAR:
            self.fail("overflow")
        return time

    def to_representation(self, value: datetime) -> str:
        return format_utc_time(value)


class VerbatimCharField(serializers.CharField):
    """Keeps surrounding whitespace, because trimming hashed text changes its hash."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"trim_whitespace": False, **kwargs})


def convert_to_json_name(name: str) -> str:
    """Converts `sample_set_id` to `sampleSetId`, and `collected_by_id` to `collectedBy`."""
    first_word, *other_words = name.replace("_by_id", "_by").split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def rename_fields(fields: Fields) -> Fields:
    for name, field in fields.items():
        if field.source is None and convert_to_json_name(name) != name:
            field.source = name
    return {convert_to_json_name(name): field for name, field in fields.items()}


class ApiSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> Fields:
        return rename_fields(super().get_fields())


# Takes types and limits from the model, requires every field, and runs no query.
# `Meta.fields` names a foreign key by its column, such as `project_id`.
class RecordSerializer(serializers.ModelSerializer[Any]):
    serializer_field_mapping: ClassVar = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: UtcDateTimeField,
        models.CharField: VerbatimCharField,
    }

    def is_field_required(self, name: str) -> bool:
        return True

    def get_fields(self) -> Fields:
        fields = super().get_fields()
        if "id" in fields:
            fields["id"] = serializers.UUIDField()
        for name, field in fields.items():
            field.required = self.is_field_required(name)
        return rename_fields(fields)

    def build_property_field(self, field_name: str, model_class: Any) -> Any:
        return serializers.UUIDField, {"allow_null": model_class._meta.get_field(field_name).null}

    def get_uniqueness_extra_kwargs(
        self, field_names: Any, declared_fields: Any, extra_kwargs: Any
    ) -> Any:
        return extra_kwargs, {}

    def get_validators(self) -> list[Any]:
        return []


# An edit carries `id` and only the fields that changed.
class EditSerializer(RecordSerializer):
    def is_field_required(self, name: str) -> bool:
        return name == "id"


class ErrorSerializer(ApiSerializer):
    code = serializers.CharField()
    message = serializers.CharField()


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: Any
) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
