/** Copies drizzle-kit's SQL files into one JSON module, which Metro, Jest and tsx all load. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import journal from '../../src/database/migrations/meta/_journal.json';

const MIGRATIONS_DIRECTORY = path.resolve(__dirname, '../../src/database/migrations');

const migrations = Object.fromEntries(
  journal.entries.map(({ idx, tag }) => [
    `m${String(idx).padStart(4, '0')}`,
    readFileSync(path.join(MIGRATIONS_DIRECTORY, `${tag}.sql`), 'utf8'),
  ]),
);

writeFileSync(
  path.join(MIGRATIONS_DIRECTORY, 'bundle.json'),
  `${JSON.stringify({ journal, migrations }, null, 2)}\n`,
);
