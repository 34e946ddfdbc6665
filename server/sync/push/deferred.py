"""Applies deferred items. It runs after commit, because concurrent pushes cannot see each other."""

import json
import logging
from collections import defaultdict
from datetime import timedelta
from functools import partial
from uuid import UUID

from django.apps import apps
from django.db.models import QuerySet
from django.utils import timezone

from changes.unit_of_work import open_unit_of_work
from common.errors import ApiError
from reviews.models import ReviewKind
from reviews.services import flag_for_review
from sync.models import ItemState, PushedItem
from sync.push.items import apply_item, get_action_name, validate_payload
from sync.push.races import retry_lost_races

logger = logging.getLogger(__name__)

DEFERRAL_REVIEW_DELAY = timedelta(hours=1)


def select_deferred_items(org_id: UUID) -> QuerySet[PushedItem]:
    return PushedItem.objects.filter(org_id=org_id, state=ItemState.DEFERRED).order_by("id")


def list_ready_items(org_id: UUID) -> list[PushedItem]:
    items = list(select_deferred_items(org_id).defer("payload"))
    ids_by_label = defaultdict(list)
    for item in items:
        ids_by_label[item.missing_model_label].append(item.missing_record_id)
    existing_keys = {
        (label, record_id)
        for label, ids in ids_by_label.items()
        for record_id in apps.get_model(label)
        .objects.filter(pk__in=ids, org_id__isnull=False)
        .values_list("pk", flat=True)
    }
    return [
        item
        for item in items
        if (item.missing_model_label, item.missing_record_id) in existing_keys
    ]


def retry_item(candidate: PushedItem, refusal: ApiError | None) -> None:
    with open_unit_of_work(candidate.org_id, candidate.author_id) as work:
        item = (
            select_deferred_items(work.org_id).select_for_update().filter(id=candidate.id).first()
        )
        if item is None:
            return
        payload = json.loads(bytes(item.payload))
        apply_item(work, item, refusal or validate_payload(payload, item.author))
        item.save(update_fields=["state", "missing_model_label", "missing_record_id"])


def apply_deferred_items(org_id: UUID) -> None:
    """An item whose handler raises stays deferred, and does not block the others."""
    failed_ids: set[int] = set()
    while items := [item for item in list_ready_items(org_id) if item.id not in failed_ids]:
        for item in items:
            try:
                retry_lost_races(partial(retry_item, item))
            except Exception:
                logger.exception("Applying failed for deferred item_id=%s.", item.item_id)
                failed_ids.add(item.id)


def flag_overdue_items(org_id: UUID) -> None:
    cutoff = timezone.now() - DEFERRAL_REVIEW_DELAY
    items = list(select_deferred_items(org_id).filter(received_at__lt=cutoff))
    if not items:
        return
    with open_unit_of_work(org_id, author_id=None) as work:
        for item in items:
            details = {"action": get_action_name(item)}
            flag_for_review(
                work,
                ReviewKind.ITEM_DEFERRED,
                item.item_id,
                user_id=item.author_id,
                details=details,
            )
