import { buildEngine } from '../../../dev/host/build-engine';
import { findProgram } from '../../../dev/prerequisites';
import { startBundler } from '../../../dev/server/bundler';

/** Starts the one Metro server that every test's dev server uses. Returns the teardown. */
export default async function startSharedBundler() {
  findProgram('ffmpeg');
  await buildEngine();
  const bundler = await startBundler();
  try {
    await bundler.waitForBundle();
  } catch (error) {
    await bundler.close();
    throw error;
  }
  process.env.BUNDLER_URL = bundler.url;
  return bundler.close;
}
