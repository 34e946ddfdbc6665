from typing import Any
from uuid import UUID

import orjson
from django.utils import timezone

from accounts.models import Device
from accounts.permissions import FIELD_ROLES, get_org_id
from common.times import format_utc_time
from fieldwork.code_blocks import replenish_code_blocks
from fieldwork.records.samples import CodeBlockSerializer
from sync.access.grants import refresh_grants
from sync.access.redaction import redact_rows
from sync.pull.cursor import Cursor, format_cursor, parse_cursor
from sync.pull.pages import Page, fill_page
from sync.reconciliation import reconcile_organization

CODE_DEMAND_TABLES = {"samplingEvents", "plannedSamples", "samples"}


def build_reply_rows(page: Page) -> dict[str, list[Any]]:
    """Nothing is redacted for a field role, so its rows reach the reply without being parsed."""
    read_row = orjson.Fragment if page.user.role in FIELD_ROLES else orjson.loads
    rows: dict[str, list[Any]] = {
        name: [read_row(text) for text in texts] for name, texts in page.rows.items()
    }
    redact_rows(page.user, rows)
    return rows


def pull_page(device: Device, database_id: UUID, since: str | None) -> dict[str, Any]:
    """Returns the reply that PullReplySerializer describes. Another epoch's cursor starts over."""
    cursor = parse_cursor(since) if since else None
    # A later page has a fixed target revision, so it could not deliver what reconciling writes.
    if cursor is None or cursor.revision == cursor.target_revision:
        reconcile_organization(get_org_id(device.user))
    counter = refresh_grants(device.user)
    if cursor is None or cursor.epoch != counter.epoch:
        cursor = Cursor(counter.epoch)
    if cursor.revision == cursor.target_revision:
        cursor.target_revision = counter.revision

    page = Page(device.user)
    if fill_page(page, cursor):
        cursor = Cursor(counter.epoch, cursor.target_revision, cursor.target_revision)
    # Blocks travel with the page that delivers an assignment, so a phone never has one alone.
    needs_codes = CODE_DEMAND_TABLES & page.rows.keys()
    code_blocks = replenish_code_blocks(device, database_id) if needs_codes else []
    return {
        "epoch": counter.epoch,
        "cursor": format_cursor(cursor),
        "serverTime": format_utc_time(timezone.now()),
        "hasMore": cursor.revision < counter.revision,
        "rows": build_reply_rows(page),
        "tombstones": page.tombstones,
        "codeBlocks": CodeBlockSerializer(code_blocks, many=True).data,
    }
