"""CSV files that a spreadsheet opens without evaluating users' text."""

import csv
import io
from collections.abc import Iterable

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def build_csv(rows: Iterable[Iterable[object]]) -> bytes:
    """Escapes only `str` cells, so a negative number stays a number. None is an empty cell."""
    output = io.StringIO()
    csv.writer(output).writerows(
        [escape_formula(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
    )
    # Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")
