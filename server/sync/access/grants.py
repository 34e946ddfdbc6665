"""Keeps a user's stored grants equal to their entitlements, and filters rows by them."""

from collections import defaultdict
from functools import reduce
from operator import or_
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Model, QuerySet

from accounts.models import User
from accounts.permissions import get_org_id
from changes.models import RevisionCounter
from changes.services import allocate_revision
from sync.access.contents import FILTER_BUILDERS, Filters
from sync.access.policy import get_entitlements
from sync.models import Grant, GrantCursor


def list_changed_grants(user: User) -> list[Grant]:
    # The role is part of the version because it decides which fields are redacted.
    expected = {key: f"{user.role}.{version}" for key, version in get_entitlements(user).items()}
    grants = Grant.objects.filter(user=user, is_active=True)
    stored = {
        (kind, target_id): version
        for kind, target_id, version in grants.values_list("kind", "target_id", "version")
    }
    return [
        Grant(
            user=user,
            kind=kind,
            target_id=target_id,
            version=expected.get((kind, target_id), ""),
            is_active=(kind, target_id) in expected,
        )
        for kind, target_id in expected.keys() | stored.keys()
        if expected.get((kind, target_id)) != stored.get((kind, target_id))
    ]


def refresh_grants(user: User) -> RevisionCounter:
    """Updates the grants of `user`, and returns a counter whose revision covers the update."""
    counter, _ = RevisionCounter.objects.get_or_create(org_id=get_org_id(user))
    if GrantCursor.objects.filter(user=user, revision=counter.revision).exists():
        return counter
    with transaction.atomic():
        cursor, _ = GrantCursor.objects.select_for_update().get_or_create(user=user)
        # Read in this order, so that a role change is never older than the stored revision.
        counter.refresh_from_db()
        user.refresh_from_db(fields=["role", "lab"])
        cursor.revision = counter.revision
        cursor.save()
        if grants := list_changed_grants(user):
            counter.revision = allocate_revision(counter.org_id)
            for grant in grants:
                grant.revision = counter.revision
            Grant.objects.bulk_create(
                grants,
                update_conflicts=True,
                unique_fields=["user", "kind", "target_id"],
                update_fields=["version", "is_active", "revision"],
            )
    return counter


def build_filters_by_kind(grants: QuerySet[Grant]) -> dict[str, Filters]:
    target_ids: dict[str, list[UUID]] = defaultdict(list)
    for kind, target_id in grants.values_list("kind", "target_id"):
        target_ids[kind].append(target_id)
    return {kind: FILTER_BUILDERS[kind](ids) for kind, ids in target_ids.items()}


class Visibility:
    """The rows in the active grants of `user`. Call `refresh_grants` first."""

    def __init__(self, user: User) -> None:
        self._filters = build_filters_by_kind(Grant.objects.filter(user=user, is_active=True))

    def select_rows(self, model: type[Model]) -> QuerySet[Any]:
        conditions = [filters[model] for filters in self._filters.values() if model in filters]
        if not conditions:
            return model._default_manager.none()
        return model._default_manager.filter(reduce(or_, conditions))


def select_visible_rows(user: User, model: type[Model]) -> QuerySet[Any]:
    """The access check for endpoints that return a record outside a pull."""
    refresh_grants(user)
    return Visibility(user).select_rows(model)
