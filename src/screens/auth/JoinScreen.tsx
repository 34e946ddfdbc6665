import { useIsFocused } from '@react-navigation/native';
import MailSearch from 'lucide-react-native/icons/mail-search';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  acceptInvitation,
  fetchJoinOptions,
  type JoinOptions,
} from '../../commands/session/membership';
import { Button } from '../../components/buttons/Button';
import { RowCard } from '../../components/cards/Row';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import type { Session } from '../../domain/records';
import { useServices } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { type QueryResult, useQueryRequest } from '../../store/useQuery';
import { openNextStep } from './signInSteps';
import { StepHeading } from './StepHeading';

const POLL_INTERVAL_MS = 10_000;

function useJoinOptions(session: Session): QueryResult<JoinOptions> {
  const services = useServices();
  return useQueryRequest(
    {
      cacheKey: `joinOptions.${session.account.id}`,
      source: 'server',
      loadData: () => fetchJoinOptions(services, session),
    },
    POLL_INTERVAL_MS,
  );
}

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactNode {
  const { session } = route.params;
  const { email } = session.account;
  const { t } = useTranslation();
  const services = useServices();
  const isFocused = useIsFocused();
  const query = useJoinOptions(session);
  const { account, invitations = [] } = query.data ?? {};
  const reload = useAsyncAction(query.refetch);
  const join = useAsyncAction(async (invitationId: string) => {
    openNextStep(navigation, {
      ...session,
      account: await acceptInvitation(services, session, invitationId),
    });
  });

  // The server has a membership that this phone lacks when the reply to joining was lost.
  useEffect(() => {
    if (isFocused && account?.orgId) openNextStep(navigation, { ...session, account });
  }, [account, isFocused, navigation, session]);

  function renderContent(): ReactNode {
    if (!account || query.error) return <QueryFallback query={query} />;
    if (invitations.length === 0) {
      const message = t(
        account.canCreateOrganization ? 'auth.notInvitedMessage' : 'auth.notInvitedMessageClosed',
        { email },
      );
      return (
        <EmptyState icon={MailSearch} title={t('auth.notInvitedTitle')} message={message}>
          <Button
            variant="secondary"
            label={t('auth.checkAgain')}
            isBusy={reload.isRunning}
            onPress={reload.run}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <StepHeading
          icon={Users}
          title={t('auth.invitedTitle')}
          message={t('auth.invitedMessage')}
        />
        {invitations.map(({ id, orgName, role, inviterName }) => (
          <RowCard
            key={id}
            isHighlighted
            title={orgName}
            detail={t('auth.invitationDetail', {
              role: t(`terms.role.${role}`),
              name: inviterName,
            })}
            trailing={
              <Button
                label={t('auth.join')}
                accessibilityLabel={t('auth.joinOrganization', { name: orgName })}
                isBusy={join.isRunning}
                onPress={() => join.run(id)}
              />
            }
          />
        ))}
      </>
    );
  }

  return (
    <Screen
      header={<Header title={t('auth.organization')} subtitle={email} />}
      actions={[join]}
      onRefresh={query.refetch}
      footer={
        account?.canCreateOrganization && (
          <Button
            variant={invitations.length > 0 ? 'secondary' : 'primary'}
            label={t('auth.createOrganization')}
            isWide
            onPress={() => navigation.navigate('CreateOrganization', { session })}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
