"""Flags work that two phones did without knowledge of each other."""

from collections import defaultdict
from uuid import UUID

from django.db.models import Count

from changes.registry import ChangedIds, register_rule
from changes.unit_of_work import UnitOfWork
from fieldwork.models import Sample, SampleSet
from fieldwork.rules.review_details import describe_origin, describe_sets
from reviews.models import ReviewKind
from reviews.services import flag_for_review


def flag_shared_line(work: UnitOfWork, line_id: UUID, samples: list[Sample]) -> None:
    sample_set = samples[0].sample_set
    collectors = {sample.collected_by for sample in samples}
    flag_for_review(
        work,
        ReviewKind.COLLECTED_TWICE,
        line_id,
        project_id=sample_set.project_id,
        details={
            **describe_origin(work, sample_set.event_id, sample_set.location_id),
            "analyses": samples[0].analyses,
            "collectorNames": sorted(user.display_name for user in collectors),
            "sampleSets": describe_sets(
                {sample.sample_set_id: sample.sample_set.name for sample in samples}
            ),
        },
    )


@register_rule
def flag_lines_collected_twice(work: UnitOfWork, changed_ids: ChangedIds) -> None:
    """Voided bottles count too, or the flag would depend on when the void arrives."""
    changed_samples = Sample.objects.filter(id__in=changed_ids[Sample])
    shared_lines = (
        Sample.objects.filter(planned_sample__in=changed_samples.values("planned_sample"))
        .values_list("planned_sample")
        .annotate(collector_count=Count("collected_by", distinct=True))
        .filter(collector_count__gt=1)
    )
    samples_by_line_id: dict[UUID, list[Sample]] = {line_id: [] for line_id, _ in shared_lines}
    samples = Sample.objects.filter(planned_sample__in=samples_by_line_id).order_by("code")
    for sample in samples.select_related("sample_set", "collected_by"):
        if sample.planned_sample_id:
            samples_by_line_id[sample.planned_sample_id].append(sample)
    for line_id, line_samples in samples_by_line_id.items():
        flag_shared_line(work, line_id, line_samples)


@register_rule
def flag_duplicate_set_names(work: UnitOfWork, changed_ids: ChangedIds) -> None:
    changed_sets = SampleSet.objects.filter(id__in=changed_ids[SampleSet])
    changed_keys = set(changed_sets.values_list("project_id", "name"))
    sample_sets = SampleSet.objects.filter(
        project__in={project_id for project_id, _ in changed_keys},
        name__in={name for _, name in changed_keys},
    )
    set_ids_by_key = defaultdict(list)
    for set_id, project_id, name in sample_sets.values_list("id", "project_id", "name"):
        set_ids_by_key[project_id, name].append(set_id)
    for (project_id, name), set_ids in set_ids_by_key.items():
        if len(set_ids) > 1:
            flag_for_review(
                work,
                ReviewKind.DUPLICATE_SET_NAME,
                project_id,
                cause_key=name,
                project_id=project_id,
                details={"name": name, "sampleSets": describe_sets(dict.fromkeys(set_ids, name))},
            )
