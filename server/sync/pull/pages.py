"""Builds one page of a pull: first the rows of changed grants, then the change log."""

from collections import defaultdict
from collections.abc import Collection
from functools import cached_property
from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from accounts.permissions import get_org_id
from changes.models import Change
from sync.access.contents import FILTER_BUILDERS
from sync.access.grants import Visibility, build_filters_by_kind
from sync.models import Grant
from sync.pull.cursor import Cursor
from sync.pull.tables import TABLE_BY_MODEL_LABEL, Table

PAGE_SIZE = 2000
CHANGES_PER_QUERY = 200

GRANT_STEPS = [(kind, model) for kind, build in FILTER_BUILDERS.items() for model in build([])]


class Page:
    def __init__(self, user: User) -> None:
        self.user = user
        # The JSON text of each row, by table name.
        self.rows: dict[str, list[str]] = defaultdict(list)
        self.tombstones: dict[str, list[str]] = defaultdict(list)
        self.remaining_capacity = PAGE_SIZE

    @cached_property
    def visibility(self) -> Visibility:
        return Visibility(self.user)

    def add_records(self, table: Table, ids: Collection[UUID], held_ids: Collection[UUID]) -> None:
        """Adds the visible rows among `ids`, and a tombstone for each other one in `held_ids`."""
        if not ids:
            return
        visible_rows = self.visibility.select_rows(table.model)
        json_by_id = table.read_json_by_id(visible_rows.filter(id__in=ids))
        hidden_ids = set(map(str, held_ids)) - json_by_id.keys()
        if json_by_id:
            self.rows[table.name] += json_by_id.values()
        if hidden_ids:
            self.tombstones[table.name] += hidden_ids
        self.remaining_capacity -= len(json_by_id) + len(hidden_ids)


def add_grant_rows(page: Page, cursor: Cursor) -> bool:
    """Advances `cursor` through the changed grants. Returns False when `page` is full first."""
    grants = Grant.objects.filter(
        user=page.user, revision__gt=cursor.revision, revision__lte=cursor.target_revision
    )
    is_first_pull = cursor.revision == 0
    filters_by_kind = build_filters_by_kind(
        grants.filter(is_active=True) if is_first_pull else grants
    )
    for kind, model in GRANT_STEPS[cursor.step_index :]:
        if kind in filters_by_kind:
            limit = page.remaining_capacity
            records = model._default_manager.filter(
                filters_by_kind[kind][model], pk__gt=UUID(int=cursor.last_key)
            )
            ids = list(records.order_by("pk").values_list("pk", flat=True)[:limit])
            page.add_records(TABLE_BY_MODEL_LABEL[model._meta.label], ids, held_ids=ids)
            if len(ids) == limit:
                cursor.last_key = ids[-1].int
                return False
        cursor.step_index += 1
        cursor.last_key = 0
    return True


def find_last_change_id(log: QuerySet[Change], capacity: int) -> int | None:
    """Returns the id of the entry that fills `capacity`, without loading any record ids."""
    last_id = None
    for change_id, id_count in log.values_list("id", "record_ids__len")[:CHANGES_PER_QUERY]:
        last_id, capacity = change_id, capacity - id_count
        if capacity <= 0:
            break
    return last_id


def add_changes(page: Page, changes: QuerySet[Change]) -> None:
    ids: dict[Table, set[UUID]] = defaultdict(set)
    # A phone holds the rows that it wrote, even those that its user may no longer see.
    own_ids: dict[Table, set[UUID]] = defaultdict(set)
    for change in changes:
        if table := TABLE_BY_MODEL_LABEL.get(change.model_label):
            ids[table].update(change.record_ids)
            if change.author_id == page.user.id:
                own_ids[table].update(change.record_ids)
    for table, record_ids in ids.items():
        page.add_records(table, record_ids, own_ids[table])


def add_logged_rows(page: Page, cursor: Cursor) -> bool:
    """Advances `cursor` through the change log. Returns False when `page` is full first."""
    log = Change.objects.filter(
        org_id=get_org_id(page.user),
        revision__gt=cursor.revision,
        revision__lte=cursor.target_revision,
    ).order_by("revision", "id")
    while last_id := find_last_change_id(
        log.filter(id__gt=cursor.last_key), page.remaining_capacity
    ):
        if page.remaining_capacity <= 0:
            return False
        add_changes(page, log.filter(id__gt=cursor.last_key, id__lte=last_id))
        cursor.last_key = last_id
    return True


def fill_page(page: Page, cursor: Cursor) -> bool:
    """Returns True when `cursor.target_revision` is reached."""
    if cursor.revision == cursor.target_revision:
        return True
    # On a first pull every grant is new, so the grants alone deliver every row.
    return add_grant_rows(page, cursor) and (cursor.revision == 0 or add_logged_rows(page, cursor))
