import { MAX_BOTTLE_COUNT } from '../../../constants/limits';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/buttons/IconButton';
import { RowGroup } from '../../../components/cards/Card';
import { Row } from '../../../components/cards/Row';
import { AppText } from '../../../components/text/AppText';
import type { CollectionLine } from '../../../domain/fieldwork/collection';
import { describeMaterial, getLineName } from '../../../domain/fieldwork/descriptions';
import type { LengthUnit } from '../../../domain/geometry';
import { joinDetails } from '../../../domain/text';

interface CounterProps {
  name: string;
  count: number;
  maxCount: number;
  onChange(count: number): void;
}

function Counter({ name, count, maxCount, onChange }: CounterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={Minus}
        label={t('fieldwork.collect.fewer', { name })}
        color={count > 0 ? 'ink' : 'outline'}
        onPress={() => onChange(Math.max(count - 1, 0))}
      />
      <AppText variant="heading" aria-live="polite" className="min-w-8 text-center">
        {count}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('fieldwork.collect.more', { name })}
        color={count < maxCount ? 'ink' : 'outline'}
        onPress={() => onChange(Math.min(count + 1, maxCount))}
      />
    </View>
  );
}

interface BottleCountersProps {
  lines: CollectionLine[];
  /** A planned line's initial count is its maximum. */
  initialLines: CollectionLine[];
  lengthUnit: LengthUnit;
  onChange(lines: CollectionLine[]): void;
}

export function BottleCounters({
  lines,
  initialLines,
  lengthUnit,
  onChange,
}: BottleCountersProps): ReactNode {
  return (
    <RowGroup>
      {lines.map((line, index) => (
        <Row
          key={index}
          title={line.analyses.join(', ')}
          detail={joinDetails(
            describeMaterial(line, lengthUnit),
            line.bottleType,
            line.preservative,
          )}
          trailing={
            <Counter
              name={getLineName(line, lengthUnit)}
              count={line.count}
              maxCount={line.plannedSampleId ? initialLines[index]!.count : MAX_BOTTLE_COUNT}
              onChange={(count) =>
                onChange(lines.map((other) => (other === line ? { ...line, count } : other)))
              }
            />
          }
        />
      ))}
    </RowGroup>
  );
}
