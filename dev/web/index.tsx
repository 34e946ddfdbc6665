import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { PANEL_ORIGIN } from './addresses';
import { Device } from './device/Device';
import { Panel } from './panel/Panel';

const FONTS = {
  'PlusJakartaSans-Medium': require('../../assets/fonts/PlusJakartaSans-Medium.ttf'),
  'PlusJakartaSans-Bold': require('../../assets/fonts/PlusJakartaSans-Bold.ttf'),
  'PlusJakartaSans-ExtraBold': require('../../assets/fonts/PlusJakartaSans-ExtraBold.ttf'),
  'JetBrainsMono-Bold': require('../../assets/fonts/JetBrainsMono-Bold.ttf'),
};

const isBareApp = new URLSearchParams(location.search).has('app');

function Preview(): ReactNode {
  const [areFontsLoaded] = useFonts(FONTS);
  return areFontsLoaded && (isBareApp ? <Device /> : <Panel />);
}

if (isBareApp || location.origin === PANEL_ORIGIN) registerRootComponent(Preview);
else location.replace(PANEL_ORIGIN + location.hash);
