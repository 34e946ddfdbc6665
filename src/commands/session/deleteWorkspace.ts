import { getDatabaseFileName } from '../../database/userDatabase';
import { deleteSharedFiles } from '../../services/files/sharing';
import { deletePhotoFiles } from '../../sync/photoFiles';
import type { Workspace } from '../Workspace';
import { createAccountApi } from './accountApi';
import { deletePinVerifier } from './pinVerifier';

/** Deletes everything that this phone holds for the user, then revokes the token if it can. */
export async function deleteWorkspace(workspace: Workspace): Promise<void> {
  const { services } = workspace;
  const session = workspace.getSession();
  const userId = session.account.id;
  await workspace.close();
  await deletePinVerifier(services, userId);
  await services.databases.deleteDatabase(getDatabaseFileName(userId));
  await deletePhotoFiles(services.files, userId);
  await deleteSharedFiles(services.files);
  // Offline the request fails, and the token, of which no copy remains, expires by itself.
  await createAccountApi(services, session)
    .POST('/auth/sign-out')
    .catch(() => undefined);
}
