import type { Flow } from '../../components/navigation/types';
import { ImportLocationsScreen } from './ImportLocationsScreen';

export type ImportsParams = { ImportLocations: { projectId: string } };

export const importsFlow: Flow<ImportsParams> = {
  screens: { ImportLocations: ImportLocationsScreen },
};
