import { eq, getTableColumns } from 'drizzle-orm';

import { handOvers } from '../database/schema';
import type { Database } from '../services';
import type { HandOver } from './types';

export function insertHandOver(database: Database, handOver: HandOver): void {
  database.insert(handOvers).values(handOver).run();
}

/** Oldest first. */
export function listHandOvers(database: Database, dayId: string): HandOver[] {
  const { id, ...columns } = getTableColumns(handOvers);
  return database
    .select(columns)
    .from(handOvers)
    .where(eq(handOvers.dayId, dayId))
    .orderBy(id)
    .all();
}
