from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from django.db import connection, models, transaction

from changes.models import Change, RevisionCounter
from changes.signals import changes_committed
from common.errors import ApiError

MAX_IDS_PER_CHANGE = 500


def allocate_revision(org_id: UUID) -> int:
    """Returns the next revision, and locks the counter until the transaction ends."""
    counter, _ = RevisionCounter.objects.select_for_update().get_or_create(org_id=org_id)
    counter.revision += 1
    counter.save(update_fields=["revision"])
    return counter.revision


def record_changes(org_id: UUID, records: Iterable[models.Model], author_id: UUID | None) -> None:
    """Logs `records` for pulls. Call it last in the transaction: it blocks other writers."""
    ids_by_label: dict[str, list[UUID]] = defaultdict(list)
    for record in dict.fromkeys(records):
        ids_by_label[record._meta.label].append(record.pk)
    if not ids_by_label:
        return
    # Deferred foreign key checks would otherwise run at commit, under the counter's lock.
    connection.check_constraints()
    revision = allocate_revision(org_id)
    Change.objects.bulk_create(
        Change(
            org_id=org_id,
            revision=revision,
            model_label=label,
            record_ids=ids[offset : offset + MAX_IDS_PER_CHANGE],
            author_id=author_id,
        )
        for label, ids in ids_by_label.items()
        for offset in range(0, len(ids), MAX_IDS_PER_CHANGE)
    )
    transaction.on_commit(lambda: changes_committed.send(Change, org_id=org_id), robust=True)


def check_epoch(org_id: UUID, epoch: UUID | None) -> None:
    """After a restore, a phone must resend its older items before any newer one."""
    if epoch and not RevisionCounter.objects.filter(org_id=org_id, epoch=epoch).exists():
        raise ApiError(409, "epoch_changed", f"epoch {epoch} is not the server's epoch.")
