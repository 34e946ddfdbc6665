"""The push actions and consistency rules that apps define in their `actions` and `rules`."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from typing import TYPE_CHECKING, Any
from uuid import UUID

from django.db.models import Model
from rest_framework.serializers import Serializer

from changes.unit_of_work import UnitOfWork

if TYPE_CHECKING:
    from accounts.models import User

ActionData = dict[str, Any]
Reference = tuple[type[Model], UUID | None]
ActionHandler = Callable[[UnitOfWork, "User", ActionData], None]
ReferenceLister = Callable[[ActionData], Iterable[Reference]]
# Maps every model to the ids that users wrote since the rules last ran.
ChangedIds = Mapping[type[Model], set[UUID]]
Rule = Callable[[UnitOfWork, ChangedIds], None]


@dataclass(frozen=True)
class Action:
    serializer_class: type[Serializer[Any]]
    roles: frozenset[str]
    handler: ActionHandler
    list_references: ReferenceLister | None


ACTIONS: dict[str, Action] = {}
RULES: list[Rule] = []


def register_action(
    name: str,
    serializer_class: type[Serializer[Any]],
    roles: frozenset[str],
    list_references: ReferenceLister | None = None,
) -> Callable[[ActionHandler], ActionHandler]:
    """Registers the handler of the outbox action `name`. It writes only through the UnitOfWork.

    With `list_references`, the listed records are prefetched for the whole push and consecutive
    items share their INSERT statements; the handler must then read by id alone. Without it, the
    earlier items are flushed first, so the handler may run any query.
    """

    def register_handler(handler: ActionHandler) -> ActionHandler:
        ACTIONS[name] = Action(serializer_class, roles, handler, list_references)
        return handler

    return register_handler


def register_rule(rule: Rule) -> Rule:
    """Registers an idempotent rule that spans devices. Rules run after commit, one at a time."""
    RULES.append(rule)
    return rule
