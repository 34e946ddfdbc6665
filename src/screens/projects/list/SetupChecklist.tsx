import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../../components/cards/Card';
import { Chip } from '../../../components/cards/Chip';
import { Disc } from '../../../components/cards/Disc';
import { Row } from '../../../components/cards/Row';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { SetupStep } from '../../../database/projects';
import { useAccount } from '../../../store/hooks';

const SETUP_STEPS: SetupStep[] = ['lab', 'team', 'project', 'locations', 'event'];

interface SetupChecklistProps {
  completedSteps: SetupStep[];
  /** The project that the last two steps open. */
  projectId: string | undefined;
  /** The last step resumes this event instead of starting another. */
  draftEventId: string | undefined;
}

/** Leads to the first published event, then disappears. */
export function SetupChecklist({
  completedSteps,
  projectId,
  draftEventId,
}: SetupChecklistProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useAccount();
  if (completedSteps.includes('event')) return null;

  const steps = SETUP_STEPS.filter((step) => step !== 'team' || role === 'owner');
  const doneFlags = steps.map((step) => completedSteps.includes(step));
  // A skipped step, such as the team of an owner who works alone, does not block later ones.
  const nextIndex = doneFlags.lastIndexOf(true) + 1;

  function openStep(step: SetupStep): void {
    if (step === 'lab') navigation.navigate('LabEditor', {});
    else if (step === 'team') navigation.navigate('Invite');
    else if (step === 'project' || !projectId) navigation.navigate('ProjectEditor', {});
    else if (!completedSteps.includes('locations')) navigation.navigate('Project', { projectId });
    else if (draftEventId) navigation.navigate('Event', { eventId: draftEventId });
    else navigation.navigate('EventEditor', { projectId });
  }

  const progress = t('projects.setup.progress', {
    doneCount: doneFlags.filter(Boolean).length,
    total: steps.length,
  });
  return (
    <>
      <SectionTitle
        title={t('projects.setup.title')}
        trailing={<Chip label={progress} tone="brand" />}
      />
      <RowGroup>
        {steps.map((step, index) => {
          const title = t(`projects.setup.${step}.title`);
          const isNext = index === nextIndex;
          return doneFlags[index] ? (
            <View key={step} accessible aria-label={t('projects.setup.doneStep', { title })}>
              <Row title={title} leading={<Disc icon={Check} tone="success" isSolid size={32} />} />
            </View>
          ) : (
            <Row
              key={step}
              title={title}
              accessibilityLabel={title}
              detail={isNext ? t(`projects.setup.${step}.detail`) : undefined}
              leading={
                <Disc
                  text={String(index + 1)}
                  tone={isNext ? 'brand' : 'neutral'}
                  isSolid={isNext}
                  size={32}
                />
              }
              onPress={() => openStep(step)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
