import type { CameraSettings } from '../../../modules/webcast';
import { drawScene } from '../scene/scene';
import { useSwitches } from '../switches';
import { openUserMedia } from './user-media';

const TORCH_COLOR = 'rgb(255 250 235 / 25%)';

/** The webcam's picture, or the test scene while there is none. */
export class Camera {
  private readonly webcam = document.createElement('video');

  readonly close = openUserMedia({ video: { width: 1280, height: 720 } }, (stream) => {
    this.webcam.srcObject = stream;
    this.webcam.muted = true;
    void this.webcam.play();
  });

  drawPicture(
    context: CanvasRenderingContext2D,
    settings: Pick<CameraSettings, 'camera' | 'torchOn'>,
    timeMs: number,
  ): void {
    if (useSwitches.getState().cameraLost) return fillCanvas(context, 'black');

    if (this.webcam.videoWidth > 0) this.drawWebcam(context);
    else drawScene(context, settings.camera, timeMs);
    if (settings.torchOn && settings.camera === 'rear') fillCanvas(context, TORCH_COLOR);
  }

  /** Crops the picture to the canvas's aspect ratio. */
  private drawWebcam(context: CanvasRenderingContext2D): void {
    const { canvas } = context;
    const { videoWidth, videoHeight } = this.webcam;
    const scale = Math.max(canvas.width / videoWidth, canvas.height / videoHeight);
    const [width, height] = [videoWidth * scale, videoHeight * scale];
    const [x, y] = [(canvas.width - width) / 2, (canvas.height - height) / 2];
    context.drawImage(this.webcam, x, y, width, height);
  }
}

function fillCanvas(context: CanvasRenderingContext2D, color: string): void {
  context.fillStyle = color;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}
