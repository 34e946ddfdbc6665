"""A WQX-style file of field readings, in the columns of EPA's WQX Web results template."""

from typing import IO, Any

from common.csv_files import write_csv
from fieldwork.models import Reading
from reports.scope import ExportScope, iterate_values
from reports.vocabulary import get_parameter_names

# fmt: off
HEADERS = (
    "Project ID", "Monitoring Location ID", "Activity ID (CHILD-subset)",
    "Activity ID User Supplied (PARENTs)", "Activity Type", "Activity Media Name",
    "Activity Start Date", "Activity Start Time", "Activity Start Time Zone",
    "Activity Depth/Height Measure", "Activity Depth/Height Unit", "Sample Collection Method ID",
    "Sample Collection Method Context", "Sample Collection Equipment Name",
    "Sample Collection Equipment Comment", "Characteristic Name",
    "Characteristic Name User Supplied", "Method Speciation", "Result Detection Condition",
    "Result Value", "Result Unit", "Result Measure Qualifier", "Result Sample Fraction",
    "Result Status ID", "ResultTemperatureBasis", "Statistical Base Code", "ResultTimeBasis",
    "Result Value Type", "Result Analytical Method ID", "Result Analytical Method Context",
    "Analysis Start Date", "Result Detection/Quantitation Limit Type",
    "Result Detection/Quantitation Limit Measure", "Result Detection/Quantitation Limit Unit",
    "Result Comment",
)
# fmt: on
LOOKUPS = (
    "location__name",
    "location__short_code",
    "parameter",
    "value",
    "unit",
    "taken_at",
    "purge_row_id",
)
UNIT_CODES = {"pH": "None", "°C": "deg C", "°F": "deg F", "µS/cm": "uS/cm", "mL/min": "ml/min"}
ZONE_CODES = {"HST": "HAST", "HDT": "HADT"}


def build_row(scope: ExportScope, row: Any) -> dict[str, object]:
    time = scope.localize_time(row.taken_at)
    zone = scope.get_zone_name(row.taken_at)
    label, characteristic = get_parameter_names(row.parameter)
    project_code = scope.project.short_code
    # At most 30 characters. UTC keeps the repeated hour of a clock change distinct.
    activity_id = f"{project_code}-{row.location__short_code}-{row.taken_at:%Y%m%d%H%M}"
    is_air = row.parameter == "pid"
    return {
        "Project ID": project_code,
        "Monitoring Location ID": row.location__name,
        "Activity ID (CHILD-subset)": f"{activity_id}-AIR" if is_air else activity_id,
        "Activity Type": "Field Msr/Obs",
        "Activity Media Name": "Air" if is_air else "Water",
        "Activity Start Date": f"{time:%m/%d/%Y}",
        "Activity Start Time": f"{time:%H:%M}",
        "Activity Start Time Zone": ZONE_CODES.get(zone, zone),
        "Sample Collection Equipment Name": "Probe/Sensor",
        "Characteristic Name": characteristic,
        "Characteristic Name User Supplied": "" if characteristic else label,
        "Result Value": row.value,
        "Result Unit": UNIT_CODES.get(row.unit, row.unit),
        "Result Status ID": "Preliminary",
        "Result Value Type": "Actual",
        "Result Comment": "Purge log" if row.purge_row_id else "",
    }


def write_wqx_file(scope: ExportScope, output: IO[bytes]) -> None:
    readings = scope.select_valid_records(Reading).order_by("taken_at", "location", "parameter")
    rows = (build_row(scope, row) for row in iterate_values(readings, *LOOKUPS))
    write_csv(output, HEADERS, rows)
