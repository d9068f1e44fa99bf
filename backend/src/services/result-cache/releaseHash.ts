import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../../..');
const RELEASE_DIRECTORIES = ['backend/content', 'backend/src', 'shared/src'];

function listFilePaths(directory: string): string[] {
  const entries = readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => path.join(parentPath, name));
}

function hashFiles(filePaths: string[]): string {
  const digest = createHash('sha256');
  for (const filePath of filePaths) digest.update(readFileSync(filePath));
  return digest.digest('base64url');
}

/** Changes with any source or content file, so that no release serves the results of another. */
export const RELEASE_HASH = hashFiles(RELEASE_DIRECTORIES.flatMap(listFilePaths).sort());
