"""The rows that each kind of grant contains."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.db.models import Exists, Model, OuterRef, Q, QuerySet

from accounts.models import Lab, Organization, Role, User
from custody.models import Cooler, CustodyEvent, Seal, SubjectType, TransferOffer
from custody.selectors import select_sealed_codes
from fieldwork.models import LabelPrint, LocationVisit, Photo, Reading, Sample, SampleSet
from projects.models import Analysis, Location, PlannedSample, Project, QcType, SamplingEvent
from reviews.models import ReviewItem
from sync.models import GrantKind

# In delivery order: a row's parents come before it.
Filters = dict[type[Model], Q]
TargetIds = list[UUID]

EVENT_CHILD_MODELS = (PlannedSample, LocationVisit, SampleSet, Sample, Reading, Photo)


def filter_directory(org_ids: TargetIds) -> Filters:
    return {Organization: Q(id__in=org_ids), Lab: Q(org__in=org_ids), User: Q(org__in=org_ids)}


def filter_lab_directory(lab_ids: TargetIds) -> Filters:
    org_ids = Lab.objects.filter(id__in=lab_ids).values("org_id")
    return {
        Organization: Q(id__in=org_ids),
        Lab: Q(id__in=lab_ids),
        User: Q(org__in=org_ids) & (~Q(role=Role.LAB) | Q(lab__in=lab_ids)),
    }


def filter_catalog(org_ids: TargetIds) -> Filters:
    return {Analysis: Q(org__in=org_ids)}


def filter_management(org_ids: TargetIds) -> Filters:
    return {Project: Q(org__in=org_ids), ReviewItem: Q(org__in=org_ids)}


def filter_managed_project(project_ids: TargetIds) -> Filters:
    models = (
        Location,
        SamplingEvent,
        *EVENT_CHILD_MODELS,
        Cooler,
        TransferOffer,
        CustodyEvent,
        LabelPrint,
    )
    return dict.fromkeys(models, Q(project__in=project_ids))


def filter_assigned_project(project_ids: TargetIds) -> Filters:
    return {
        Project: Q(id__in=project_ids),
        Location: Q(project__in=project_ids),
        **filter_cooler(Cooler.objects.filter(project__in=project_ids).values("id")),
    }


def match_samples(column: str, samples: QuerySet[Sample]) -> Q:
    """Under an OR, PostgreSQL probes an index for EXISTS, but reads all of `samples` for IN."""
    return Q(Exists(samples.filter(id=OuterRef(column))))


def filter_sample_chains(samples: QuerySet[Sample]) -> Filters:
    return {CustodyEvent: Q(subject_type=SubjectType.SAMPLE) & match_samples("subject_id", samples)}


def filter_assigned_event(event_ids: TargetIds) -> Filters:
    samples = Sample.objects.filter(event__in=event_ids)
    return {
        SamplingEvent: Q(id__in=event_ids),
        **dict.fromkeys(EVENT_CHILD_MODELS, Q(event__in=event_ids)),
        **filter_sample_chains(samples),
        LabelPrint: match_samples("sample", samples),
    }


def filter_previous_readings(event_ids: TargetIds) -> Filters:
    return {Reading: Q(event__in=event_ids)}


def filter_samples_with_parents(samples: QuerySet[Sample]) -> Filters:
    sample_sets = SampleSet.objects.filter(id__in=samples.values("sample_set_id"))
    # A location delivered for a blind duplicate alone would reveal its source.
    named_sets = sample_sets.exclude(qc_type=QcType.FIELD_DUPLICATE)
    return {
        Project: Q(id__in=samples.values("project_id")),
        Location: Q(id__in=named_sets.values("location_id")),
        SamplingEvent: Q(id__in=samples.values("event_id")),
        SampleSet: Q(id__in=samples.values("sample_set_id")),
        Sample: Q(id__in=samples.values("id")),
        **filter_sample_chains(samples),
    }


def filter_sample_set(set_ids: TargetIds) -> Filters:
    samples = Sample.objects.filter(sample_set__in=set_ids)
    return {**filter_samples_with_parents(samples), LabelPrint: match_samples("sample", samples)}


def filter_cooler(cooler_ids: TargetIds | QuerySet[Cooler, Any]) -> Filters:
    return {
        Cooler: Q(id__in=cooler_ids),
        TransferOffer: Q(cooler__in=cooler_ids),
        CustodyEvent: Q(subject_type=SubjectType.COOLER, subject_id__in=cooler_ids),
        LabelPrint: Q(cooler_id__in=cooler_ids),
    }


def filter_seal_contents(seal_ids: TargetIds) -> Filters:
    seals = Seal.objects.filter(id__in=seal_ids)
    codes = select_sealed_codes(seals)
    samples = Sample.objects.filter(
        org__in=seals.values("org_id"), project__in=seals.values("project_id"), code__in=codes
    )
    return {**filter_samples_with_parents(samples), Project: Q(id__in=seals.values("project_id"))}


FILTER_BUILDERS: dict[str, Callable[[TargetIds], Filters]] = {
    GrantKind.DIRECTORY: filter_directory,
    GrantKind.LAB_DIRECTORY: filter_lab_directory,
    GrantKind.CATALOG: filter_catalog,
    GrantKind.MANAGEMENT: filter_management,
    GrantKind.MANAGED_PROJECT: filter_managed_project,
    GrantKind.ASSIGNED_PROJECT: filter_assigned_project,
    GrantKind.ASSIGNED_EVENT: filter_assigned_event,
    GrantKind.PREVIOUS_READINGS: filter_previous_readings,
    GrantKind.SAMPLE_SET: filter_sample_set,
    GrantKind.SEAL_CONTENTS: filter_seal_contents,
    GrantKind.COOLER: filter_cooler,
}
