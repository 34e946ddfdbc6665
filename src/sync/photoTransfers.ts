import { AppError } from '../domain/AppError';
import { type ApiClient, createApiClient, unwrapReply } from '../services/api/apiClient';
import type { ServerConnection } from '../services/api/ServerConnection';
import type { Bytes } from '../services/files/Files';
import type { PhotoSize } from './photoFiles';

/** Long enough for 2 MB at 30 kbit/s. */
const TRANSFER_TIMEOUT_MS = 600_000;
const PATHS = { full: '/photos/{photo_id}', thumbnail: '/photos/{photo_id}/thumbnail' } as const;

export function createTransferClient(server: ServerConnection, getToken: () => string): ApiClient {
  return createApiClient(server, getToken, TRANSFER_TIMEOUT_MS);
}

export async function downloadImage(
  api: ApiClient,
  photoId: string,
  size: PhotoSize,
): Promise<Bytes> {
  const params = { path: { photo_id: photoId } };
  return new Uint8Array(
    await unwrapReply(api.GET(PATHS[size], { params, parseAs: 'arrayBuffer' })),
  );
}

export async function uploadImage(api: ApiClient, photoId: string, bytes: Bytes): Promise<void> {
  const photo = await unwrapReply(
    api.PUT(PATHS.full, {
      params: { path: { photo_id: photoId } },
      headers: { 'Content-Type': 'image/jpeg' },
      // OpenAPI types a binary body as a string.
      body: '',
      bodySerializer: () => bytes,
    }),
  );
  if (photo?.id !== photoId) throw new AppError('unreachable', `The reply lacks id ${photoId}.`);
}
