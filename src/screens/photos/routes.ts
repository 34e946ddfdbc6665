import type { Flow } from '../../components/navigation/types';
import { PhotosScreen } from './PhotosScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export type PhotosParams = {
  /** A null `locationId` opens the event's site photos. */
  Photos: { eventId: string; locationId: string | null };
  PhotoViewer: { photoId: string };
};

export const photosFlow: Flow<PhotosParams> = {
  screens: { Photos: PhotosScreen, PhotoViewer: PhotoViewerScreen },
};
