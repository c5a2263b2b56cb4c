import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getOverlayLayout } from '../../setup/overlay';
import { useSetupState } from '../application-context';
import { fitPicture } from '../picture-layout';

/** The distance in dp from the screen's bottom edge to the top of the centered picture's overlays. */
export function useOverlayInset(): number {
  const screen = useSafeAreaFrame();
  const election = useSetupState((state) => state.election);
  const resolution = useSetupState((state) => state.profile?.resolution);
  if (!election || !resolution) return 0;

  const picture = fitPicture(screen, resolution);
  const { timestampBox, electionBox } = getOverlayLayout(election, resolution);
  const pictureTop = (screen.height - picture.height) / 2;
  return screen.height - pictureTop - Math.min(timestampBox.y, electionBox.y) * picture.scale;
}
