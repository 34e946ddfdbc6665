import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateDisplayName } from '../../commands/session/membership';
import type { ScreenProps } from '../../components/navigation/types';
import { useAccount, useWorkspace } from '../../store/hooks';
import { NameForm } from '../auth/NameForm';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  const { services, sync, getSession } = useWorkspace();
  return (
    <NameForm
      subject="user"
      initialName={displayName}
      submitLabel={t('common.save')}
      onSubmit={async (name) => {
        await updateDisplayName(services, getSession(), name);
        void sync.syncNow();
        navigation.goBack();
      }}
    />
  );
}
