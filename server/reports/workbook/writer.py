from datetime import datetime
from typing import IO

from xlsxwriter import Workbook

from common.errors import ApiError
from reports.scope import ExportScope
from reports.workbook.custody import build_custody_sheet
from reports.workbook.observations import (
    build_reading_sheets,
    build_visit_sheet,
    build_water_level_sheet,
)
from reports.workbook.samples import build_sample_sheets
from reports.workbook.sheets import Sheet

WORKBOOK_OPTIONS = {
    "constant_memory": True,
    "strings_to_formulas": False,
    "strings_to_urls": False,
    "remove_timezone": True,
    "default_date_format": "yyyy-mm-dd hh:mm:ss",
}


def write_sheet(workbook: Workbook, scope: ExportScope, sheet: Sheet) -> None:
    worksheet = workbook.add_worksheet(sheet.name)
    header_format = workbook.add_format({"bold": True, "bottom": 1})
    for index, column in enumerate(sheet.columns):
        worksheet.set_column(index, index, column.width)
        worksheet.write_string(0, index, column.header, header_format)
    converters = [(column.convert, column.lookups.split()) for column in sheet.columns]
    records = sheet.records.values(*{lookup for _, lookups in converters for lookup in lookups})
    row_index = 0
    for row_index, record in enumerate(records.iterator(), start=1):
        if row_index >= worksheet.xls_rowmax:
            raise ApiError(400, "export_too_large", f"{sheet.name} exceeds {row_index} rows.")
        for index, (convert, lookups) in enumerate(converters):
            value = convert(*[record[lookup] for lookup in lookups])
            if isinstance(value, datetime):
                worksheet.write_datetime(row_index, index, scope.localize_time(value))
            elif isinstance(value, str) and value:
                worksheet.write_string(row_index, index, escape_rich_text(value))
            elif isinstance(value, (int, float)):
                worksheet.write_number(row_index, index, value)
    worksheet.freeze_panes(1, 0)
    worksheet.autofilter(0, 0, row_index, len(sheet.columns) - 1)


def escape_rich_text(text: str) -> str:
    """XlsxWriter inserts a string of the form `<r>…</r>` as raw XML. A space prevents that."""
    return f"{text} " if text.startswith("<r>") and text.endswith("</r>") else text


def write_workbook(scope: ExportScope, output: IO[bytes]) -> None:
    samples, voided_samples = build_sample_sheets(scope)
    readings, voided_readings = build_reading_sheets(scope)
    sheets = (
        samples,
        readings,
        build_water_level_sheet(scope),
        build_visit_sheet(scope),
        build_custody_sheet(scope),
        voided_samples,
        voided_readings,
    )
    with Workbook(output, WORKBOOK_OPTIONS) as workbook:
        for sheet in sheets:
            write_sheet(workbook, scope, sheet)
