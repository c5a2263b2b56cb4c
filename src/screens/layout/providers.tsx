import { NotoSerifDevanagari_600SemiBold } from '@expo-google-fonts/noto-serif-devanagari/600SemiBold';
import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Application } from '../../application';
import type { CameraViews } from '../../camera-views';
import { BaseTextScaleProvider } from '../../ui/text-scale';
import { colors, HEADING_FONT_FAMILY } from '../../ui/theme';
import { ApplicationContext, CameraViewsContext } from '../application-context';

export interface ProvidersProps {
  application: Application;
  cameraViews: CameraViews;
}

export function Providers({
  application,
  cameraViews,
  children,
}: PropsWithChildren<ProvidersProps>): ReactNode {
  const [fontLoaded, fontError] = useFonts({
    [HEADING_FONT_FAMILY]: NotoSerifDevanagari_600SemiBold,
  });
  // After `fontError`, headings use the system font.
  const fontSettled = fontLoaded || fontError !== null;

  return (
    <ApplicationContext value={application}>
      <CameraViewsContext value={cameraViews}>
        <I18nextProvider i18n={application.i18n}>
          <GestureHandlerRootView style={styles.root}>
            <KeyboardProvider preload={false}>
              <BaseTextScaleProvider>{fontSettled && children}</BaseTextScaleProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </CameraViewsContext>
    </ApplicationContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
