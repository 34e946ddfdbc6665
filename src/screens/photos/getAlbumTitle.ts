import type { Album } from '../../database/photos';
import { t } from '../../i18n';

export function getAlbumTitle({ location }: Album): string {
  return location ? t('photos.locationTitle', { location: location.name }) : t('photos.siteTitle');
}
