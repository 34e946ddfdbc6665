from operator import attrgetter
from uuid import UUID

from custody.models import CustodyEvent, CustodyEventType, SubjectType
from fieldwork.models import Sample
from reports.scope import ExportScope
from reports.vocabulary import format_choice
from reports.workbook.sheets import (
    EVENT_COLUMN,
    VOID_REASON_COLUMN,
    Column,
    Sheet,
    build_position_columns,
    build_time_columns,
    format_flag,
)


def build_custody_columns(scope: ExportScope) -> list[Column]:
    receipts = CustodyEvent.objects.filter(
        project=scope.project, subject_type=SubjectType.COOLER, type=CustodyEventType.LAB_RECEIVED
    )
    rejection_by_code = {
        entry["code"]: format_choice(entry["reason"])
        for entries in receipts.values_list("details__rejectedSamples", flat=True)
        for entry in entries
    }

    def build_column(header: str, attribute: str) -> Column:
        def get_value(sample_id: UUID) -> object:
            cooler = scope.cooler_by_sample_id.get(sample_id)
            return cooler and attrgetter(attribute)(cooler)

        return Column(header, "id", 19, get_value)

    return [
        build_column("Cooler", "name"),
        build_column("Seal", "seal_code"),
        build_column("Lab", "lab.name"),
        build_column("Cooler received", "received_at"),
        Column("Rejected by lab", "code", 16, rejection_by_code.get),
    ]


def build_sample_sheets(scope: ExportScope) -> tuple[Sheet, Sheet]:
    """Returns the sheets of the valid and of the voided bottles."""
    unit = scope.project.length_unit
    columns = [
        EVENT_COLUMN,
        Column("Location", "sample_set__location__name"),
        Column("Sample", "sample_set__name", 24),
        Column("Bottle code", "code", 18),
        *build_time_columns(scope, "Collected", "collected_at"),
        Column("Collected by", "collected_by__display_name", 18),
        Column("Matrix", "sample_set__matrix", 9, format_choice),
        Column("QC type", "sample_set__qc_type", 16, format_choice),
        Column("Parent sample", "sample_set__parent_set__name", 24),
        Column(f"Depth top ({unit})", "sample_set__depth_top"),
        Column(f"Depth bottom ({unit})", "sample_set__depth_bottom", 18),
        Column("Composite", "sample_set__is_composite", convert=format_flag),
        Column("Analyses", "analyses", 28, "; ".join),
        Column("Bottle", "bottle_type", 18),
        Column("Preservative", "preservative"),
        Column("Hold time (h)", "hold_time_hours"),
        *build_position_columns(),
    ]
    samples = scope.select_records(Sample).order_by("collected_at", "sequence")
    return (
        Sheet("Samples", samples.filter(void_reason=""), columns + build_custody_columns(scope)),
        Sheet("Voided samples", samples.exclude(void_reason=""), [VOID_REASON_COLUMN, *columns]),
    )
