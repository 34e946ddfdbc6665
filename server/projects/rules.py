import csv
from pathlib import Path
from uuid import uuid5

from accounts.models import User
from changes.registry import ChangedIds, register_rule
from changes.unit_of_work import UnitOfWork
from projects.models import Analysis

DEFAULT_CATALOG_PATH = Path(__file__).with_name("default_catalog.csv")


@register_rule
def seed_catalog(work: UnitOfWork, changed_ids: ChangedIds) -> None:
    """Seeds once, when the first member joins. Deleted entries keep their rows."""
    if not changed_ids[User] or Analysis.objects.filter(org_id=work.org_id).exists():
        return
    for row in csv.DictReader(DEFAULT_CATALOG_PATH.read_text("utf-8").splitlines()):
        work.insert_record(
            Analysis,
            id=uuid5(work.org_id, f"analysis:{row['name']}"),
            name=row["name"],
            matrix=row["matrix"],
            bottle_type=row["bottleType"],
            bottle_count=int(row["bottleCount"]),
            preservative=row["preservative"],
            hold_time_hours=float(row["holdTimeHours"]) if row["holdTimeHours"] else None,
            requires_cooling=row["requiresCooling"] == "true",
        )
