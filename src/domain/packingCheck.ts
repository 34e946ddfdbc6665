import { t } from '../i18n';
import { describeDeadline, findEarliestDeadline, getHoldUrgency } from './holdTimes';
import { formatDecimal } from './numbers';
import type { Sample, SampleSet } from './records';
import { isVolatile } from './volatiles';

export const MAX_COOLER_TEMPERATURE_C = 6;

interface PackingState {
  packedBottles: readonly Sample[];
  /** The sets of `packedBottles`. */
  sampleSets: readonly SampleSet[];
  /** The set name of each collected bottle that is in no cooler. */
  unpackedSetNames: readonly string[];
  unprintedCount: number;
  temperatureC: number | null;
  currentTime: Date;
}

/** Labs do not round down, so 6.4 °C fails. */
export function isTooWarm(temperatureC: number | null, bottles: readonly Sample[]): boolean {
  const isAboveLimit = temperatureC !== null && temperatureC > MAX_COOLER_TEMPERATURE_C;
  return isAboveLimit && bottles.some((bottle) => bottle.requiresCooling);
}

function checkTripBlank({ packedBottles, sampleSets }: PackingState): string | null {
  // An air canister needs no trip blank.
  const airSetIds = new Set(sampleSets.filter((set) => set.matrix === 'air').map((set) => set.id));
  const hasVolatiles = packedBottles.some(
    ({ sampleSetId, analyses }) => !airSetIds.has(sampleSetId) && analyses.some(isVolatile),
  );
  const hasTripBlank = sampleSets.some((set) => set.qcType === 'trip_blank');
  return hasVolatiles && !hasTripBlank ? t('coolers.check.noTripBlank') : null;
}

function checkUnpacked({ unpackedSetNames }: PackingState): string | null {
  const [name, ...otherNames] = new Set(unpackedSetNames);
  if (name === undefined) return null;
  const source =
    otherNames.length === 0 ? name : t('coolers.sampleCount', { count: otherNames.length + 1 });
  return t('coolers.check.unpacked', { count: unpackedSetNames.length, source });
}

function checkLabels({ unprintedCount }: PackingState): string | null {
  return unprintedCount > 0 ? t('coolers.check.unprinted', { count: unprintedCount }) : null;
}

function checkTemperature({ temperatureC, packedBottles }: PackingState): string | null {
  if (temperatureC === null) {
    const needsCooling = packedBottles.some((bottle) => bottle.requiresCooling);
    return needsCooling ? t('coolers.check.noTemperature') : null;
  }
  if (!isTooWarm(temperatureC, packedBottles)) return null;
  return t('coolers.check.tooWarm', {
    temperature: formatDecimal(temperatureC),
    limit: MAX_COOLER_TEMPERATURE_C,
  });
}

function checkHoldTime({ packedBottles, currentTime }: PackingState): string | null {
  const deadline = findEarliestDeadline(packedBottles);
  if (deadline === null) return null;
  const urgency = getHoldUrgency(deadline, currentTime);
  if (urgency === 'expired') {
    return t('coolers.check.holdExpired', { analyses: deadline.analyses.join(', ') });
  }
  return urgency === 'critical'
    ? t('coolers.check.holdEnding', { deadline: describeDeadline(deadline, currentTime) })
    : null;
}

/** Returns the warnings to read before sealing. None of them blocks the seal. */
export function listPackingWarnings(state: PackingState): string[] {
  return [checkTripBlank, checkUnpacked, checkLabels, checkTemperature, checkHoldTime]
    .map((runCheck) => runCheck(state))
    .filter((warning) => warning !== null);
}
