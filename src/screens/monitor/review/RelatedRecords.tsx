import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/cards/Card';
import { Disc } from '../../../components/cards/Disc';
import { Row } from '../../../components/cards/Row';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import type { ReviewItem } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';

export function RelatedRecords({ item: { details, subjectId } }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  if ('coolerName' in details) {
    return (
      <RowGroup>
        <Row
          title={t('monitor.review.custody')}
          detail={joinDetails(details.coolerName, details.sealCode)}
          leading={<Disc icon={Package} tone="brand" size={40} />}
          onPress={() => navigate('Custody', { coolerId: subjectId })}
        />
      </RowGroup>
    );
  }
  if (!('sampleSets' in details)) return null;
  return (
    <RowGroup>
      {'eventId' in details && (
        <Row
          title={joinDetails(details.locationName, details.eventName)}
          leading={<Disc icon={MapPin} tone="brand" size={40} />}
          onPress={() => {
            const { eventId, locationId } = details;
            if (locationId) navigate('LocationWork', { eventId, locationId });
            else navigate('EventRun', { eventId });
          }}
        />
      )}
      {details.sampleSets.map(({ id, name }) => (
        <Row
          key={id}
          title={name}
          isCode
          leading={<Disc icon={TestTube} tone="brand" size={40} />}
          onPress={() => navigate('SampleSet', { sampleSetId: id })}
        />
      ))}
    </RowGroup>
  );
}
