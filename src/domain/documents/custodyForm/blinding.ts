import type { CustodyRecord } from '../../coolers/overview';
import type { Bottle } from '../../custody/contents';
import { isBlindDuplicate } from '../../fieldwork/sampleSets';

/**
 * A cooler's form is sent to the lab, so it hides a duplicate's source whoever prints it. The
 * record of a single bottle shows everything that its reader has received.
 */
export function isSourceHidden(record: CustodyRecord, { sampleSet, events }: Bottle): boolean {
  const isBlind = record.subjectType === 'cooler' && sampleSet && isBlindDuplicate(sampleSet);
  return isBlind || events.some((event) => event.isRedacted);
}
