import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { toast, Toaster } from 'sonner-native';

import { Banner, type BannerProps } from './banner';
import { MaxFontScaleContext } from './text';
import { MAX_COMPACT_FONT_SCALE } from './theme';

const TOAST_DURATION_MS = 10_000;
/** The part of the window's height that toasts leave free for the burned-in overlays. */
const BOTTOM_OFFSET_RATIO = 0.2;

export function ToastHost(): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
      <Toaster
        position="bottom-center"
        positionerStyle={styles.positioner}
        offset={height * BOTTOM_OFFSET_RATIO}
        duration={TOAST_DURATION_MS}
      />
    </MaxFontScaleContext>
  );
}

/** Replaces a visible toast that has the same title. */
export function showToast(message: Pick<BannerProps, 'tone' | 'title' | 'detail'>): void {
  toast.custom(<Banner {...message} />, { id: message.title });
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
  // A toast takes the touches of its whole row, so the row ends before the Stop button.
  positioner: { left: '20%', width: '60%' },
});
