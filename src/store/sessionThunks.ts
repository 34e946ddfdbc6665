import { readStoredSession, writeStoredSession } from '../commands/session/storedSession';
import { openWorkspace } from '../commands/Workspace';
import type { Session } from '../domain/records';
import { queryApi } from './queryApi';
import { sessionSlice } from './sessionSlice';
import type { AppThunk } from './store';
import { syncSlice } from './syncSlice';

const { setAccount } = sessionSlice.actions;
const { setStatus } = syncSlice.actions;

/** Opens the user's database and starts syncing. */
export function startSession(session: Session): AppThunk {
  return async (dispatch, _getState, runtime) => {
    await writeStoredSession(runtime.services, session);
    const workspace = await openWorkspace(runtime.services, session);
    runtime.workspace = workspace;
    workspace.sync.watchStatus((status) => dispatch(setStatus(status)));
    workspace.sync.watchData(() => dispatch(queryApi.util.invalidateTags(['database'])));
    dispatch(setStatus(workspace.sync.getStatus()));
    dispatch(setAccount(session.account));
    workspace.sync.start();
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const session = await readStoredSession(services);
    if (session) await dispatch(startSession(session));
    else dispatch(setAccount(null));
  };
}
