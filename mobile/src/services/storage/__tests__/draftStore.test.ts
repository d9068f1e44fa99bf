import { createAccountStorage } from '../accountStorage';
import { loadDraftStore } from '../draftStore';

it('stores a draft without the national ID that was typed into it', async () => {
  const storage = createAccountStorage('user-1');
  const id = '00000000-0000-4000-8000-10000000146a';

  await (await loadDraftStore(storage)).getState().setDraft('form', { id, notes: 'TC 10000000146, İstanbul' });

  expect((await loadDraftStore(storage)).getState().drafts.form).toEqual({ id, notes: 'TC , İstanbul' });
});
