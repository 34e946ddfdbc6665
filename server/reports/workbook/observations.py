from fieldwork.models import LocationVisit, Reading
from projects.importing.lengths import METERS_PER_UNIT, convert_length
from reports.scope import ExportScope
from reports.vocabulary import format_choice, get_parameter_names
from reports.workbook.sheets import (
    EVENT_COLUMN,
    LOCATION_COLUMN,
    VOID_REASON_COLUMN,
    Column,
    Sheet,
    build_position_columns,
    build_time_columns,
    format_flag,
)


def build_reading_columns(scope: ExportScope, *value_columns: Column) -> list[Column]:
    return [
        EVENT_COLUMN,
        LOCATION_COLUMN,
        *build_time_columns(scope, "Taken", "taken_at"),
        *value_columns,
        Column("During purge", "purge_row_id", convert=format_flag),
        Column("Taken by", "taken_by__display_name", 18),
        Column("Source", "source", convert=format_choice),
        Column("Meter", "meter_id", 18),
        *build_position_columns(),
    ]


def build_reading_sheets(scope: ExportScope) -> tuple[Sheet, Sheet]:
    """Returns the sheets of the valid and of the voided readings."""
    columns = build_reading_columns(
        scope,
        Column("Parameter", "parameter", 18, lambda key: get_parameter_names(key)[0]),
        Column("Value", "value", 10),
        Column("Unit", "unit", 9),
    )
    readings = scope.select_records(Reading).order_by("taken_at", "location", "parameter")
    return (
        Sheet("Readings", readings.filter(void_reason=""), columns),
        Sheet("Voided readings", readings.exclude(void_reason=""), [VOID_REASON_COLUMN, *columns]),
    )


def build_water_level_sheet(scope: ExportScope) -> Sheet:
    project_unit = scope.project.length_unit

    def compute_elevation(casing_elevation: float | None, depth: float, unit: str) -> float | None:
        if casing_elevation is None or unit not in METERS_PER_UNIT:
            return None
        return round(casing_elevation - convert_length(depth, unit, project_unit), 3)

    casing = "location__casing_elevation"
    columns = build_reading_columns(
        scope,
        Column("Depth to water", "value", 16),
        Column("Unit", "unit", 9),
        Column(f"Casing elevation ({project_unit})", casing, 20),
        Column(f"Water elevation ({project_unit})", f"{casing} value unit", 20, compute_elevation),
    )
    readings = scope.select_valid_records(Reading).filter(parameter="depth_to_water")
    return Sheet("Water levels", readings.order_by("taken_at"), columns)


def build_visit_sheet(scope: ExportScope) -> Sheet:
    columns = [
        EVENT_COLUMN,
        LOCATION_COLUMN,
        Column("Outcome", "outcome", convert=format_choice),
        Column("Reason", "outcome_reason", 30),
        Column("Sampled before stable because", "unstable_reason", 30),
        Column("Observations", "observations", 60),
    ]
    visits = scope.select_records(LocationVisit).order_by("event__date", "location__name")
    return Sheet("Field notes", visits, columns)
