"""Chooses the reader by content, because phones often lose a file's extension."""

import io
import re
from pathlib import PurePosixPath
from zipfile import ZipFile

import chardet

from common.limits import MAX_FILE_BODY_BYTES
from common.request_body import check_size
from projects.importing.problems import FileError
from projects.importing.readers.delimited import read_delimited_text
from projects.importing.readers.expansion import check_archive, check_expansion
from projects.importing.readers.geojson import read_geojson
from projects.importing.readers.markup import read_markup
from projects.importing.readers.workbook import read_workbook
from projects.importing.tables import Table

ZIP_SIGNATURE = b"PK\x03\x04"
# An .xls file, or an .xlsx file with a password.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


def decode_text(content: bytes) -> str:
    encoding = chardet.detect(
        content,
        include_encodings=["utf-8", "utf-8-sig", "utf-16", "cp1252"],
        max_bytes=MAX_FILE_BODY_BYTES,
        no_match_encoding=None,
    )["encoding"]
    if encoding is None:
        raise FileError("import_unknown_encoding", "The file is not text; save it as CSV UTF-8.")
    return content.decode(encoding)


def read_archive(content: bytes, sheet_index: int | None) -> Table:
    with ZipFile(io.BytesIO(content)) as archive:
        check_archive(archive)
        for member in archive.infolist():
            if PurePosixPath(member.filename.lower()).match("[!.]*.kml"):
                check_expansion(member.file_size, MAX_FILE_BODY_BYTES, "bytes of KML")
                return read_markup(archive.read(member))
    return read_workbook(content, sheet_index)


def run_reader(content: bytes, separator: str | None, sheet_index: int | None) -> Table:
    if content.startswith(ZIP_SIGNATURE):
        return read_archive(content, sheet_index)
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise FileError("import_old_workbook", "Save the workbook as .xlsx, without a password.")
    text = decode_text(content)
    if re.match(r"\s*<", text):
        return read_markup(content)
    if re.match(r"\s*(\[\s*)?\{", text):
        return read_geojson(text)
    return read_delimited_text(text, separator)


def read_table(content: bytes, separator: str | None, sheet_index: int | None) -> Table:
    check_size(len(content), MAX_FILE_BODY_BYTES)
    try:
        table = run_reader(content, separator, sheet_index)
    except FileError:
        raise
    # For a damaged file, the format libraries raise many unrelated exception types.
    except Exception as error:
        message = f"The file is not valid CSV, XLSX, GeoJSON, KML, KMZ or GPX: {str(error)!a:.200}"
        raise FileError("import_unreadable", message) from error
    if not (table.rows or table.outline or table.problems):
        raise FileError("import_empty", "The file has no data rows or features.")
    return table
