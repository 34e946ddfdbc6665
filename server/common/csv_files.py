"""CSV files that a spreadsheet opens without evaluating users' text."""

import codecs
import csv
from collections.abc import Iterable, Mapping, Sequence
from typing import IO

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def escape_formula(cell: object) -> object:
    """Escapes only a `str`, so a negative number stays a number."""
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell


def write_csv(
    output: IO[bytes], headers: Sequence[str], rows: Iterable[Mapping[str, object]]
) -> None:
    """Streams `rows`. A header that a row omits, or maps to None, gets an empty cell."""
    # Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    writer = csv.DictWriter(codecs.getwriter("utf-8-sig")(output), headers, quoting=csv.QUOTE_ALL)
    writer.writeheader()
    writer.writerows({key: escape_formula(cell) for key, cell in row.items()} for row in rows)
