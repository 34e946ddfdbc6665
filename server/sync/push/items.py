"""Validates one pushed payload and applies it."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from rest_framework import serializers

from accounts.models import User
from changes.registry import ACTIONS, Action, ActionData
from changes.unit_of_work import MissingRecordError, UnitOfWork
from common.errors import ApiError, ForbiddenError, convert_validation_error
from reviews.models import ReviewKind
from reviews.services import flag_for_review, withdraw_review_item
from sync.models import ItemState, PushedItem
from sync.push.serializers import PayloadEnvelopeSerializer


@dataclass(frozen=True)
class ItemResult:
    id: UUID
    status: int
    error: ApiError | None = None


@dataclass(frozen=True)
class ValidPayload:
    action: Action
    data: ActionData


def encode_payload(payload: object) -> bytes:
    return json.dumps(payload, sort_keys=True, separators=(",", ":")).encode()


@cache
def get_serializer(
    serializer_class: Callable[[], serializers.Serializer[Any]],
) -> serializers.Serializer[Any]:
    """Building a serializer costs more than running it, and `run_validation` keeps no state."""
    return serializer_class()


def validate_payload(payload: Any, author: User) -> ValidPayload | ApiError:
    try:
        name = get_serializer(PayloadEnvelopeSerializer).run_validation(payload)["action"]
        action = ACTIONS[name]
        if author.role not in action.roles:
            return ForbiddenError(f"Role {author.role} may not push {name}.")
        return ValidPayload(
            action, get_serializer(action.serializer_class).run_validation(payload.get("data"))
        )
    except serializers.ValidationError as error:
        return convert_validation_error(error, "payload")


def get_action_name(item: PushedItem) -> str | None:
    payload = json.loads(bytes(item.payload))
    name = payload.get("action") if isinstance(payload, dict) else None
    return name if isinstance(name, str) and name in ACTIONS else None


def refuse_item(work: UnitOfWork, item: PushedItem, error: ApiError) -> ItemResult:
    if item.state == ItemState.DEFERRED:
        withdraw_review_item(work, ReviewKind.ITEM_DEFERRED, item.item_id)
    item.state = ItemState.REFUSED
    flag_for_review(
        work,
        ReviewKind.ITEM_REFUSED,
        item.item_id,
        user_id=item.author_id,
        details={
            "action": get_action_name(item),
            "errorCode": error.code,
            "errorMessage": error.message,
        },
    )
    return ItemResult(item.item_id, error.status_code, error)


def apply_item(work: UnitOfWork, item: PushedItem, payload: ValidPayload | ApiError) -> ItemResult:
    """Applies all of `payload` or none of it, and sets `item.state`. The caller saves `item`."""
    if isinstance(payload, ApiError):
        return refuse_item(work, item, payload)
    if payload.action.list_references is None:
        work.flush_writes()
    try:
        with work.discard_writes_on_error():
            payload.action.handler(work, item.author, payload.data)
    except MissingRecordError as error:
        item.state = ItemState.DEFERRED
        item.missing_model_label = error.model._meta.label
        item.missing_record_id = error.record_id
        return ItemResult(item.item_id, 202)
    except ApiError as error:
        return refuse_item(work, item, error)
    if item.state in (ItemState.REFUSED, ItemState.DEFERRED):
        withdraw_review_item(work, ReviewKind.ITEM_REFUSED, item.item_id)
        withdraw_review_item(work, ReviewKind.ITEM_DEFERRED, item.item_id)
    item.state = ItemState.APPLIED
    return ItemResult(item.item_id, 201)
