import type { Flow } from '../../components/navigation/types';

export type PhotosParams = Record<never, never>;

export const photosFlow: Flow<PhotosParams> = { screens: {} };
