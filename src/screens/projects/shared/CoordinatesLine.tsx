import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/text/AppText';
import { formatCoordinates, getCoordinates } from '../../../domain/position';
import type { Location } from '../../../domain/records';

export function CoordinatesLine({ location }: { location: Location }): ReactNode {
  const { t } = useTranslation();
  const coordinates = getCoordinates(location);
  return (
    <AppText variant="caption" color={coordinates ? 'muted' : 'warning'}>
      {coordinates ? formatCoordinates(coordinates) : t('projects.project.noPosition')}
    </AppText>
  );
}
