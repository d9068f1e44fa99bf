import { foldText } from '@kerteriz/shared/text';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { termListSchema } from '../cv-studio/wording/lexicon.ts';

const MAX_WORD_LENGTH = 32;
const MIN_STEM_LENGTH = 2;
const MIN_ENGLISH_STEM_LENGTH = 3;
const MAX_CACHE_SIZE = 20_000;

// Turkish suffix chains in folded spelling. They omit negation (-me, -siz) and agents (-ci), which change the fact.
const AFTER_VOWEL = '(?<=[aeiou])';
const POSSESSIVE = `(([iu]|${AFTER_VOWEL})(m|[mn][iu]z)|(${AFTER_VOWEL}s)?[iu])?`;
const CASE = `((${AFTER_VOWEL}[yn])?([aeiu]|[dt][ae](n|ki)?|[iu]n|l[ae])|(?<=l[ae]r)c[ae]|(?<=[iu])nc[ae])?`;
const COPULA = '(y?[dt][iu][mr]|(y|(?<=l[ae]r|[iu]m|.{4}[kl]))[dt][iu]k?|y?[iu]m|y?ken)?';
const NOUN = `(l[ae]r)?${POSSESSIVE}${CASE}${COPULA}`;
const FINITE =
  '[dt][iu][mk]?|[iu]?yor(um|uz|du[mk]?)?|m[iu]s(t[iu][mr]?|[iu]m)?|m[ae]kt[ae](yi[mz]|dir|ydim?)?|(?<=[ln])[iu]r|[aeiu]?r([iu]m|d[iu]m|ken|s[ae])';
const NON_FINITE = `y?[ae]r[ae]k|y?[iu]p|m[ae]k(l[ae]|t[ae]n|t[iu]r?)?|[dt][iu]kc[ae]|y?[iu]nc[ae]|(y?[ae]n|y?[ae]c[ae][kg]|m[ae]|[dt][iu][kg]|y?[iu][ms](l[iu])?)${NOUN}`;
const VERB = `([iu]l|([iu]|${AFTER_VOWEL})n([iu]l)?)?(y?[ae]bil)?(${FINITE}|${NON_FINITE})`;

const NOUN_SUFFIX_PATTERN = new RegExp(
  `((l[iu][kg]?|l[iu]l[iu][kg]|s[ae]l|c[iu]l[iu][kg]|(?<=.{5})iyet)?${NOUN}|l[ae](nd[iu]r|st[iu]r|s)?${VERB}|l[iu]yor(um|uz)?)$`,
  'y',
);
const VERB_SUFFIX_PATTERN = new RegExp(`${VERB}$`, 'y');
const ENGLISH_SUFFIX_PATTERN =
  /(e?s|ed|(?<=ee)d|ie[sd]|ings?|i?ly|ments?|ations?|(?<=.{4})(al(ly|s)?|(at)?ion(s|al)?|[ae]nce|it(y|ies)|ive|ness|ships?)|(?<=.{6})(i[sz](e[ds]?|ing|ations?|m)|ic(s|al(ly)?)?))$/y;
const CONSONANT_ALTERNATIONS: Record<string, string> = { g: 'k', b: 'p', d: 't' };

const BASE_FORMS = loadContent(
  'fact-guard/irregular-forms.yaml',
  z
    .record(z.string(), termListSchema)
    .transform(
      (formsByBase) =>
        new Map(Object.entries(formsByBase).flatMap(([base, forms]) => forms.map((form) => [form, base]))),
    ),
);

const ROOTS = new Set(
  loadContent('fact-guard/roots.yaml', z.array(termListSchema)).flat().map(foldText).map(getDictionaryStem),
);

const stemsByKey = new Map<string, string[]>();

/** Removes British spellings and the changes that a suffix causes: `plann-ed`, `manag-ing`. */
function normalizeStem(stem: string): string {
  return stem
    .replace(/(?<=..[iy])z(?=(er?)?$|ation)/, 's')
    .replace(/(?<=...o)ur$/, 'r')
    .replace(/(?<=..[bt])re$/, 'er')
    .replace(/(?<=...)e$|(?<=..[^aeiou])y$/, '')
    .replace(/(?<=.[aeiou])([^aiu])\1$/, '$1');
}

