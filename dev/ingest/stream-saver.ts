import { createWriteStream, mkdirSync } from 'node:fs';
import { get } from 'node:http';
import path from 'node:path';
import { finished } from 'node:stream/promises';

/**
 * Saves each stream that `playbackUrl` serves, until the server exits. The returned array grows by
 * one promise for each stream, which resolves to the file's path when that stream ends.
 */
export function saveStreams(playbackUrl: string, outputDirectory: string): Promise<string>[] {
  const savedStreams: Promise<string>[] = [];

  function requestNextStream(): void {
    const request = get(playbackUrl, { agent: false }, (response) => {
      const outputPath = path.join(outputDirectory, `stream-${savedStreams.length + 1}.flv`);
      const file = response.pipe(createWriteStream(outputPath));
      savedStreams.push(finished(file).then(() => outputPath));
      response.on('end', requestNextStream).on('error', () => file.end());
    });
    // The request that is pending when the server exits fails with a connection reset.
    request.on('error', () => undefined);
  }

  mkdirSync(outputDirectory, { recursive: true });
  requestNextStream();
  return savedStreams;
}
