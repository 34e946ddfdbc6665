from typing import Any
from uuid import UUID

from django.utils import timezone

from accounts.models import Device
from common.times import format_utc_time
from fieldwork.code_blocks import replenish_code_blocks
from fieldwork.records.samples import CodeBlockSerializer
from sync.access.grants import refresh_grants
from sync.access.redaction import redact_rows
from sync.pull.cursor import Cursor, format_cursor, parse_cursor
from sync.pull.pages import Page, fill_page

CODE_DEMAND_TABLES = {"samplingEvents", "plannedSamples", "samples"}


def pull_page(device: Device, database_id: UUID, since: str | None) -> dict[str, Any]:
    """Returns the reply that PullReplySerializer describes. Another epoch's cursor starts over."""
    counter = refresh_grants(device.user)
    cursor = parse_cursor(since) if since else None
    if cursor is None or cursor.epoch != counter.epoch:
        cursor = Cursor(counter.epoch)
    if cursor.revision == cursor.target_revision:
        cursor.target_revision = counter.revision

    page = Page(device.user)
    if fill_page(page, cursor):
        cursor = Cursor(counter.epoch, cursor.target_revision, cursor.target_revision)
    redact_rows(device.user, page.rows)
    # Blocks travel with the page that delivers an assignment, so a phone never has one alone.
    needs_codes = CODE_DEMAND_TABLES & page.rows.keys()
    code_blocks = replenish_code_blocks(device, database_id) if needs_codes else []
    return {
        "epoch": counter.epoch,
        "cursor": format_cursor(cursor),
        "serverTime": format_utc_time(timezone.now()),
        "hasMore": cursor.revision < counter.revision,
        "rows": page.rows,
        "tombstones": page.tombstones,
        "codeBlocks": CodeBlockSerializer(code_blocks, many=True).data,
    }
