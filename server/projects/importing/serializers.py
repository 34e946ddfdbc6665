from rest_framework import serializers

from common.serializers import ApiSerializer, Fields, convert_to_json_name, rename_fields
from projects.importing.columns import FIELD_NAMES
from projects.importing.problems import ProblemCode
from projects.importing.readers.delimited import SEPARATORS
from projects.models import LengthUnit
from projects.records import LocationSerializer, OutlinePathSerializer


def build_column_fields(*, is_required: bool) -> Fields:
    help_text = "The index of the field's column, or -1 for none."
    return rename_fields(
        {
            name: serializers.IntegerField(min_value=-1, required=is_required, help_text=help_text)
            for name in FIELD_NAMES
        }
    )


class ImportOptionsSerializer(ApiSerializer):
    separator = serializers.ChoiceField(list(SEPARATORS), required=False)
    sheet_index = serializers.IntegerField(min_value=0, required=False)
    length_unit = serializers.ChoiceField(LengthUnit.choices, required=False)
    includes_unlocated = serializers.BooleanField(required=False)

    def get_fields(self) -> Fields:
        return super().get_fields() | build_column_fields(is_required=False)


class ImportMappingSerializer(ApiSerializer):
    def get_fields(self) -> Fields:
        return build_column_fields(is_required=True)


class ImportColumnSerializer(ApiSerializer):
    header = serializers.CharField()
    example = serializers.CharField()


class ImportedLocationSerializer(ApiSerializer):
    location = LocationSerializer()
    change = serializers.ChoiceField(["new", "updated", "unchanged"])


class JsonNameField(serializers.ChoiceField):
    def to_representation(self, value: str) -> str:
        return convert_to_json_name(value)


class ImportProblemSerializer(ApiSerializer):
    line = serializers.IntegerField()
    code = serializers.ChoiceField(ProblemCode.values)
    value = serializers.CharField()
    name = serializers.CharField()
    omitted_field = JsonNameField(list(map(convert_to_json_name, FIELD_NAMES)), allow_null=True)


class ImportPreviewSerializer(ApiSerializer):
    is_geographic = serializers.BooleanField()
    separator = serializers.ChoiceField(list(SEPARATORS), allow_null=True)
    sheet_names = serializers.ListField(child=serializers.CharField())
    sheet_index = serializers.IntegerField()
    has_unlabeled_lengths = serializers.BooleanField()
    columns = ImportColumnSerializer(many=True)
    mapping = ImportMappingSerializer()
    locations = ImportedLocationSerializer(many=True)
    outline = OutlinePathSerializer(many=True)
    problems = ImportProblemSerializer(many=True)


class ImportResultSerializer(ApiSerializer):
    new_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
