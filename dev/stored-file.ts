import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/** A missing file reads as empty. */
export function readStoredFile(filePath: string): Buffer {
  return existsSync(filePath) ? readFileSync(filePath) : Buffer.alloc(0);
}

/** A kill leaves either the old content or the new. */
export function replaceStoredFile(filePath: string, content: Uint8Array): void {
  const partialPath = `${filePath}.partial`;
  writeFileSync(partialPath, content, { mode: 0o600 });
  renameSync(partialPath, filePath);
}
