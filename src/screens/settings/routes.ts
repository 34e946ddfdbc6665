import Settings from 'lucide-react-native/icons/settings';

import type { Flow } from '../../components/navigation/types';
import { ALL_ROLES } from '../../domain/roles';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = Record<never, never>;

export const settingsFlow: Flow<SettingsParams> = {
  screens: {},
  tabs: [{ name: 'Settings', icon: Settings, roles: ALL_ROLES, component: SettingsScreen }],
};
