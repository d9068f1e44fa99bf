import { JOB_FUNCTIONS } from '@kerteriz/shared/career';
import { expect, it } from 'vitest';
import { findKeywords, getCoreKeywords, getImpliedKeywordIds, getKeyword, listKeywords } from '../index.ts';
import { SPELLINGS } from '../taxonomy.ts';

it('has at least 1,500 keywords', () => {
  expect(listKeywords().length).toBeGreaterThanOrEqual(1500);
});

it.each(JOB_FUNCTIONS)('covers the %s function', (jobFunction) => {
  expect(listKeywords().filter(({ functions }) => functions.includes(jobFunction)).length).toBeGreaterThanOrEqual(40);
  expect(getCoreKeywords(jobFunction)).toHaveLength(15);
});

it('gives each id to one keyword', () => {
  expect(SPELLINGS.filter(({ keyword }) => getKeyword(keyword.id) !== keyword)).toEqual([]);
});

it('resolves every spelling to its own keyword', () => {
  expect(SPELLINGS.filter(({ term, keyword }) => findKeywords(term)[0]?.keyword !== keyword)).toEqual([]);
});

it('names only existing keywords as parents', () => {
  expect(listKeywords().flatMap(({ parentIds }) => parentIds.filter((id) => !getKeyword(id)))).toEqual([]);
});

it('implies the broader keywords of a specific one', () => {
  expect(getImpliedKeywordIds('sap-fi')).toEqual(['sap-fi', 'sap', 'erp']);
  expect(getImpliedKeywordIds('postgresql')).toContain('sql');
});

it.each([
  ['Maximo', 'CMMS'],
  ['Tableau Server', 'Tableau'],
  ['VB.NET', 'Visual Basic'],
  ['GC-MS', 'gaz kromatografisi'],
  ['VDA 6.3', 'VDA'],
  ['İSG uzmanlığı', 'İSG sertifikası'],
  ['Lean Six Sigma', 'Six Sigma'],
])('treats %s as narrower than %s, not as its alias', (specificTerm, generalTerm) => {
  const [specificId, generalId] = [specificTerm, generalTerm].map((term) => findKeywords(term)[0].keyword.id);
  expect(getImpliedKeywordIds(specificId)).toContain(generalId);
  expect(getImpliedKeywordIds(generalId)).not.toContain(specificId);
});

it.each([
  ['Basel II', 'Basel III'],
  ['ICP-OES', 'ICP-MS'],
  ['PFMEA', 'DFMEA'],
])('does not let %s imply %s', (term, otherTerm) => {
  const [id, otherId] = [term, otherTerm].map((text) => findKeywords(text)[0].keyword.id);
  expect(getImpliedKeywordIds(id)).not.toContain(otherId);
});
