from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Model, QuerySet

from custody.models import Cooler
from fieldwork.models import Sample
from projects.models import Project


@dataclass
class ExportScope:
    """A project, or one of its events."""

    project: Project
    event_id: UUID | None

    def select_records(self, model: type[Model]) -> QuerySet[Any]:
        records = model._default_manager.filter(project=self.project)
        return records.filter(event=self.event_id) if self.event_id else records

    def select_valid_records(self, model: type[Model]) -> QuerySet[Any]:
        return self.select_records(model).filter(void_reason="")

    def localize_time(self, time: datetime) -> datetime:
        return time.astimezone(ZoneInfo(self.project.time_zone))

    def get_zone_name(self, time: datetime) -> str:
        """Returns `EST`, or `UTC-03` for a zone without an abbreviation."""
        name = f"{self.localize_time(time):%Z}"
        return name if name.isalpha() else f"UTC{name}"

    @cached_property
    def coolers(self) -> list[Cooler]:
        coolers = Cooler.objects.filter(project=self.project).select_related("lab")
        if self.event_id:
            sample_ids = ArraySubquery(self.select_records(Sample).values("id"))
            coolers = coolers.filter(sample_ids__overlap=sample_ids)
        return list(coolers.order_by("created_at"))

    @cached_property
    def cooler_by_sample_id(self) -> dict[UUID, Cooler]:
        return {sample_id: cooler for cooler in self.coolers for sample_id in cooler.sample_ids}


def iterate_values(records: QuerySet[Any], *lookups: str) -> Iterator[Any]:
    """Streams named tuples from one query, without building model instances."""
    return records.values_list(*lookups, named=True).iterator()
