"""The work that follows a commit: deferred items, then the rules that span devices."""

import logging
from collections import defaultdict
from uuid import UUID

from django.apps import apps
from django.db.models import Model, QuerySet

from changes.models import Change
from changes.registry import RULES
from changes.unit_of_work import open_unit_of_work
from sync.models import RuleCursor
from sync.push.deferred import apply_deferred_items, flag_overdue_items

logger = logging.getLogger(__name__)


def select_unprocessed_changes(cursor: RuleCursor) -> QuerySet[Change]:
    return Change.objects.filter(
        org_id=cursor.org_id, revision__gt=cursor.revision, author_id__isnull=False
    ).order_by("revision")


def run_rules(org_id: UUID) -> None:
    """Runs every rule on what users wrote since the last run. The log makes it crash-safe."""
    cursor, _ = RuleCursor.objects.get_or_create(org_id=org_id)
    if not select_unprocessed_changes(cursor).exists():
        return
    with open_unit_of_work(org_id, author_id=None) as work:
        cursor = RuleCursor.objects.select_for_update().get(org_id=org_id)
        changed_ids: dict[type[Model], set[UUID]] = defaultdict(set)
        for change in select_unprocessed_changes(cursor):
            changed_ids[apps.get_model(change.model_label)].update(change.record_ids)
            cursor.revision = change.revision
        if not changed_ids:
            return
        for rule in RULES:
            rule(work, changed_ids)
            work.flush_writes()
        cursor.save()


def reconcile_organization(org_id: UUID) -> None:
    """Never raises: the push has committed, and the next push or pull repeats this work."""
    try:
        apply_deferred_items(org_id)
        run_rules(org_id)
        flag_overdue_items(org_id)
    except Exception:
        logger.exception("Reconciliation failed for org_id=%s.", org_id)
