"""The tables that phones pull, and their JSON form."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any

import orjson
from django.core.exceptions import EmptyResultSet
from django.db import connection
from django.db.models import Model, QuerySet
from rest_framework.serializers import Field, ListSerializer

from accounts.records import LabSerializer, OrganizationSerializer, UserSerializer
from common.serializers import Fields, RecordSerializer, UtcDateTimeField
from common.times import build_utc_time_sql
from custody.records import CoolerSerializer, CustodyEventSerializer, TransferOfferSerializer
from fieldwork.records.observations import PhotoSerializer, ReadingSerializer
from fieldwork.records.samples import (
    LabelPrintSerializer,
    LocationVisitSerializer,
    SampleSerializer,
    SampleSetSerializer,
)
from projects.records import (
    AnalysisSerializer,
    LocationSerializer,
    PlannedSampleSerializer,
    ProjectSerializer,
    SamplingEventSerializer,
)
from reviews.serializers import ReviewItemSerializer

Row = dict[str, Any]


def build_column(field: "Field[Any, Any, Any, Any]") -> str:
    column = f'"{field.source}"'
    return build_utc_time_sql(column) if isinstance(field, UtcDateTimeField) else column


@dataclass(frozen=True)
class Table:
    name: str
    serializer_class: type[RecordSerializer]

    @property
    def model(self) -> type[Model]:
        model: type[Model] = self.serializer_class.Meta.model
        return model

    @cached_property
    def fields(self) -> Fields:
        return dict(self.serializer_class().fields)

    def build_json_query(self, row_query: str) -> str:
        columns = ", ".join(
            f'{build_column(field)} AS "{name}"' for name, field in self.fields.items()
        )
        records = f"SELECT {columns} FROM ({row_query}) source"
        return f"SELECT id::text, row_to_json(record)::text FROM ({records}) record"

    def rename_nested_keys(self, row_json: str) -> str:
        row = orjson.loads(row_json)
        for name, field in self.fields.items():
            if isinstance(field, ListSerializer):
                row[name] = row[name] and field.to_representation(row[name])
        return orjson.dumps(row).decode()

    def read_json_by_id(self, queryset: QuerySet[Any]) -> dict[str, str]:
        """PostgreSQL writes each row's JSON, because Python formats ids and times slowly."""
        try:
            query, parameters = queryset.query.sql_with_params()
        except EmptyResultSet:
            return {}
        with connection.cursor() as cursor:
            cursor.execute(self.build_json_query(query), parameters)
            json_by_id: dict[str, str] = dict(cursor.fetchall())
        if any(isinstance(field, ListSerializer) for field in self.fields.values()):
            return {key: self.rename_nested_keys(row_json) for key, row_json in json_by_id.items()}
        return json_by_id


TABLES = (
    Table("organizations", OrganizationSerializer),
    Table("users", UserSerializer),
    Table("labs", LabSerializer),
    Table("analyses", AnalysisSerializer),
    Table("projects", ProjectSerializer),
    Table("locations", LocationSerializer),
    Table("samplingEvents", SamplingEventSerializer),
    Table("plannedSamples", PlannedSampleSerializer),
    Table("locationVisits", LocationVisitSerializer),
    Table("sampleSets", SampleSetSerializer),
    Table("samples", SampleSerializer),
    Table("labelPrints", LabelPrintSerializer),
    Table("readings", ReadingSerializer),
    Table("photos", PhotoSerializer),
    Table("coolers", CoolerSerializer),
    Table("transferOffers", TransferOfferSerializer),
    Table("custodyEvents", CustodyEventSerializer),
    Table("reviewItems", ReviewItemSerializer),
)
TABLE_BY_MODEL_LABEL = {table.model._meta.label: table for table in TABLES}
