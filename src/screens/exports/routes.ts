import type { Flow } from '../../components/navigation/types';
import { ExportScreen } from './ExportScreen';

export type ExportsParams = { Export: { projectId: string; eventId?: string } };

export const exportsFlow: Flow<ExportsParams> = { screens: { Export: ExportScreen } };
