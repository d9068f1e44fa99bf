import { readFile } from 'node:fs/promises';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import { OperatorError } from '../../errors.ts';

export async function readYamlFile<Content>(filePath: string, schema: z.ZodType<Content>): Promise<Content> {
  try {
    return schema.parse(parseYaml(await readFile(filePath, 'utf8')));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new OperatorError(`Cannot import ${filePath}: ${cause}`);
  }
}
