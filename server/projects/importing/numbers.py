"""Reads numbers and coordinates as people write them."""

import re

from projects.importing.problems import CellError, ProblemCode

EMPTY_PATTERN = re.compile(r"|[-–—?.]+|#?n/?a|n\.a\.|n[dmr]|nan|null|none|unknown|tbd", re.I)
PLAIN_PATTERN = re.compile(r"[-+]?(\d+([.,]\d*)?|[.,]\d+)(e[-+]?\d{1,2})?", re.I)
GROUPED_PATTERN = re.compile(r"[-+]?[1-9]\d{0,2}([,. '’])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?")
AMBIGUOUS_PATTERN = re.compile(r"[-+]?[1-9]\d{0,2}([.,])\d{3}")
SEXAGESIMAL_PATTERN = re.compile(
    r"([-+]?)(\d{1,3})[°ºD: -]+(?:([0-5]?\d)['′’M: -]+)?([0-5]?\d(?:[.,]\d+)?)[ '′’\"″”]*"
)
ASCII_PUNCTUATION = str.maketrans("−–‑－．，", "----.,")
MAX_NUMBER_LENGTH = 50
MAX_DEGREES = 360


def is_empty(text: str) -> bool:
    return bool(EMPTY_PATTERN.fullmatch(text))


def normalize_number(text: str) -> str:
    """Also removes the apostrophe with which spreadsheets protect a leading minus sign."""
    text = " ".join(text.split()).translate(ASCII_PUNCTUATION).removeprefix("'")
    # Spreadsheets can format a negative number as (85.6) or 85.6-.
    return re.sub(r"^\(([\d.,]+)\)$|^([\d.,]+)-$", r"-\1\2", text)


def parse_number(text: str, decimal_marks: str = ".,") -> float | None:
    """Refuses `1,234` and `1.234` unless their mark is one of `decimal_marks`."""
    if len(text) > MAX_NUMBER_LENGTH:
        return None
    if (match := AMBIGUOUS_PATTERN.fullmatch(text)) and match[1] not in decimal_marks:
        raise CellError(ProblemCode.AMBIGUOUS_NUMBER, text)
    if PLAIN_PATTERN.fullmatch(text):
        return float(text.replace(",", "."))
    if match := GROUPED_PATTERN.fullmatch(text):
        return float(text.replace(match[1], "").replace(",", "."))
    return None


def parse_degrees(text: str) -> float | None:
    if not (match := SEXAGESIMAL_PATTERN.fullmatch(text)):
        return parse_number(text.rstrip("°º "))
    sign, degrees, whole_minutes, last_part = match.groups()
    last_value = float(last_part.replace(",", "."))
    minutes = int(whole_minutes) + last_value / 60 if whole_minutes else last_value
    return round(int(degrees) + minutes / 60, 8) * (-1 if sign == "-" else 1)


def parse_coordinate(cell: str, hemispheres: str, is_negated: bool) -> float:
    """`hemispheres` is `NS` or `EW`. `is_negated` is set by a header such as `Longitude (W)`."""
    text = normalize_number(cell).upper()
    letters = [letter for letter in text[:1] + text[-1:] if letter in hemispheres]
    value = parse_degrees(text.strip(f"{hemispheres} "))
    if value is None or len(letters) > 1 or (value < 0 and letters == [hemispheres[0]]):
        raise CellError(ProblemCode.INVALID_COORDINATE, cell)
    is_negative = letters == [hemispheres[1]] if letters else is_negated
    return -abs(value) if is_negative else value


def build_position(lat: float, lon: float) -> dict[str, float]:
    if abs(lat) <= 90 and abs(lon) <= 180:
        return {"lat": lat, "lon": lon}
    is_projected = min(abs(lat), abs(lon)) > MAX_DEGREES
    code = ProblemCode.PROJECTED_COORDINATES if is_projected else ProblemCode.OUT_OF_RANGE
    raise CellError(code, f"{lat:.10g}, {lon:.10g}")
