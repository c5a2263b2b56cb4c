import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner } from '../../ui/banner';
import { CircleStop, Film } from '../../ui/icons';
import { MaxFontScaleContext } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../ui/theme';
import { TileButton } from '../../ui/tile-button';
import { useSessionStatus } from '../application-context';
import { CameraButtons } from '../camera-buttons';
import { AlertList } from './alert-list';
import { StopConfirmation } from './stop-confirmation';
import { useOverlayInset } from './use-overlay-inset';

/** Fills the space between the status bar and the burned-in overlays. */
export function BroadcastControls({ onFixCredentials }: { onFixCredentials(): void }): ReactNode {
  const { t } = useTranslation();
  const stopping = useSessionStatus((status) => status.state === 'stopping');
  const torchAvailable = useSessionStatus((status) => status.torchAvailable);
  const overlayInset = useOverlayInset();
  const buttonWidth = sizes.tileWidth * useTextScale(MAX_COMPACT_FONT_SCALE);
  const [confirmingStop, setConfirmingStop] = useState(false);
  const closeConfirmation = useCallback(() => setConfirmingStop(false), []);

  usePreventRemove(true, () => setConfirmingStop(true));

  return (
    <SafeAreaView
      edges={['left', 'right']}
      style={[styles.controls, { marginBottom: overlayInset }]}
    >
      <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
        <ScrollView persistentScrollbar style={styles.alerts} contentContainerStyle={styles.list}>
          {stopping ? (
            <Banner tone="neutral" title={t('broadcast.stopping')} />
          ) : (
            <AlertList onFixCredentials={onFixCredentials} />
          )}
        </ScrollView>
      </MaxFontScaleContext>
      <View style={[styles.buttons, { width: buttonWidth }]}>
        <ScrollView contentContainerStyle={styles.list}>
          <CameraButtons torchAvailable={torchAvailable} />
          <TileButton disabled icon={Film} label={t('recordings.title')} />
        </ScrollView>
        <TileButton
          icon={CircleStop}
          label={t('broadcast.stop')}
          disabled={stopping}
          onPress={() => setConfirmingStop(true)}
        />
      </View>
      {confirmingStop && !stopping && <StopConfirmation onClose={closeConfirmation} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  alerts: { flex: 1 },
  list: { flexGrow: 1, gap: spacing.xs },
  buttons: { gap: spacing.xs },
});
