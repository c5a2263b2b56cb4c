import { type ComponentProps, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import type { CameraViews } from '../../src/camera-views';
import { FRAME_SIZES } from '../../src/setup/overlay';
import { Camera } from './capture/camera';
import { FRAME_RATE } from './capture/capture';
import { captureCanvas } from './capture/video-track';

function PreflightCamera(settings: ComponentProps<CameraViews['PreflightCamera']>): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  const drawPicture = useEffectEvent((camera: Camera) => {
    const context = canvasRef.current?.getContext('2d', { alpha: false });
    if (context) camera.drawPicture(context, settings, performance.now());
  });

  useEffect(() => {
    const camera = new Camera();
    const timer = setInterval(() => drawPicture(camera), 1000 / FRAME_RATE);
    return () => {
      clearInterval(timer);
      camera.close();
    };
  }, []);

  return <canvas className="camera-view" ref={canvasRef} {...FRAME_SIZES['720p']} />;
}

function BroadcastPreview(): ReactNode {
  return <div className="camera-view" ref={(element) => element?.append(captureCanvas)} />;
}

export const CAMERA_VIEWS: CameraViews = { PreflightCamera, BroadcastPreview };
