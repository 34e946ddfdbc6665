"""Turns the bytes of a location file into locations and problems. It uses no database."""

import re
from dataclasses import dataclass, field

from projects.importing.columns import guess_columns
from projects.importing.lengths import list_length_columns
from projects.importing.problems import CellError, Problem, ProblemCode
from projects.importing.readers.formats import read_table
from projects.importing.rows import RowReader, Values
from projects.importing.tables import Row, Table


@dataclass(frozen=True)
class ImportOptions:
    """The user's corrections to what the parser detects."""

    separator: str | None = None
    sheet_index: int | None = None
    length_unit: str | None = None
    includes_unlocated: bool = False
    # Column indexes by field name. An index outside the table leaves the field unread.
    columns: dict[str, int] = field(default_factory=dict)


@dataclass
class ParsedFile:
    table: Table
    columns: dict[str, int]
    has_unlabeled_lengths: bool
    problems: list[Problem]
    # Each has only the fields for which its row has a value.
    locations: list[Values] = field(default_factory=list)


def get_name_key(name: str) -> str:
    """Names that differ only in letter case or spacing identify one location."""
    return " ".join(name.split()).casefold()


def read_required_values(reader: RowReader, row: Row, options: ImportOptions) -> Values:
    if row.is_comment:
        raise CellError(ProblemCode.COMMENTED_ROW, row.cells[0])
    if extra_cells := [cell for cell in row.cells[len(reader.headers) :] if cell]:
        raise CellError(ProblemCode.EXTRA_CELLS, extra_cells[0])
    name, position = reader.read_name(row), reader.read_position(row)
    if not position and not options.includes_unlocated:
        raise CellError(ProblemCode.MISSING_COORDINATES)
    return {"name": name, **position}


def read_locations(result: ParsedFile, reader: RowReader, options: ImportOptions) -> None:
    line_by_name_key: dict[str, int] = {}
    for row in result.table.rows:
        if row.is_comment and not re.search(r"\d[.,°]", reader.get_cell(row, "lat")):
            continue
        try:
            values = read_required_values(reader, row, options)
            first_line = line_by_name_key.setdefault(get_name_key(values["name"]), row.line)
            if first_line != row.line:
                raise CellError(ProblemCode.DUPLICATE_NAME, str(first_line))
        except CellError as error:
            result.problems.append(error.build_problem(row.line, reader.get_cell(row, "name")))
            continue
        details, errors = reader.read_details(row)
        result.locations.append(values | details)
        result.problems += [
            error.build_problem(row.line, values["name"], name) for name, error in errors.items()
        ]


def parse_location_file(content: bytes, project_unit: str, options: ImportOptions) -> ParsedFile:
    """Raises FileError when `content` is in no supported format or exceeds a limit."""
    table = read_table(content, options.separator, options.sheet_index)
    columns = {
        name: index
        for name, index in (guess_columns(table.headers) | options.columns).items()
        if 0 <= index < len(table.headers)
    }
    lengths = list_length_columns(table.headers, columns, project_unit, options.length_unit)
    has_unlabeled_lengths = not all(column.has_stated_unit for column in lengths)
    result = ParsedFile(table, columns, has_unlabeled_lengths, list(table.problems))
    required_names = {"name"} if options.includes_unlocated else {"name", "lat", "lon"}
    if required_names <= columns.keys():
        read_locations(result, RowReader(table.headers, columns, lengths), options)
    elif table.rows:
        error = CellError(ProblemCode.MISSING_COLUMNS, ", ".join(filter(None, table.headers)))
        result.problems.append(error.build_problem(max(table.rows[0].line - 1, 1), ""))
    result.problems.sort(key=lambda problem: problem.line)
    return result
