import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { shipCooler } from '../../../commands/custody/shipCooler';
import { Button } from '../../../components/buttons/Button';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { FormTextField } from '../../../components/fields/FormFields';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard';
import { describeShipment } from '../../../domain/coolers/eventDescriptions';
import { createOptionalTextSchema, createTextSchema } from '../../../domain/fieldSchemas';
import { useWorkspace } from '../../../store/hooks';
import { CompletionStep } from '../steps/CompletionStep';
import { SealAndPinSteps } from '../steps/SealAndPinSteps';

const CARRIER_OPTIONS = ['FedEx', 'UPS', 'USPS', 'DHL'].map((value) => ({ value, label: value }));

const shipmentSchema = z.object({
  carrier: createTextSchema(),
  trackingNumber: createOptionalTextSchema(),
});

export function ShipCoolerScreen({ route }: ScreenProps<'ShipCooler'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { cooler, labName } = route.params;
  const coolerId = cooler.id;
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: standardSchemaResolver(shipmentSchema),
    defaultValues: { carrier: '', trackingNumber: '' },
  });
  const carrier = useWatch({ control, name: 'carrier' });
  const [shipment, setShipment] = useState<z.infer<typeof shipmentSchema>>();
  const [isShipped, setIsShipped] = useState(false);
  const guard = useDiscardGuard(formState.isDirty && !isShipped);
  if (isShipped) {
    return (
      <CompletionStep
        title={t('custody.shipping.doneTitle')}
        message={t('custody.shipping.doneMessage', { labName })}
        coolerId={coolerId}
      />
    );
  }
  const header = (
    <>
      <Header
        title={t('custody.shipping.title')}
        subtitle={t('custody.handOver.to', { name: labName })}
        onBack={shipment && (() => setShipment(undefined))}
      />
      {guard.dialog}
    </>
  );
  if (shipment) {
    return (
      <SealAndPinSteps
        header={header}
        firstStep={{ kind: 'carrier', label: describeShipment(shipment), outcome: 'done' }}
        expectedSeal={{ coolerId, sealCode: cooler.sealCode }}
        pinMessage={t('custody.handOver.pinGive', { count: cooler.bottleCount })}
        onConfirm={async (values) => {
          await shipCooler(workspace, { ...values, ...shipment, coolerId });
          setIsShipped(true);
        }}
      />
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.continue')}
          isWide
          onPress={handleSubmit((values) => setShipment(values))}
        />
      }
    >
      <ChoiceField
        label={t('custody.shipping.commonCarriers')}
        options={CARRIER_OPTIONS}
        value={carrier}
        onChange={(value) => setValue('carrier', value, { shouldValidate: true })}
      />
      <FormTextField control={control} name="carrier" label={t('custody.shipping.carrier')} />
      <FormTextField
        control={control}
        name="trackingNumber"
        label={t('custody.shipping.trackingNumber')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
