import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { readBuildConfig } from './src/services/buildConfig';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const config = readBuildConfig();
const device = createDeviceServices(config.device);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { apiUrl: config.apiUrl, device }));
