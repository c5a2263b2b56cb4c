import type { CameraFacing } from '../../../modules/webcast';
import { isSignalOn, LAMP } from './ballot-signal';
import { Painter } from './painter';
import { drawVoters } from './people';
import { drawCompartment, drawRoom } from './room';

const SCENE_SIZE = { width: 1280, height: 720 };
const FAN_BLADE_COUNT = 3;

/** The front camera looks at the officials' table from nearby. */
const VIEWS: Record<CameraFacing, { zoom: number; top: number }> = {
  rear: { zoom: 1, top: 0 },
  front: { zoom: 1.5, top: 120 },
};

let roomCanvas: HTMLCanvasElement | undefined;

/** Fills the canvas with a polling room as it looks at `timeMs`. */
export function drawScene(
  context: CanvasRenderingContext2D,
  camera: CameraFacing,
  timeMs: number,
): void {
  const { zoom, top } = VIEWS[camera];
  const scale = (zoom * context.canvas.width) / SCENE_SIZE.width;
  const painter = new Painter(context);
  roomCanvas ??= renderRoom();

  context.save();
  context.scale(scale, scale);
  context.translate(0, -top);
  context.drawImage(roomCanvas, 0, 0);
  drawFan(painter, timeMs);
  drawLamp(painter, timeMs);
  drawVoters(painter, timeMs);
  drawCompartment(painter);
  context.restore();
}

function renderRoom(): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), SCENE_SIZE);
  drawRoom(new Painter(canvas.getContext('2d', { alpha: false })!));
  return canvas;
}

function drawFan(painter: Painter, timeMs: number): void {
  const [x, y] = [630, 96];
  painter.drawLine('#5a4636', 6, x, 0, x, y);
  for (let index = 0; index < FAN_BLADE_COUNT; index++) {
    const angle = timeMs / 250 + (2 * Math.PI * index) / FAN_BLADE_COUNT;
    painter.drawLine('#6d5644', 11, x, y, x + 130 * Math.cos(angle), y + 18 * Math.sin(angle));
  }
  painter.fillEllipse('#5a4636', x, y, 26, 13);
}

function drawLamp(painter: Painter, timeMs: number): void {
  const { x, y, radius } = LAMP;
  const isLit = isSignalOn(timeMs);
  if (isLit) painter.fillEllipse('rgb(255 196 64 / 35%)', x, y, radius * 2.6);
  painter.fillEllipse('#4a4038', x, y, radius + 6);
  painter.fillEllipse(isLit ? '#ffd75e' : '#5c3a2e', x, y, radius);
}
