import './src/phone/crypto-polyfill';

import { registerRootComponent } from 'expo';

import { installErrorHandler } from './src/phone/error-handler';
import { PhoneRoot } from './src/phone/phone-root';
import { startApplication } from './src/phone/start-application';

installErrorHandler();

// Once for each process: Android mounts the root again whenever it recreates the activity.
const startup = startApplication();

registerRootComponent(() => <PhoneRoot startup={startup} />);
