import House from 'lucide-react-native/icons/house';

import type { Flow } from '../../components/navigation/types';
import { HomeScreen } from './HomeScreen';

export type HomeParams = Record<never, never>;

export const homeFlow: Flow<HomeParams> = {
  screens: {},
  tabs: [{ name: 'Home', icon: House, roles: ['tech'], component: HomeScreen }],
};
