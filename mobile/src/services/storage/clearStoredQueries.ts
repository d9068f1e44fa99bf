import type { Services } from '../services';
import { readSession } from '../session/storedSession';
import { createAccountStorage } from './accountStorage';

/** Removes the signed-in account's cached responses. Queued edits and drafts are kept. */
export async function clearStoredQueries(services: Services): Promise<void> {
  const session = await readSession(services);
  if (!session) return;
  const storage = createAccountStorage(session.user.id);
  await storage.removeEntries('query', [...(await storage.readArea('query')).keys()]);
}
