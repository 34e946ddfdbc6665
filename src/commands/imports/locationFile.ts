import type { operations } from '../../generated/schema';
import type { Bytes } from '../../services/files/Files';

/** The user's corrections to what the server detects in a file. */
export type ImportOptions = NonNullable<operations['previewLocations']['parameters']['query']>;

export interface LocationFile {
  name: string;
  bytes: Bytes;
  options: ImportOptions;
}

interface UploadRequest extends Record<string, unknown> {
  params: operations['previewLocations']['parameters'];
  headers: Record<string, string>;
  body: string;
  bodySerializer(): Bytes;
}

/** Column indexes do not carry over to another sheet or separator. */
export function omitColumns({ lengthUnit, includesUnlocated }: ImportOptions): ImportOptions {
  return { lengthUnit, includesUnlocated };
}

export function buildUploadRequest(projectId: string, file: LocationFile): UploadRequest {
  return {
    params: { path: { project_id: projectId }, query: file.options },
    headers: { 'Content-Type': 'application/octet-stream' },
    // OpenAPI types a binary body as a string, and React Native cannot build a Blob from bytes.
    body: '',
    bodySerializer: () => file.bytes,
  };
}
