import { randomUUID } from 'node:crypto';
import type { Mutation, MutationResult, SyncRequest, SyncResponse } from '@kerteriz/shared/sync';
import type { TestUser } from '../testBackend.ts';

/** Returns an upsert of a new record, edited now, with `overrides` applied. */
export function buildMutation(overrides: Partial<Mutation> & Pick<Mutation, 'entity'>): Mutation {
  const editedAt = new Date().toISOString();
  return { id: randomUUID(), recordId: randomUUID(), operation: 'upsert', fields: {}, editedAt, ...overrides };
}

export async function sendMutations(
  user: TestUser,
  mutations: Mutation[],
  request: Partial<SyncRequest> = {},
): Promise<MutationResult[]> {
  const body = { sentAt: new Date().toISOString(), mutations, ...request };
  const response = await user.client.post('/sync').send(body).expect(200);
  return (response.body as SyncResponse).results;
}
