import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Disc } from '../../../components/cards/Disc';
import { RowCard } from '../../../components/cards/Row';
import { getCoordinates } from '../../../domain/position';
import type { Location } from '../../../domain/records';
import { CoordinatesLine } from '../shared/CoordinatesLine';

export function LocationCard({
  location,
  onPress,
}: {
  location: Location;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const coordinates = getCoordinates(location);
  return (
    <RowCard
      title={location.name}
      detail={t(`terms.locationType.${location.type}`)}
      leading={
        coordinates ? <Disc icon={MapPin} tone="brand" /> : <Disc icon={MapPinOff} tone="warning" />
      }
      onPress={onPress}
    >
      <CoordinatesLine location={location} />
    </RowCard>
  );
}
