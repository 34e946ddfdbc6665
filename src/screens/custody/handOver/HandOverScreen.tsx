import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { offerCooler } from '../../../commands/custody/offerCooler';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import type { ScreenProps } from '../../../components/navigation/types';
import { usePositionGate } from '../../../components/position/usePositionGate';
import { findCoolerOverview } from '../../../database/coolerLists';
import { useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { buildOwnPinStep, buildRecipientSteps } from '../steps/checklistSteps';
import { PinStep } from '../steps/PinStep';
import { type Recipient, RecipientList } from './RecipientList';

export function HandOverScreen({ navigation, route }: ScreenProps<'HandOver'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { coolerId } = route.params;
  const query = useDatabaseQuery(findCoolerOverview, coolerId);
  const gate = usePositionGate();
  const [recipient, setRecipient] = useState<Recipient | null>(null);
  const title = t('custody.handOver.title');
  if (!query.data) return <FallbackScreen title={title} query={query} />;
  if (!recipient) return <RecipientList overview={query.data} onSelect={setRecipient} />;
  const { name } = recipient;
  return (
    <PinStep
      header={
        <Header
          title={title}
          subtitle={t('custody.handOver.to', { name })}
          onBack={() => setRecipient(null)}
        />
      }
      steps={[buildOwnPinStep(), ...buildRecipientSteps(name)]}
      message={t('custody.handOver.pinGive', { count: query.data.cooler.bottleCount })}
      gate={gate}
      onConfirm={async (confirmation) => {
        const ticket = await offerCooler(workspace, { ...confirmation, coolerId, recipient });
        navigation.replace('Offer', { ticket, recipientName: name });
      }}
    />
  );
}
