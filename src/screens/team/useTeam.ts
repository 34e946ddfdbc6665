import { fetchTeam } from '../../commands/team/teamRequests';
import type { Schemas } from '../../domain/records';
import { useAccount, useAppDispatch, useWorkspace } from '../../store/hooks';
import { queryApi } from '../../store/queryApi';
import { type QueryResult, useServerQuery } from '../../store/useQuery';

export function useTeam(): QueryResult<Schemas['Team']> {
  return useServerQuery(fetchTeam, useAccount().orgId!);
}

/** Returns a function that reloads the team and pulls the changed users. */
export function useTeamReload(): () => void {
  const dispatch = useAppDispatch();
  const { sync } = useWorkspace();
  return () => {
    dispatch(queryApi.util.invalidateTags(['server']));
    void sync.syncNow();
  };
}
