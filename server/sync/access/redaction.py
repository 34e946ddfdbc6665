from accounts.models import Role, User
from custody.models import CoolerStatus
from sync.access.blinding import redact_blind_duplicates
from sync.pull.tables import Row

NO_CONTENTS: Row = {"sampleIds": [], "codeOnlyBottles": []}
CONTENT_DETAIL_NAMES = ("samples", "instructions", "rejectedSamples")

# The plan and the technicians' instructions can name the well that has a duplicate.
LAB_OVERRIDES: dict[str, Row] = {
    "projects": {"purgeCriteria": None, "siteOutline": []},
    "locations": {"notes": ""},
    "samplingEvents": {"instructions": "", "locationIds": [], "assigneeIds": []},
    "samples": {"plannedSampleId": None},
}


def redact_event_contents(event: Row) -> None:
    """Empties the lists of bottles and instructions, and the note, which may name a bottle."""
    names = [name for name in CONTENT_DETAIL_NAMES if event["details"].get(name)]
    if names or event["note"]:
        event["details"].update({name: [] for name in names})
        event.update(note="", isRedacted=True)


def redact_courier_rows(rows_by_table: dict[str, list[Row]]) -> None:
    for cooler in rows_by_table.get("coolers", []):
        cooler.update(NO_CONTENTS)
    for event in rows_by_table.get("custodyEvents", []):
        redact_event_contents(event)


def redact_lab_rows(user: User, rows_by_table: dict[str, list[Row]]) -> None:
    for table_name, rows in rows_by_table.items():
        # The database returns rows in the order of collection.
        rows.sort(key=lambda row: row["id"])
        for row in rows:
            row.update(LAB_OVERRIDES.get(table_name, {}))
    for cooler in rows_by_table.get("coolers", []):
        if cooler["status"] == CoolerStatus.OPEN or cooler["labId"] != str(user.lab_id):
            cooler.update(NO_CONTENTS)
    for event in rows_by_table.get("custodyEvents", []):
        if event["details"].get("labId") not in (None, str(user.lab_id)):
            redact_event_contents(event)
    redact_blind_duplicates(rows_by_table)


def redact_rows(user: User, rows_by_table: dict[str, list[Row]]) -> None:
    """Removes, in place, the fields that the role of `user` must not receive."""
    if user.role == Role.COURIER:
        redact_courier_rows(rows_by_table)
    elif user.role == Role.LAB:
        redact_lab_rows(user, rows_by_table)
