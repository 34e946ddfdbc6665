"""Records how much of the field work a manager could see when they edited the plan."""

from datetime import datetime
from uuid import UUID

from django.db.models import Max, Model, Q

from accounts.models import Device
from accounts.permissions import MANAGER_ROLES
from changes.models import Change
from changes.registry import ChangedIds
from fieldwork.models import PlanEdit
from projects.models import Location, PlannedSample, Project, SamplingEvent


def build_plan_edits(org_id: UUID, model: type[Model], record_ids: set[UUID]) -> list[PlanEdit]:
    """Reads each record's latest author from the change log. One entry covers a whole push."""
    changes = Change.objects.filter(
        org_id=org_id, model_label=model._meta.label, author_id__isnull=False
    ).order_by("-revision", "-id")
    edits = []
    # With a filter on `record_ids`, PostgreSQL would scan the whole log instead of its end.
    unread_changes = changes
    while record_ids and (change := unread_changes.first()):
        unread_changes = changes.filter(id__lt=change.id)
        devices = Device.objects.filter(user=change.author_id, user__role__in=MANAGER_ROLES)
        # A technician's only edit, finishing an event, yields no row.
        for _, last_pull_at in devices.values_list("user").annotate(Max("last_sync_at")):
            edits += [
                PlanEdit(record_id=record_id, last_pull_at=last_pull_at)
                for record_id in record_ids.intersection(change.record_ids)
            ]
        record_ids = record_ids.difference(change.record_ids)
    return edits


def record_plan_edits(org_id: UUID, changed_ids: ChangedIds) -> set[UUID]:
    """Stores the edits that can conflict with field records, and returns their events' ids."""
    projects = Project.objects.filter(id__in=changed_ids[Project], archived=True)
    locations = Location.objects.filter(id__in=changed_ids[Location], is_deleted=True)
    lines = PlannedSample.objects.filter(id__in=changed_ids[PlannedSample], samples__isnull=False)
    project_ids = set(projects.values_list("id", flat=True))
    project_id_by_location_id = dict(locations.values_list("id", "project_id"))
    event_id_by_line_id = dict(lines.values_list("id", "event_id"))
    PlanEdit.objects.bulk_create(
        [
            *build_plan_edits(org_id, Project, project_ids),
            *build_plan_edits(org_id, Location, set(project_id_by_location_id)),
            *build_plan_edits(org_id, SamplingEvent, changed_ids[SamplingEvent]),
            *build_plan_edits(org_id, PlannedSample, set(event_id_by_line_id)),
        ],
        update_conflicts=True,
        unique_fields=["record_id"],
        update_fields=["last_pull_at"],
    )
    events = SamplingEvent.objects.filter(
        Q(id__in=[*changed_ids[SamplingEvent], *event_id_by_line_id.values()])
        | Q(project__in=[*project_ids, *project_id_by_location_id.values()])
    )
    return set(events.values_list("id", flat=True))


def get_last_pull_times(record_ids: set[UUID]) -> dict[UUID, datetime | None]:
    edits = PlanEdit.objects.filter(record_id__in=record_ids)
    return dict(edits.values_list("record_id", "last_pull_at"))
