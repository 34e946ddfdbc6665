import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/cards/Card';
import { Chip, ChipRow } from '../../../components/cards/Chip';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { AppText } from '../../../components/text/AppText';
import type { ProjectSummary } from '../../../database/projects';
import { summarizeNames } from '../../../domain/planning/descriptions';
import { joinDetails } from '../../../domain/text';
import { BottleProgress } from '../shared/BottleProgress';
import { EventStatusChip } from '../shared/EventStatusChip';

export function ProjectCard({ project }: { project: ProjectSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentEvents } = project;
  const leadingEvent =
    currentEvents.find((event) => event.status === 'in_progress') ?? currentEvents[0];
  return (
    <Card
      className="gap-3"
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    >
      <View>
        <AppText variant="heading">{project.name}</AppText>
        <AppText variant="detail" color="muted">
          {joinDetails(project.client, project.shortCode)}
        </AppText>
      </View>
      {leadingEvent && (
        <View className="flex-row items-center gap-2">
          <EventStatusChip status={leadingEvent.status} />
          <AppText variant="detail" className="flex-1" numberOfLines={1}>
            {summarizeNames(currentEvents)}
          </AppText>
        </View>
      )}
      {!leadingEvent && !project.archived && (
        <ChipRow>
          <Chip label={t('projects.list.noEvents')} />
        </ChipRow>
      )}
      <BottleProgress {...project.counts} />
    </Card>
  );
}
