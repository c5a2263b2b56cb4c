import { lightFormat } from 'date-fns/lightFormat';
import { nanoid } from 'nanoid';

import { parseHourFolder } from './paths';
import type { Fragment, OpenedFragment } from './types';

export function createFragment(opened: OpenedFragment): Fragment {
  return {
    ...opened,
    id: nanoid(),
    hourFolder: parseHourFolder(opened.path) ?? lightFormat(opened.startedAt, 'yyyy-MM-dd/HH'),
    durationSec: 0,
    sizeBytes: 0,
    status: 'writing',
    sha256: null,
    continuedAtMs: null,
  };
}

/** Converts the engine's measurements of a file to the fragment's fields. */
export function getFileFields(file: {
  durationMs: number;
  sizeBytes: number;
}): Pick<Fragment, 'durationSec' | 'sizeBytes'> {
  return { durationSec: Math.round(file.durationMs / 1000), sizeBytes: file.sizeBytes };
}
