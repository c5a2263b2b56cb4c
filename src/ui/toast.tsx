import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { toast, Toaster } from 'sonner-native';

import { Banner, type BannerProps } from './banner';

const TOAST_DURATION_MS = 10_000;
/** The part of the window's height that toasts leave free for the burned-in overlays. */
const BOTTOM_OFFSET_RATIO = 0.2;

export function ToastHost(): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Toaster
      position="bottom-center"
      offset={height * BOTTOM_OFFSET_RATIO}
      duration={TOAST_DURATION_MS}
    />
  );
}

/** Replaces a visible toast that has the same title. */
export function showToast(message: Pick<BannerProps, 'tone' | 'title' | 'detail'>): void {
  toast.custom(
    <View style={styles.toast}>
      <Banner {...message} />
    </View>,
    { id: message.title },
  );
}

/** Runs `action`, and shows `errorTitle` as a toast if it throws or rejects. */
export async function runWithErrorToast(errorTitle: string, action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    console.warn('A user action failed', error);
    showToast({ tone: 'danger', title: errorTitle });
  }
}

const styles = StyleSheet.create({
  toast: { width: '70%', maxWidth: 520, alignSelf: 'center' },
});
