import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/cards/Chip';
import { Disc } from '../../components/cards/Disc';
import { RowCard } from '../../components/cards/Row';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import type { Schemas } from '../../domain/records';
import { getInitials, joinDetails } from '../../domain/text';
import { useAccount } from '../../store/hooks';

interface MemberCardProps {
  member: Schemas['Member'];
  roleText: string;
}

export function MemberCard({ member, roleText }: MemberCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCurrentUser = useAccount().id === member.id;
  return (
    <RowCard
      title={member.displayName}
      detail={joinDetails(roleText, isCurrentUser && t('team.you'))}
      leading={
        <Disc
          text={getInitials(member.displayName)}
          tone={member.active ? 'brand' : 'neutral'}
          isSolid={isCurrentUser}
        />
      }
      onPress={() => navigation.navigate('Member', { userId: member.id })}
    >
      {!member.active && (
        <ChipRow className="mt-1.5">
          <Chip icon={UserX} tone="warning" label={t('team.deactivated')} />
        </ChipRow>
      )}
    </RowCard>
  );
}
