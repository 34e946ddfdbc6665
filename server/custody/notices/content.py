"""What a notice says. Every value is safe for the lab: it hides a blind duplicate's source."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from custody.models import Seal
from fieldwork.models import Sample
from projects.models import QcType
from projects.quality_control import get_blind_time


@dataclass(frozen=True)
class Bottle:
    code: str
    sample_name: str
    location_name: str
    matrix: str
    qc_type: str
    depth_top: float | None
    depth_bottom: float | None
    is_composite: bool
    collected_date: str
    collected_time: str
    sampler_name: str
    bottle_type: str
    preservative: str
    analyses: tuple[str, ...]
    deadline: datetime | None
    is_voided: bool


@dataclass(frozen=True)
class Instruction:
    text: str
    turnaround_days: int | None


@dataclass(frozen=True)
class NoticeContent:
    bottles: list[Bottle]
    # The sealed codes whose records have not reached the server.
    unsynced_codes: list[str]
    instructions: list[Instruction]


def describe_bottle(sample: Sample, zone: ZoneInfo) -> Bottle:
    sample_set = sample.sample_set
    is_blind = sample_set.qc_type == QcType.FIELD_DUPLICATE
    local_time = sample.collected_at.astimezone(zone)
    start_time = get_blind_time(sample.collected_at, zone) if is_blind else local_time
    is_regular = is_blind or sample_set.qc_type == QcType.NONE
    return Bottle(
        code=sample.code,
        sample_name=sample_set.name,
        location_name="" if is_blind or sample_set.location is None else sample_set.location.name,
        matrix=sample_set.matrix,
        qc_type="" if is_regular else sample_set.qc_type,
        depth_top=None if is_blind else sample_set.depth_top,
        depth_bottom=None if is_blind else sample_set.depth_bottom,
        is_composite=sample_set.is_composite,
        collected_date=local_time.date().isoformat(),
        collected_time="" if is_blind else f"{local_time:%H:%M}",
        sampler_name="" if is_blind else sample.collected_by.display_name,
        bottle_type=sample.bottle_type,
        preservative=sample.preservative,
        analyses=tuple(sample.analyses),
        deadline=compute_deadline(sample, start_time),
        is_voided=bool(sample.void_reason),
    )


def compute_deadline(sample: Sample, start_time: datetime) -> datetime | None:
    if sample.hold_time_hours is None or sample.void_reason:
        return None
    # Adding to a local time would be off by an hour across a daylight saving change.
    end_time = start_time.astimezone(UTC) + timedelta(hours=sample.hold_time_hours)
    return end_time.astimezone(start_time.tzinfo)


def load_notice_content(seal: Seal) -> NoticeContent:
    samples = (
        Sample.objects.filter(org_id=seal.org_id, project=seal.project, code__in=seal.bottle_codes)
        .select_related("sample_set__location", "event", "collected_by")
        # Collection order would place a duplicate beside its source.
        .order_by("sample_set__name", "code")
    )
    zone = ZoneInfo(seal.project.time_zone)
    instructions = (
        Instruction(sample.event.lab_instructions, sample.event.turnaround_days)
        for sample in samples
    )
    return NoticeContent(
        bottles=[describe_bottle(sample, zone) for sample in samples],
        unsynced_codes=sorted(set(seal.bottle_codes) - {sample.code for sample in samples}),
        instructions=list(dict.fromkeys(instructions)),
    )
