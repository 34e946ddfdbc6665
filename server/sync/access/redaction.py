from accounts.models import User
from sync.pull.tables import Row


def redact_rows(user: User, rows_by_table: dict[str, list[Row]]) -> None:
    """Removes, in place, the fields that the role of `user` must not receive."""
