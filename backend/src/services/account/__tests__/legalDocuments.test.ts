import { describe, expect, it } from 'vitest';
import { setUpBackend } from '../../../../test/setUpBackend.ts';

const backend = await setUpBackend({ environment: { OPERATOR_NAME: 'Örnek Kariyer A.Ş.' } });

describe.each(['privacy', 'terms'])('the legal document %s', (name) => {
  const getDocument = async (language) => (await backend.client.get(`/legal/${name}`).query({ language })).body;

  it('names the configured operator without a session', async () => {
    expect((await getDocument('tr')).operator).toEqual({ name: 'Örnek Kariyer A.Ş.', email: 'giris@kerteriz.example' });
  });

  it('has the same structure in both languages', async () => {
    const countParagraphs = ({ sections }) => sections.map(({ paragraphs }) => paragraphs.length);

    expect(countParagraphs(await getDocument('en'))).toEqual(countParagraphs(await getDocument('tr')));
  });
});
