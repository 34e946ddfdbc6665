import json
from dataclasses import asdict
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from common.errors import ApiError
from common.limits import MAX_FILE_BODY_BYTES
from projects.importing.parser import ImportOptions, parse_location_file
from projects.models import LengthUnit


def preview_file(path: Path, project_unit: str) -> dict[str, Any]:
    try:
        with path.open("rb") as stream:
            content = stream.read(MAX_FILE_BODY_BYTES + 1)
        result = parse_location_file(content, project_unit, ImportOptions())
    except OSError as error:
        raise CommandError(f"Cannot read {path}: {error.strerror}.") from error
    except ApiError as error:
        return {"locations": [], "errors": [{"code": error.code, "message": error.message}]}
    errors = [asdict(problem) | {"message": problem.code.label} for problem in result.problems]
    return {"locations": result.locations, "errors": errors, "outline": result.table.outline}


class Command(BaseCommand):
    help = "Prints a location file's locations and errors as JSON. It uses no database."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument("--project-unit", choices=LengthUnit.values, default="ft")

    def handle(self, *args: Any, **options: Any) -> None:
        preview = preview_file(options["file"], options["project_unit"])
        self.stdout.write(json.dumps(preview, indent=2))
        if not preview["locations"]:
            causes = [error["message"] for error in preview["errors"][:1]]
            raise CommandError(" ".join(["No location can be read.", *causes]))
