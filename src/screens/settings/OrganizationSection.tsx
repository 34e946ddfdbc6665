import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { closeOrganization } from '../../commands/team/teamRequests';
import { RowGroup } from '../../components/cards/Card';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { SectionTitle } from '../../components/text/SectionTitle';
import { findOrganizationSummary } from '../../database/organization';
import { useAccount, useAppDispatch, useWorkspace } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { useDatabaseQuery } from '../../store/useQuery';
import { SettingsRow } from './SettingsRow';

export function OrganizationSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const isOwner = useAccount().role === 'owner';
  const organization = useDatabaseQuery(findOrganizationSummary).data;
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function confirmClosing(): Promise<void> {
    await closeOrganization(workspace);
    await dispatch(signOut({ isDataLossConfirmed: true }));
  }

  return (
    <>
      <SectionTitle title={t('settings.organization')} />
      <RowGroup>
        {isOwner && (
          <SettingsRow
            icon={Users}
            title={t('team.title')}
            detail={t('settings.teamDetail')}
            onPress={() => navigation.navigate('Team')}
          />
        )}
        <SettingsRow
          icon={FlaskConical}
          title={t('team.labs')}
          detail={t('settings.labsDetail')}
          onPress={() => navigation.navigate('Labs')}
        />
        <SettingsRow
          icon={BookOpenText}
          title={t('settings.catalog')}
          detail={t('settings.catalogDetail')}
          onPress={() => navigation.navigate('Catalog')}
        />
        {isOwner && organization?.isEmpty && (
          <SettingsRow
            icon={ArrowLeftRight}
            title={t('settings.closeOrganization')}
            detail={t('settings.closeOrganizationDetail')}
            onPress={() => setIsDialogOpen(true)}
          />
        )}
      </RowGroup>
      {isDialogOpen && (
        <ConfirmDialog
          title={t('settings.closeOrganizationTitle', { name: organization?.name })}
          message={t('settings.closeOrganizationMessage')}
          confirmLabel={t('settings.closeOrganizationConfirm')}
          isDestructive
          onConfirm={confirmClosing}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
