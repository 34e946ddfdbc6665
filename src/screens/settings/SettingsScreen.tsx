import KeyRound from 'lucide-react-native/icons/key-round';
import Printer from 'lucide-react-native/icons/printer';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/cards/Card';
import { Screen } from '../../components/navigation/Screen';
import { TabHeader } from '../../components/navigation/TabHeader';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { AppText } from '../../components/text/AppText';
import { SectionTitle } from '../../components/text/SectionTitle';
import { findOrganizationSummary } from '../../database/organization';
import { FIELD_ROLES, MANAGER_ROLES } from '../../domain/roles';
import { joinDetails } from '../../domain/text';
import { useAccount, useServices } from '../../store/hooks';
import { useDatabaseQuery } from '../../store/useQuery';
import { OrganizationSection } from './OrganizationSection';
import { SettingsRow } from './SettingsRow';
import { SignOutButton } from './SignOutButton';
import { SyncCard } from './SyncCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { system } = useServices();
  const { displayName, email, role } = useAccount();
  const organization = useDatabaseQuery(findOrganizationSummary).data;
  const subtitle = joinDetails(t(`terms.role.${role}`), organization?.name);
  return (
    <Screen header={<TabHeader title={displayName} subtitle={subtitle} />}>
      <SyncCard />
      {MANAGER_ROLES.includes(role) && <OrganizationSection />}
      <SectionTitle title={t('settings.account')} />
      <RowGroup>
        <SettingsRow
          icon={UserRound}
          title={t('settings.changeName')}
          onPress={() => navigation.navigate('Profile')}
        />
        <SettingsRow
          icon={KeyRound}
          title={t('settings.changePin')}
          onPress={() => navigation.navigate('ChangePin')}
        />
      </RowGroup>
      <SectionTitle title={t('settings.phone')} />
      <RowGroup>
        {FIELD_ROLES.includes(role) && (
          <SettingsRow
            icon={Printer}
            title={t('settings.printers')}
            detail={t('settings.printersDetail')}
            onPress={() => navigation.navigate('Printers')}
          />
        )}
        <SettingsRow
          icon={ScrollText}
          title={t('settings.credits')}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
      <SignOutButton />
      <AppText variant="caption" color="muted" className="text-center">
        {t('settings.signedInAs', { email })}
        {'\n'}
        {t('settings.version', { version: system.appVersion })}
      </AppText>
    </Screen>
  );
}
