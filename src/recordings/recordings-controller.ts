import { appendFragmentEntry } from '../journal/fragment-entries';
import type { Services } from '../services';
import type { SessionController } from '../session/types';
import type { FragmentCatalog } from './fragment-catalog';
import {
  deleteFragmentRow,
  getFragmentById,
  listDateGroups,
  listHourFragments,
  listHourGroups,
} from './fragment-repository';
import { findRootDirectory } from './paths';
import type { Fragment, ListedFragment, RecordingsController } from './types';
import { prepareInternalDirectory } from './writable-directory';

export function createRecordingsController(
  services: Services,
  catalog: FragmentCatalog,
  session: SessionController,
): RecordingsController {
  const { database, device, engine } = services;

  session.store.subscribe(({ state }) => {
    // The session's fragments have become deletable.
    if (state === 'ended') catalog.incrementRevision();
  });

  function describeFragment(fragment: Fragment): ListedFragment {
    const { sessionId, state } = session.store.getState();
    const inRunningSession =
      sessionId !== null && fragment.sessionId === sessionId && state !== 'ended';
    const absent = !catalog.isOnMountedVolume(fragment.path);
    const missing = !absent && catalog.isMissing(fragment.path);
    return { ...fragment, absent, missing, deletable: !absent && !inRunningSession };
  }

  function getFragment(fragmentId: string): ListedFragment | null {
    const fragment = getFragmentById(database, fragmentId);
    return fragment && describeFragment(fragment);
  }

  function getMountedFragment(fragmentId: string): ListedFragment {
    const fragment = getFragment(fragmentId);
    if (!fragment) throw new Error(`No fragment has the id ${fragmentId}`);
    if (fragment.absent) throw new Error(`The volume of ${fragment.path} is not mounted`);
    return fragment;
  }

  function getReadableFragment(fragmentId: string): ListedFragment {
    const fragment = getMountedFragment(fragmentId);
    if (fragment.missing) throw new Error(`${fragment.path} does not exist`);
    return fragment;
  }

  /** The root directory of the newest fragment, unless there is none or it is absent. */
  function findLatestRootDirectory(): string | undefined {
    const date = listDateGroups(database)[0];
    const hour = date && listHourGroups(database, date.key).at(-1);
    const fragment = hour && listHourFragments(database, hour.key).at(-1);
    return fragment && findRootDirectory(catalog.volumes, fragment.path);
  }

  return {
    store: catalog.store,
    listDates: () => listDateGroups(database),
    listHours: (date) => listHourGroups(database, date),
    listFragments: (hourFolder) => listHourFragments(database, hourFolder).map(describeFragment),
    getFragment,
    waitUntilIdle: () => catalog.waitUntilIdle(),

    async playFragment(fragmentId) {
      return device.playVideo(getReadableFragment(fragmentId).path);
    },

    async shareFragment(fragmentId) {
      const fragment = getReadableFragment(fragmentId);
      await services.shareFile(fragment.path, 'video/mp4');
      appendFragmentEntry(services, 'fragmentShared', fragment);
    },

    async deleteFragment(fragmentId) {
      const fragment = getMountedFragment(fragmentId);
      if (!fragment.deletable) throw new Error(`${fragment.path} belongs to the running session`);
      // The file goes first: on a full disk, the database cannot commit until space is freed.
      await engine.executeCommand('deleteFile', { path: fragment.path });
      database.transaction((transaction) => {
        deleteFragmentRow(transaction, fragment);
        appendFragmentEntry({ database: transaction, device }, 'fragmentDeleted', fragment);
      });
      catalog.incrementRevision();
      // A repair appends an index, so it may have been waiting for free space.
      catalog.scheduleMaintenance();
    },

    async openRootDirectory() {
      const path =
        findLatestRootDirectory() ?? (await prepareInternalDirectory(engine, catalog.volumes));
      return { opened: await device.openDirectory(path), path };
    },
  };
}
