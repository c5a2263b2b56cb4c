export interface HandOverController {
  /** Writes the journal, `SHA256SUMS` and report of the booth day that `sessionId` belongs to. */
  prepareHandOver(sessionId: string): Promise<{ directory: string; fingerprint: string }>;
}
