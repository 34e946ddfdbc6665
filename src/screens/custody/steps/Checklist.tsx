import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RowGroup } from '../../../components/cards/Card';
import { Disc } from '../../../components/cards/Disc';
import { AppText } from '../../../components/text/AppText';
import type { ChecklistStep } from './checklistSteps';

/** A lower window has no room for three rows above the PIN pad or the scanner. */
const MIN_EXPANDED_WINDOW_HEIGHT = 800;
const OUTCOME_MARKS = {
  done: { icon: Check, tone: 'success' },
  missing: { icon: X, tone: 'danger' },
} as const;

/** The three parts of a hand-over. */
export function Checklist({ steps }: { steps: ChecklistStep[] }): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_EXPANDED_WINDOW_HEIGHT;
  const currentIndex = steps.findIndex((step) => !step.outcome);

  const items = steps.map(({ kind, label, outcome }, index) => {
    const isReached = outcome !== undefined || index === currentIndex;
    return (
      <View
        key={kind}
        accessible
        aria-label={label}
        className={`flex-row items-center ${isCompact ? 'gap-1.5' : 'gap-3 py-2.5'}`}
      >
        <Disc
          text={String(index + 1)}
          tone={isReached ? 'brand' : 'neutral'}
          {...(outcome && OUTCOME_MARKS[outcome])}
          isSolid={isReached}
          size={isCompact ? 26 : 32}
        />
        <AppText variant="label" color={isReached ? 'ink' : 'muted'} className="shrink">
          {isCompact ? t(`custody.step.short.${kind}`) : label}
        </AppText>
      </View>
    );
  });

  if (!isCompact) return <RowGroup>{items}</RowGroup>;
  return (
    <View className="flex-row flex-wrap justify-between gap-2 rounded-card border border-line px-3 py-2">
      {items}
    </View>
  );
}
