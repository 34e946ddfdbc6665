import codecs
import csv
from collections.abc import Iterable, Mapping, Sequence
from typing import IO

from common.csv_files import escape_formula


def write_quoted_csv(
    output: IO[bytes], headers: Sequence[str], rows: Iterable[Mapping[str, object]]
) -> None:
    """Streams `rows`, with the byte order mark that Excel needs to read UTF-8."""
    writer = csv.DictWriter(codecs.getwriter("utf-8-sig")(output), headers, quoting=csv.QUOTE_ALL)
    writer.writeheader()
    writer.writerows(
        {key: escape_formula(cell) if isinstance(cell, str) else cell for key, cell in row.items()}
        for row in rows
    )
