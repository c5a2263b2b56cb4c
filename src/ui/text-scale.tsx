import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Android's `sw600dp` breakpoint. */
const MIN_TABLET_SIZE = 600;
const TABLET_TEXT_SCALE = 1.35;

/** The factor on every font size of the theme, before the user's font scale applies. */
export const BaseTextScaleContext = createContext(1);

/** Enlarges text on a tablet, which is read from further away. */
export function BaseTextScaleProvider({ children }: PropsWithChildren): ReactNode {
  const scale = useIsTablet() ? TABLET_TEXT_SCALE : 1;
  return <BaseTextScaleContext value={scale}>{children}</BaseTextScaleContext>;
}

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIZE;
}

/** The rendered size of text relative to the theme's, for layouts that must grow with it. */
export function useTextScale(maxFontScale = Infinity): number {
  return use(BaseTextScaleContext) * Math.min(useWindowDimensions().fontScale, maxFontScale);
}
