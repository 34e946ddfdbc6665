import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import type { SystemServices } from './SystemServices';

export const expoSystem: SystemServices = {
  deviceName: Constants.deviceName?.trim() || 'Phone',
  appVersion: Constants.expoConfig?.version ?? '',
  openSettings,
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
