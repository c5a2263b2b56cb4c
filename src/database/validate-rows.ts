import { type, type Type } from 'arktype';

/** Returns the rows that match `schema`. An invalid row is logged and stays in the database. */
export function validateRows<Schema extends Type>(
  schema: Schema,
  rows: { id: unknown }[],
): Schema['infer'][] {
  return rows.flatMap((row) => {
    const result = schema(row);
    if (!(result instanceof type.errors)) return [result];
    console.warn(`Skipped invalid database row ${String(row.id)}: ${result.summary}`);
    return [];
  });
}
