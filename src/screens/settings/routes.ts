import Settings from 'lucide-react-native/icons/settings';

import type { Flow } from '../../components/navigation/types';
import { ALL_ROLES } from '../../domain/roles';
import { ChangePinScreen } from './ChangePinScreen';
import { CreditsScreen } from './CreditsScreen';
import { ProfileScreen } from './ProfileScreen';
import { ResetPinScreen } from './ResetPinScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Profile: undefined;
  ChangePin: undefined;
  ResetPin: undefined;
  Credits: undefined;
};

export const settingsFlow: Flow<SettingsParams> = {
  screens: {
    Profile: ProfileScreen,
    ChangePin: ChangePinScreen,
    ResetPin: ResetPinScreen,
    Credits: CreditsScreen,
  },
  tabs: [{ name: 'Settings', icon: Settings, roles: ALL_ROLES, component: SettingsScreen }],
};
