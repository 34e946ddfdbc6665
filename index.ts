import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeServices } from './src/services/createNativeServices';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when this app was built.');

const services = createNativeServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
