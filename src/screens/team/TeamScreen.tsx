import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PillToggle } from '../../components/fields/PillToggle';
import { Header } from '../../components/navigation/Header';
import { ListScreen } from '../../components/navigation/ListScreen';
import type { ScreenProps } from '../../components/navigation/types';
import { listLabs } from '../../database/organization';
import type { Schemas } from '../../domain/records';
import { useWorkspace } from '../../store/hooks';
import { useDatabaseQuery } from '../../store/useQuery';
import { describeRole } from './descriptions';
import { InvitationCard } from './InvitationCard';
import { MemberCard } from './MemberCard';
import { useTeam } from './useTeam';

export function TeamScreen({ navigation }: ScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const query = useTeam();
  const { data: team, refetch } = query;
  const labs = useDatabaseQuery(listLabs).data;
  const [tab, setTab] = useState<keyof Schemas['Team']>('members');
  useEffect(() => sync.watchServerChanges(() => void refetch()), [refetch, sync]);

  function openInvite(): void {
    navigation.navigate('Invite');
    setTab('invitations');
  }

  return (
    <ListScreen<Schemas['Member'] | Schemas['SentInvitation']>
      header={<Header title={t('team.title')} />}
      query={query}
      items={team?.[tab]}
      renderItem={(item) =>
        'devices' in item ? (
          <MemberCard member={item} roleText={describeRole(item, labs)} />
        ) : (
          <InvitationCard invitation={item} roleText={describeRole(item, labs)} />
        )
      }
      emptyState={
        <EmptyState
          icon={Mail}
          title={t('team.noInvitationsTitle')}
          message={t('team.noInvitationsMessage')}
        />
      }
      onRefresh={query.refetch}
      footer={
        team && <Button icon={UserPlus} label={t('team.invite')} isWide onPress={openInvite} />
      }
    >
      {team && (
        <PillToggle<typeof tab>
          options={[
            { value: 'members', label: t('team.membersTab', { count: team.members.length }) },
            {
              value: 'invitations',
              label: t('team.invitationsTab', { count: team.invitations.length }),
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      )}
    </ListScreen>
  );
}
