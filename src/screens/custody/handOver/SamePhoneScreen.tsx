import { type ReactNode, useState } from 'react';

import {
  acceptOnSamePhone,
  receiveOnSamePhone,
  type RecipientSession,
} from '../../../commands/custody/samePhone';
import type { ScreenProps } from '../../../components/navigation/types';
import { useWorkspace } from '../../../store/hooks';
import { ReceiptSteps } from '../../lab/ReceiptSteps';
import { AcceptanceSteps } from './AcceptanceSteps';
import { RecipientSignIn } from './RecipientSignIn';

export function SamePhoneScreen({ route }: ScreenProps<'SamePhone'>): ReactNode {
  const workspace = useWorkspace();
  const { ticket } = route.params;
  const [session, setSession] = useState<RecipientSession | null>(null);
  if (session === null) return <RecipientSignIn ticket={ticket} onSignIn={setSession} />;
  return session.recipient.role === 'lab' ? (
    <ReceiptSteps
      coolerId={ticket.cooler.id}
      bottleCodes={session.bottleCodes}
      ticket={ticket}
      onReceive={(values) => receiveOnSamePhone(workspace, { ...values, session })}
    />
  ) : (
    <AcceptanceSteps
      ticket={ticket}
      recipientName={session.recipient.displayName}
      onAccept={(values) => acceptOnSamePhone(workspace, { ...values, session })}
    />
  );
}
