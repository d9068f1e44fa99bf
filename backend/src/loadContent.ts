import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';

export const CONTENT_DIRECTORY = path.join(import.meta.dirname, '../content');

/** Reads a YAML file under `backend/content/` and validates it with `schema`. */
export function loadContent<Content>(relativePath: string, schema: z.ZodType<Content>): Content {
  const result = schema.safeParse(parse(readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8')));
  if (!result.success) throw new Error(`content/${relativePath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}
