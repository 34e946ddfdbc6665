import Spline from 'lucide-react-native/icons/spline';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportOptions } from '../../commands/imports/locationFile';
import type { ImportPreview } from '../../commands/imports/previewLocations';
import { Notice } from '../../components/feedback/Notice';
import { CheckRow } from '../../components/fields/CheckRow';
import { PillToggle } from '../../components/fields/PillToggle';
import { SiteMap } from '../../components/map/SiteMap';
import { ListScreen } from '../../components/navigation/ListScreen';
import type { ScreenFrameProps } from '../../components/navigation/ScreenFrame';
import type { Project, Schemas } from '../../domain/records';
import { FileOptions } from './FileOptions';
import { ImportedLocationCard, ProblemCard } from './PreviewCards';

const TABS = ['locations', 'problems'] as const;

type Entry = Schemas['ImportedLocation'] | Schemas['ImportProblem'];

interface PreviewListProps extends ScreenFrameProps {
  project: Project;
  preview: ImportPreview;
  options: ImportOptions;
  onChange(options: ImportOptions): Promise<void>;
  onEditColumns(): void;
}

export function PreviewList({
  project,
  preview,
  options,
  onChange,
  onEditColumns,
  ...frameProps
}: PreviewListProps): ReactNode {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number] | null>(null);
  const tab = selectedTab ?? (preview.locations.length > 0 ? 'locations' : 'problems');
  const pins = useMemo(() => preview.locations.map((entry) => entry.location), [preview]);
  const items = useMemo(
    () => preview[tab].map((entry: Entry, index) => ({ id: `${tab}-${index}`, entry })),
    [preview, tab],
  );
  const hasOutline = preview.outline.length > 0;
  const hasUnlocatedRows =
    options.includesUnlocated ||
    preview.problems.some(
      ({ code }) => code === 'missing_coordinates' || code === 'missing_columns',
    );
  return (
    <ListScreen
      {...frameProps}
      query={{ data: preview, error: null, refetch: () => onChange(options) }}
      items={items}
      renderItem={({ entry }) =>
        'location' in entry ? (
          <ImportedLocationCard entry={entry} unit={project.lengthUnit} />
        ) : (
          <ProblemCard problem={entry} isGeographic={preview.isGeographic} />
        )
      }
      emptyState={
        tab === 'locations' ? (
          <Notice message={t('imports.noLocations')} />
        ) : (
          <Notice tone="success" message={t('imports.noProblems')} />
        )
      }
    >
      {(hasOutline || pins.some((pin) => pin.lat !== null)) && (
        <SiteMap
          pins={pins}
          lengthUnit={project.lengthUnit}
          outline={hasOutline ? preview.outline : project.siteOutline}
        />
      )}
      {hasOutline && (
        <Notice
          icon={Spline}
          message={t(
            project.siteOutline.length > 0 ? 'imports.outlineReplaced' : 'imports.outlineFound',
          )}
        />
      )}
      <FileOptions
        project={project}
        preview={preview}
        options={options}
        onChange={onChange}
        onEditColumns={onEditColumns}
      />
      <PillToggle
        options={TABS.map((value) => ({
          value,
          label: t(`imports.${value}Tab`, { total: preview[value].length }),
        }))}
        value={tab}
        onChange={(value) => setSelectedTab(value)}
      />
      {hasUnlocatedRows && preview.mapping.name >= 0 && (
        <CheckRow
          label={t('imports.includeUnlocated')}
          isChecked={options.includesUnlocated ?? false}
          onChange={(includesUnlocated) => onChange({ ...options, includesUnlocated })}
        />
      )}
    </ListScreen>
  );
}
