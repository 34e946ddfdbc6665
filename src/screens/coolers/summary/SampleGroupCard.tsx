import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RowGroup } from '../../../components/cards/Card';
import { HoldTimeChip } from '../../../components/cards/HoldTimeChip';
import { Row } from '../../../components/cards/Row';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { AppText } from '../../../components/text/AppText';
import { colors } from '../../../constants/theme';
import { describeBottleProblem, describeContainer } from '../../../domain/coolers/descriptions';
import { listSamples, type SampleGroup } from '../../../domain/coolers/overview';
import type { Bottle } from '../../../domain/custody/contents';
import { getSetTime } from '../../../domain/fieldwork/sampleSets';
import { findEarliestDeadline } from '../../../domain/holdTimes';
import { joinDetails } from '../../../domain/text';
import { formatDateTime, formatInZone } from '../../../domain/times';

interface SampleGroupCardProps {
  group: SampleGroup;
  timeZone: string;
  /** False after the receipt, because the app does not know when the analysis starts. */
  showsHoldTime: boolean;
}

function BottleLine({ bottle }: { bottle: Bottle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { code, sample } = bottle;
  const problems = joinDetails(
    describeBottleProblem(bottle),
    sample?.isLowAccuracy && t('position.lowAccuracy'),
  );
  return (
    <Pressable
      role="button"
      disabled={sample === null}
      onPress={() => sample && navigation.push('Custody', { sampleId: sample.id })}
      className="min-h-target flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <AppText variant="codeSmall">{code}</AppText>
        {sample && (
          <AppText variant="caption" color="muted">
            {describeContainer(sample)}
          </AppText>
        )}
        {problems !== '' && (
          <AppText variant="captionStrong" color="danger">
            {problems}
          </AppText>
        )}
      </View>
      {sample && <ChevronRight size={18} color={colors.muted} />}
    </Pressable>
  );
}

function describeSetTime({ bottles }: SampleGroup, timeZone: string): string | null {
  const time = getSetTime(listSamples(bottles));
  if (time === null) return null;
  const isRedacted = bottles.some(({ events }) => events[0]?.isRedacted);
  return isRedacted ? formatInZone(time, timeZone, 'MMM d') : formatDateTime(time, timeZone);
}

export function SampleGroupCard({
  group,
  timeZone,
  showsHoldTime,
}: SampleGroupCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, sampleSet, bottles } = group;
  return (
    <RowGroup>
      <Row
        title={name}
        isCode={sampleSet !== null}
        detail={joinDetails(
          sampleSet && t(`terms.matrix.${sampleSet.matrix}`),
          describeSetTime(group, timeZone),
        )}
        trailing={
          showsHoldTime && <HoldTimeChip deadline={findEarliestDeadline(listSamples(bottles))} />
        }
      />
      {bottles.map((bottle) => (
        <BottleLine key={bottle.code} bottle={bottle} />
      ))}
    </RowGroup>
  );
}
