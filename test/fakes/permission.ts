import type { PermissionStatus } from '../../src/services/PermissionSource';

export function createFakePermission() {
  let status: PermissionStatus = 'granted';
  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === 'undetermined') status = 'granted';
      return status;
    },
    setPermission(value: PermissionStatus) {
      status = value;
    },
  };
}
