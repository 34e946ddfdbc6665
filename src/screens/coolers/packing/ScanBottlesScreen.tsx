import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Disc } from '../../../components/cards/Disc';
import { EmptyListText } from '../../../components/feedback/EmptyListText';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { ScreenFrame } from '../../../components/navigation/ScreenFrame';
import type { ScreenProps } from '../../../components/navigation/types';
import { Scanner } from '../../../components/scanner/Scanner';
import { CodeEntryButton } from '../../../components/scanner/CodeEntryButton';
import { findCoolerContents } from '../../../database/custodyCoolers';
import { joinDetails } from '../../../domain/text';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useDatabaseQuery } from '../../../store/useQuery';
import { BottleRow } from './BottleRow';
import { usePacking } from './usePacking';

export function ScanBottlesScreen({ navigation, route }: ScreenProps<'ScanBottles'>): ReactNode {
  const { t } = useTranslation();
  const { coolerId } = route.params;
  const query = useDatabaseQuery(findCoolerContents, coolerId);
  const { gate, packCodes, unpackCodes } = usePacking(coolerId);
  const [scannedCodes, setScannedCodes] = useState<string[]>([]);
  const undo = useAsyncAction(async (undoneCodes: string[]) => {
    await unpackCodes(undoneCodes);
    setScannedCodes((codes) => codes.filter((code) => !undoneCodes.includes(code)));
  });

  async function packCode(code: string): Promise<void> {
    await packCodes([code]);
    setScannedCodes((codes) => (codes.includes(code) ? codes : [code, ...codes]));
  }

  const title = t('coolers.packing.scan');
  if (!query.data) return <FallbackScreen title={title} query={query} />;
  const { cooler, bottles } = query.data;
  const bottleByCode = new Map(bottles.map((bottle) => [bottle.code, bottle]));
  const subtitle = joinDetails(cooler.name, t('terms.bottleCount', { count: bottles.length }));
  return (
    <ScreenFrame
      header={<Header title={title} subtitle={subtitle} />}
      actions={[undo]}
      footer={
        <>
          <CodeEntryButton
            fieldLabel={t('coolers.packing.codeLabel')}
            onSubmit={packCode}
            prompt={gate.prompt}
          />
          <Button label={t('common.done')} isWide onPress={navigation.goBack} />
        </>
      }
    >
      <View className="min-h-[228px] flex-[3] px-gutter pt-2">
        <Scanner hint={t('coolers.packing.scanHint')} onScan={packCode} />
      </View>
      <View className="flex-[2]">
        <FlatList
          contentContainerClassName="px-gutter"
          data={scannedCodes.flatMap((code) => bottleByCode.get(code) ?? [])}
          keyExtractor={(bottle) => bottle.code}
          renderItem={({ item }) => (
            <BottleRow
              bottle={item}
              action="undo"
              leading={
                <Disc
                  icon={item.sample ? Check : CloudOff}
                  tone={item.sample ? 'success' : 'warning'}
                  size={32}
                />
              }
              onUnpack={undo.run}
            />
          )}
          ListEmptyComponent={<EmptyListText text={t('coolers.packing.scanEmpty')} />}
        />
      </View>
    </ScreenFrame>
  );
}
