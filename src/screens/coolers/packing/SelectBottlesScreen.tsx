import PackageCheck from 'lucide-react-native/icons/package-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { RowGroup } from '../../../components/cards/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { CheckRow } from '../../../components/fields/CheckRow';
import { PillToggle } from '../../../components/fields/PillToggle';
import { Header } from '../../../components/navigation/Header';
import { ListScreen } from '../../../components/navigation/ListScreen';
import type { ScreenProps } from '../../../components/navigation/types';
import { findCoolerDetails } from '../../../database/coolerPacking';
import { groupBottles, listSamples } from '../../../domain/coolers/overview';
import type { Bottle } from '../../../domain/custody/contents';
import { joinDetails } from '../../../domain/text';
import { useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useDatabaseQuery } from '../../../store/useQuery';
import { usePacking } from './usePacking';

const VIEWS = ['samples', 'bottles'] as const;

function listAnalyses(bottles: Bottle[]): string[] {
  return [...new Set(listSamples(bottles).flatMap((sample) => sample.analyses))];
}

export function SelectBottlesScreen({
  navigation,
  route,
}: ScreenProps<'SelectBottles'>): ReactNode {
  const { t } = useTranslation();
  const { services, sync } = useWorkspace();
  const query = useDatabaseQuery(findCoolerDetails, route.params.coolerId);
  const { gate, packCodes } = usePacking(route.params.coolerId);
  const [view, setView] = useState<(typeof VIEWS)[number]>('samples');
  const [selection, setSelection] = useState<Record<string, boolean>>({});
  const bottles = query.data?.unpackedBottles ?? [];
  const selectedCodes = bottles.map(({ code }) => code).filter((code) => selection[code]);
  const areAllSelected = selectedCodes.length === bottles.length;
  const pack = useAsyncAction(async () => {
    await packCodes(selectedCodes);
    services.haptics.signalSuccess();
    if (navigation.isFocused()) navigation.goBack();
  });

  function setSelected(changedBottles: Bottle[], isSelected: boolean): void {
    const entries = changedBottles.map(({ code }) => [code, isSelected]);
    setSelection({ ...selection, ...Object.fromEntries(entries) });
  }

  const items =
    view === 'samples'
      ? groupBottles(bottles)
      : bottles.map((bottle) => ({ id: bottle.code, name: bottle.code, bottles: [bottle] }));
  const footer = bottles.length > 0 && (
    <>
      <Button
        variant="secondary"
        label={t(areAllSelected ? 'common.selectNone' : 'common.selectAll')}
        onPress={() => setSelected(bottles, !areAllSelected)}
      />
      <Button
        label={t('coolers.packing.pack', { count: selectedCodes.length })}
        isWide
        isDisabled={selectedCodes.length === 0}
        isBusy={pack.isRunning}
        onPress={pack.run}
      />
    </>
  );
  return (
    <ListScreen
      header={
        <Header title={t('coolers.packing.selectTitle')} subtitle={query.data?.cooler.name} />
      }
      query={query}
      items={query.data ? items : undefined}
      renderItem={(item) => (
        <RowGroup>
          <CheckRow
            label={item.name}
            isCode
            detail={joinDetails(
              view === 'samples' && t('terms.bottleCount', { count: item.bottles.length }),
              listAnalyses(item.bottles).join(', '),
            )}
            isChecked={item.bottles.every(({ code }) => selection[code])}
            onChange={(isChecked) => setSelected(item.bottles, isChecked)}
          />
        </RowGroup>
      )}
      emptyState={
        <EmptyState
          icon={PackageCheck}
          title={t('coolers.packing.noneLeftTitle')}
          message={t('coolers.packing.noneLeftMessage')}
        />
      }
      onRefresh={sync.syncNow}
      actions={[pack]}
      footer={footer}
    >
      {bottles.length > 0 && (
        <PillToggle
          options={VIEWS.map((value) => ({ value, label: t(`coolers.packing.${value}`) }))}
          value={view}
          onChange={(newView) => setView(newView)}
        />
      )}
      {gate.prompt}
    </ListScreen>
  );
}
