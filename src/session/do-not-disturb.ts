import { doNotDisturb, SINGLETON_ROW_ID } from '../database/schema';
import type { Services } from '../services';

/** Stores the user's filter first, so that the next launch can restore it after a kill. */
export async function enableDoNotDisturb({ database, device }: Services): Promise<void> {
  const restoreFilter = await device.getDoNotDisturbRestoreFilter();
  // An existing row was never restored, so it holds the user's filter and the phone holds ours.
  database
    .insert(doNotDisturb)
    .values({ id: SINGLETON_ROW_ID, restoreFilter })
    .onConflictDoNothing()
    .run();
  await device.enableDoNotDisturb();
}

/** Does nothing unless the app has changed the filter. */
export async function restoreDoNotDisturb({ database, device }: Services): Promise<void> {
  const row = database.select().from(doNotDisturb).get();
  if (!row) return;
  await device.restoreDoNotDisturb(row.restoreFilter);
  database.delete(doNotDisturb).run();
}
