import { deleteWorkspace } from '../commands/session/deleteWorkspace';
import { deletePinVerifier } from '../commands/session/pinVerifier';
import { renewSession } from '../commands/session/renewSession';
import { readStoredSession, writeStoredSession } from '../commands/session/storedSession';
import { openWorkspace, type Workspace } from '../commands/Workspace';
import { countUnsyncedWork } from '../database/photoUploads';
import { AppError } from '../domain/AppError';
import type { Session } from '../domain/records';
import { INITIAL_SYNC_STATUS } from '../sync/syncStatus';
import { queryApi } from './queryApi';
import { sessionSlice } from './sessionSlice';
import type { AppDispatch, AppThunk, Runtime } from './store';
import { syncSlice } from './syncSlice';

const { setAccount } = sessionSlice.actions;
const { setStatus } = syncSlice.actions;

/** Replaces all of the store's state in one tick, so that no render mixes two users' data. */
function setWorkspace(dispatch: AppDispatch, runtime: Runtime, workspace: Workspace | null): void {
  runtime.workspace = workspace;
  dispatch(setAccount(workspace?.getSession().account ?? null));
  dispatch(setStatus(workspace?.sync.getStatus() ?? INITIAL_SYNC_STATUS));
  dispatch(queryApi.util.resetApiState());
}

function updateSession(workspace: Workspace, session: Session): AppThunk {
  return (dispatch) => {
    workspace.setSession(session);
    dispatch(setAccount(session.account));
    return writeStoredSession(workspace.services, session);
  };
}

function applyRenewal(workspace: Workspace): AppThunk {
  return async (dispatch, _getState, runtime) => {
    const previousSession = workspace.getSession();
    const session = await renewSession(workspace);
    // A sign-out or a sign-in during the request takes precedence over its reply.
    if (session && runtime.workspace?.getSession() === previousSession) {
      await dispatch(updateSession(workspace, session));
    }
  };
}

/** Opens the user's database and starts syncing. */
function openSession(session: Session): AppThunk {
  return async (dispatch, getState, runtime) => {
    const workspace = await openWorkspace(runtime.services, session);
    setWorkspace(dispatch, runtime, workspace);
    workspace.sync.watchStatus((status) => {
      if (runtime.workspace !== workspace) return;
      const hasCompletedSync = status.lastSyncTime !== getState().sync.lastSyncTime;
      dispatch(setStatus(status));
      // The next completed sync repeats a renewal that fails.
      if (hasCompletedSync) dispatch(applyRenewal(workspace)).catch(() => undefined);
    });
    workspace.sync.watchData(() => dispatch(queryApi.util.invalidateTags(['database'])));
    workspace.sync.start();
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const session = await readStoredSession(services);
    if (session) await dispatch(openSession(session));
    else dispatch(setAccount(null));
  };
}

/** The current user resumes syncing. Another user replaces them, and their database stays. */
export function completeSignIn(session: Session): AppThunk {
  return async (dispatch, _getState, { services, workspace }) => {
    if (workspace?.getSession().account.id === session.account.id) {
      await dispatch(updateSession(workspace, session));
      void workspace.sync.syncNow();
      return;
    }
    await dispatch(openSession(session));
    await writeStoredSession(services, session);
    if (workspace) {
      await workspace.close();
      await deletePinVerifier(services, workspace.getSession().account.id);
    }
  };
}

/** Throws `unsynced_work` if the phone holds any, unless `isDataLossConfirmed`. */
export function signOut({ isDataLossConfirmed }: { isDataLossConfirmed: boolean }): AppThunk {
  return async (dispatch, _getState, runtime) => {
    const { services, workspace } = runtime;
    if (workspace === null) return;
    const { pendingCount, failedCount } = await countUnsyncedWork(workspace.database);
    if (pendingCount + failedCount > 0 && !isDataLossConfirmed) {
      throw new AppError(
        'unsynced_work',
        `${pendingCount} items are pending, ${failedCount} failed.`,
      );
    }
    setWorkspace(dispatch, runtime, null);
    await writeStoredSession(services, null);
    await deleteWorkspace(workspace);
  };
}
