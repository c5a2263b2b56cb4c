import { createStore } from 'zustand/vanilla';

import type { ClosedFragment, Volume } from '../../modules/webcast';
import type { Services } from '../services';
import { TaskQueue } from '../task-queue';
import { createFragment, getFileFields } from './create-fragment';
import { completeFragment, importFile, repairFragment } from './fragment-maintenance';
import {
  getFragmentByPath,
  listFragmentPaths,
  listUnhashedFragments,
  saveFragment,
} from './fragment-repository';
import { findRootDirectory, listRootDirectories } from './paths';
import type { OpenedFragment } from './types';

/** Keeps the `fragments` table in step with the files, during sessions and between them. */
export class FragmentCatalog {
  readonly store = createStore(() => ({ revision: 0 }));
  /** From `volumesChanged`, which drops a card before Android unmounts it; readings do not. */
  volumes: Volume[] = [];
  /** At a rotation the next fragment opens before the previous one closes. */
  private readonly openPaths = new Set<string>();
  private readonly missingPaths = new Set<string>();
  /** Above 1 only while a stalled disk keeps an ended session's recorder from stopping. */
  private recorderCount = 0;
  private importDeferred = false;
  private recorderStop: Promise<unknown> = Promise.resolve();
  private readonly queue = new TaskQueue();

  constructor(private readonly services: Services) {
    services.engine.addListener('fragmentClosed', (fragment) => {
      void this.runStep(`Closing ${fragment.path}`, () => this.closeFragment(fragment));
    });
    services.device.addListener('volumesChanged', ({ volumes }) => {
      this.volumes = volumes;
      this.scheduleScan();
      this.incrementRevision();
    });
    // The operator may have used another app to delete files, or to free space for a repair.
    services.device.addListener('foregrounded', () => this.scheduleScan());
  }

  loadVolumes(): Promise<void> {
    return this.runStep('Reading the volumes', async () => {
      this.volumes = (await this.services.device.getReadings()).volumes;
    });
  }

  isOnMountedVolume(path: string): boolean {
    return findRootDirectory(this.volumes, path) !== undefined;
  }

  /** True if the latest scan of its directory did not find the file. */
  isMissing(path: string): boolean {
    return this.missingPaths.has(path);
  }

  incrementRevision(): void {
    this.store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  addFragment(opened: OpenedFragment): void {
    this.openPaths.add(opened.path);
    saveFragment(this.services.database, createFragment(opened));
    this.incrementRevision();
  }

  /** Defers imports: the recorder creates each file before it reports it as opened. */
  trackRecorderStart(): void {
    this.recorderCount += 1;
  }

  /** Makes `waitUntilIdle` wait for `stop`, which a stalled disk delays past the session's end. */
  trackRecorderStop(stop: Promise<unknown>): Promise<unknown> {
    this.recorderStop = Promise.allSettled([stop]).then(() => {
      this.recorderCount -= 1;
      if (this.importDeferred) this.scheduleScan();
    });
    return stop;
  }

  /** Repairs the fragments that the previous process left open. Their hashes follow the scan. */
  repairFragments(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      for (const fragment of listUnhashedFragments(this.services.database)) {
        if (fragment.status !== 'writing' || !this.canOpenFile(fragment.path)) continue;
        await this.runStep(`Repairing ${fragment.path}`, () =>
          repairFragment(this.services, fragment),
        );
      }
    });
  }

  /** In the background: imports unknown files, then repairs and hashes whatever needs it. */
  scheduleScan(): void {
    this.importDeferred = false;
    this.scheduleStep('Scanning the volumes', async () => {
      for (const volume of this.volumes) {
        for (const directory of listRootDirectories(volume)) {
          await this.runStep(`Scanning ${directory}`, () => this.scanDirectory(volume, directory));
        }
      }
    });
    this.scheduleMaintenance();
  }

  /** A hash marks a fragment as final, so a failed step is tried again at the next maintenance. */
  scheduleMaintenance(): void {
    this.scheduleStep('Fragment maintenance', async () => {
      for (const { id, path } of listUnhashedFragments(this.services.database)) {
        if (!this.canOpenFile(path)) continue;
        await this.runStep(`Completing ${path}`, () => completeFragment(this.services, id));
      }
    });
  }

  async waitUntilIdle(): Promise<void> {
    await this.recorderStop;
    await this.queue.waitUntilIdle();
  }

  private canOpenFile(path: string): boolean {
    return !this.openPaths.has(path) && this.isOnMountedVolume(path);
  }

  private closeFragment(closed: ClosedFragment): void {
    const { path, finalized, continuedAtMs } = closed;
    this.openPaths.delete(path);
    const fragment = getFragmentByPath(this.services.database, path);
    if (!fragment) return this.scheduleScan();

    // Scheduled first, so that it also runs if the following write fails.
    this.scheduleMaintenance();
    const status = finalized ? 'closed' : 'writing';
    saveFragment(this.services.database, {
      ...fragment,
      ...getFileFields(closed),
      status,
      continuedAtMs,
    });
  }

  private async scanDirectory({ target }: Volume, directory: string): Promise<void> {
    const { database, engine } = this.services;
    // Listing first keeps the query, which reads every row, from delaying launch.
    const listing = await engine.executeCommand('listRecordings', { directory });
    const knownPaths = new Set(listFragmentPaths(database, directory));
    const isInSync =
      listing.files.length === knownPaths.size &&
      listing.files.every(({ path }) => knownPaths.has(path));
    // A fragment opened or deleted during that listing would look missing or unknown.
    const { files } = isInSync
      ? listing
      : await engine.executeCommand('listRecordings', { directory });
    for (const path of knownPaths) this.missingPaths.add(path);
    for (const { path } of files) this.missingPaths.delete(path);

    for (const file of files) {
      if (knownPaths.has(file.path) || !this.isOnMountedVolume(file.path)) continue;
      if (this.recorderCount > 0) {
        this.importDeferred = true;
        return;
      }
      await this.runStep(`Importing ${file.path}`, () => importFile(this.services, file, target));
    }
  }

  private scheduleStep(description: string, step: () => Promise<void>): void {
    void this.queue.enqueueTask(async () => {
      if (this.volumes.length === 0) await this.loadVolumes();
      await this.runStep(description, step);
    });
  }

  /** Logs a failure instead of rejecting, so that one bad file never blocks the others. */
  private async runStep(description: string, step: () => Promise<void> | void): Promise<void> {
    try {
      await step();
      this.incrementRevision();
    } catch (error) {
      console.warn(`${description} failed: ${String(error)}`);
    }
  }
}
