import Folder from 'lucide-react-native/icons/folder';

import type { Flow } from '../../components/navigation/types';
import type { Analysis } from '../../domain/records';
import { MANAGER_ROLES } from '../../domain/roles';
import { AnalysisEditorScreen } from './catalog/AnalysisEditorScreen';
import { CatalogScreen } from './catalog/CatalogScreen';
import { EventScreen } from './event/EventScreen';
import { EventEditorScreen } from './eventEditor/EventEditorScreen';
import { ProjectsScreen } from './list/ProjectsScreen';
import { LocationEditorScreen } from './location/LocationEditorScreen';
import { ProjectEditorScreen } from './project/ProjectEditorScreen';
import { ProjectScreen } from './project/ProjectScreen';

export type ProjectsParams = {
  Project: { projectId: string };
  ProjectEditor: { projectId?: string };
  LocationEditor: { projectId: string; locationId?: string };
  Event: { eventId: string };
  /** With `isCopy`, saving creates a new event from `eventId`. */
  EventEditor: { projectId: string; eventId?: string; isCopy?: boolean };
  Catalog: undefined;
  AnalysisEditor: { analysis?: Analysis };
};

export const projectsFlow: Flow<ProjectsParams> = {
  screens: {
    Project: ProjectScreen,
    ProjectEditor: ProjectEditorScreen,
    LocationEditor: LocationEditorScreen,
    Event: EventScreen,
    EventEditor: EventEditorScreen,
    Catalog: CatalogScreen,
    AnalysisEditor: AnalysisEditorScreen,
  },
  tabs: [{ name: 'Projects', icon: Folder, roles: MANAGER_ROLES, component: ProjectsScreen }],
};
