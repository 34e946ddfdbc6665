import type { operations } from '../../generated/schema';
import { unwrapReply } from '../../services/api/apiClient';
import { shareBytes } from '../../services/files/sharing';
import { prepareFileTransfer } from '../prepareFileTransfer';
import type { Workspace } from '../Workspace';
import { buildFileName, type ExportScope } from './exportScope';

export type DataFileKind = operations['exportProject']['parameters']['query']['kind'];

const FILE_TYPES: Record<DataFileKind, { suffix: string; mimeType: string }> = {
  workbook: {
    suffix: 'data.xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  equis: { suffix: 'equis-samples.csv', mimeType: 'text/csv' },
  wqx: { suffix: 'wqx-results.csv', mimeType: 'text/csv' },
};

export async function shareDataFile(
  workspace: Workspace,
  scope: ExportScope,
  kind: DataFileKind,
): Promise<void> {
  const api = await prepareFileTransfer(workspace);
  const params = {
    path: { project_id: scope.project.id },
    query: { kind, eventId: scope.event?.id },
  };
  const content = await unwrapReply(
    api.GET('/projects/{project_id}/export', { params, parseAs: 'arrayBuffer' }),
  );
  const { suffix, mimeType } = FILE_TYPES[kind];
  const fileName = buildFileName(scope, suffix);
  await shareBytes(workspace.services, fileName, mimeType, new Uint8Array(content));
}
