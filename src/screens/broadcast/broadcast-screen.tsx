import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../ui/theme';
import { useCameraViews, useSessionRunning, useSessionStatus } from '../application-context';
import { BroadcastControls } from './broadcast-controls';
import { CredentialsPanel } from './credentials-panel';
import { SessionStatusBar } from './session-status-bar';

export function BroadcastScreen(): ReactNode {
  const { BroadcastPreview } = useCameraViews();
  const running = useSessionRunning();
  const sessionId = useSessionStatus((status) => status.sessionId);
  const endReason = useSessionStatus((status) => status.endReason);
  const [editingCredentials, setEditingCredentials] = useState(false);

  useEffect(() => {
    if (running) return;
    if (endReason === 'operator') router.replace(`/summary/${sessionId}`);
    else if (endReason === 'startFailed') router.replace('/preflight');
    else router.dismissTo('/');
  }, [running, endReason, sessionId]);

  if (!running) return null;
  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <BroadcastPreview />
      </View>
      <SessionStatusBar />
      {editingCredentials ? (
        <CredentialsPanel onClose={() => setEditingCredentials(false)} />
      ) : (
        <BroadcastControls onFixCredentials={() => setEditingCredentials(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
});
