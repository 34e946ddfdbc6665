import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { App } from '../../src/App';
import { createPreviewServices } from './services/createPreviewServices';

const FONTS = {
  'PlusJakartaSans-Medium': require('../../assets/fonts/PlusJakartaSans-Medium.ttf'),
  'PlusJakartaSans-Bold': require('../../assets/fonts/PlusJakartaSans-Bold.ttf'),
  'PlusJakartaSans-ExtraBold': require('../../assets/fonts/PlusJakartaSans-ExtraBold.ttf'),
  'JetBrainsMono-Bold': require('../../assets/fonts/JetBrainsMono-Bold.ttf'),
};

globalThis.previewServices = createPreviewServices();

function Preview(): ReactNode {
  const [areFontsLoaded] = useFonts(FONTS);
  return areFontsLoaded && <App services={previewServices} />;
}

registerRootComponent(Preview);
