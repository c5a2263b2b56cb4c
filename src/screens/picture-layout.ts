import { FRAME_SIZES } from '../setup/overlay';
import type { Resolution } from '../setup/types';

export interface Size {
  width: number;
  height: number;
}

/** The largest picture that fits in `container`. `scale` converts frame pixels to dp. */
export function fitPicture(container: Size, resolution: Resolution): Size & { scale: number } {
  const frame = FRAME_SIZES[resolution];
  const scale = Math.min(container.width / frame.width, container.height / frame.height);
  return { width: frame.width * scale, height: frame.height * scale, scale };
}
