import { strFromU8 } from 'fflate';

import { loadFieldReport } from '../../database/fieldReport';
import { AppError } from '../../domain/AppError';
import { buildFieldReportHtml } from '../../domain/fieldReport/document';
import type { Photo } from '../../domain/records';
import { sharePdf } from '../../services/files/sharing';
import { loadPhotoFile } from '../photos/loadPhotoFile';
import type { Workspace } from '../Workspace';
import { buildFileName, type ExportScope } from './exportScope';

const PHOTO_SIDE_PX = 512;
/** Keeps the document within the memory of the phone's print engine. */
const MAX_EMBEDDED_PHOTO_COUNT = 400;

/** Returns a data URI, because iOS prints no local file. Null when the image is unavailable. */
async function loadImageSource(workspace: Workspace, photo: Photo): Promise<string | null> {
  const { files, imageResizer } = workspace.services;
  const sourceUri = await loadPhotoFile(workspace, photo.id, 'thumbnail').catch(
    (error: unknown) => {
      if (error instanceof AppError) return null;
      throw error;
    },
  );
  if (sourceUri === null) return null;
  const uri = await imageResizer.resizeImage(sourceUri, PHOTO_SIDE_PX);
  const bytes = await files.readFile(uri);
  if (uri !== sourceUri) await files.deleteFile(uri);
  return `data:image/jpeg;base64,${btoa(strFromU8(bytes, true))}`;
}

/** Works offline, from the records and the images on this phone. */
export async function shareFieldReport(workspace: Workspace, scope: ExportScope): Promise<void> {
  const { database, services, sync } = workspace;
  if (sync.getStatus().isOnline) await sync.syncNow();
  const report = await loadFieldReport(database, scope.project, scope.event?.id ?? null);
  if (report.sections.length === 0) {
    throw new AppError(
      'report_empty',
      `Project ${scope.project.id} has no field records in scope.`,
    );
  }
  const photos = report.sections.flatMap(({ pages }) => pages.flatMap((page) => page.photos));
  const imageSources = new Map<string, string | null>();
  for (const photo of photos.slice(0, MAX_EMBEDDED_PHOTO_COUNT)) {
    imageSources.set(photo.id, await loadImageSource(workspace, photo));
  }
  const html = buildFieldReportHtml(report, imageSources, services.clock.getTime());
  await sharePdf(services, buildFileName(scope, 'field-report.pdf'), html);
}
