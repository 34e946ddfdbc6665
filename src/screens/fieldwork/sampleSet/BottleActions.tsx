import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Printer from 'lucide-react-native/icons/printer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { correctSampleTimes } from '../../../commands/fieldwork/correctSampleTimes';
import { voidSamples } from '../../../commands/fieldwork/voidSamples';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { usePosition } from '../../../components/position/usePosition';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { ReasonSheet } from '../../../components/sheets/ReasonSheet';
import type { SetBottle } from '../../../database/samples';
import { getSetTime } from '../../../domain/fieldwork/sampleSets';
import { useWorkspace } from '../../../store/hooks';
import { CorrectTimeSheet } from './CorrectTimeSheet';

/** One bottle, or every unvoided bottle of a set. */
export interface BottleSelection {
  name: string;
  bottles: SetBottle[];
  /** Without it, the menu shows. */
  action?: 'correct' | 'void';
}

interface BottleActionsProps {
  selection: BottleSelection;
  timeZone: string;
  onChange(selection: BottleSelection | null): void;
}

export function BottleActions({ selection, timeZone, onChange }: BottleActionsProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const workspace = useWorkspace();
  const { readStamp } = usePosition({ promptsOnFocus: false });
  const { name, bottles, action } = selection;
  const sampleIds = bottles.map((bottle) => bottle.id);
  const count = bottles.length;
  const time = getSetTime(bottles);
  const closeSheet = (): void => onChange(null);

  if (action === 'void') {
    return (
      <ReasonSheet
        title={t('fieldwork.void.title', { name })}
        message={t('fieldwork.void.message')}
        suggestions={Object.values(t('fieldwork.void.reasons', { returnObjects: true }))}
        confirmLabel={t('fieldwork.void.confirm', { count })}
        isDestructive
        onSubmit={(reason) => voidSamples(workspace, sampleIds, reason, readStamp())}
        onClose={closeSheet}
      />
    );
  }
  if (action === 'correct' && time) {
    return (
      <CorrectTimeSheet
        initialTime={time}
        timeZone={timeZone}
        onSubmit={(correction) => correctSampleTimes(workspace, sampleIds, correction, readStamp())}
        onClose={closeSheet}
      />
    );
  }
  const isEditable = time !== null;
  const isInField = bottles.every(({ status }) => status === 'collected' || status === 'packed');
  const isPrinted = bottles.some((bottle) => bottle.labelPrintCount > 0);
  return (
    <MenuSheet
      title={name}
      onClose={closeSheet}
      items={[
        count === 1 && {
          icon: ShieldCheck,
          label: t('custody.title'),
          onPress: () => navigate('Custody', { sampleId: sampleIds[0]! }),
        },
        isEditable && {
          icon: Printer,
          label: t(isPrinted ? 'printing.reprintLabels' : 'printing.printLabels', { count }),
          onPress: () => navigate('PrintLabels', { sampleIds }),
        },
        isEditable && {
          icon: Clock,
          label: t('fieldwork.correction.title'),
          onPress: () => onChange({ ...selection, action: 'correct' }),
        },
        isInField && {
          icon: Ban,
          label: t('fieldwork.void.confirm', { count }),
          isDestructive: true,
          onPress: () => onChange({ ...selection, action: 'void' }),
        },
      ]}
    />
  );
}