/** Ends the stem in `-`, without the vowel that `-ıyor` replaces: `hazırl-ıyor`. */
function markVerbStem(stem: string): string {
  return `${stem.replace(/(?<=...)a$/, '')}-`;
}

/** Returns `stem` and its forms before Turkish sound changes: `ekib-i` is `ekip`, `devr-i` is `devir`. */
function listTurkishRoots(stem: string, suffix: string): string[] {
  // `verme` is a verbal noun, not a form of `verim`.
  if (!/^[aeiu]/.test(suffix) || /m[ae]$/.test(stem + suffix)) return [normalizeStem(stem)];
  const hardStem = stem.replace(/[gbd]$/, (consonant) => CONSONANT_ALTERNATIONS[consonant] ?? consonant);
  const fullStem = hardStem.replace(/(?<=[aei][^aeiou])(?=[^aeiou]$)/, 'i');
  return [stem, hardStem, fullStem].map(normalizeStem);
}

function hasSuffixAt(pattern: RegExp, key: string, offset: number): boolean {
  pattern.lastIndex = offset;
  return pattern.test(key);
}

function listStemsOfLength(key: string, length: number): string[] {
  const stem = key.slice(0, length);
  const suffix = key.slice(length);
  const stems: string[] = [];
  // `taşıdım`, `okudum` and `açtım` are past tenses, not forms of `taşıt`, `okutmak` and `act`. `analistim` is a noun.
  if (/(d|[cfhkps]t)$/.test(stem) && !stem.endsWith('ist') && /^[iu]m$/.test(suffix)) return stems;
  if (hasSuffixAt(VERB_SUFFIX_PATTERN, key, length)) {
    stems.push(...listTurkishRoots(stem, suffix).map(markVerbStem));
  }
  if (hasSuffixAt(NOUN_SUFFIX_PATTERN, key, length)) {
    stems.push(...listTurkishRoots(stem, suffix));
    // A plural or a possessive hides the ending of a compound: `gösterge panel-leri` is `gösterge paneli`.
    const endings = /[aeiou]$/.test(stem) ? ['si'] : ['i', 'u'];
    if (/^(l[ae]ri|[iu]?m)/.test(suffix)) stems.push(...endings.map((ending) => stem + ending));
  }
  if (hasSuffixAt(ENGLISH_SUFFIX_PATTERN, key, length)) {
    // A shorter English stem has lost its final e: `us-ing`.
    stems.push(length < MIN_ENGLISH_STEM_LENGTH && suffix !== 's' ? `${stem}e` : normalizeStem(stem));
  }
  return stems;
}

function computeStems(key: string): string[] {
  const baseForm = BASE_FORMS.get(key);
  if (baseForm) return [key, baseForm].map(normalizeStem);
  const stems = [normalizeStem(key)];
  for (let length = key.length - 1; length >= MIN_STEM_LENGTH; length--) stems.push(...listStemsOfLength(key, length));
  if (/^re.{4,}(ed|ing)$/.test(key)) stems.push(normalizeStem(key.replace(/^re|(ed|ing)$/g, '')));
  // A restored vowel makes no root: `yazılmış` is not a form of `yazılım`.
  const rootIndex = stems.findIndex((stem) => ROOTS.has(stem) && key.startsWith(stem.slice(0, -1)));
  return [...new Set(rootIndex === -1 ? stems : stems.slice(0, rootIndex + 1))];
}

export function isIrregularForm(stem: string): boolean {
  return BASE_FORMS.has(stem) || BASE_FORMS.has(`${stem}e`);
}

/** Returns the stem of a dictionary form. The stem of a Turkish infinitive ends in `-`. */
export function getDictionaryStem(key: string): string {
  return /..m[ae]k$/.test(key) ? markVerbStem(normalizeStem(key.slice(0, -3))) : normalizeStem(key);
}

/** Returns every stem that the folded word `key` can have in Turkish or English, longest first. */
export function listStems(key: string): string[] {
  if (key.length > MAX_WORD_LENGTH) return [key];
  if (stemsByKey.size >= MAX_CACHE_SIZE) stemsByKey.clear();
  const stems = stemsByKey.get(key) ?? computeStems(key);
  stemsByKey.set(key, stems);
  return stems;
}
