import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type RecipientSession,
  sendRecipientCode,
  verifyRecipientCode,
} from '../../../commands/custody/samePhone';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import { AppText } from '../../../components/text/AppText';
import { listRecipients } from '../../../database/coolerLists';
import type { OfferTicket } from '../../../domain/custody/qrCodes';
import type { User } from '../../../domain/records';
import { useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useDatabaseQuery } from '../../../store/useQuery';
import { CodeEntry } from '../../auth/CodeEntry';

interface RecipientSignInProps {
  ticket: OfferTicket;
  onSignIn(session: RecipientSession): void;
}

export function RecipientSignIn({
  ticket: { offer, cooler },
  onSignIn,
}: RecipientSignInProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const candidates = useDatabaseQuery(listRecipients).data?.filter((user) =>
    offer.toUserId ? user.id === offer.toUserId : user.labId === offer.toLabId,
  );
  const [recipient, setRecipient] = useState<User | null>(null);
  const sendCode = useAsyncAction(async (user: User) => {
    await sendRecipientCode(workspace, { offerId: offer.id, recipientId: user.id });
    setRecipient(user);
  });
  const header = <Header title={t('custody.handOver.title')} subtitle={cooler.name} />;
  if (recipient) {
    const request = { offerId: offer.id, recipientId: recipient.id };
    return (
      <Screen header={header}>
        <AppText variant="title" role="heading" className="py-4 text-center">
          {t('custody.handOver.codeSent', { name: recipient.displayName })}
        </AppText>
        <CodeEntry
          onSubmit={(code) => verifyRecipientCode(workspace, { ...request, code }).then(onSignIn)}
          onResend={() => sendRecipientCode(workspace, request)}
        />
      </Screen>
    );
  }
  const messageKey = candidates?.length === 0 ? 'noRecipient' : 'samePhoneMessage';
  return (
    <Screen header={header} actions={[sendCode]}>
      <EmptyState
        icon={Smartphone}
        title={t('custody.handOver.samePhone')}
        message={t(`custody.handOver.${messageKey}`)}
      >
        {candidates?.map((user) => (
          <Button
            key={user.id}
            icon={Mail}
            label={t('custody.handOver.emailCode', { name: user.displayName })}
            isBusy={sendCode.isRunning}
            onPress={() => sendCode.run(user)}
          />
        ))}
      </EmptyState>
    </Screen>
  );
}
