import { addPhoto } from '../../src/commands/photos/addPhoto';
import { buildPositionStamp, type Phone } from './phone';

/** Adds the fixture image as a camera photo. It does not sync. */
export async function takePhoto(
  phone: Phone,
  eventId: string,
  locationId: string | null,
  caption = '',
) {
  const [sourceUri = ''] = await phone.services.photoLibrary.pickPhotos();
  return addPhoto(phone, {
    eventId,
    locationId,
    sourceUri,
    caption,
    position: buildPositionStamp(phone),
  });
}
