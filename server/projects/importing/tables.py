"""The form to which every reader converts its format."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass, field
from itertools import islice
from typing import Any, NamedTuple

from projects.importing.columns import find_header_unit, guess_columns
from projects.importing.problems import FileError, Problem

MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 200
# How many non-empty rows are searched for the header.
MAX_PREAMBLE_ROW_COUNT = 200
# Control characters, zero-width characters and lone surrogates.
INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0b-\x1f\x7f\u200b\u200e\u200f\ufeff\ud800-\udfff]")
DATUM_PATTERN = re.compile(r"(wgs|nad|navd|ngvd) ?\d+", re.I)


class Row(NamedTuple):
    line: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""

    @property
    def is_comment(self) -> bool:
        """`#3` is a name."""
        return bool(re.match(r"#(?!\d)", self.cells[0]))


@dataclass
class Table:
    headers: list[str]
    rows: list[Row]
    # True for a map file, whose rows are numbered features.
    is_geographic: bool = False
    separator: str | None = None
    sheet_names: list[str] = field(default_factory=list)
    sheet_index: int = 0
    outline: list[dict[str, Any]] = field(default_factory=list)
    problems: list[Problem] = field(default_factory=list)


def clean_text(text: str) -> str:
    return unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text)).strip()


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise FileError("import_too_many_rows", f"The file exceeds {MAX_ROW_COUNT} rows.")


def score_header(row: Row) -> tuple[int, bool, int]:
    """Ranks by known column names, then by not being a comment, then by width."""
    known_count = len(guess_columns(row.cells))
    return known_count if known_count > 1 else 0, not row.is_comment, sum(map(bool, row.cells))


def score_table(rows: Iterable[Row]) -> tuple[int, bool, int]:
    return max(map(score_header, islice(rows, MAX_PREAMBLE_ROW_COUNT)), default=(0, False, 0))


def is_unit_row(row: Row) -> bool:
    """True for a row without a name or a number that states a length unit."""
    return (
        bool(re.fullmatch(r"|-+|units?|[(\[].*", row.cells[0], re.I))
        and not any(re.search(r"\d", DATUM_PATTERN.sub("", cell)) for cell in row.cells)
        and any(map(find_header_unit, row.cells))
    )


def build_table(source_rows: Iterable[Row]) -> Table:
    """Splits non-empty rows at their header. Without one, the header names are empty."""
    rows = list(islice(source_rows, MAX_PREAMBLE_ROW_COUNT + MAX_ROW_COUNT + 1))
    if not rows:
        return Table([], [])
    header = max(rows[:MAX_PREAMBLE_ROW_COUNT], key=score_header)
    if score_header(header)[0] == 0:
        header = next((row for row in rows if not row.is_comment and any(row.cells[1:])), header)
        if any(re.fullmatch(r"[-+]?\d+[.,]\d+", cell) for cell in header.cells):
            header = Row(0, [""] * max(len(row.cells) for row in rows))
    data_rows = [row for row in rows if row.line > header.line and row.cells != header.cells]
    check_row_count(sum(row.line > header.line for row in rows))
    headers = header.cells
    if data_rows and is_unit_row(data_rows[0]):
        units = data_rows.pop(0)
        headers = [
            f"{text} [{units.get_cell(index)}]".removesuffix(" []")
            for index, text in enumerate(headers)
        ]
    return Table(headers, data_rows)
