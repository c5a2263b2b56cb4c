import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { Providers, type ProvidersProps } from './screens/layout/providers';

const routes = require.context('./app');

/** All of the user interface. It may be unmounted and mounted again while a session runs. */
export function Root({ application, cameraViews }: ProvidersProps): ReactNode {
  return (
    <Providers application={application} cameraViews={cameraViews}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
