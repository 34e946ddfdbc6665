import type { Flow } from '../components/navigation/types';
import { authFlow, type AuthParams } from '../screens/auth/routes';
import { coolersFlow, type CoolersParams } from '../screens/coolers/routes';
import { custodyFlow, type CustodyParams } from '../screens/custody/routes';
import { exportsFlow, type ExportsParams } from '../screens/exports/routes';
import { fieldworkFlow, type FieldworkParams } from '../screens/fieldwork/routes';
import { homeFlow, type HomeParams } from '../screens/home/routes';
import { importsFlow, type ImportsParams } from '../screens/imports/routes';
import { labFlow, type LabParams } from '../screens/lab/routes';
import { monitorFlow, type MonitorParams } from '../screens/monitor/routes';
import { photosFlow, type PhotosParams } from '../screens/photos/routes';
import { printingFlow, type PrintingParams } from '../screens/printing/routes';
import { projectsFlow, type ProjectsParams } from '../screens/projects/routes';
import { readingsFlow, type ReadingsParams } from '../screens/readings/routes';
import { settingsFlow, type SettingsParams } from '../screens/settings/routes';
import { syncFlow, type SyncParams } from '../screens/sync/routes';
import { teamFlow, type TeamParams } from '../screens/team/routes';

type StackParams = { Tabs: { screen: string } | undefined } & AuthParams &
  HomeParams &
  ProjectsParams &
  ImportsParams &
  MonitorParams &
  ExportsParams &
  FieldworkParams &
  ReadingsParams &
  PhotosParams &
  PrintingParams &
  CoolersParams &
  CustodyParams &
  LabParams &
  TeamParams &
  SettingsParams &
  SyncParams;

declare module '../components/navigation/types' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RouteParams extends StackParams {}
}

/** Tabs appear in this order. */
export const FLOWS: Flow<object>[] = [
  authFlow,
  homeFlow,
  labFlow,
  projectsFlow,
  importsFlow,
  monitorFlow,
  exportsFlow,
  fieldworkFlow,
  readingsFlow,
  photosFlow,
  printingFlow,
  coolersFlow,
  custodyFlow,
  teamFlow,
  settingsFlow,
  syncFlow,
];
