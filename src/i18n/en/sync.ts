export const sync = {
  allSyncedMessage: 'All the work on this phone has reached the server.',
  allSyncedTitle: 'Everything is synced',
  export: 'Export',
  exportItem: 'Export {{title}}',
  failed: 'Not accepted',
  itemCount_zero: 'nothing to send',
  itemCount_one: '{{count}} unsynced item',
  itemCount_other: '{{count}} unsynced items',
  retry: 'Retry',
  retryItem: 'Retry {{title}}',
  shortItemCount: '{{count}} unsynced',
  signIn: 'Sign in again',
  state: {
    expired: 'Sign in to sync',
    failed: 'Needs attention',
    offline: 'Offline',
    retrying: 'No server reply',
    syncing: 'Syncing',
  },
  stateMessage: {
    expired:
      'Your sign-in has ended. You can keep working, and everything syncs once you sign in again.',
    failed:
      'The server did not accept some items. They stay on this phone, and you can retry or export them.',
    offline: 'Your work is saved on this phone and syncs by itself when you have a connection.',
    retrying: 'Your work is saved on this phone. Vialtrail keeps trying by itself.',
    syncing: 'Your work is on its way to the server.',
  },
  syncNow: 'Sync now',
  title: 'Sync',
  waiting: 'Waiting',
};
