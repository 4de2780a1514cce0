import { registerRootComponent } from 'expo';

import { changeLanguage } from '../src/i18n';
import { openLink } from '../src/navigation/deepLinks';
import { DevApp } from './DevApp';

// A browser has no `dhuri://` links, so end-to-end tests open records through this object.
Object.assign(globalThis, { dhuriDev: { openLink, changeLanguage } });

registerRootComponent(DevApp);
