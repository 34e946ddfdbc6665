import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { RowGroup } from '../../../components/cards/Card';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { AppText } from '../../../components/text/AppText';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { CollectionState } from '../../../database/fieldworkLocations';
import type { CollectionLine } from '../../../domain/fieldwork/collection';
import { describeMaterial } from '../../../domain/fieldwork/descriptions';
import { groupLocationSamples } from '../../../domain/fieldwork/sampleGroups';
import { UnprintedNotice } from '../../printing/UnprintedNotice';
import { SampleLineRow } from './SampleLineRow';

interface SampleGroupsProps {
  state: CollectionState;
  /** Null while nothing can be collected. */
  onCollect: ((lines: CollectionLine[]) => void) | null;
}

export function SampleGroups({ state, onCollect }: SampleGroupsProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { project, unprintedSampleIds: sampleIds } = state;
  return (
    <>
      {sampleIds.length > 0 && (
        <UnprintedNotice
          title={t('fieldwork.unprinted', { count: sampleIds.length })}
          onPrint={() => navigate('PrintLabels', { sampleIds })}
        />
      )}
      {groupLocationSamples(state).map((group) => (
        <Fragment key={group.id}>
          <SectionTitle
            title={describeMaterial(group, project.lengthUnit) || t('fieldwork.location.samples')}
            trailing={group.sampleSets.map(({ id, name }) => (
              <Pressable
                key={id}
                role="button"
                aria-label={name}
                onPress={() => navigate('SampleSet', { sampleSetId: id })}
                className="-my-2 min-h-target max-w-full justify-center active:opacity-60"
              >
                <AppText variant="codeSmall" color="brand">
                  {name}
                </AppText>
              </Pressable>
            ))}
          />
          {group.rows.length > 0 ? (
            <RowGroup>
              {group.rows.map((row) => (
                <SampleLineRow key={row.id} row={row} project={project} onCollect={onCollect} />
              ))}
            </RowGroup>
          ) : (
            <AppText color="muted">{t('fieldwork.collect.allVoided')}</AppText>
          )}
        </Fragment>
      ))}
    </>
  );
}
