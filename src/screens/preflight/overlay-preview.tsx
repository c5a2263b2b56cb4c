import { type ReactNode, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { OverlayBox } from '../../../modules/webcast';
import { formatTimestamp, getOverlayLayout } from '../../setup/overlay';
import type { ElectionInfo, Resolution } from '../../setup/types';
import { colors } from '../../ui/theme';
import { useClock } from '../use-clock';

/** Wider than any election line, so that the text is measured without wrapping. */
const MEASURING_WIDTH = 8000;

interface OverlayPreviewProps {
  election: ElectionInfo;
  resolution: Resolution;
  /** Converts frame pixels to dp. */
  scale: number;
}

/** Draws the overlays where the encoder will burn them in. */
export function OverlayPreview({ election, resolution, scale }: OverlayPreviewProps): ReactNode {
  const { timestampBox, electionBox, electionLine } = getOverlayLayout(election, resolution);
  const { wallTimeMs } = useClock();
  return (
    <>
      <OverlayText box={timestampBox} text={formatTimestamp(wallTimeMs)} scale={scale} />
      {electionLine !== null && <OverlayText box={electionBox} text={electionLine} scale={scale} />}
    </>
  );
}

interface OverlayTextProps {
  box: OverlayBox;
  text: string;
  scale: number;
}

function OverlayText({ box, text, scale }: OverlayTextProps): ReactNode {
  const [textWidth, setTextWidth] = useState(0);
  const textScale = scale * Math.min(1, box.maxTextWidth / textWidth);
  const boxStyle = {
    left: box.x * scale,
    top: box.y * scale,
    width: textWidth * textScale + 2 * box.padding * scale,
    height: box.height * scale,
    paddingLeft: box.padding * scale,
  };

  return (
    <View style={[styles.box, boxStyle]}>
      <View style={[styles.line, { height: box.height, transform: [{ scale: textScale }] }]}>
        <Text
          allowFontScaling={false}
          onLayout={(event) => setTextWidth(event.nativeEvent.layout.width)}
          style={[styles.text, { fontSize: box.fontSize }]}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  text: { color: colors.white, writingDirection: 'ltr' },
  line: {
    width: MEASURING_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    transformOrigin: 'left',
  },
});
