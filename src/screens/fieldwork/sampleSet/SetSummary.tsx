import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '../../../components/cards/Row';
import { Notice } from '../../../components/feedback/Notice';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { AppText } from '../../../components/text/AppText';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { SampleSetDetails } from '../../../database/samples';
import { describeMaterial } from '../../../domain/fieldwork/descriptions';
import { getSetTime } from '../../../domain/fieldwork/sampleSets';
import { joinDetails } from '../../../domain/text';
import { formatDateTime } from '../../../domain/times';

export function SetSummary({ details }: { details: SampleSetDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { project, location, sampleSet, parentSet, visit, bottles } = details;
  const time = getSetTime(bottles);
  return (
    <>
      <View className="gap-1 rounded-card bg-panel p-4">
        <AppText variant="label" color="active">
          {t('fieldwork.set.id')}
        </AppText>
        <AppText variant="codeLarge" color="white">
          {sampleSet.name}
        </AppText>
        <AppText variant="detail" color="line">
          {joinDetails(
            location?.name,
            describeMaterial(sampleSet, project.lengthUnit) || t('terms.matrix.water'),
            location && t(sampleSet.isComposite ? 'fieldwork.set.composite' : 'fieldwork.set.grab'),
          )}
        </AppText>
        <AppText variant="detail" color="line">
          {joinDetails(
            time && formatDateTime(time, project.timeZone),
            details.collectorNames.join(', '),
          )}
        </AppText>
      </View>
      {visit?.unstableReason ? (
        <Notice
          tone="warning"
          title={t('fieldwork.location.unstable')}
          message={visit.unstableReason}
        />
      ) : null}
      {visit?.observations ? (
        <Notice title={t('fieldwork.observations.title')} message={visit.observations} />
      ) : null}
      {parentSet && (
        <RowCard
          title={parentSet.name}
          isCode
          detail={t('fieldwork.set.parent')}
          onPress={() => navigation.push('SampleSet', { sampleSetId: parentSet.id })}
        />
      )}
      <SectionTitle title={t('terms.bottleCount', { count: bottles.length })} />
    </>
  );
}
