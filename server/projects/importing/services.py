from itertools import count
from typing import Any
from uuid import UUID, uuid5

from django.db import transaction
from django.utils.crypto import salted_hmac

from accounts.models import User
from changes.services import record_changes
from projects.importing.columns import FIELD_NAMES
from projects.importing.parser import ParsedFile, get_name_key
from projects.importing.problems import MAX_EXCERPT_LENGTH
from projects.models import Location, Project
from projects.records import LOCATION_FORM_FIELD_NAMES
from projects.short_codes import derive_short_code


def derive_location_id(project: Project, name: str, taken_ids: set[UUID]) -> UUID:
    """An import has no outbox item, so after a restore, repeating it must give the same ids."""
    # With a predictable id, a user could create the row first, and the upsert would write to it.
    digest = salted_hmac("projects.Location.id", str(project.id), algorithm="sha256").digest()
    ids = (uuid5(UUID(bytes=digest[:16]), f"{index}:{get_name_key(name)}") for index in count())
    return next(location_id for location_id in ids if location_id not in taken_ids)


def merge_locations(project: Project, parsed_file: ParsedFile) -> list[tuple[Location, str]]:
    """Returns each row's unsaved location, and whether it is `new`, `updated` or `unchanged`."""
    all_locations = Location.objects.filter(project=project).order_by("id")
    taken_ids = {location.id for location in all_locations}
    stored_locations = [location for location in all_locations if not location.is_deleted]
    location_by_key = {get_name_key(location.name): location for location in stored_locations}
    taken_codes = {location.short_code for location in stored_locations}
    results = []
    for values in parsed_file.locations:
        location = location_by_key.get(get_name_key(values["name"]))
        if location is None:
            code = derive_short_code(values["name"], taken_codes)
            taken_codes.add(code)
            location = Location(org_id=project.org_id, project=project, short_code=code, **values)
            location.id = derive_location_id(project, location.name, taken_ids)
            results.append((location, "new"))
            continue
        changed_names = [
            name for name in values if name != "name" and getattr(location, name) != values[name]
        ]
        for name in changed_names:
            setattr(location, name, values[name])
        results.append((location, "updated" if changed_names else "unchanged"))
    return results


def build_preview(project: Project, parsed_file: ParsedFile) -> dict[str, Any]:
    table = parsed_file.table
    example_row = next((row for row in table.rows if not row.is_comment), None)
    return {
        "is_geographic": table.is_geographic,
        "separator": table.separator,
        "sheet_names": table.sheet_names,
        "sheet_index": table.sheet_index,
        "has_unlabeled_lengths": parsed_file.has_unlabeled_lengths,
        "columns": [
            {
                "header": header[:MAX_EXCERPT_LENGTH],
                "example": example_row.get_cell(index)[:MAX_EXCERPT_LENGTH] if example_row else "",
            }
            for index, header in enumerate(table.headers)
        ],
        "mapping": {name: parsed_file.columns.get(name, -1) for name in FIELD_NAMES},
        "locations": [
            {"location": location, "change": change}
            for location, change in merge_locations(project, parsed_file)
        ],
        "outline": table.outline,
        "problems": parsed_file.problems,
    }


@transaction.atomic
def import_locations(author: User, project: Project, parsed_file: ParsedFile) -> dict[str, int]:
    """Writes with one upsert: a unit of work would run an UPDATE for each distinct row."""
    # Short codes are reserved under the project's lock. The row locks keep concurrent edits.
    project = Project.objects.select_for_update(no_key=True).get(id=project.id)
    list(Location.objects.select_for_update(no_key=True).filter(project=project).values("id"))
    results = merge_locations(project, parsed_file)
    locations = [location for location, change in results if change != "unchanged"]
    Location.objects.bulk_create(
        locations,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=LOCATION_FORM_FIELD_NAMES,
    )
    if outline := parsed_file.table.outline:
        Project.objects.filter(id=project.id).update(site_outline=outline)
    record_changes(project.org_id, [*locations, project] if outline else locations, author.id)
    new_count = sum(change == "new" for _, change in results)
    return {"new_count": new_count, "updated_count": len(locations) - new_count}
