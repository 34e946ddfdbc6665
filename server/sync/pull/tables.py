"""The tables that phones pull, and their JSON form."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any

from django.db.models import Model, QuerySet
from rest_framework.serializers import ListSerializer

from accounts.records import LabSerializer, OrganizationSerializer, UserSerializer
from common.serializers import Fields, RecordSerializer, UtcDateTimeField
from common.times import format_utc_time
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

    def read_rows(self, queryset: QuerySet[Any]) -> list[Row]:
        """Reads the serializer's columns without building model instances."""
        columns = [str(field.source) for field in self.fields.values()]
        rows = [dict(zip(self.fields, row, strict=True)) for row in queryset.values_list(*columns)]
        for name, field in self.fields.items():
            if isinstance(field, UtcDateTimeField):
                for row in rows:
                    row[name] = row[name] and format_utc_time(row[name])
            elif isinstance(field, ListSerializer):
                for row in rows:
                    row[name] = row[name] and field.to_representation(row[name])
        return rows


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
