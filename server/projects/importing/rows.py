"""Converts one row of a table to a location's values."""

import re
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from common.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from projects.importing.columns import split_words
from projects.importing.lengths import SCREEN_FIELD_NAMES, LengthColumn
from projects.importing.numbers import build_position, is_empty, parse_coordinate
from projects.importing.problems import CellError, ProblemCode
from projects.importing.tables import Row
from projects.models import LocationType

TYPE_PATTERNS = {
    LocationType.WELL: r"well|piezometer|ground ?water|^(mw|gw|pz|monitoring)$",
    LocationType.SOIL_BORING: r"boring|borehole|test pit|^(soil|sb)$",
    LocationType.OUTFALL: r"outfall|effluent|discharge",
    LocationType.SURFACE_WATER: r"surface ?water|river|stream|creek|lake|pond|seep|spring|^sw$",
    LocationType.AIR: r"\bair\b|vapou?r|\bgas\b|atmosphere",
}
# How the workbook reader renders a date cell.
DATE_CELL_PATTERN = re.compile(r"\d{4}-\d\d-\d\d \d\d:\d\d:\d\d")
# A local grid's small values would pass for degrees.
GRID_HEADER_PATTERN = re.compile(r"northing|^y[\W_]+(ft|feet|m)\b", re.I)
SUMMARY_NAME_PATTERN = re.compile(r"((grand |sub)?totals?|sum|average|mean):?", re.I)
NAD27_PATTERN = re.compile(r"nad\W?(19)?27", re.I)
NEGATING_WORDS = {"s", "south", "w", "west"}
NON_NEGATING_WORDS = {"n", "north", "e", "east", "m"}

Values = dict[str, Any]


def parse_location_type(cell: str) -> str:
    text = " ".join(split_words(cell))
    matches = (key for key, pattern in TYPE_PATTERNS.items() if re.search(pattern, text))
    return next(matches, LocationType.OTHER).value


@dataclass
class RowReader:
    headers: list[str]
    columns: dict[str, int]
    length_columns: list[LengthColumn]

    @cached_property
    def datum_indexes(self) -> list[int]:
        return [index for index, header in enumerate(self.headers) if "datum" in header.lower()]

    def get_cell(self, row: Row, field_name: str) -> str:
        return row.get_cell(self.columns.get(field_name))

    def read_name(self, row: Row) -> str:
        name = re.sub(r"\s", " ", self.get_cell(row, "name"))
        if not name:
            raise CellError(ProblemCode.MISSING_NAME)
        if len(name) > MAX_NAME_LENGTH:
            raise CellError(ProblemCode.TEXT_TOO_LONG, name)
        if DATE_CELL_PATTERN.fullmatch(name):
            raise CellError(ProblemCode.NAME_IS_DATE, name[:10])
        if SUMMARY_NAME_PATTERN.fullmatch(name):
            raise CellError(ProblemCode.SUMMARY_ROW, name)
        return name

    def read_position(self, row: Row) -> dict[str, float]:
        """Returns no values for empty cells, and for 0, 0, which databases write for "unknown"."""
        lat_cell, lon_cell = self.get_cell(row, "lat"), self.get_cell(row, "lon")
        if is_empty(lat_cell) or is_empty(lon_cell):
            return {}
        lat_header, lon_header = (self.headers[self.columns[name]] for name in ("lat", "lon"))
        for text in (lat_header, *map(row.get_cell, self.datum_indexes)):
            if NAD27_PATTERN.search(text):
                raise CellError(ProblemCode.UNSUPPORTED_DATUM, text)
        if GRID_HEADER_PATTERN.search(lat_header):
            raise CellError(ProblemCode.PROJECTED_COORDINATES, f"{lat_cell}, {lon_cell}")
        lat = parse_coordinate(lat_cell, "NS", is_negated_header(lat_header))
        lon = parse_coordinate(lon_cell, "EW", is_negated_header(lon_header))
        return build_position(lat, lon) if lat or lon else {}

    def read_details(self, row: Row) -> tuple[Values, dict[str, CellError]]:
        """Returns the optional values that the row holds, and the error of each unusable one."""
        values, errors = self.read_lengths(row)
        if not is_empty(type_cell := self.get_cell(row, "type")):
            values["type"] = parse_location_type(type_cell)
        if len(notes := self.get_cell(row, "notes")) > MAX_TEXT_LENGTH:
            errors["notes"] = CellError(ProblemCode.TEXT_TOO_LONG, notes)
        elif notes:
            values["notes"] = notes
        return values, errors

    def read_lengths(self, row: Row) -> tuple[Values, dict[str, CellError]]:
        values: Values = {}
        errors: dict[str, CellError] = {}
        # Degrees have no thousands separator, so they show the row's decimal mark.
        decimal_marks = re.sub("[^.,]", "", self.get_cell(row, "lat"))
        for column in self.length_columns:
            if is_empty(row.get_cell(column.index)):
                continue
            try:
                ground_elevation = values.get("ground_elevation")
                values[column.field_name] = column.read_length(row, decimal_marks, ground_elevation)
            except CellError as error:
                errors[column.field_name] = error
        values.pop("ground_elevation", None)
        if values.get("screen_top", 0) > values.get("screen_bottom", float("inf")):
            interval = " – ".join(f"{values.pop(name):g}" for name in SCREEN_FIELD_NAMES)
            errors["screen_top"] = CellError(ProblemCode.SCREEN_ORDER, interval)
        return values, errors


def is_negated_header(header: str) -> bool:
    """True for `Longitude (W)`, but not for `Longitude (E/W)` or `Latitude (d m s)`."""
    words = set(split_words(header))
    return bool(words & NEGATING_WORDS) and not words & NON_NEGATING_WORDS
