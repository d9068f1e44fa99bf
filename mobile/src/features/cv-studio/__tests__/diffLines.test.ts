import { diffLines } from '../versions/diffLines';

it('tells moved, reworded, added and removed lines apart', () => {
  const buildLines = (texts) => texts.map((text) => ({ id: text[0], text, section: 'other', kind: 'text' }));

  const changes = diffLines(buildLines(['a', 'b', 'c', 'd', 'e']), buildLines(['c', 'a', 'b', 'd2', 'f']));

  expect(changes.map(({ type }) => type)).toEqual(['moved', 'changed', 'added', 'removed']);
});
