import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../../components/buttons/AddButton';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { MenuSheet } from '../../../components/sheets/MenuSheet';

export function EventAddButton({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AddButton label={t('fieldwork.event.add')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={t('fieldwork.event.add')}
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: MapPinPlus,
              label: t('fieldwork.newLocation.title'),
              onPress: () => navigate('AddLocation', { eventId }),
            },
            {
              icon: FlaskConical,
              label: t('fieldwork.addBlank'),
              onPress: () => navigate('AddSample', { eventId, locationId: null }),
            },
          ]}
        />
      )}
    </>
  );
}
