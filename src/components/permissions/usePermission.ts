import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { PermissionSource, PermissionStatus } from '../../services/PermissionSource';
import { useServices } from '../../store/hooks';

interface Permission {
  /** Null until it has been read. */
  status: PermissionStatus | null;
  /** Shows the system prompt when the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
}

/** Reads a permission on focus and again on foreground, such as after a visit to settings. */
export function usePermission(
  source: PermissionSource,
  { promptsOnFocus = false } = {},
): Permission {
  const { system } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const requestPermission = useCallback(async () => {
    const newStatus = await source.requestPermission();
    setStatus(newStatus);
    return newStatus;
  }, [source]);

  useFocusEffect(
    useCallback(() => {
      void source.getPermission().then((currentStatus) => {
        if (promptsOnFocus && currentStatus === 'undetermined') void requestPermission();
        else setStatus(currentStatus);
      });
      return system.watchForeground((isForeground) => {
        if (isForeground) void source.getPermission().then(setStatus);
      });
    }, [promptsOnFocus, requestPermission, source, system]),
  );

  return { status, requestPermission };
}
