import csv
import io
from collections.abc import Iterator

from projects.importing.problems import CellError, Problem, ProblemCode
from projects.importing.tables import (
    MAX_COLUMN_COUNT,
    Row,
    Table,
    build_table,
    clean_text,
    score_table,
)

# The first wins a tie, so the comma, which is also a decimal mark, comes late.
SEPARATORS = {"tab": "\t", "semicolon": ";", "pipe": "|", "comma": ",", "space": " "}


def iterate_rows(text: str, separator: str, problems: list[Problem]) -> Iterator[Row]:
    """Stops at an unclosed quote, which would enclose later rows, and adds it to `problems`."""
    row_lines: list[str] = []

    def iterate_lines() -> Iterator[str]:
        for line in io.TextIOWrapper(io.BytesIO(text.encode()), "utf-8"):
            row_lines.append(line)
            yield line

    delimiter = SEPARATORS[separator]
    reader = csv.reader(iterate_lines(), delimiter=delimiter, skipinitialspace=True)
    line_number = 1
    try:
        for raw_cells in reader:
            # Strict mode would also refuse harmless text after a quote within one line.
            if len(row_lines) > 1:
                list(csv.reader(row_lines, delimiter=delimiter, skipinitialspace=True, strict=True))
            if any(cells := [clean_text(cell) for cell in raw_cells[:MAX_COLUMN_COUNT]]):
                yield Row(line_number, cells)
            line_number = reader.line_num + 1
            row_lines.clear()
    except csv.Error:
        error = CellError(ProblemCode.UNCLOSED_QUOTE, clean_text(row_lines[0]))
        problems.append(error.build_problem(line_number, ""))


def read_delimited_text(text: str, separator: str | None) -> Table:
    """Without a `separator`, takes the one under which a row looks most like a header."""
    if separator is None:
        scores = {name: score_table(iterate_rows(text, name, [])) for name in SEPARATORS}
        # Spaces also split titles and headers, so they count only when nothing else does.
        if any(score[2] > 1 for name, score in scores.items() if name != "space"):
            del scores["space"]
        separator = max(scores, key=lambda name: scores[name])
    problems: list[Problem] = []
    table = build_table(iterate_rows(text, separator, problems))
    table.separator, table.problems = separator, problems
    return table
