"""The latest field work of some events. Each query starts from an index on the event."""

from collections.abc import Callable
from operator import itemgetter
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg, JSONBAgg, StringAgg
from django.db.models import (
    Case,
    Count,
    Expression,
    F,
    Func,
    Min,
    OuterRef,
    Q,
    QuerySet,
    Subquery,
    TextField,
    Value,
    When,
)
from django.db.models.functions import Cast, JSONObject

from common.models import POSITION_FIELD_NAMES
from custody.models import Cooler, CustodyEvent, Seal
from fieldwork.models import LocationVisit, Photo, Reading, Sample, VisitOutcome
from projects.models import Project

Entry = dict[str, Any]
Entries = QuerySet[Any, Any]

COOLER_EVENT_TYPES = ("sealed", "shipped", "relinquished_received", "lab_received", "rejected")
# An entry that groups several rows has the id of one of them.
GROUP_ID = Min(Cast("id", TextField()))


def build_search_text(keywords: str, *values: str | Expression) -> Func:
    """`keywords` are the words that the app shows for every entry of one kind."""
    parts = (Value(" "), Value(keywords), *values)
    return Func(*parts, function="concat_ws", output_field=TextField())


def attach_search_text(rows: Entries, text: Func) -> Entries:
    entries: Entries = rows.alias(search_text=text)
    return entries


def select_columns(records: QuerySet[Any], prefix: str, *names: str, **columns: F) -> Entries:
    """`prefix` names the time and author fields, such as `taken` for `taken_at` and `taken_by`."""
    rows: Entries = records.values(
        "event_id",
        "location_id",
        *POSITION_FIELD_NAMES,
        *names,
        time=F(f"{prefix}_at"),
        user_name=F(f"{prefix}_by__display_name"),
        location_name=F("location__name"),
        **columns,
    )
    return rows


def select_collections(project: Project, event_ids: list[UUID]) -> Entries:
    text = build_search_text(
        "bottles samples collected",
        "user_name",
        "location_name",
        "sample_set_name",
        "qc_type",
        "code",
        "analyses",
    )
    # The second condition keeps the join from scanning every sample set.
    rows = (
        Sample.objects.filter(event__in=event_ids, sample_set__event__in=event_ids)
        .values(
            "sample_set_id",
            *POSITION_FIELD_NAMES,
            time=F("recorded_at"),
            user_name=F("collected_by__display_name"),
            location_name=F("sample_set__location__name"),
            sample_set_name=F("sample_set__name"),
            qc_type=F("sample_set__qc_type"),
        )
        .annotate(
            entry_id=GROUP_ID,
            codes=ArrayAgg("code", order_by="sequence"),
            analysis_lists=JSONBAgg("analyses", order_by="sequence"),
            voided_count=Count("id", filter=~Q(void_reason="")),
        )
    )
    return attach_search_text(rows, StringAgg(text, " "))


def select_readings(project: Project, event_ids: list[UUID]) -> Entries:
    purge_keywords = Case(When(purge_row_id__isnull=False, then=Value("purge log row")))
    text = build_search_text(
        "readings", purge_keywords, "user_name", "location_name", "parameter", "source"
    )
    measurement = JSONObject(parameter="parameter", value="value", unit="unit", source="source")
    readings = Reading.objects.filter(event__in=event_ids, void_reason="")
    rows = select_columns(readings, "taken", "purge_row_id").annotate(
        entry_id=GROUP_ID, measurements=JSONBAgg(measurement, order_by="parameter")
    )
    return attach_search_text(rows, StringAgg(text, " "))


def select_photos(project: Project, event_ids: list[UUID]) -> Entries:
    text = build_search_text("photos", "user_name", "location_name", "caption")
    photos = Photo.objects.filter(event__in=event_ids, is_deleted=False)
    return attach_search_text(select_columns(photos, "taken", "caption", entry_id=F("id")), text)


def select_visits(project: Project, event_ids: list[UUID]) -> Entries:
    names = ("outcome", "outcome_reason", "observations")
    text = build_search_text("observations", "user_name", "location_name", *names)
    visits = LocationVisit.objects.filter(event__in=event_ids)
    visits = visits.exclude(outcome=VisitOutcome.OPEN, observations="")
    return attach_search_text(select_columns(visits, "updated", *names, entry_id=F("id")), text)


def select_cooler_events(project: Project, event_ids: list[UUID]) -> Entries:
    codes = Sample.objects.filter(event__in=event_ids).values_list("code")
    seals = Seal.objects.filter(project=project, bottle_codes__overlap=codes)
    text_names = ("cooler_name", "type", "from_user_name", "to_user_name", "details__sealCode")
    rows = CustodyEvent.objects.filter(
        subject_id__in=seals.values("cooler_id"), type__in=COOLER_EVENT_TYPES
    ).values(
        "type",
        "lat",
        "lon",
        "accuracy_m",
        is_low_accuracy=F("details__isLowAccuracy"),
        entry_id=F("id"),
        time=F("device_time"),
        cooler_id=F("subject_id"),
        cooler_name=Subquery(Cooler.objects.filter(id=OuterRef("subject_id")).values("name")),
        from_user_name=F("from_user__display_name"),
        to_user_name=F("to_user__display_name"),
    )
    return attach_search_text(rows, build_search_text("coolers custody", *text_names))


SELECTORS: dict[str, Callable[[Project, list[UUID]], Entries]] = {
    "collection": select_collections,
    "readings": select_readings,
    "photo": select_photos,
    "visit": select_visits,
    "cooler": select_cooler_events,
}


def list_entries(project: Project, event_ids: list[UUID], search: str, limit: int) -> list[Entry]:
    """Returns the latest `limit` entries that contain every word of `search`, newest first."""
    conditions = [Q(search_text__icontains=word) for word in search.split()]
    entries = [
        {**row, "kind": kind, "id": str(row["entry_id"])}
        for kind, select_entries in SELECTORS.items()
        for row in select_entries(project, event_ids).filter(*conditions).order_by("-time")[:limit]
    ]
    return sorted(entries, key=itemgetter("time", "id"), reverse=True)[:limit]
