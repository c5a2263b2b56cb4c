import { type ReactNode, Suspense, use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Root } from '../root';
import { colors } from '../ui/theme';
import { phoneCameraViews } from './phone-camera-views';
import { RootErrorBoundary } from './root-error-boundary';
import type { StartupResult } from './start-application';
import { StartupError } from './startup-error';

interface PhoneRootProps {
  startup: Promise<StartupResult>;
}

export function PhoneRoot({ startup }: PhoneRootProps): ReactNode {
  const spinner = (
    <ActivityIndicator style={StyleSheet.absoluteFill} size="large" color={colors.text} />
  );
  return (
    <Suspense fallback={spinner}>
      <StartedRoot startup={startup} />
    </Suspense>
  );
}

function StartedRoot({ startup }: PhoneRootProps): ReactNode {
  const result = use(startup);
  if ('error' in result) return <StartupError error={result.error} />;
  return (
    <RootErrorBoundary application={result.application}>
      <Root application={result.application} cameraViews={phoneCameraViews} />
    </RootErrorBoundary>
  );
}
