import type { OverlayBox, OverlayLayout } from '../../../modules/webcast';
import { formatTimestamp } from '../../../src/setup/overlay';

const FONT_FAMILY = 'Roboto, sans-serif';
const BOX_COLOR = 'rgb(0 0 0 / 70%)';

export function drawOverlay(
  context: CanvasRenderingContext2D,
  layout: OverlayLayout,
  wallTimeMs: number,
): void {
  drawTextBox(context, layout.timestampBox, formatTimestamp(wallTimeMs));
  if (layout.electionLine !== null) drawTextBox(context, layout.electionBox, layout.electionLine);
}

function drawTextBox(context: CanvasRenderingContext2D, box: OverlayBox, text: string): void {
  context.save();
  context.font = `${box.fontSize}px ${FONT_FAMILY}`;
  const naturalWidth = context.measureText(text).width;
  const scale = Math.min(1, box.maxTextWidth / naturalWidth);

  context.fillStyle = BOX_COLOR;
  context.fillRect(box.x, box.y, naturalWidth * scale + 2 * box.padding, box.height);

  context.translate(box.x + box.padding, box.y + box.height / 2);
  context.scale(scale, scale);
  context.fillStyle = 'white';
  context.direction = 'ltr';
  context.textBaseline = 'middle';
  context.fillText(text, 0, 0);
  context.restore();
}
