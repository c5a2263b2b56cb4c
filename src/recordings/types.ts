import type { StoreApi } from 'zustand/vanilla';

import type { StorageTarget } from '../../modules/webcast';

export type FragmentStatus = 'writing' | 'closed' | 'recovered' | 'damaged';

export interface Fragment {
  id: string;
  /** Null for a file that was found on disk and belongs to no known session. */
  sessionId: string | null;
  path: string;
  /** `YYYY-MM-DD/HH`. */
  hourFolder: string;
  startedAt: string;
  /** Monotonic time from the session's start to the first frame. Null without a session. */
  startElapsedMs: number | null;
  durationSec: number;
  sizeBytes: number;
  status: FragmentStatus;
  storageTarget: StorageTarget;
  /** Null until the closed or repaired file has been hashed. */
  sha256: string | null;
  /** After a write error, the position from which the next fragment holds this one's frames. */
  continuedAtMs: number | null;
}

/** What is known of a fragment before it has a duration. */
export type OpenedFragment = Pick<
  Fragment,
  'sessionId' | 'path' | 'startedAt' | 'startElapsedMs' | 'storageTarget'
>;

export interface ListedFragment extends Fragment {
  /** True while the fragment's volume is not mounted. */
  absent: boolean;
  /** True if the volume is mounted and the file was moved or deleted outside the app. */
  missing: boolean;
  /** False for a fragment of the running session, and for an absent one. */
  deletable: boolean;
}

/** A node of the Recordings tree: a date (`YYYY-MM-DD`) or an hour (`YYYY-MM-DD/HH`). */
export interface FragmentGroup {
  key: string;
  fragmentCount: number;
  totalSizeBytes: number;
}

export interface RecordingsController {
  /** `revision` rises whenever a list below would give a different result. */
  store: StoreApi<{ revision: number }>;
  /** Newest first. */
  listDates(): FragmentGroup[];
  /** Hours and fragments are in recording order. */
  listHours(date: string): FragmentGroup[];
  listFragments(hourFolder: string): ListedFragment[];
  getFragment(fragmentId: string): ListedFragment | null;
  /** Resolves to false if the phone has no player. */
  playFragment(fragmentId: string): Promise<boolean>;
  shareFragment(fragmentId: string): Promise<void>;
  /** Rejects unless the fragment is `deletable`. */
  deleteFragment(fragmentId: string): Promise<void>;
  /** `opened` is false if the phone has no file manager. */
  openRootDirectory(): Promise<{ opened: boolean; path: string }>;
  /** Resolves when no scan, repair or hash is pending. */
  waitUntilIdle(): Promise<void>;
}
