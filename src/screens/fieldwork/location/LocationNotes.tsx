import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/cards/Card';
import { Chip } from '../../../components/cards/Chip';
import { Row } from '../../../components/cards/Row';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { readObservationsDraft } from '../../../database/fieldworkDrafts';
import type { LocationOverview } from '../../../database/fieldworkLocations';
import type { VisitKey } from '../../../database/readings';
import { useDatabaseQuery } from '../../../store/useQuery';
import { ObservationsSheet } from './ObservationsSheet';

interface LocationNotesProps {
  overview: LocationOverview;
  visitKey: VisitKey;
}

export function LocationNotes({ overview, visitKey }: LocationNotesProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { visit, readingCount } = overview;
  const { data: draft, refetch } = useDatabaseQuery(readObservationsDraft, visitKey);
  const savedText = visit?.observations ?? '';
  const text = draft ?? savedText;
  return (
    <>
      <RowGroup>
        <Row
          title={t('fieldwork.observations.title')}
          detail={text || t('fieldwork.observations.placeholder')}
          trailing={
            text !== savedText && (
              <Chip tone="warning" icon={PencilLine} label={t('fieldwork.observations.draft')} />
            )
          }
          onPress={() => setIsEditing(true)}
        />
        <Row
          title={t('fieldwork.location.readings', { count: readingCount })}
          onPress={() => navigate('Readings', visitKey)}
        />
        {visit?.unstableReason ? (
          <Row title={t('fieldwork.location.unstable')} detail={visit.unstableReason} />
        ) : null}
      </RowGroup>
      {isEditing && (
        <ObservationsSheet
          visitKey={visitKey}
          initialText={text}
          onClose={() => {
            setIsEditing(false);
            void refetch();
          }}
        />
      )}
    </>
  );
}
