import { lightFormat } from 'date-fns/lightFormat';
import type { i18n } from 'i18next';

import type { RecordingsController } from '../recordings/types';
import { prepareInternalDirectory } from '../recordings/writable-directory';
import type { Services } from '../services';
import { isIntact } from './files/file-status';
import { buildInventory } from './files/inventory';
import { formatJournalCsv } from './files/journal-csv';
import { getCopySource, type Part, splitIntoParts } from './files/parts';
import { writeParts, writeReport } from './files/write-files';
import { insertHandOver, listHandOvers } from './hand-over-repository';
import { renderReport } from './report/report';
import { listDayEntries } from './timeline/booth-day';
import type { BoothDay } from './timeline/types';
import type { HandOver } from './types';

export interface HandOverDependencies {
  services: Services;
  i18n: i18n;
  recordings: RecordingsController;
}

/** A version is stored only after its files are written, so an interrupted call can be repeated. */
export async function prepareHandOver(
  { services, i18n, recordings }: HandOverDependencies,
  day: BoothDay,
): Promise<HandOver> {
  const { database, device, engine } = services;
  const deviceInfo = await device.getDeviceInfo();
  const inventory = await buildInventory(engine, recordings, day);
  const journalCsv = formatJournalCsv(day, inventory, deviceInfo);
  const parts = await orderParts(services, day, await splitIntoParts(engine, inventory.files));

  // The journal lists every file with its hash, so it and part 1 determine the fingerprint.
  const storedVersions = listHandOvers(database, day.id);
  const latestVersion = storedVersions.at(-1);
  const unchanged =
    latestVersion?.journalCsv === journalCsv &&
    latestVersion.copySources[0]?.rootDirectory === parts[0].rootDirectory;
  const equalVersion = unchanged ? latestVersion : null;
  const version = equalVersion?.version ?? storedVersions.length + 1;

  const handOver: HandOver = {
    dayId: day.id,
    version,
    preparedAt: equalVersion?.preparedAt ?? new Date(device.readClock().wallTimeMs).toISOString(),
    ...(await writeParts(engine, { day, version, parts, journalCsv })),
    copySources: parts.map(getCopySource),
    faultyFileCount:
      inventory.files.filter((file) => !isIntact(file.status)).length +
      inventory.deletedFiles.length,
    journalEntryCount: listDayEntries(day).length,
    journalCsv,
  };

  const earlierVersions = storedVersions.filter((stored) => stored.version < version);
  const report = renderReport(i18n, { day, deviceInfo, inventory, handOver, earlierVersions });
  await writeReport(engine, handOver.directory, report);
  if (!equalVersion) insertHandOver(database, handOver);
  return handOver;
}

/** Part 1 holds the journal and the report, so it is the first writable part. */
async function orderParts(
  services: Services,
  day: BoothDay,
  parts: Part[],
): Promise<[Part, ...Part[]]> {
  const firstPart = parts.find((part) => part.writable) ?? (await createEmptyPart(services, day));
  return [firstPart, ...parts.filter((part) => part !== firstPart)];
}

async function createEmptyPart({ device, engine }: Services, day: BoothDay): Promise<Part> {
  const { volumes } = await device.getReadings();
  const rootDirectory = await prepareInternalDirectory(engine, volumes);
  const date = lightFormat(day.start.wallTimeMs, 'yyyy-MM-dd');
  return { storageTarget: 'internal', rootDirectory, date, files: [], writable: true };
}
