import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevPage } from './page/dev-page';
import { launchApplication } from './phone/launch-application';
import { PhoneScreen } from './phone/phone-screen';

// The dev page loads this bundle again in an iframe, which gives the app a viewport of its own.
if (window.frameElement === null) {
  registerRootComponent(DevPage);
} else {
  const application = launchApplication();
  registerRootComponent(() => <PhoneScreen application={application} />);
}
