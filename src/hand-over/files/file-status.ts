/** The condition of a fragment when the hand-over is prepared. */
export type FileStatus =
  | 'closed'
  | 'recovered'
  /** Beyond repair, and handed over as it is. */
  | 'damaged'
  /** Its size changed after hashing. The manifest keeps the original hash, so that it fails. */
  | 'altered'
  /** On a volume that is not mounted. */
  | 'absent'
  /** Removed outside the app. */
  | 'missing'
  /** Present, but it could not be repaired or hashed. */
  | 'unreadable'
  /** Deleted in the app. */
  | 'deleted';

/** The journal's `status` column. `unrelated` is other footage in the same date directory. */
export type JournalFileStatus = FileStatus | 'unrelated';

export function isIntact(status: FileStatus): boolean {
  return status === 'closed' || status === 'recovered';
}

export function isInManifest(status: FileStatus): boolean {
  return isIntact(status) || status === 'damaged' || status === 'altered';
}
