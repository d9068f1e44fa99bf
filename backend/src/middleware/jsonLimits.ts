export const MAX_JSON_BYTES = 2 * 1024 * 1024;
const MAX_JSON_DEPTH = 12;

/** Describes why PostgreSQL or a recursive parser cannot take `value`, or returns undefined when they can. */
export function findJsonDefect(value: unknown, depth = 0): string | undefined {
  if (typeof value === 'string') {
    if (value.includes('\0')) return 'contains a NUL character';
    return value.isWellFormed() ? undefined : 'contains a lone surrogate';
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth >= MAX_JSON_DEPTH) return `is nested deeper than ${MAX_JSON_DEPTH} levels`;

  const children: unknown[] = Array.isArray(value) ? value : Object.entries(value).flat();
  for (const child of children) {
    const defect = findJsonDefect(child, depth + 1);
    if (defect) return defect;
  }
  return undefined;
}
