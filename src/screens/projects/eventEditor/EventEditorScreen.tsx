import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createEvent } from '../../../commands/events/createEvent';
import { updateEvent } from '../../../commands/events/updateEvent';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Notice } from '../../../components/feedback/Notice';
import { PillToggle } from '../../../components/fields/PillToggle';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { useEditor } from '../../../components/navigation/useEditor';
import { type EventEditorData, findEventEditorData } from '../../../database/eventsPlanning';
import { formatFieldValue } from '../../../domain/numbers';
import { describePlanSize } from '../../../domain/planning/descriptions';
import { eventSchema } from '../../../domain/planning/formSchemas';
import { useWorkspace } from '../../../store/hooks';
import { type QueryResult, useDatabaseQuery } from '../../../store/useQuery';
import { BottleOrderSheet } from '../event/BottleOrderSheet';
import { DetailsFields } from './DetailsFields';
import { createInitialState } from './initialState';
import { PublishButton } from './PublishButton';
import { SamplesStep } from './SamplesStep';

const STEPS = ['details', 'samples'] as const;

interface EventFormProps {
  query: QueryResult<unknown>;
  data: EventEditorData;
  isCopy: boolean;
}

function EventForm({ query, data, isCopy }: EventFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const [initial] = useState(() =>
    createInitialState(data, isCopy, workspace.services.clock.getTime()),
  );
  const { original } = initial;
  const [plan, setPlan] = useState(initial.plan);
  const [step, setStep] = useState<(typeof STEPS)[number]>('details');
  const [isOrderOpen, setIsOrderOpen] = useState(false);
  const form = useForm({
    resolver: standardSchemaResolver(eventSchema),
    defaultValues: {
      ...initial.values,
      turnaroundDays: formatFieldValue(initial.values.turnaroundDays),
    },
  });

  const { save, dialog } = useEditor(form, {
    hasOtherEdits: plan !== initial.plan,
    async saveValues(values, shouldPublish: boolean) {
      if (shouldPublish && values.assigneeIds.length === 0) setStep('details');
      const draft = { ...plan, values, shouldPublish };
      if (!original) return (await createEvent(workspace, data.project.id, draft)).event;
      await updateEvent(workspace, original, draft);
      return null;
    },
    leaveEditor: (created) =>
      created ? navigation.replace('Event', { eventId: created.id }) : navigation.goBack(),
    onInvalid: () => setStep('details'),
  });

  const isDraft = !original || original.event.status === 'draft';
  const footer = isDraft ? (
    <>
      <Button
        variant="secondary"
        label={t('projects.eventEditor.saveDraft')}
        onPress={() => save.run(false)}
      />
      {step === 'details' && plan.lines.length === 0 ? (
        <Button label={t('projects.eventEditor.next')} isWide onPress={() => setStep('samples')} />
      ) : (
        <PublishButton
          hasSamples={plan.lines.length > 0}
          isBusy={save.isRunning}
          onPublish={() => save.run(true)}
        />
      )}
    </>
  ) : (
    <Button
      label={t('projects.eventEditor.save')}
      isWide
      isBusy={save.isRunning}
      onPress={() => save.run(false)}
    />
  );
  const header = (
    <Header
      title={t(`projects.eventEditor.${original ? 'edit' : 'new'}Title`)}
      subtitle={describePlanSize(plan)}
      action={
        <IconButton
          icon={TestTubes}
          label={t('projects.event.bottleOrder')}
          onPress={() => setIsOrderOpen(true)}
        />
      }
    />
  );
  const screenProps = { header, footer, actions: [save] };
  const stepToggle = (
    <PillToggle<typeof step>
      options={STEPS.map((value) => ({ value, label: t(`projects.eventEditor.${value}`) }))}
      value={step}
      onChange={setStep}
    />
  );

  return (
    <>
      {step === 'details' ? (
        <Screen {...screenProps}>
          {stepToggle}
          <FormProvider {...form}>
            <DetailsFields assignableUsers={data.assignableUsers} />
          </FormProvider>
        </Screen>
      ) : (
        <SamplesStep {...screenProps} query={query} data={data} plan={plan} onChange={setPlan}>
          {stepToggle}
          {original?.event.status === 'in_progress' && (
            <Notice message={t('projects.eventEditor.inProgress')} />
          )}
        </SamplesStep>
      )}
      {isOrderOpen && <BottleOrderSheet lines={plan.lines} onClose={() => setIsOrderOpen(false)} />}
      {dialog}
    </>
  );
}

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactNode {
  const { t } = useTranslation();
  const { projectId, eventId = null, isCopy = false } = route.params;
  const query = useDatabaseQuery(findEventEditorData, projectId, eventId);
  if (!query.data) return <FallbackScreen title={t('projects.event.title')} query={query} />;
  return <EventForm query={query} data={query.data} isCopy={isCopy} />;
}
