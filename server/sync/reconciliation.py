"""The work that follows a commit: deferred items, then the rules that span devices."""

import logging
from collections import defaultdict
from functools import cache, partial
from uuid import UUID

from django.apps import apps
from django.db.models import Max, Model, QuerySet

from changes.models import Change
from changes.registry import RULES, ChangedIds
from changes.unit_of_work import UnitOfWork, open_unit_of_work
from sync.models import RuleCursor
from sync.push.deferred import apply_deferred_items, flag_overdue_items

logger = logging.getLogger(__name__)


class RuleError(Exception):
    def __init__(self, rule_name: str) -> None:
        super().__init__(f"Rule {rule_name} raised.")
        self.rule_name = rule_name


def select_user_changes(org_id: UUID, after_revision: int) -> QuerySet[Change]:
    return Change.objects.filter(
        org_id=org_id, revision__gt=after_revision, author_id__isnull=False
    )


def load_changed_ids(org_id: UUID, last_revision: int, after_revision: int) -> ChangedIds:
    changed_ids: dict[type[Model], set[UUID]] = defaultdict(set)
    for change in select_user_changes(org_id, after_revision).filter(revision__lte=last_revision):
        changed_ids[apps.get_model(change.model_label)].update(change.record_ids)
    return changed_ids


def advance_rule_cursor(work: UnitOfWork, skipped_names: set[str]) -> None:
    cursor = RuleCursor.objects.select_for_update().get(org_id=work.org_id)
    last_revision = select_user_changes(work.org_id, cursor.revision).aggregate(
        value=Max("revision", default=cursor.revision)
    )["value"]
    get_changed_ids = cache(partial(load_changed_ids, work.org_id, last_revision))
    revision_by_failed_rule = {}
    for rule in RULES:
        name = f"{rule.__module__}.{rule.__name__}"
        revision = cursor.revision_by_failed_rule.get(name, cursor.revision)
        if name in skipped_names:
            revision_by_failed_rule[name] = revision
        elif revision < last_revision:
            try:
                rule(work, get_changed_ids(revision))
                work.flush_writes()
            except Exception as error:
                raise RuleError(name) from error
    cursor.revision, cursor.revision_by_failed_rule = last_revision, revision_by_failed_rule
    cursor.save()


def run_rules(org_id: UUID) -> None:
    """Runs every rule on what users wrote since that rule last succeeded.

    The change log makes it crash-safe. When a rule raises, the transaction repeats without it.
    """
    cursor, _ = RuleCursor.objects.get_or_create(org_id=org_id)
    has_new_changes = select_user_changes(org_id, cursor.revision).exists()
    if not has_new_changes and not cursor.revision_by_failed_rule:
        return
    skipped_names: set[str] = set()
    while True:
        try:
            with open_unit_of_work(org_id, author_id=None) as work:
                return advance_rule_cursor(work, skipped_names)
        except RuleError as error:
            logger.exception("Skipping %s for org_id=%s.", error.rule_name, org_id)
            skipped_names.add(error.rule_name)


def reconcile_organization(org_id: UUID) -> None:
    """Never raises: the push has committed, and the next push or pull repeats this work."""
    try:
        apply_deferred_items(org_id)
        run_rules(org_id)
        flag_overdue_items(org_id)
    except Exception:
        logger.exception("Reconciliation failed for org_id=%s.", org_id)
