from collections.abc import Callable
from contextlib import suppress
from typing import TypeVar

from django.db import IntegrityError, OperationalError

from common.errors import ApiError

ResultT = TypeVar("ResultT")

MAX_LOST_RACE_COUNT = 2


def retry_lost_races(store_item: Callable[[ApiError | None], ResultT]) -> ResultT:
    """Repeats the transaction `store_item` after a deadlock or a constraint violation.

    A repeat sees the winner's rows. If the violation persists, `store_item` gets a refusal.
    """
    for _ in range(MAX_LOST_RACE_COUNT):
        with suppress(IntegrityError, OperationalError):
            return store_item(None)
    try:
        return store_item(None)
    except IntegrityError:
        message = "The payload repeats an id or a code that is already stored."
        return store_item(ApiError(409, "conflict", message))
