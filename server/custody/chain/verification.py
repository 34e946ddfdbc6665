"""Verifies stored chains. The app's `verification.ts` has the same rules."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from uuid import UUID

from custody.chain.hashing import is_linked_to, is_valid_first_event
from custody.chain.loading import Bottle, Chain, CoolerRecord
from custody.chain.samples import derive_amended_fields, matches_collected_event
from custody.models import CustodyEventType, VerificationResult


@dataclass(frozen=True)
class Finding:
    event_id: UUID | None
    message: str
    result: VerificationResult = VerificationResult.INVALID


def select_finding(findings: Iterable[Finding]) -> Finding | None:
    """Returns the first invalid finding, else the first incomplete one.

    It stops reading `findings` at an invalid one, so later checks may assume intact chains.
    """
    incomplete_finding = None
    for finding in findings:
        if finding.result == VerificationResult.INVALID:
            return finding
        incomplete_finding = incomplete_finding or finding
    return incomplete_finding


def check_chain(chain: Chain) -> Iterator[Finding]:
    for event in chain.altered_events:
        yield Finding(event.id, "hash does not match the event's fields")
    event_by_id = {event.id: event for event in chain.events}
    for event in chain.events:
        if event.prev_event_id is None:
            if not is_valid_first_event(event):
                yield Finding(event.id, "the event cannot start a chain")
        elif previous := event_by_id.get(event.prev_event_id):
            if not is_linked_to(event, previous):
                yield Finding(event.id, "prevHash is not the hash of prevEventId")
        elif event.type == CustodyEventType.LAB_RECEIVED:
            yield Finding(event.id, "prevEventId has not arrived", VerificationResult.INCOMPLETE)
        else:
            # Only a receipt is stored before its predecessor.
            yield Finding(event.id, f"prevEventId {event.prev_event_id} has left the chain")


def check_bottle(
    bottle: Bottle, seal_id: UUID | None = None, sealed_hash: str | None = None
) -> Iterator[Finding]:
    sample, events = bottle.sample, bottle.chain.events
    if sample is None:
        yield Finding(seal_id, f"{bottle.code} has not arrived", VerificationResult.INCOMPLETE)
        return
    yield from check_chain(bottle.chain)
    if not events or events[0].type != CustodyEventType.COLLECTED:
        yield Finding(seal_id, f"{bottle.code} has no collected event")
        return
    if sealed_hash not in (None, events[0].hash):
        yield Finding(seal_id, f"{bottle.code} is not the bottle that was sealed")
    if not matches_collected_event(sample, sample.sample_set, events[0]):
        yield Finding(events[0].id, f"{bottle.code} differs from its collected event")
    for name, (value, event) in derive_amended_fields(events).items():
        if getattr(sample, name) != value:
            yield Finding(event.id, f"{name} of {bottle.code} differs from the attested value")


def check_cooler(record: CoolerRecord) -> Iterator[Finding]:
    for event_id in record.detached_event_ids:
        yield Finding(event_id, "subjectId is not the subject of the event's chain")
    yield from check_chain(record.chain)
    seal = record.state.seal
    seal_id, entries = (seal.id, seal.details["samples"]) if seal else (None, [])
    sealed_hashes = {entry["code"]: entry["collectedHash"] for entry in entries}
    for bottle in record.bottles:
        yield from check_bottle(bottle, seal_id, sealed_hashes.get(bottle.code))
    sample_ids = {bottle.sample.id for bottle in record.bottles if bottle.sample}
    if seal and set(record.cooler.sample_ids) != sample_ids:
        yield Finding(seal_id, "sample_ids differs from the sealed contents")
    if record.cooler.status != record.state.status:
        yield Finding(None, f"no event attests the status {record.cooler.status}")


def get_verification_result(finding: Finding | None) -> VerificationResult:
    return finding.result if finding else VerificationResult.VALID
