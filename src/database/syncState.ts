import { defineSetting } from './settings';

export interface PullPosition {
  epoch: string;
  cursor: string;
  /** Retention counts in the server's time, so that a wrong phone clock deletes nothing early. */
  serverTime: string;
}

/** The server assigns code blocks to this pair. */
interface DatabaseIdentity {
  deviceId: string;
  databaseId: string;
}

export const pullPositionSetting = defineSetting<PullPosition>('pullPosition');
export const databaseIdentitySetting = defineSetting<DatabaseIdentity>('databaseIdentity');
export const lastSyncTimeSetting = defineSetting<string>('lastSyncTime');
