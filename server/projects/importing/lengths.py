"""Converts a row's lengths to the project's unit."""

import re
from dataclasses import dataclass

from common.limits import MAX_MAGNITUDE
from projects.importing.columns import (
    UNIT_BY_WORD,
    find_header_unit,
    is_elevation_header,
    normalize_header,
)
from projects.importing.numbers import MAX_NUMBER_LENGTH, normalize_number, parse_number
from projects.importing.problems import CellError, ProblemCode
from projects.importing.tables import Row

METERS_PER_UNIT = {"ft": 0.3048, "m": 1.0, "in": 0.0254, "cm": 0.01, "mm": 0.001}
DIAMETER_UNITS = {"ft": "in", "m": "mm"}
ELEVATION_FIELD_NAMES = ("ground_elevation", "casing_elevation")
SCREEN_FIELD_NAMES = ("screen_top", "screen_bottom")
# Elevations come first, because screens may be measured from them.
LENGTH_FIELD_NAMES = (*ELEVATION_FIELD_NAMES, "casing_diameter", "well_depth", *SCREEN_FIELD_NAMES)


def convert_length(value: float, source_unit: str, target_unit: str) -> float:
    return round(value * METERS_PER_UNIT[source_unit] / METERS_PER_UNIT[target_unit], 4)


@dataclass(frozen=True)
class LengthColumn:
    field_name: str
    index: int
    # The column that holds each row's unit.
    unit_index: int | None
    # The unit of a row that states none. None when it is ambiguous.
    default_unit: str | None
    has_stated_unit: bool
    target_unit: str
    is_screen_elevation: bool

    def read_length(self, row: Row, decimal_marks: str, ground_elevation: float | None) -> float:
        cell = row.get_cell(self.index)
        text = normalize_number(cell).lower()
        match = len(text) <= MAX_NUMBER_LENGTH and re.fullmatch(r"(.*\d\.?) ?(\D*?)\.?", text)
        if not match or (value := parse_number(match[1], decimal_marks)) is None:
            raise CellError(ProblemCode.INVALID_NUMBER, cell)
        unit_word = match[2] or row.get_cell(self.unit_index).lower()
        if unit_word and unit_word not in UNIT_BY_WORD:
            raise CellError(ProblemCode.INVALID_NUMBER, f"{match[1]} {unit_word}")
        if (unit := UNIT_BY_WORD.get(unit_word, self.default_unit)) is None:
            raise CellError(ProblemCode.AMBIGUOUS_UNIT, cell)
        length = convert_length(value, unit, self.target_unit)
        if self.is_screen_elevation:
            if ground_elevation is None or ground_elevation < length:
                raise CellError(ProblemCode.SCREEN_ELEVATION, cell)
            length = round(ground_elevation - length, 4)
        if abs(length) > MAX_MAGNITUDE:
            raise CellError(ProblemCode.INVALID_NUMBER, cell)
        if length < 0 and self.field_name not in ELEVATION_FIELD_NAMES:
            raise CellError(ProblemCode.NEGATIVE_LENGTH, cell)
        return length


def find_unit_index(headers: list[str], index: int, field_name: str) -> int | None:
    """Prefers a unit column that directly follows column `index` to one for the whole row."""
    names = [normalize_header(header) for header in headers]
    if re.fullmatch(
        r"(.*(depth|elev|diam|screen).*)?(units?|unitcode|uom)",
        "".join(names[index + 1 : index + 2]),
    ):
        return index + 1
    if field_name == "casing_diameter":
        return None
    kind = "elev(ation)?" if is_elevation_header(headers[index]) else "depth"
    pattern = re.compile(f"({kind}|length)?(units?|uom)")
    return next((index for index, name in enumerate(names) if pattern.fullmatch(name)), None)


def list_length_columns(
    headers: list[str], columns: dict[str, int], project_unit: str, file_unit: str | None
) -> list[LengthColumn]:
    """Unlabeled lengths are in `file_unit`, or in `project_unit` if no header contradicts it."""
    indexes = {name: columns[name] for name in LENGTH_FIELD_NAMES if name in columns}
    header_units = {name: find_header_unit(headers[index]) for name, index in indexes.items()}
    if file_unit is None and DIAMETER_UNITS.keys() & header_units.values() <= {project_unit}:
        file_unit = project_unit

    def build_column(name: str, index: int) -> LengthColumn:
        units = DIAMETER_UNITS if name == "casing_diameter" else {"ft": "ft", "m": "m"}
        unit_index = find_unit_index(headers, index, name)
        return LengthColumn(
            field_name=name,
            index=index,
            unit_index=None if header_units[name] else unit_index,
            default_unit=header_units[name] or units.get(file_unit or ""),
            has_stated_unit=header_units[name] is not None or unit_index is not None,
            target_unit=units[project_unit],
            is_screen_elevation=name in SCREEN_FIELD_NAMES and is_elevation_header(headers[index]),
        )

    return [build_column(name, index) for name, index in indexes.items()]
