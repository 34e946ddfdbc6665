import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '../../src/App';
import { createNativeServices } from '../../src/services/createNativeServices';
import { createFakeLabelPrinter } from '../../test/fakes/labelPrinter';
import { createFakeMeterLink } from '../../test/fakes/meter';
import { API_PORT } from '../ports';

const metroAddress = Constants.expoConfig?.hostUri;
if (!metroAddress) throw new Error('hostUri is missing. Start this entry with npm run dev:phone.');

// The development server runs on the machine that serves this bundle.
const { hostname } = new URL(`http://${metroAddress}`);
const nativeServices = createNativeServices(`http://${hostname}:${API_PORT}`);
const labelPrinter = createFakeLabelPrinter();
labelPrinter.watchPrints(() => console.log(`Printed ${labelPrinter.listQrTexts().at(-1)}`));
const services = {
  ...nativeServices,
  labelPrinter,
  meterLink: createFakeMeterLink(nativeServices.clock),
};

registerRootComponent(() => <App services={services} />);
