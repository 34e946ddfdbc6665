import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { MenuButton } from '../../../components/sheets/MenuSheet';
import type { SamplingEvent } from '../../../domain/records';

interface EventMenuProps {
  event: SamplingEvent;
  canFinish: boolean;
}

export function EventMenu({ event, canFinish }: EventMenuProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { id: eventId, projectId } = event;
  return (
    <MenuButton
      title={event.name}
      items={[
        {
          icon: Camera,
          label: t('fieldwork.event.sitePhotos'),
          onPress: () => navigate('Photos', { eventId, locationId: null }),
        },
        {
          icon: FlaskConical,
          label: t('fieldwork.blanks.title'),
          onPress: () => navigate('Blanks', { eventId }),
        },
        {
          icon: PackagePlus,
          label: t('coolers.pack'),
          onPress: () => navigate('NewCooler', { projectId }),
        },
        canFinish && {
          icon: Flag,
          label: t('fieldwork.finish.title'),
          onPress: () => navigate('FinishEvent', { eventId }),
        },
      ]}
    />
  );
}
