import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { Providers } from '../../../src/screens/layout/providers';

const routes = getMockContext('./src/app');

/** `src/root.tsx` with the same routes, but without `require.context`, which only Metro has. */
export function Root(props) {
  return (
    <Providers {...props}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
