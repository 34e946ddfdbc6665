import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { FallbackScreen } from '../../components/navigation/FallbackScreen';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { findRecord } from '../../database/records';
import { useAppSelector } from '../../store/hooks';
import { useDatabaseQuery } from '../../store/useQuery';
import { ColumnsSheet } from './ColumnsSheet';
import { PreviewList } from './PreviewList';
import { useLocationImport } from './useLocationImport';

export function ImportLocationsScreen({
  route,
  navigation,
}: ScreenProps<'ImportLocations'>): ReactNode {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const query = useDatabaseQuery(findRecord<'projects'>, 'projects', projectId);
  const { draft, result, action, chooseFile, changeOptions, confirmImport } =
    useLocationImport(projectId);
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const project = query.data;
  const title = t('imports.title');
  if (!project) return <FallbackScreen title={title} query={query} />;

  const header = <Header title={title} subtitle={project.name} />;
  if (result) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.done')} isWide onPress={navigation.goBack} />}
      >
        <EmptyState
          icon={CircleCheck}
          title={t('imports.doneTitle')}
          message={t('imports.doneMessage', result)}
        />
      </Screen>
    );
  }

  if (!draft) {
    return (
      <Screen
        header={header}
        actions={[action]}
        footer={
          <Button
            icon={FolderOpen}
            label={t('imports.chooseFile')}
            isWide
            isBusy={action.isRunning}
            onPress={chooseFile}
          />
        }
      >
        {!isOnline && <Notice tone="warning" message={t('imports.offline')} />}
        <EmptyState
          icon={FileUp}
          title={t('imports.introTitle')}
          message={t('imports.introMessage')}
        />
        <Notice message={t('imports.introNote')} />
      </Screen>
    );
  }

  const { file, preview } = draft;
  const count = preview.locations.filter(({ change }) => change !== 'unchanged').length;
  const hasOutline = preview.outline.length > 0;
  const emptyLabel = t(hasOutline ? 'imports.confirmOutline' : 'imports.nothingToImport');
  return (
    <>
      <PreviewList
        header={
          <Header
            title={title}
            subtitle={file.name}
            action={
              <IconButton icon={FolderOpen} label={t('imports.otherFile')} onPress={chooseFile} />
            }
          />
        }
        project={project}
        preview={preview}
        options={file.options}
        onChange={changeOptions}
        onEditColumns={() => setIsEditingColumns(true)}
        actions={[action]}
        footer={
          <Button
            label={count > 0 ? t('imports.confirm', { count }) : emptyLabel}
            isWide
            isBusy={action.isRunning}
            isDisabled={count === 0 && !hasOutline}
            onPress={confirmImport}
          />
        }
      />
      {isEditingColumns && (
        <ColumnsSheet
          preview={preview}
          options={file.options}
          onChange={changeOptions}
          onClose={() => setIsEditingColumns(false)}
        />
      )}
    </>
  );
}
