import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Confirmation } from '../../../commands/custody/recipientEvents';
import { Header } from '../../../components/navigation/Header';
import type { OfferTicket, ScannedSeal } from '../../../domain/custody/qrCodes';
import { buildRelinquisherStep } from '../steps/checklistSteps';
import { CompletionStep } from '../steps/CompletionStep';
import { SealAndPinSteps } from '../steps/SealAndPinSteps';

interface AcceptanceStepsProps {
  ticket: OfferTicket;
  recipientName: string;
  initialSeal?: ScannedSeal;
  onAccept(values: Confirmation & { seal: ScannedSeal }): Promise<void>;
}

export function AcceptanceSteps({
  ticket: { offer, cooler, fromUserName },
  recipientName,
  initialSeal,
  onAccept,
}: AcceptanceStepsProps): ReactNode {
  const { t } = useTranslation();
  const [isAccepted, setIsAccepted] = useState(false);
  if (isAccepted) {
    return (
      <CompletionStep
        title={t('custody.handOver.acceptedTitle')}
        message={t('custody.handOver.acceptedMessage', {
          name: recipientName,
          coolerName: cooler.name,
        })}
        coolerId={cooler.id}
      />
    );
  }
  return (
    <SealAndPinSteps
      header={
        <Header
          title={t('custody.handOver.accept')}
          subtitle={t('custody.handOver.from', { name: fromUserName })}
        />
      }
      firstStep={buildRelinquisherStep(fromUserName)}
      expectedSeal={offer}
      initialSeal={initialSeal}
      pinMessage={t('custody.handOver.pinTake', { count: cooler.bottleCount })}
      onConfirm={(values) => onAccept(values).then(() => setIsAccepted(true))}
    />
  );
}
