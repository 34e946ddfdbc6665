"""What can be wrong with a location file. The app words each code."""

from dataclasses import dataclass

from django.db import models

from common.errors import ApiError

MAX_EXCERPT_LENGTH = 60


class ProblemCode(models.TextChoices):
    AMBIGUOUS_NUMBER = "ambiguous_number", "Remove the thousands separator."
    AMBIGUOUS_UNIT = "ambiguous_unit", "Other columns use another unit; set the length unit."
    COMMENTED_ROW = "commented_row", "Remove the leading # to import the row."
    DUPLICATE_NAME = "duplicate_name", "An earlier row has this name; rename one."
    EXTRA_CELLS = "extra_cells", "The row is wider than the header; quote values with separators."
    INVALID_COORDINATE = "invalid_coordinate", "Write degrees, such as 44.76312."
    INVALID_GEOMETRY = "invalid_geometry", "Use one point, or lines and polygons, in degrees."
    INVALID_NUMBER = "invalid_number", "Write one number in ft, m, in, cm or mm."
    MISSING_COLUMNS = "missing_columns", "Name the columns Name, Latitude and Longitude."
    MISSING_COORDINATES = "missing_coordinates", "Add a latitude and a longitude."
    MISSING_NAME = "missing_name", "Add a name."
    NAME_IS_DATE = "name_is_date", "Format the cell as text and type the name again."
    NEGATIVE_LENGTH = "negative_length", "Write depths and diameters as positive numbers."
    OUT_OF_RANGE = "out_of_range", "Check that latitude and longitude are not swapped."
    OUTLINE_TOO_LARGE = "outline_too_large", "Simplify the outline to 10,000 points."
    PROJECTED_COORDINATES = "projected_coordinates", "Convert projected coordinates to WGS 84."
    SCREEN_ELEVATION = "screen_elevation", "Give the screen as depths, or add a ground elevation."
    SCREEN_ORDER = "screen_order", "The screen's top is below its bottom; give both as depths."
    SUMMARY_ROW = "summary_row", "The row is a total; rename it if it is a location."
    TEXT_TOO_LONG = "text_too_long", "Shorten the text."
    UNCLOSED_QUOTE = "unclosed_quote", "Close the quotation mark."
    UNSUPPORTED_DATUM = "unsupported_datum", "Convert NAD 27 coordinates to WGS 84."


@dataclass(frozen=True)
class Problem:
    # A line or row number, or the number of a feature in a map file. It starts at 1.
    line: int
    code: ProblemCode
    value: str = ""
    name: str = ""
    # The field that is left out of a usable row. None when the whole row is unusable.
    omitted_field: str | None = None


class CellError(Exception):
    def __init__(self, code: ProblemCode, value: str = "") -> None:
        super().__init__(f"{code}: {value!r}")
        self.code = code
        self.value = value[:MAX_EXCERPT_LENGTH]

    def build_problem(self, line: int, name: str, omitted_field: str | None = None) -> Problem:
        return Problem(line, self.code, self.value, name[:MAX_EXCERPT_LENGTH], omitted_field)


class FileError(ApiError):
    """Refuses the whole file."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(400, code, message)
