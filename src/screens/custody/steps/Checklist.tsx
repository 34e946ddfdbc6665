import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../../../components/cards/Card';
import { Disc } from '../../../components/cards/Disc';
import { AppText } from '../../../components/text/AppText';
import type { ScannedSeal } from '../../../domain/custody/qrCodes';
import { t } from '../../../i18n';

const OUTCOME_MARKS = {
  done: { icon: Check, tone: 'success' },
  missing: { icon: X, tone: 'danger' },
} as const;

export interface ChecklistStep {
  label: string;
  /** The first step without an outcome is the current one. */
  outcome?: keyof typeof OUTCOME_MARKS;
}

export function buildRelinquisherStep(name: string | undefined): ChecklistStep {
  return name === undefined
    ? { label: t('custody.step.noOffer'), outcome: 'missing' }
    : { label: t('custody.step.confirmed', { name }), outcome: 'done' };
}

function buildSealStep(seal: ScannedSeal | null | undefined): ChecklistStep {
  if (seal === undefined) return { label: t('custody.step.scanSeal') };
  return seal === null
    ? { label: t('custody.step.sealNotScanned'), outcome: 'missing' }
    : { label: t('custody.step.sealMatches', { sealCode: seal.sealCode }), outcome: 'done' };
}

/** `seal` is undefined before the scan, and null when the seal is unreadable. */
export function buildSteps(
  firstStep: ChecklistStep,
  seal: ScannedSeal | null | undefined,
): ChecklistStep[] {
  return [firstStep, buildSealStep(seal), { label: t('custody.step.ownPin') }];
}

/** The steps that follow the relinquisher's PIN, as the relinquisher sees them. */
export function buildRecipientSteps(name: string): ChecklistStep[] {
  return [
    { label: t('custody.step.recipientScan', { name }) },
    { label: t('custody.step.recipientPin', { name }) },
  ];
}

/** The three parts of a hand-over. */
export function Checklist({ steps }: { steps: ChecklistStep[] }): ReactNode {
  const currentIndex = steps.findIndex((step) => !step.outcome);
  return (
    <RowGroup>
      {steps.map(({ label, outcome }, index) => {
        const isReached = outcome !== undefined || index === currentIndex;
        return (
          <View key={label} className="flex-row items-center gap-3 py-2.5">
            <Disc
              text={String(index + 1)}
              tone={isReached ? 'brand' : 'neutral'}
              {...(outcome && OUTCOME_MARKS[outcome])}
              isSolid={isReached}
              size={32}
            />
            <AppText variant="label" color={isReached ? 'ink' : 'muted'} className="flex-1">
              {label}
            </AppText>
          </View>
        );
      })}
    </RowGroup>
  );
}
