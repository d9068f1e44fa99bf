import { describe, expect, it } from 'vitest';
import { readYamlFixture } from '../../../../test/readYamlFixture.ts';
import { CASE_TEXTS } from '../../../locales/cases.ts';
import { gradeAnswer } from '../grading/gradeAnswer.ts';
import { getCase } from '../library.ts';

const BLIND_EXAMPLES = readYamlFixture('blindExamples.yaml', import.meta.url);
const EXAMPLES = [...BLIND_EXAMPLES, ...readYamlFixture('decisionExamples.yaml', import.meta.url)];

function gradeExample({ caseId, language }, answer) {
  return gradeAnswer(getCase(caseId), answer, language);
}

function gradeOppositeDecision(example) {
  return gradeExample(example, example.strong.replace(example.decision, example.oppositeDecision));
}

describe.each(EXAMPLES)('the $language strong answer to $caseId', (example) => {
  const { grade, strengths } = gradeExample(example, example.strong);

  it('scores at least 75', () => {
    expect(grade).toBeGreaterThanOrEqual(75);
  });

  it("reaches the case's numeric answer", () => {
    expect(strengths.map(({ criterion }) => criterion)).toContain('arithmetic');
  });

  it('scores under 75 with the opposite decision', () => {
    expect(gradeOppositeDecision(example).grade).toBeLessThan(75);
  });

  it('earns no praise for the opposite decision', () => {
    expect(gradeOppositeDecision(example).strengths.map(({ criterion }) => criterion)).not.toContain('recommendation');
  });
});

describe.each(BLIND_EXAMPLES.filter(({ medium }) => medium))('the $language answers to $caseId', (example) => {
  const getGrade = (level) => gradeExample(example, example[level]).grade;

  it('rank strong, medium and weak in that order', () => {
    expect(getGrade('strong')).toBeGreaterThan(getGrade('medium'));
    expect(getGrade('medium')).toBeGreaterThan(getGrade('weak'));
  });

  it('score under 75 with wrong arithmetic, and are told so', () => {
    const { grade, headline } = gradeExample(example, example.wrongArithmetic);

    expect(grade).toBeLessThan(75);
    expect(headline).toBe(CASE_TEXTS[example.language].headlines.wrong);
  });

  it.each(['keywordList', 'offTopic'])('score at most 30 as %s', (level) => {
    expect(getGrade(level)).toBeLessThanOrEqual(30);
  });
});

it.each(['motorway-charging', 'delivery-fleet', 'factory-bottleneck'])(
  'quotes the decision of %s, not its method or next step',
  (caseId) => {
    const example = BLIND_EXAMPLES.find((candidate) => candidate.caseId === caseId);
    const { strengths } = gradeExample(example, example.strong);

    expect(strengths.find(({ criterion }) => criterion === 'recommendation').quote).toContain(example.decision);
  },
);

it('does not take an excluded cost for a refusal of the proposal', () => {
  const example = EXAMPLES.find(({ caseId, language }) => caseId === 'coffee-late-hours' && language === 'tr');
  const answer = `Kirayı katmaya gerek yok. ${example.strong.replace(example.decision, 'Bu iş olur.')}`;

  expect(gradeExample(example, answer).grade).toBeGreaterThanOrEqual(75);
});

it('resumes the calculation at the wrong step, not at one that was merged into another', () => {
  const answer =
    'EBITDA is ₺96 million, or ₺118 million with synergies. At a multiple of 6, enterprise value is ₺768 million. After debt and integration Lokma can pay ₺573 million for the shares.';

  expect(gradeAnswer(getCase('pistachio-acquisition'), answer, 'en').fixes[0].fix).toContain('Enterprise value');
});

it('names the wrong result, not a correct cost of a similar size', () => {
  const answer =
    'Kargo firmasına 62 liradan 8,7 milyon ödüyoruz. Kendi filomuz için 60 araç gerekir; şoför ve kira araç başı 115 bin, toplam 7,9 milyon. Yakıt 1,97 milyon, depo 1,1 milyon, hepsi 10,97 milyon. Yani filo ayda 2,26 milyon lira daha pahalı.';

  expect(gradeAnswer(getCase('delivery-fleet'), answer, 'en').fixes[0].text).toContain('“2,26 milyon lira” is wrong');
});

describe('bilingual examples', () => {
  const examples = readYamlFixture('bilingualExamples.yaml', import.meta.url);

  it.each(examples)('praises the decision of the strong $language answer to $caseId', (example) => {
    expect(gradeExample(example, example.strong).strengths.map(({ criterion }) => criterion)).toContain(
      'recommendation',
    );
  });

  it.each(examples.filter(({ wrongDecision }) => wrongDecision))(
    'scores the wrong $language decision on $caseId under 75',
    (example) => {
      expect(gradeExample(example, example.wrongDecision).grade).toBeLessThan(75);
    },
  );
});

it.each([
  ['delivery-fleet', 'The gap is 1.26 million a month. Kordon should run its own vans.'],
  ['software-price-rise', 'Aylık kâr 1,08 milyon artıyor. Fiyata dokunmasınlar.'],
])('reads the wrong decision on %s in "%s"', (caseId, answer) => {
  expect(gradeAnswer(getCase(caseId), answer, 'en').headline).toBe(CASE_TEXTS.en.headlines.contradiction);
});

it('gives an opinion with no figure one fix', () => {
  const { fixes } = gradeAnswer(getCase('factory-bottleneck'), 'Automation is always a good investment.', 'en');

  expect(fixes).toMatchObject([CASE_TEXTS.en.defects.noFigures]);
});

it.each([
  ['', 'missing'],
  ['Demand could fall.', 'noCountermeasure'],
  ['Demand could fall. Negotiate an exit clause.', 'tooFew'],
  ['Demand could fall, so I would shorten the term.', 'tooFew'],
])('describes the risks in %j as %s', (risks, expectedRemark) => {
  const answer = `Lease it. The 120,000 extra parts earn 10.2 million, or 3.8 million after the lease. ${risks}`;
  const { fixes } = gradeAnswer(getCase('factory-bottleneck'), answer, 'en');

  expect(fixes.find(({ criterion }) => criterion === 'risks').text).toBe(CASE_TEXTS.en.risks[expectedRemark].text);
});
