import type { ReactNode } from 'react';

import { acceptOffer } from '../../../commands/custody/acceptOffer';
import type { ScreenProps } from '../../../components/navigation/types';
import { useAccount, useWorkspace } from '../../../store/hooks';
import { AcceptanceSteps } from './AcceptanceSteps';

export function AcceptCoolerScreen({ route }: ScreenProps<'AcceptCooler'>): ReactNode {
  const workspace = useWorkspace();
  const { ticket, seal } = route.params;
  return (
    <AcceptanceSteps
      ticket={ticket}
      recipientName={useAccount().displayName}
      initialSeal={seal}
      onAccept={(values) => acceptOffer(workspace, { ...values, ticket })}
    />
  );
}
