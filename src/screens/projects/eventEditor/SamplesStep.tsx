import FlaskConical from 'lucide-react-native/icons/flask-conical';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { ActionTile } from '../../../components/cards/ActionTile';
import { EmptyListText } from '../../../components/feedback/EmptyListText';
import { Notice } from '../../../components/feedback/Notice';
import { SearchField } from '../../../components/fields/SearchField';
import { ListScreen } from '../../../components/navigation/ListScreen';
import type { ScreenFrameProps } from '../../../components/navigation/ScreenFrame';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { EventEditorData } from '../../../database/eventsPlanning';
import { summarizeNames } from '../../../domain/planning/descriptions';
import type { EventPlan, PlanLine } from '../../../domain/planning/eventPlan';
import { setPlanLocations } from '../../../domain/planning/planLines';
import { excludeItems, selectByIds } from '../../../domain/planning/selection';
import type { Location } from '../../../domain/records';
import { matchesSearch } from '../../../domain/text';
import type { QueryResult } from '../../../store/useQuery';
import { LineCard } from '../event/LineRow';
import { AddAnalysesSheet } from './AddAnalysesSheet';
import { AddQcSheet } from './AddQcSheet';
import { LineSheet } from './LineSheet';
import { LocationPlanCard } from './LocationPlanCard';
import type { PlanSheetProps } from './PlanSheetProps';
import { useLocationsField } from './useLocationsField';

type OpenSheet =
  | { kind: 'qc' }
  | { kind: 'analyses'; locationId: string | null }
  | { kind: 'line'; line: PlanLine | null; location: Location | null };

type PlanItem = { id: string } & ({ line: PlanLine } | { location: Location | null });

interface SamplesStepProps extends ScreenFrameProps {
  query: QueryResult<unknown>;
  data: EventEditorData;
  plan: EventPlan;
  onChange(plan: EventPlan): void;
}

export function SamplesStep({
  data,
  plan,
  onChange,
  children,
  ...screenProps
}: SamplesStepProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [prefersByLocation, setPrefersByLocation] = useState(false);
  const [searchText, setSearchText] = useState('');
  const { lengthUnit } = data.project;
  const eventLocations = selectByIds(data.locations, plan.locationIds);
  const isByLocation = prefersByLocation && eventLocations.length > 0;
  const unsampledIds = excludeItems(
    plan.locationIds,
    plan.lines.flatMap((line) => line.locationIds),
  );

  const items: PlanItem[] = isByLocation
    ? [...eventLocations, null]
        .filter((location) => matchesSearch(searchText, location?.name))
        .map((location) => ({ id: location?.id ?? 'blanks', location }))
    : plan.lines.map((line, index) => ({ id: String(index), line }));

  const locationsField = useLocationsField({
    label: t('projects.plan.locations'),
    locations: data.locations,
    selectedIds: plan.locationIds,
    onChange: (locationIds) => onChange(setPlanLocations(plan, locationIds)),
  });

  const sheetProps: PlanSheetProps = {
    plan,
    eventLocations,
    lengthUnit,
    catalog: data.catalog,
    onClose: () => setSheet(null),
    onChange(newPlan) {
      setSheet(null);
      onChange(newPlan);
    },
  };

  function toggleGrouping(): void {
    setSearchText('');
    setPrefersByLocation(!isByLocation);
  }

  const emptyText = t(`projects.plan.${eventLocations.length > 0 ? 'empty' : 'noLocations'}`);
  return (
    <>
      <ListScreen
        {...screenProps}
        items={items}
        renderItem={(item) =>
          'line' in item ? (
            <LineCard
              line={item.line}
              eventLocations={eventLocations}
              lengthUnit={lengthUnit}
              onPress={() => setSheet({ kind: 'line', line: item.line, location: null })}
            />
          ) : (
            <LocationPlanCard
              location={item.location}
              plan={plan}
              lengthUnit={lengthUnit}
              onAdd={() => setSheet({ kind: 'analyses', locationId: item.id })}
              onEdit={(line) => setSheet({ kind: 'line', line, location: item.location })}
            />
          )
        }
        emptyState={<EmptyListText text={isByLocation ? t('common.noMatches') : emptyText} />}
      >
        {children}
        {locationsField.field}
        {eventLocations.length > 0 && (
          <>
            <View className="flex-row gap-2">
              <ActionTile
                icon={FlaskConical}
                label={t('projects.plan.addAnalyses')}
                onPress={() => setSheet({ kind: 'analyses', locationId: null })}
              />
              <ActionTile
                icon={ShieldCheck}
                label={t('projects.plan.addQc')}
                onPress={() => setSheet({ kind: 'qc' })}
              />
              <ActionTile
                icon={PencilLine}
                label={t('projects.plan.addCustom')}
                onPress={() => setSheet({ kind: 'line', line: null, location: null })}
              />
            </View>
            <SectionTitle
              title={t('projects.plan.title')}
              trailing={
                <Button
                  variant="link"
                  label={t(`projects.plan.${isByLocation ? 'byAnalysis' : 'byLocation'}`)}
                  onPress={toggleGrouping}
                />
              }
            />
          </>
        )}
        {isByLocation && (
          <SearchField label={t('projects.project.searchLocations')} onSearch={setSearchText} />
        )}
        {plan.lines.length > 0 && unsampledIds.length > 0 && (
          <Notice
            tone="warning"
            message={t('projects.plan.withoutSamples', {
              names: summarizeNames(selectByIds(eventLocations, unsampledIds)),
            })}
          />
        )}
      </ListScreen>
      {locationsField.picker}
      {sheet?.kind === 'analyses' && <AddAnalysesSheet {...sheetProps} {...sheet} />}
      {sheet?.kind === 'line' && <LineSheet {...sheetProps} {...sheet} />}
      {sheet?.kind === 'qc' && <AddQcSheet {...sheetProps} />}
    </>
  );
}
