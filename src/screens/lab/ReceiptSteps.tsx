import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReceiptCondition, ReceiptValues } from '../../commands/custody/recipientEvents';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard';
import { usePositionGate } from '../../components/position/usePositionGate';
import { receiptSchema } from '../../domain/coolers/receiptForm';
import type { OfferTicket, ScannedSeal } from '../../domain/custody/qrCodes';
import { joinDetails } from '../../domain/text';
import { buildRelinquisherStep, buildSteps } from '../custody/steps/checklistSteps';
import { CompletionStep } from '../custody/steps/CompletionStep';
import { PinStep } from '../custody/steps/PinStep';
import { SealScanStep } from '../custody/steps/SealScanStep';
import { ConditionFields } from './ConditionFields';

interface ReceiptStepsProps {
  coolerId: string;
  /** Identifies the cooler while no seal is scanned. */
  recordedSealCode?: string | null;
  /** Empty when the cooler's contents have not synced. */
  bottleCodes: string[];
  /** The offer to the lab, if this phone knows of one. */
  ticket: OfferTicket | null;
  initialSeal?: ScannedSeal;
  onReceive(values: ReceiptValues): Promise<void>;
}

/** Seal scan, condition, then PIN. */
export function ReceiptSteps({
  coolerId,
  recordedSealCode,
  bottleCodes,
  ticket,
  initialSeal,
  onReceive,
}: ReceiptStepsProps): ReactNode {
  const { t } = useTranslation();
  const gate = usePositionGate();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(receiptSchema),
    defaultValues: { temperatureC: '', rejectedSamples: [], note: '' },
  });
  const [seal, setSeal] = useState<ScannedSeal | null | undefined>(initialSeal);
  const [condition, setCondition] = useState<ReceiptCondition>();
  const [isReceived, setIsReceived] = useState(false);
  const guard = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0 && !isReceived);
  if (isReceived) {
    return (
      <CompletionStep
        title={t('lab.receivedTitle')}
        message={t('lab.receivedMessage')}
        coolerId={coolerId}
      />
    );
  }
  const name = seal && seal.sealCode !== ticket?.offer.sealCode ? undefined : ticket?.fromUserName;
  const steps = buildSteps(buildRelinquisherStep(name), seal);
  const header = (
    <>
      <Header
        title={t('lab.receiveTitle')}
        subtitle={joinDetails(
          seal?.sealCode ?? recordedSealCode,
          name && t('custody.handOver.from', { name }),
        )}
        onBack={condition && (() => setCondition(undefined))}
      />
      {guard.dialog}
    </>
  );
  if (seal === undefined) {
    return (
      <SealScanStep
        header={header}
        steps={steps}
        expectedSeal={{ coolerId, sealCode: null }}
        onScan={setSeal}
        footer={
          <Button
            variant="secondary"
            label={t('lab.sealUnreadable')}
            isWide
            onPress={() => setSeal(null)}
          />
        }
      />
    );
  }
  if (condition) {
    return (
      <PinStep
        header={header}
        steps={steps}
        message={t('custody.handOver.pinTake', { count: bottleCodes.length })}
        gate={gate}
        onConfirm={async (confirmation) => {
          await onReceive({ ...confirmation, seal, condition });
          setIsReceived(true);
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
          onPress={handleSubmit((values) => setCondition(values))}
        />
      }
    >
      {seal && name !== undefined ? (
        <Notice
          tone="success"
          message={t('custody.step.sealMatches', { sealCode: seal.sealCode })}
        />
      ) : (
        <Notice
          tone="warning"
          message={t(seal ? 'lab.gapWithoutOffer' : 'lab.gapWithoutSeal')}
          trailing={
            !seal && (
              <Button
                variant="link"
                label={t('lab.scanAgain')}
                onPress={() => setSeal(undefined)}
              />
            )
          }
        />
      )}
      {bottleCodes.length === 0 && <Notice message={t('lab.unknownCooler')} />}
      <ConditionFields control={control} bottleCodes={bottleCodes} />
    </Screen>
  );
}
