import { defineSetting } from './settings';

interface PullPosition {
  epoch: string;
  cursor: string;
}

/** The server assigns code blocks to this pair. */
interface DatabaseIdentity {
  deviceId: string;
  databaseId: string;
}

export const pullPositionSetting = defineSetting<PullPosition>('pullPosition');
export const databaseIdentitySetting = defineSetting<DatabaseIdentity>('databaseIdentity');
export const lastSyncTimeSetting = defineSetting<string>('lastSyncTime');
