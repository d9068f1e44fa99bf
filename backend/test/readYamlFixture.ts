import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

/** Reads a YAML file that is beside the test module at `moduleUrl`. */
export function readYamlFixture(fileName: string, moduleUrl: string): unknown {
  return parse(readFileSync(new URL(fileName, moduleUrl), 'utf8'));
}
