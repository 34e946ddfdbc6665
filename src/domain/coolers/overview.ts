import { t } from '../../i18n';
import { groupBy } from '../collections';
import type { Bottle, CoolerContents } from '../custody/contents';
import type { CustodyException } from '../custody/exceptions';
import type { OfferTicket } from '../custody/qrCodes';
import type { Verification } from '../custody/verification';
import type { HoldDeadline } from '../holdTimes';
import type { CustodyEvent, Project, Sample, SampleSet, SamplingEvent, User } from '../records';
import { compareNames } from '../text';

export interface LabInstruction extends Pick<SamplingEvent, 'labInstructions' | 'turnaroundDays'> {
  eventId: string;
  hasChangedSinceSeal: boolean;
}

/** A cooler with the related records that its screens and its form show. */
export interface CoolerOverview extends CoolerContents {
  id: string;
  /** Null for a courier, and for a cooler known only from a QR code. */
  project: Project | null;
  timeZone: string;
  labName: string;
  custodian: User | null;
  /** The user or the lab that `pendingOffer` addresses. */
  recipientName: string;
  instructions: LabInstruction[];
  deadline: HoldDeadline | null;
}

/** The chain of custody of a cooler or of one bottle. */
export interface CustodyRecord {
  subjectType: CustodyEvent['subjectType'];
  /** The seal code, the bottle code, or the name of an open cooler. */
  code: string;
  /** Null for a bottle that is in no cooler. */
  overview: CoolerOverview | null;
  project: Project | null;
  timeZone: string;
  bottles: Bottle[];
  /** Oldest first. */
  timeline: CustodyEvent[];
  verification: Verification;
  exceptions: CustodyException[];
}

export interface SampleGroup {
  id: string;
  name: string;
  /** Null for the group of bottles that are not on this phone. */
  sampleSet: SampleSet | null;
  bottles: Bottle[];
}

export function listSamples(bottles: readonly Bottle[]): Sample[] {
  return bottles.flatMap((bottle) => bottle.sample ?? []);
}

export function groupBottles(bottles: readonly Bottle[]): SampleGroup[] {
  const groups = [...groupBy(bottles, ({ sampleSet }) => sampleSet?.id ?? 'absent')];
  return groups
    .map(([id, members]) => {
      const [{ sampleSet }] = members;
      return { id, name: sampleSet?.name ?? t('coolers.notSynced'), sampleSet, bottles: members };
    })
    .sort((left, right) => compareNames(left.name, right.name));
}

export function listSamplingEventIds({ seal, bottles }: CoolerContents): string[] {
  const references = [...(seal?.details.instructions ?? []), ...listSamples(bottles)];
  return [...new Set(references.map((reference) => reference.eventId))];
}

/** Prefers the current instructions to the sealed copy. */
export function listLabInstructions(
  contents: CoolerContents,
  eventById: Map<string | null, SamplingEvent>,
): LabInstruction[] {
  return listSamplingEventIds(contents).flatMap((eventId) => {
    const sealed = contents.seal?.details.instructions.find((entry) => entry.eventId === eventId);
    const current = eventById.get(eventId) ?? sealed;
    if (!current) return [];
    const { labInstructions, turnaroundDays } = current;
    const hasChangedSinceSeal =
      sealed !== undefined &&
      (sealed.labInstructions !== labInstructions || sealed.turnaroundDays !== turnaroundDays);
    return { eventId, labInstructions, turnaroundDays, hasChangedSinceSeal };
  });
}

export function findOfferTicket({
  pendingOffer,
  cooler,
  custodian,
}: CoolerOverview): OfferTicket | null {
  const fromUserName = custodian?.displayName ?? '';
  return pendingOffer && { offer: pendingOffer, cooler, fromUserName };
}
