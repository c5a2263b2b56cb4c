/** A TypeScript type of the contract, as data. */
export type Shape =
  | { kind: 'string' | 'number' | 'boolean' | 'null' }
  | { kind: 'literal'; value: string }
  | { kind: 'union'; variants: Shape[] }
  | { kind: 'array'; element: Shape }
  | { kind: 'object'; fields: Record<string, Shape> }
  | { kind: 'method'; parameters: Shape[]; result: Shape; isAsync: boolean };

/** The names of the fields of `shape`, at any depth. */
export function listFieldNames(shape: Shape): string[] {
  if (shape.kind === 'union') return shape.variants.flatMap(listFieldNames);
  if (shape.kind === 'array') return listFieldNames(shape.element);
  if (shape.kind !== 'object') return [];
  return Object.entries(shape.fields).flatMap(([name, field]) => [name, ...listFieldNames(field)]);
}

/** Unlike TypeScript's assignability, this rejects an extra field. */
export function matchesShape(value: any, shape: Shape): boolean {
  switch (shape.kind) {
    case 'null':
      return value === null;
    case 'literal':
      return value === shape.value;
    case 'union':
      return shape.variants.some((variant) => matchesShape(value, variant));
    case 'array':
      return Array.isArray(value) && value.every((item) => matchesShape(item, shape.element));
    case 'object':
      return (
        typeof value === 'object' &&
        value !== null &&
        Object.keys(value).every((name) => name in shape.fields) &&
        Object.entries(shape.fields).every(([name, field]) => matchesShape(value[name], field))
      );
    default:
      return typeof value === shape.kind;
  }
}
