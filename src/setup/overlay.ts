import { lightFormat } from 'date-fns/lightFormat';

import type { OverlayBox, OverlayLayout } from '../../modules/webcast';
import type { ElectionInfo, Resolution } from './types';

export const FRAME_SIZES: Record<Resolution, { width: number; height: number }> = {
  '720p': { width: 1280, height: 720 },
  '1080p': { width: 1920, height: 1080 },
};

// In pixels of a 720p frame. All are even, so that they scale to whole pixels at 1080p.
const MARGIN = 16;
const BOX_GAP = 8;
const BOX_HEIGHT = 48;
const BOX_PADDING = 12;
const FONT_SIZE = 28;
const TIMESTAMP_TEXT_WIDTH = 280;

/** The Hebrew, Arabic, Syriac and Thaana blocks, with their extensions and presentation forms. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function formatElectionLine(election: ElectionInfo): string {
  return [
    isolateDirection(election.state),
    isolateDirection(election.district),
    `AC ${election.acNumber}`,
    `PS ${election.psNumber}${election.psSuffix}`,
  ].join(' · ');
}

/** Local time, with ASCII digits and the Gregorian calendar in every locale. */
export function formatTimestamp(time: Date | number): string {
  return lightFormat(time, 'yyyy-MM-dd HH:mm:ss');
}

export function formatFileNamePrefix(election: ElectionInfo): string {
  return `AC${election.acNumber}_PS${election.psNumber}${election.psSuffix}`;
}

/** Both boxes are on the bottom edge, because the Broadcast screen's status bar covers the top. */
export function getOverlayLayout(election: ElectionInfo, resolution: Resolution): OverlayLayout {
  const { width, height } = FRAME_SIZES['720p'];
  const scale = FRAME_SIZES[resolution].height / height;
  const createBox = (x: number, maxTextWidth: number): OverlayBox => ({
    x: x * scale,
    y: (height - MARGIN - BOX_HEIGHT) * scale,
    height: BOX_HEIGHT * scale,
    padding: BOX_PADDING * scale,
    fontSize: FONT_SIZE * scale,
    maxTextWidth: maxTextWidth * scale,
  });

  const electionX = MARGIN + TIMESTAMP_TEXT_WIDTH + 2 * BOX_PADDING + BOX_GAP;
  return {
    timestampBox: createBox(MARGIN, TIMESTAMP_TEXT_WIDTH),
    electionBox: createBox(electionX, width - electionX - 2 * BOX_PADDING - MARGIN),
    electionLine: election.overlayEnabled ? formatElectionLine(election) : null,
  };
}

/** Without isolation, the bidirectional algorithm swaps two adjacent Urdu names. */
function isolateDirection(name: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(name)
    ? FIRST_STRONG_ISOLATE + name + POP_DIRECTIONAL_ISOLATE
    : name;
}
