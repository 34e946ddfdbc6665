"""Stores the items of one push request."""

from collections import defaultdict
from collections.abc import Iterable
from functools import partial
from hashlib import sha256
from typing import Any, TypedDict
from uuid import UUID

from django.db import IntegrityError, OperationalError
from django.db.models import Model

from accounts.models import User
from accounts.permissions import get_org_id
from changes.unit_of_work import UnitOfWork, open_unit_of_work
from common.bulk_insert import copy_records
from common.errors import ApiError
from reviews.models import ReviewKind
from reviews.services import flag_for_review
from sync.models import ItemState, PushedItem
from sync.push.items import (
    ItemResult,
    ValidPayload,
    apply_item,
    encode_payload,
    validate_payload,
)
from sync.push.races import retry_lost_races


class OutboxItem(TypedDict):
    id: UUID
    payload: Any


def prefetch_references(work: UnitOfWork, payloads: Iterable[ValidPayload | ApiError]) -> None:
    ids_by_model: dict[type[Model], set[UUID]] = defaultdict(set)
    for payload in payloads:
        if isinstance(payload, ValidPayload) and payload.action.list_references:
            for model, record_id in payload.action.list_references(payload.data):
                if record_id is not None:
                    ids_by_model[model].add(record_id)
    for model, record_ids in ids_by_model.items():
        work.prefetch_records(model, record_ids)


def ignore_duplicate(
    work: UnitOfWork, stored: PushedItem, author: User, payload: bytes
) -> ItemResult:
    if bytes(stored.payload) != payload:
        flag_for_review(
            work,
            ReviewKind.ITEM_ID_REUSED,
            stored.item_id,
            user_id=author.id,
            details={"payload": payload.decode()},
            cause_key=sha256(payload).hexdigest(),
        )
    return ItemResult(stored.item_id, 202 if stored.state == ItemState.DEFERRED else 200)


def store_batch(
    author: User, items: list[OutboxItem], refusal: ApiError | None = None
) -> list[ItemResult]:
    """Stores `items` in one transaction. With `refusal`, each new item is refused with it."""
    payloads = [refusal or validate_payload(item["payload"], author) for item in items]
    with open_unit_of_work(get_org_id(author), author.id) as work:
        stored_items = PushedItem.objects.select_for_update().filter(
            org_id=work.org_id, item_id__in=[item["id"] for item in items]
        )
        known_items = {stored.item_id: stored for stored in stored_items.order_by("id")}
        prefetch_references(work, payloads)
        results = []
        for item, payload in zip(items, payloads, strict=True):
            encoded_payload = encode_payload(item["payload"])
            stored = known_items.setdefault(
                item["id"], PushedItem(item_id=item["id"], org_id=work.org_id)
            )
            if stored.state in (ItemState.APPLIED, ItemState.DEFERRED):
                results.append(ignore_duplicate(work, stored, author, encoded_payload))
                continue
            stored.author, stored.payload = author, encoded_payload
            results.append(apply_item(work, stored, payload))
            if stored.pk is not None:
                stored.save()
        copy_records(PushedItem, [item for item in known_items.values() if item.pk is None])
    return results


def store_single_item(author: User, item: OutboxItem) -> list[ItemResult]:
    return retry_lost_races(partial(store_batch, author, [item]))


def store_items(author: User, items: list[OutboxItem]) -> list[ItemResult]:
    """Tries one transaction, then one for each item after a constraint violation or deadlock."""
    try:
        return store_batch(author, items)
    except (IntegrityError, OperationalError):
        return [result for item in items for result in store_single_item(author, item)]
