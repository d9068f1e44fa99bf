import { expect, it } from 'vitest';
import { createPostingMatcher } from '../relevance.ts';
import { sortSkillList } from '../sortSkillList.ts';

const findMatches = createPostingMatcher([{ id: 'sql', term: 'SQL', importance: 'required' }]);

it("moves the posting's skill to the start of a plain list", () => {
  expect(sortSkillList('Python, Tableau, SQL', findMatches)).toBe('SQL, Python, Tableau');
});

it.each([
  'Temel düzeyde Python, SQL, Tableau',
  'Familiar with Python, SQL, Tableau',
  'Python, Tableau, SQL kullanıyorum.',
])('keeps the order of "%s", whose other words apply to every item', (text) => {
  expect(sortSkillList(text, findMatches)).toBe(text);
});
