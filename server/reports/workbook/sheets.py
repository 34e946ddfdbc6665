from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from django.db.models import QuerySet

from reports.scope import ExportScope


@dataclass(frozen=True)
class Column:
    header: str
    # Separated by spaces. `convert` takes their values as arguments.
    lookups: str
    width: int = 14
    convert: Callable[..., object] = lambda value: value


@dataclass(frozen=True)
class Sheet:
    name: str
    records: QuerySet[Any]
    columns: Sequence[Column]


def format_flag(value: object) -> str:
    return "Yes" if value else ""


def build_time_columns(scope: ExportScope, header: str, lookup: str) -> list[Column]:
    return [Column(header, lookup, 19), Column("Time zone", lookup, 11, scope.get_zone_name)]


def build_position_columns(
    accuracy: str = "accuracy_m", flag: str = "is_low_accuracy"
) -> list[Column]:
    return [
        Column("Latitude", "lat"),
        Column("Longitude", "lon"),
        Column("Accuracy (m)", accuracy),
        Column("Low accuracy", flag, convert=format_flag),
    ]


EVENT_COLUMN = Column("Event", "event__name", 22)
LOCATION_COLUMN = Column("Location", "location__name")
VOID_REASON_COLUMN = Column("Voided because", "void_reason", 30)
