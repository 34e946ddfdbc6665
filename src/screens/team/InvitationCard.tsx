import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { inviteUser, withdrawInvitation } from '../../commands/team/teamRequests';
import { Disc } from '../../components/cards/Disc';
import { RowCard } from '../../components/cards/Row';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../constants/theme';
import type { Schemas } from '../../domain/records';
import { formatDateTime, getDeviceTimeZone } from '../../domain/times';
import { useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useTeamReload } from './useTeam';

interface InvitationCardProps {
  invitation: Schemas['SentInvitation'];
  roleText: string;
}

export function InvitationCard({ invitation, roleText }: InvitationCardProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const reloadTeam = useTeamReload();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isResent, setIsResent] = useState(false);
  const { id, email, createdAt } = invitation;
  const resend = useAsyncAction(async () => {
    setIsResent(false);
    await inviteUser(workspace, invitation);
    setIsResent(true);
    reloadTeam();
  });
  const withdraw = useAsyncAction(() => withdrawInvitation(workspace, id).then(reloadTeam));
  return (
    <View className="gap-2">
      <RowCard
        title={email}
        isSingleLine
        detail={roleText}
        leading={<Disc icon={Mail} />}
        trailing={
          (resend.isRunning || withdraw.isRunning) && <ActivityIndicator color={colors.brand} />
        }
        onPress={() => setIsMenuOpen(true)}
      >
        <AppText variant="caption" color="muted">
          {t('team.sentAt', { time: formatDateTime(createdAt, getDeviceTimeZone()) })}
        </AppText>
      </RowCard>
      {isResent && <Notice tone="success" message={t('team.invitationResent', { email })} />}
      <ErrorNotice source={resend} />
      <ErrorNotice source={withdraw} />
      {isMenuOpen && (
        <MenuSheet
          title={email}
          items={[
            { icon: Send, label: t('team.resend'), onPress: resend.run },
            { icon: MailX, label: t('team.withdraw'), isDestructive: true, onPress: withdraw.run },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}
