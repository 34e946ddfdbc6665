import { useEffect, useState } from 'react';

import { loadPhotoFile } from '../../commands/photos/loadPhotoFile';
import type { Photo } from '../../domain/records';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import type { PhotoSize } from '../../sync/photoFiles';

/** Both are absent while the image loads. */
interface ImageResult {
  uri?: string;
  error?: unknown;
}

/** After a failure, it loads again on reconnect and when the photo's upload state changes. */
export function usePhotoImage(
  { id, uploadState }: Photo,
  size: PhotoSize,
): ImageResult & { retryLoad(): void } {
  const workspace = useWorkspace();
  const isOnline = useAppSelector(({ sync }) => sync.isOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<ImageResult>({});
  const isLoaded = result.uri !== undefined;

  useEffect(() => {
    if (isLoaded) return undefined;
    let isCurrent = true;
    loadPhotoFile(workspace, id, size)
      .then(workspace.services.files.getImageUri)
      .then(
        (uri) => isCurrent && setResult({ uri }),
        (error: unknown) => isCurrent && setResult({ error }),
      );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, id, isLoaded, isOnline, size, uploadState, workspace]);

  function retryLoad(): void {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, retryLoad };
}
