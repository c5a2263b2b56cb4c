import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraSettings } from '../../../modules/webcast';
import type { ElectionInfo, Resolution } from '../../setup/types';
import { colors } from '../../ui/theme';
import { useCameraViews } from '../application-context';
import { fitPicture } from '../picture-layout';
import { OverlayPreview } from './overlay-preview';

/** The page header, the picture settings and the padding around them, in dp. */
const SURROUNDING_HEIGHT = 174;
const MIN_PICTURE_HEIGHT = 150;

interface CameraPreviewProps {
  /** False releases the camera. */
  cameraActive: boolean;
  settings: CameraSettings;
  election: ElectionInfo;
  resolution: Resolution;
}

export function CameraPreview({
  cameraActive,
  settings,
  election,
  resolution,
}: CameraPreviewProps): ReactNode {
  const { PreflightCamera } = useCameraViews();
  const [width, setWidth] = useState(0);
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - SURROUNDING_HEIGHT;
  const picture = fitPicture(
    { width, height: Math.max(MIN_PICTURE_HEIGHT, freeHeight) },
    resolution,
  );

  return (
    <View style={styles.container} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View style={[styles.picture, { width: picture.width, height: picture.height }]}>
        {cameraActive && <PreflightCamera camera={settings.camera} torchOn={settings.torchOn} />}
        <OverlayPreview election={election} resolution={resolution} scale={picture.scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', backgroundColor: colors.black },
  picture: { overflow: 'hidden' },
});
