"""Refuses small files that would expand beyond the server's memory."""

from contextlib import suppress
from typing import IO
from xml.parsers import expat
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from projects.importing.problems import FileError

MAX_ARCHIVE_BYTES = 50 * 2**20
MAX_ARCHIVE_MEMBER_COUNT = 2000
MAX_ELEMENT_COUNT = 2_000_000
# How many XML elements or JSON containers a reader may hold at once.
MAX_NODE_COUNT = 300_000
# openpyxl discards each worksheet row and shared string after reading it.
STREAMED_WORKBOOK_TAGS = ("row", "si")


def check_expansion(amount: int, limit: int, unit: str) -> None:
    if amount > limit:
        raise FileError("import_too_complex", f"The file expands to more than {limit} {unit}.")


def check_xml(stream: IO[bytes], streamed_tags: tuple[str, ...] = ()) -> None:
    """Counts elements without building a tree, and refuses entity declarations."""
    total_count = retained_count = 0

    def count_element(tag: str, attributes: object) -> None:
        nonlocal total_count, retained_count
        total_count += 1
        retained_count = 0 if tag.rpartition(":")[2] in streamed_tags else retained_count + 1
        check_expansion(total_count, MAX_ELEMENT_COUNT, "XML elements")
        check_expansion(retained_count, MAX_NODE_COUNT, "XML elements")

    parser = expat.ParserCreate()
    parser.StartElementHandler = count_element
    parser.EntityDeclHandler = lambda *_: check_expansion(1, 0, "XML entities")
    parser.Parse(stream.read(MAX_ARCHIVE_BYTES), True)


def check_archive(archive: ZipFile) -> None:
    """zipfile stops at a member's declared size, but only deflate is decompressed in steps."""
    members = archive.infolist()
    check_expansion(len(members), MAX_ARCHIVE_MEMBER_COUNT, "members")
    check_expansion(sum(member.file_size for member in members), MAX_ARCHIVE_BYTES, "bytes")
    for member in members:
        if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise ValueError(f"compress_type {member.compress_type} is not supported.")
        is_streamed = member.filename.startswith(("xl/worksheets/sheet", "xl/sharedStrings"))
        # Images are not XML, and the format's reader reports a damaged part.
        with archive.open(member) as stream, suppress(expat.ExpatError):
            check_xml(stream, STREAMED_WORKBOOK_TAGS if is_streamed else ())
