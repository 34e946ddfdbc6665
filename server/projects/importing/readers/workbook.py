import io
import re
from collections.abc import Iterator
from contextlib import closing
from itertools import islice
from typing import Any

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from projects.importing.tables import (
    MAX_COLUMN_COUNT,
    Row,
    Table,
    build_table,
    clean_text,
    score_table,
)

MAX_SHEET_ROW_COUNT = 2**20


def format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if type(value) in (int, float) and value % 1 == 0:
        # An id shown as 007 is stored as 7 with the format 000.
        is_padded = re.fullmatch("0+", cell.number_format or "")
        return str(int(value)).zfill(len(cell.number_format) if is_padded else 0)
    return clean_text(unescape(str(value)))


def iterate_rows(sheet: Any) -> Iterator[Row]:
    # A wrong dimension record would silently drop rows.
    sheet.reset_dimensions()
    for line, raw_cells in enumerate(islice(sheet.iter_rows(), MAX_SHEET_ROW_COUNT), start=1):
        if any(cells := [format_cell(cell) for cell in raw_cells[:MAX_COLUMN_COUNT]]):
            yield Row(line, cells)


def read_workbook(content: bytes, sheet_index: int | None) -> Table:
    """Without a `sheet_index`, takes the visible sheet whose header has most known columns."""
    with closing(load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as workbook:
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        if sheet_index is None or sheet_index >= len(sheets):
            scores = [score_table(iterate_rows(sheet)) for sheet in sheets]
            sheet_index = scores.index(max(scores))
        table = build_table(iterate_rows(sheets[sheet_index]))
    # Unlike in delimited text, a cell beyond the header does not shift the others.
    width = max((len(row.cells) for row in table.rows), default=0)
    table.headers += [""] * (width - len(table.headers))
    table.sheet_names, table.sheet_index = [sheet.title for sheet in sheets], sheet_index
    return table
