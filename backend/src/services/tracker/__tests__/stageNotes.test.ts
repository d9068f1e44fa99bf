import { LANGUAGES } from '@kerteriz/shared/locale';
import { OUTCOMES, STAGES } from '@kerteriz/shared/tracker';
import { describe, expect, it } from 'vitest';
import { renderStageNote } from '../stageNotes.ts';

const line = { text: 'CV line' };
const MATCHED_KEYWORDS = [
  { id: 'english', term: 'English', importance: 'required', line },
  { id: 'excel', term: 'Excel', importance: 'required', line },
  { id: 'ifrs', term: 'IFRS', importance: 'required', line },
];
const MISSING_KEYWORD = { id: 'power-bi', term: 'Power BI', importance: 'required' };
const JOB = { keywords: [...MATCHED_KEYWORDS, MISSING_KEYWORD], findUnmetCondition: () => undefined };
const STATUSES = [...STAGES.map((stage) => [[stage], null]), ...OUTCOMES.map((outcome) => [['closed'], outcome])];

function buildApplication(stages, outcome = null) {
  const stageHistory = stages.map((stage) => ({ stage, changedAt: '2027-01-08T09:00:00.000Z' }));
  return { company: 'Kuzey Sigorta', role: 'Analist', stage: stages.at(-1), outcome, stageHistory };
}

describe.each(LANGUAGES)('in %s', (language) => {
  it.each([JOB, undefined])('writes a different note about the company for each stage and outcome (%#)', (job) => {
    const notes = STATUSES.map((status) => renderStageNote(buildApplication(...status), job, language));

    expect(new Set(notes).size).toBe(STATUSES.length);
    expect(notes.filter((note) => !note.includes('Kuzey Sigorta'))).toEqual([]);
  });
});

it.each(['preferred', 'alternative'])('does not call a missing %s keyword a gap', (importance) => {
  const keywords = [...MATCHED_KEYWORDS, { ...MISSING_KEYWORD, importance }];

  expect(renderStageNote(buildApplication(['onsite']), { ...JOB, keywords }, 'en')).not.toContain('Power BI');
});

it('names an unmet condition before the user applies', () => {
  const match = { ...JOB, findUnmetCondition: () => ({ label: 'Advanced German' }) };

  expect(renderStageNote(buildApplication(['saved']), match, 'en')).toContain('“Advanced German”');
});

it('asks for proof of a skill, not of a language or Office', () => {
  expect(renderStageNote(buildApplication(['hm']), JOB, 'en')).toContain('proof of “IFRS”');
});

it('advises against applying with a low match', () => {
  expect(renderStageNote(buildApplication(['saved']), { ...JOB, keywords: [MISSING_KEYWORD] }, 'tr')).toContain(
    'eşleşme %0; bu CV ile elenirsiniz',
  );
});

it('uses a generic subject when the posting hides the company', () => {
  const application = { ...buildApplication(['recruiter']), company: '', role: '' };

  expect(renderStageNote(application, undefined, 'en')).toMatch(/^The employer .* this role today\.$/);
});

it.each([
  [['hm', 'applied'], null, /^Moved back\./],
  [['closed', 'hm'], null, /^Reopened\./],
  [['hm', 'closed'], 'rejected', /after meeting you/],
  [['applied', 'closed'], 'rejected', /did not interview you.*Power BI/],
])('reads the history %j', (stages, outcome, expectedPattern) => {
  expect(renderStageNote(buildApplication(stages, outcome), JOB, 'en')).toMatch(expectedPattern);
});
