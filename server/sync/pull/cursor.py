from dataclasses import astuple, dataclass
from uuid import UUID

from common.errors import InvalidError


@dataclass
class Cursor:
    """A phone holds everything up to `revision`, and is paging towards `target_revision`."""

    epoch: UUID
    revision: int = 0
    target_revision: int = 0
    # The index of the current step, and the last record id or change id that it has delivered.
    step_index: int = 0
    last_key: int = 0


def format_cursor(cursor: Cursor) -> str:
    return ".".join(str(part) for part in astuple(cursor))


def parse_cursor(text: str) -> Cursor:
    try:
        epoch, revision, target_revision, step_index, last_key = text.split(".")
        key = UUID(int=int(last_key)).int
        return Cursor(UUID(epoch), int(revision), int(target_revision), abs(int(step_index)), key)
    except ValueError as error:
        raise InvalidError("since is not a cursor that this server returned.") from error
