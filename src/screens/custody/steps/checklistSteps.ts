import type { ScannedSeal } from '../../../domain/custody/qrCodes';
import { t } from '../../../i18n';

export interface ChecklistStep {
  kind: 'ownPin' | 'otherPin' | 'seal' | 'carrier';
  label: string;
  /** The first step without an outcome is the current one. */
  outcome?: 'done' | 'missing';
}

export function buildOwnPinStep(outcome?: 'done'): ChecklistStep {
  const label = t(outcome ? 'custody.step.ownPinDone' : 'custody.step.ownPin');
  return { kind: 'ownPin', label, outcome };
}

export function buildRelinquisherStep(name: string | undefined): ChecklistStep {
  return name === undefined
    ? { kind: 'otherPin', label: t('custody.step.noOffer'), outcome: 'missing' }
    : { kind: 'otherPin', label: t('custody.step.confirmed', { name }), outcome: 'done' };
}

function buildSealStep(seal: ScannedSeal | null | undefined): ChecklistStep {
  const kind = 'seal';
  if (seal === undefined) return { kind, label: t('custody.step.scanSeal') };
  return seal === null
    ? { kind, label: t('custody.step.sealNotScanned'), outcome: 'missing' }
    : { kind, label: t('custody.step.sealMatches', { sealCode: seal.sealCode }), outcome: 'done' };
}

/** `seal` is undefined before the scan, and null when the seal is unreadable. */
export function buildSteps(
  firstStep: ChecklistStep,
  seal: ScannedSeal | null | undefined,
): ChecklistStep[] {
  return [firstStep, buildSealStep(seal), buildOwnPinStep()];
}

/** The steps that follow the relinquisher's PIN, as the relinquisher sees them. */
export function buildRecipientSteps(name: string): ChecklistStep[] {
  return [
    { kind: 'seal', label: t('custody.step.recipientScan', { name }) },
    { kind: 'otherPin', label: t('custody.step.recipientPin', { name }) },
  ];
}
