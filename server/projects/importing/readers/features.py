"""Converts the features of a map file: points to rows, lines and polygons to the outline."""

from collections.abc import Iterable, Iterator
from typing import Any, NamedTuple

from projects.importing.numbers import build_position
from projects.importing.problems import CellError, Problem, ProblemCode
from projects.importing.tables import MAX_COLUMN_COUNT, Row, Table, check_row_count, clean_text

MAX_OUTLINE_POINT_COUNT = 10_000
# How many list levels lie between a geometry's `coordinates` and a list of positions.
PATH_DEPTHS = {
    "LineString": 0,
    "LinearRing": 0,
    "MultiLineString": 1,
    "Polygon": 1,
    "MultiPolygon": 2,
}
POSITION_HEADERS = ["Latitude", "Longitude"]


class Feature(NamedTuple):
    properties: dict[str, Any]
    # An unchecked GeoJSON geometry. None when absent; an empty mapping when unreadable.
    geometry: Any


def format_value(value: object) -> str:
    return "" if value is None or isinstance(value, (dict, list)) else clean_text(str(value))


def iterate_parts(geometry: Any) -> Iterator[tuple[str, Any]]:
    """Yields `Point` with a position, or another type with a list of positions."""
    kind = geometry["type"]
    if kind == "GeometryCollection":
        for member in geometry["geometries"]:
            yield from iterate_parts(member)
    elif kind == "MultiPoint":
        yield from (("Point", position) for position in geometry["coordinates"])
    else:
        parts = [geometry["coordinates"]]
        for _ in range(0 if kind == "Point" else PATH_DEPTHS[kind]):
            parts = [child for part in parts for child in part]
        yield from ((kind, part) for part in parts if part)


def split_geometry(geometry: Any) -> tuple[list[str], list[dict[str, Any]]]:
    """Returns the latitude and longitude cells of the geometry's point, and its outline paths."""
    cells: list[str] = []
    paths: list[dict[str, Any]] = []
    try:
        for kind, part in iterate_parts(geometry) if geometry is not None else ():
            if kind != "Point":
                points = [build_position(float(lat), float(lon)) for lon, lat, *_ in part]
                paths.append({"is_closed": "LineString" not in kind, "points": points})
            elif cells or isinstance(part, str):
                raise CellError(ProblemCode.INVALID_GEOMETRY)
            else:
                cells = [format_value(part[1]), format_value(part[0])]
    except (LookupError, TypeError, ValueError, OverflowError) as error:
        raise CellError(ProblemCode.INVALID_GEOMETRY) from error
    return cells, [path for path in paths if len(path["points"]) > 1]


def build_feature_table(features: Iterable[Feature]) -> Table:
    table = Table([], [], is_geographic=True)
    keys: dict[str, None] = {}
    outline_point_count = 0
    for number, (properties, geometry) in enumerate(features, start=1):
        check_row_count(number)
        texts = {key: text for key, value in properties.items() if (text := format_value(value))}
        try:
            position_cells, paths = split_geometry(geometry)
        except CellError as error:
            table.problems.append(error.build_problem(number, texts.get("name", "")))
            continue
        point_count = sum(len(path["points"]) for path in paths)
        if outline_point_count + point_count > MAX_OUTLINE_POINT_COUNT:
            table.problems.append(Problem(number, ProblemCode.OUTLINE_TOO_LARGE))
        else:
            outline_point_count += point_count
            table.outline += paths
        if position_cells or not paths:
            new_keys = [key for key in texts if key not in keys]
            keys |= dict.fromkeys(new_keys[: MAX_COLUMN_COUNT - len(keys)])
            cells = [texts.get(key, "") for key in keys]
            table.rows.append(Row(number, (position_cells or ["", ""]) + cells))
    table.headers = POSITION_HEADERS + [format_value(key) for key in keys]
    return table
