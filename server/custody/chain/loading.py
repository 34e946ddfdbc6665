"""Loads coolers with their chains and contents, in a constant number of queries."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from django.db.models import Q

from custody.chain.hashing import has_valid_hash
from custody.chain.order import sort_chain
from custody.chain.state import CoolerState, derive_cooler_state, filter_events
from custody.models import Cooler, CoolerStatus, CustodyEvent, CustodyEventType, TransferOffer
from fieldwork.models import Sample

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")


@dataclass(frozen=True)
class Chain:
    # The events whose hash holds, in chain order. Nothing is derived from the others.
    events: list[CustodyEvent]
    altered_events: list[CustodyEvent]


@dataclass(frozen=True)
class Bottle:
    code: str
    # None until a bottle that was packed by code alone arrives.
    sample: Sample | None
    chain: Chain


@dataclass(frozen=True)
class CoolerRecord:
    cooler: Cooler
    chain: Chain
    state: CoolerState
    offers: list[TransferOffer]
    bottles: list[Bottle]
    # How many bottles of the current and the earlier seals have arrived.
    sealed_sample_count: int
    # The events that belong to these chains by a link, but name another subject.
    detached_event_ids: list[UUID]


def group_by(items: Iterable[ItemT], get_key: Callable[[ItemT], KeyT]) -> dict[KeyT, list[ItemT]]:
    groups = defaultdict(list)
    for item in items:
        groups[get_key(item)].append(item)
    return groups


def load_chains(subject_ids: list[UUID]) -> dict[UUID, Chain]:
    events = CustodyEvent.objects.filter(subject_id__in=subject_ids)
    groups = group_by(events, lambda event: (event.subject_id, has_valid_hash(event)))
    return {key: Chain(sort_chain(groups[key, True]), groups[key, False]) for key in subject_ids}


def load_bottles(condition: Q) -> list[Bottle]:
    samples = list(Sample.objects.filter(condition).select_related("sample_set"))
    chains = load_chains([sample.id for sample in samples])
    return [Bottle(sample.code, sample, chains[sample.id]) for sample in samples]


def list_sealed_codes(events: list[CustodyEvent]) -> set[str]:
    seals = filter_events(events, CustodyEventType.SEALED)
    return {entry["code"] for seal in seals for entry in seal.details["samples"]}


def find_packed_cooler_id(bottle: Bottle) -> str | None:
    events = filter_events(bottle.chain.events, CustodyEventType.PACKED, CustodyEventType.UNPACKED)
    is_packed = events and events[-1].type == CustodyEventType.PACKED
    return events[-1].details["coolerId"] if is_packed else None


def map_detached_predecessors(chains: dict[UUID, Chain]) -> dict[UUID, list[UUID]]:
    """Maps each subject to the events that its chain cites but that have another subject."""
    events = [event for chain in chains.values() for event in chain.events]
    cited_ids = {event.prev_event_id for event in events if event.prev_event_id}
    subject_ids = dict(
        CustodyEvent.objects.filter(id__in=cited_ids).values_list("id", "subject_id")
    )
    return {
        key: [
            event.prev_event_id
            for event in chain.events
            if event.prev_event_id and subject_ids.get(event.prev_event_id, key) != key
        ]
        for key, chain in chains.items()
    }


def load_cooler_records(org_id: UUID, cooler_ids: Iterable[UUID]) -> list[CoolerRecord]:
    coolers = list(Cooler.objects.filter(org_id=org_id, id__in=cooler_ids).order_by("id"))
    chains = load_chains([cooler.id for cooler in coolers])
    offers = group_by(TransferOffer.objects.filter(cooler__in=coolers), lambda row: row.cooler_id)
    packings = CustodyEvent.objects.filter(
        type=CustodyEventType.PACKED, details__coolerId__in=[str(cooler.id) for cooler in coolers]
    ).values_list("id", "subject_id", "details__coolerId")
    codes = {code for cooler in coolers for code in cooler.code_only_bottles}
    codes = codes.union(*(list_sealed_codes(chain.events) for chain in chains.values()))
    packed_ids = {sample_id for _, sample_id, _ in packings}
    candidates = load_bottles(Q(id__in=packed_ids) | Q(org_id=org_id, code__in=codes))
    detached_ids = map_detached_predecessors(chains)
    unknown_ids = packed_ids - {bottle.sample.id for bottle in candidates if bottle.sample}
    for event_id, sample_id, cooler_id in packings:
        if sample_id in unknown_ids:
            detached_ids[UUID(cooler_id)].append(event_id)
    packed_bottles = group_by(candidates, find_packed_cooler_id)
    # A seal never discloses a bottle of another project.
    bottle_by_key = {(row.sample.project_id, row.code): row for row in candidates if row.sample}

    def list_bottles(cooler: Cooler, bottle_codes: set[str]) -> list[Bottle]:
        return [
            bottle_by_key.get((cooler.project_id, code)) or Bottle(code, None, Chain([], []))
            for code in sorted(bottle_codes)
        ]

    def list_contents(cooler: Cooler, state: CoolerState) -> list[Bottle]:
        if state.status != CoolerStatus.OPEN:
            return list_bottles(cooler, list_sealed_codes([state.seal] if state.seal else []))
        packed_codes = {bottle.code for bottle in packed_bottles[str(cooler.id)]}
        bottles = list_bottles(cooler, packed_codes | set(cooler.code_only_bottles))
        return [bottle for bottle in bottles if not (bottle.sample and bottle.sample.void_reason)]

    def build_record(cooler: Cooler) -> CoolerRecord:
        chain = chains[cooler.id]
        state = derive_cooler_state(chain.events)
        sealed_bottles = list_bottles(cooler, list_sealed_codes(chain.events))
        sample_count = sum(bottle.sample is not None for bottle in sealed_bottles)
        bottles = list_contents(cooler, state)
        return CoolerRecord(
            cooler, chain, state, offers[cooler.id], bottles, sample_count, detached_ids[cooler.id]
        )

    return [build_record(cooler) for cooler in coolers]
