import type { ComponentType } from 'react';

import type { CameraFacing } from '../modules/webcast';

/** The two views that show camera pictures. Each fills its parent. Entry points inject them. */
export interface CameraViews {
  /** The bare camera, before a session. It holds the camera for as long as it is mounted. */
  PreflightCamera: ComponentType<{ camera: CameraFacing; torchOn: boolean }>;
  /** The encoded picture, overlays included. It may mount and unmount during a session. */
  BroadcastPreview: ComponentType;
}
