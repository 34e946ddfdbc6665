import { MAX_TEMPERATURE_C } from '../../../constants/limits';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { sealCooler } from '../../../commands/coolers/sealCooler';
import { Button } from '../../../components/buttons/Button';
import { SlideToConfirm } from '../../../components/buttons/SlideToConfirm';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FormNumberField } from '../../../components/fields/FormFields';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard';
import { MenuButton } from '../../../components/sheets/MenuSheet';
import type { CoolerDetails } from '../../../database/coolerPacking';
import { createOptionalNumberSchema } from '../../../domain/fieldSchemas';
import { parseDecimal } from '../../../domain/numbers';
import { useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { PackedSamples } from './PackedSamples';
import { PackingWarnings } from './PackingWarnings';
import { usePacking } from './usePacking';

const sealSchema = z.object({
  packTempC: createOptionalNumberSchema({ min: -MAX_TEMPERATURE_C, max: MAX_TEMPERATURE_C }),
});

/** An open cooler, for the user who holds it. */
export function PackingView({ details }: { details: CoolerDetails }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const workspace = useWorkspace();
  const { id: coolerId, cooler, labName, bottles } = details;
  const packing = usePacking(coolerId);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(sealSchema),
    defaultValues: { packTempC: '' },
  });
  const temperatureText = useWatch({ control, name: 'packTempC' });
  const guard = useDiscardGuard(temperatureText !== '');
  const seal = useAsyncAction(
    handleSubmit(async ({ packTempC }) => {
      const position = await packing.gate.acquireStamp();
      if (position === null) return;
      await sealCooler(workspace, { coolerId, packTempC, position });
      workspace.services.haptics.signalSuccess();
      navigate('PrintSeal', { coolerId });
    }),
  );
  const menu = (
    <MenuButton
      title={cooler.name}
      items={[
        {
          icon: Pencil,
          label: t('coolers.edit'),
          onPress: () => navigate('EditCooler', { cooler }),
        },
        {
          icon: ShieldCheck,
          label: t('custody.title'),
          onPress: () => navigate('Custody', { coolerId }),
        },
      ]}
    />
  );
  return (
    <Screen
      header={
        <Header title={cooler.name} subtitle={t('coolers.forLab', { labName })} action={menu} />
      }
      actions={[seal]}
      footer={
        <SlideToConfirm
          label={t('coolers.packing.seal')}
          isDisabled={bottles.length === 0}
          isBusy={seal.isRunning}
          onConfirm={seal.run}
        />
      }
    >
      <View className="flex-row gap-2">
        <Button
          icon={ScanLine}
          label={t('coolers.packing.scan')}
          isWide
          onPress={() => navigate('ScanBottles', { coolerId })}
        />
        <Button
          variant="secondary"
          label={t('coolers.packing.select')}
          isWide
          onPress={() => navigate('SelectBottles', { coolerId })}
        />
      </View>
      {bottles.length === 0 ? (
        <EmptyState
          icon={PackageOpen}
          title={t('coolers.packing.emptyTitle')}
          message={t('coolers.packing.emptyMessage')}
        />
      ) : (
        <>
          <FormNumberField
            control={control}
            name="packTempC"
            label={t('coolers.packing.temperature')}
            icon={Thermometer}
            unit={t('coolers.temperatureUnit')}
          />
          <PackingWarnings details={details} temperatureC={parseDecimal(temperatureText)} />
          <PackedSamples details={details} packing={packing} />
        </>
      )}
      {guard.dialog}
    </Screen>
  );
}
