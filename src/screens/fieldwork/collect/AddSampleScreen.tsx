import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { findSampleSources, type SampleSources } from '../../../database/fieldworkLocations';
import { BLANK_QC_TYPES, listDepths, type Material } from '../../../domain/fieldwork/sampleSets';
import { depthSchema } from '../../../domain/planning/formSchemas';
import { useDatabaseQuery } from '../../../store/useQuery';
import { TargetFields } from '../../projects/eventEditor/TargetFields';
import { LineChooser } from './LineChooser';
import { useCollection } from './useCollection';
import { useLineSelection } from './useLineSelection';

const LOCATED_QC_TYPES = ['none', 'field_duplicate', 'ms_msd'] as const;

function lacksDepth(line: Material): boolean {
  return listDepths(line).length === 0;
}

function AddSampleForm({ sources }: { sources: SampleSources }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { event, location, project } = sources;
  const qcTypes = location ? LOCATED_QC_TYPES : BLANK_QC_TYPES;
  const [qcType, setQcType] = useState<Material['qcType']>(qcTypes[0]);
  const selection = useLineSelection(sources, qcType);
  const lines = selection.options
    .filter((option) => option.isSelected)
    .map((option) => option.line);
  const depthForm = useForm({
    resolver: standardSchemaResolver(depthSchema),
    defaultValues: { depthTop: '', depthBottom: '' },
  });
  const { isDirty: hasTypedDepth } = depthForm.formState;
  const guard = useDiscardGuard(selection.isEdited || hasTypedDepth);
  const collection = useCollection(sources, (sampleIds) => {
    guard.allowLeaving();
    navigation.replace('PrintLabels', { sampleIds });
  });
  const submitForm = depthForm.handleSubmit((depths) =>
    collection.start.run(
      lines.map((line) => ({ ...line, ...(lacksDepth(line) && depths), plannedSampleId: null })),
    ),
  );
  return (
    <Screen
      header={
        <Header
          title={t(location ? 'fieldwork.addSample' : 'fieldwork.addBlank')}
          subtitle={(location ?? event).name}
        />
      }
      actions={[collection.start]}
      footer={
        <Button
          label={t('common.continue')}
          isWide
          isDisabled={lines.length === 0}
          onPress={submitForm}
        />
      }
    >
      <ChoiceField<Material['qcType']>
        label={t('fieldwork.newSample.type')}
        hint={qcType === 'field_duplicate' ? t('fieldwork.newSample.blindHint') : undefined}
        options={qcTypes.map((value) => ({ value, label: t(`terms.qcType.${value}`) }))}
        value={qcType}
        onChange={setQcType}
      />
      <LineChooser sources={sources} selection={selection} />
      {location && (hasTypedDepth || lines.some(lacksDepth)) && (
        <FormProvider {...depthForm}>
          <SectionTitle title={t('common.optional', { label: t('fieldwork.newSample.depth') })} />
          <TargetFields locations={null} lengthUnit={project.lengthUnit} hasDepth />
        </FormProvider>
      )}
      {collection.overlay}
      {guard.dialog}
    </Screen>
  );
}

export function AddSampleScreen({ route }: ScreenProps<'AddSample'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, locationId } = route.params;
  const query = useDatabaseQuery(findSampleSources, eventId, locationId);
  if (!query.data) return <FallbackScreen title={t('fieldwork.addSample')} query={query} />;
  return <AddSampleForm sources={query.data} />;
}
