import { expect, it } from 'vitest';
import { parseEvidence } from '../evidence.ts';
import { findUnsupportedTerms } from '../rules/unsupportedTerms.ts';
import { parseSentences } from '../sentences.ts';

function listUnsupportedWords(source, rewrite) {
  const evidence = parseEvidence([source]);
  return parseSentences(rewrite)
    .flatMap((sentence) => findUnsupportedTerms(sentence, evidence))
    .map(({ text }) => text);
}

it.each([
  ['Joined the audit committee.', 'Formed the audit committee.', 'Formed'],
  ['Edited a short film.', 'Edited a feature film.', 'feature'],
  ['Algoritmayı test ettim.', 'Algoritmayı sahada test ettim.', 'sahada'],
])('rejects an everyday word that carries a claim: %s → %s', (source, rewrite, expectedWord) => {
  expect(listUnsupportedWords(source, rewrite)).toEqual([expectedWord]);
});

it.each([
  ['Drafted the bid.', 'Submitted the bid.', 'Submitted'],
  ['Doubled organic traffic.', 'Doubled total traffic.', 'total'],
  ['Fizik bölümünü bıraktım.', 'Fizik bölümünü bitirdim.', 'bitirdim'],
])('rejects a free word that replaces a specific one: %s → %s', (source, rewrite, expectedWord) => {
  expect(listUnsupportedWords(source, rewrite)).toEqual([expectedWord]);
});

it.each([
  ['Monthly VAT returns', 'Submitted monthly VAT returns.'],
  ['40 saatlik Excel kursu', 'Toplam 40 saatlik Excel kursunu bitirdim.'],
])('accepts a free word that replaces nothing: %s → %s', (source, rewrite) => {
  expect(listUnsupportedWords(source, rewrite)).toEqual([]);
});

it.each([
  ['Found a supplier in Bursa.', 'Founded a supplier in Bursa.', 'Founded'],
  ['Flagged two releases.', 'Flagged two flagship releases.', 'flagship'],
  ['Yazılım testleri yaptım.', 'Yazılım testleri yazdım.', 'yazdım'],
])('rejects a word that only resembles a word of the evidence: %s → %s', (source, rewrite, expectedWord) => {
  expect(listUnsupportedWords(source, rewrite)).toEqual([expectedWord]);
});

it.each([
  ['Diagnosed pump faults.', 'Identified pump faults.', 'Diagnosed'],
  ['Muhasebe yazılımı geliştirdim.', 'Muhasebe yazılımı kurdum.', 'geliştirdim'],
])('lets "%s" support "%s" and not the reverse', (strongerLine, weakerLine, expectedWord) => {
  expect(listUnsupportedWords(strongerLine, weakerLine)).toEqual([]);
  expect(listUnsupportedWords(weakerLine, strongerLine)).toEqual([expectedWord]);
});

it('rejects a degree that shares only its pending status with the evidence', () => {
  expect(listUnsupportedWords('MSc student in physics', 'PhD student in physics')).toEqual(['PhD student']);
});

it.each([
  [
    'Drafted statements for the company spokesperson.',
    'Drafted statements as the company spokesperson.',
    'spokesperson',
  ],
  ['Toplantıya hazine müdürüyle katıldım.', 'Toplantıya hazine müdürüyken katıldım.', 'müdürüyken'],
])("rejects someone else's title: %s → %s", (source, rewrite, expectedWord) => {
  expect(listUnsupportedWords(source, rewrite)).toEqual([expectedWord]);
});

it.each([
  ['Promoted from analyst to consultant.', 'Promoted to consultant after working as an analyst.'],
  ['Ten years in treasury, three as a team lead.', 'Worked ten years in treasury, three as team lead.'],
])("accepts the user's own title: %s → %s", (source, rewrite) => {
  expect(listUnsupportedWords(source, rewrite)).toEqual([]);
});

it("rejects a leading role that only someone else's title suggests", () => {
  expect(listUnsupportedWords('Sprint planning with the team leader', 'Led sprint planning.')).toEqual(['Led']);
});

it('accepts a Turkish noun with a past copula', () => {
  expect(listUnsupportedWords('Eczanelerden sorumluydum.', 'Sorumluluk alanım eczanelerdi.')).toEqual([]);
});
