import { requireNativeView } from 'expo';
import { CameraView } from 'expo-camera';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import type { CameraViews } from '../camera-views';

const NativePreview = requireNativeView<ViewProps>('Webcast');

function PreflightCamera({
  camera,
  torchOn,
}: ComponentProps<CameraViews['PreflightCamera']>): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing={camera === 'front' ? 'front' : 'back'}
      enableTorch={torchOn}
      ratio="16:9"
    />
  );
}

function BroadcastPreview(): ReactNode {
  return <NativePreview style={StyleSheet.absoluteFill} />;
}

export const phoneCameraViews: CameraViews = { PreflightCamera, BroadcastPreview };
