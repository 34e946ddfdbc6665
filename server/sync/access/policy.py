"""The grants that each role is entitled to."""

from collections.abc import Iterable
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet, Subquery

from accounts.models import Role, User
from accounts.permissions import MANAGER_ROLES, get_org_id
from custody.models import Cooler, CoolerStatus, CustodyEvent, CustodyEventType, Seal, TransferOffer
from custody.selectors import select_sealed_codes
from fieldwork.models import Reading, Sample
from projects.models import OPEN_EVENT_STATUSES, EventStatus, Project, SamplingEvent
from sync.models import GrantKind

# Maps a grant's kind and target id to the version of its contents.
Entitlements = dict[tuple[str, UUID], int]

UNRECEIVED_STATUSES = (CoolerStatus.OPEN, CoolerStatus.SEALED, CoolerStatus.IN_TRANSIT)


def grant_targets(kind: GrantKind, target_ids: Iterable[UUID | None]) -> Entitlements:
    return {(kind, target_id): 0 for target_id in target_ids if target_id is not None}


def grant_seals(seals: QuerySet[Seal]) -> Entitlements:
    entitlements: Entitlements = {}
    for seal_id, cooler_id, version in seals.values_list("id", "cooler", "cooler__content_version"):
        entitlements[GrantKind.SEAL_CONTENTS, seal_id] = version
        entitlements[GrantKind.COOLER, cooler_id] = 0
    return entitlements


def list_handled_coolers(user: User) -> list[Cooler]:
    """Returns the coolers that `user` created, holds or was offered, until the lab's receipt."""
    offers = TransferOffer.objects.filter(cooler=OuterRef("id"), to_user=user, cancelled_at=None)
    coolers = Cooler.objects.filter(org_id=get_org_id(user), status__in=UNRECEIVED_STATUSES)
    return list(coolers.filter(Q(custodian=user) | Q(created_by=user) | Exists(offers)))


def select_packed_samples(user: User, coolers: list[Cooler]) -> QuerySet[Sample]:
    """Omits a bottle that only `user` has listed, by its code alone: codes can be guessed."""
    cooler_ids = [str(cooler.id) for cooler in coolers]
    events = CustodyEvent.objects
    packings = events.filter(type=CustodyEventType.PACKED, details__coolerId__in=cooler_ids)
    own_events = events.filter(subject_id__in=cooler_ids, from_user=user)
    other_seals = Seal.objects.filter(cooler__in=coolers).exclude(id__in=own_events)
    return Sample.objects.filter(
        Q(id__in=packings.values("subject_id")) | Q(code__in=select_sealed_codes(other_seals)),
        id__in=[sample_id for cooler in coolers for sample_id in cooler.sample_ids],
    )


def list_retained_set_ids(user: User, assigned_event_ids: list[UUID]) -> set[UUID]:
    """Returns the sets with a bottle that `user` collected and that no lab has received."""
    own_samples = Sample.objects.filter(collected_by=user)
    events = (
        SamplingEvent.objects.filter(org_id=get_org_id(user))
        .exclude(id__in=assigned_event_ids)
        .filter(Exists(own_samples.filter(event=OuterRef("id"))))
    )
    event_ids = list(events.values_list("id", flat=True))
    samples = own_samples.filter(event__in=event_ids, void_reason="")
    set_id_by_sample_id = dict(samples.values_list("id", "sample_set_id"))
    if not set_id_by_sample_id:
        return set()
    received_coolers = Cooler.objects.filter(
        org_id=get_org_id(user),
        status=CoolerStatus.RECEIVED,
        sample_ids__overlap=list(set_id_by_sample_id),
    )
    received_ids = {
        key for ids in received_coolers.values_list("sample_ids", flat=True) for key in ids
    }
    return {set_id for key, set_id in set_id_by_sample_id.items() if key not in received_ids}


def list_previous_event_ids(events: QuerySet[SamplingEvent]) -> Iterable[UUID | None]:
    """Returns, for each open event, the project's latest earlier event that has readings."""
    earlier_events = SamplingEvent.objects.filter(
        Exists(Reading.objects.filter(event=OuterRef("id"))),
        project=OuterRef("project"),
        date__lt=OuterRef("date"),
    ).order_by("-date", "id")
    open_events = events.filter(status__in=OPEN_EVENT_STATUSES)
    return open_events.values_list(Subquery(earlier_events.values("id")[:1]), flat=True)


def get_technician_entitlements(user: User) -> Entitlements:
    events = SamplingEvent.objects.filter(
        org_id=get_org_id(user),
        assignee_ids__contains=[user.id],
        is_deleted=False,
        project__archived=False,
    ).exclude(status=EventStatus.DRAFT)
    project_id_by_event_id = dict(events.values_list("id", "project_id"))
    event_ids = list(project_id_by_event_id)
    coolers = list_handled_coolers(user)
    packed_samples = select_packed_samples(user, coolers).exclude(event__in=event_ids)
    project_ids = set(project_id_by_event_id.values())
    other_coolers = [cooler for cooler in coolers if cooler.project_id not in project_ids]
    return {
        **grant_targets(GrantKind.ASSIGNED_PROJECT, project_ids),
        **grant_targets(GrantKind.ASSIGNED_EVENT, event_ids),
        **grant_targets(GrantKind.PREVIOUS_READINGS, list_previous_event_ids(events)),
        **grant_targets(GrantKind.SAMPLE_SET, list_retained_set_ids(user, event_ids)),
        **grant_targets(GrantKind.SAMPLE_SET, packed_samples.values_list("sample_set", flat=True)),
        **grant_targets(GrantKind.COOLER, (cooler.id for cooler in other_coolers)),
    }


def get_manager_entitlements(user: User) -> Entitlements:
    projects = Project.objects.filter(
        Q(archived=False) | Q(archive_subscriptions__user=user), org_id=get_org_id(user)
    )
    return {
        **grant_targets(GrantKind.MANAGEMENT, [user.org_id]),
        **grant_targets(GrantKind.MANAGED_PROJECT, projects.values_list("id", flat=True)),
    }


def get_entitlements(user: User) -> Entitlements:
    if user.role == Role.LAB:
        seals = Seal.objects.filter(lab__user=user)
        return grant_targets(GrantKind.LAB_DIRECTORY, [user.lab_id]) | grant_seals(seals)
    directory = grant_targets(GrantKind.DIRECTORY, [user.org_id])
    if user.role == Role.COURIER:
        cooler_ids = (cooler.id for cooler in list_handled_coolers(user))
        return directory | grant_targets(GrantKind.COOLER, cooler_ids)
    catalog = grant_targets(GrantKind.CATALOG, [user.org_id])
    if user.role in MANAGER_ROLES:
        return directory | catalog | get_manager_entitlements(user)
    return directory | catalog | get_technician_entitlements(user)
