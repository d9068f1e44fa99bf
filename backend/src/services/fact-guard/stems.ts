const MAX_WORD_LENGTH = 32;
const MIN_STEM_LENGTH = 2;
const MIN_ENGLISH_STEM_LENGTH = 3;

// Turkish suffix chains in folded spelling. They omit negation (-me, -siz) and agents (-ci), which change the fact.
const CASE = '([yn]?[aeiu]|n?[dt][ae](n|ki)?|n?[iu]n|y?l[ae])?';
const NOUN = `(l[ae]r)?([iu]?m([iu]z)?|s?[iu])?${CASE}(y?[dt][iu][mr]|y[dt][iu]|y?[iu]m)?`;
const FINITE =
  '[dt][iu][mk]?|[iu]?yor(um|uz|dum?)?|m[iu]s(t[iu][mr]?|[iu]m)?|m[ae]kt[ae](yim|dir)?|[aeiu]?r([iu]m|ken)';
const NON_FINITE = `y?[ae]r[ae]k|y?[iu]p|m[ae]k|y?[iu]nc[ae]|(y?[ae]n|y?[ae]c[ae][kg]|m[ae]|[dt][iu][kg]|[iu][ms])${NOUN}`;
const VERB = `([iu]l|[iu]?n([iu]l)?)?(y?[ae]bil)?(${FINITE}|${NON_FINITE})`;

const NOUN_SUFFIX_PATTERN = new RegExp(
  `^((l[iu][kg]?|l[iu]l[iu][kg]|s[ae]l|c[iu]l[iu][kg])?${NOUN}|l[ae](nd[iu]r|st[iu]r|s)?${VERB})$`,
);
const VERB_SUFFIX_PATTERN = new RegExp(`^${VERB}$`);
const ENGLISH_SUFFIX_PATTERN = /^(e?s|ed|ie[sd]|ings?|ly|al(ly)?|ments?|(at)?ions?|[ae]nce|ity|ive|ness|ship)$/;
const CONSONANT_ALTERNATIONS: Record<string, string> = { g: 'k', b: 'p', d: 't' };

/** Removes British spellings and the changes that a suffix causes: `plann-ed`, `manag-ing`, `hazırl-ıyor`. */
function normalizeStem(stem: string): string {
  return stem
    .replace(/(?<=..[iy])z(?=(er?)?$|ation)/, 's')
    .replace(/(?<=...o)ur$/, 'r')
    .replace(/(?<=..[bt])re$/, 'er')
    .replace(/(?<=...)[aey]$/, '')
    .replace(/(?<=..)(.)\1$/, '$1');
}

/** Undoes Turkish consonant softening: `ekib` in `ekibi` is `ekip`. */
function hardenStem(stem: string): string {
  return stem.replace(/[gbd]$/, (consonant) => CONSONANT_ALTERNATIONS[consonant] ?? consonant);
}

/** Returns the stem of a dictionary form. The stem of a Turkish infinitive ends in `-`. */
export function getDictionaryStem(key: string): string {
  return /..m[ae]k$/.test(key) ? `${normalizeStem(key.slice(0, -3))}-` : normalizeStem(key);
}

/** Returns every stem that the folded word `key` can have in Turkish or English, longest first. */
export function listStems(key: string): string[] {
  const stems = new Set([normalizeStem(key)]);
  if (key.length > MAX_WORD_LENGTH) return [...stems];

  for (let length = key.length - 1; length >= MIN_STEM_LENGTH; length--) {
    const stem = key.slice(0, length);
    const suffix = key.slice(length);
    if (VERB_SUFFIX_PATTERN.test(suffix))
      stems.add(`${normalizeStem(stem)}-`).add(`${normalizeStem(hardenStem(stem))}-`);
    // `taşıdım` and `oldum` are past tenses, not forms of `taşıt` and `old`.
    const splitsPastTense = stem.endsWith('d') && /^[iu]m$/.test(suffix);
    if (NOUN_SUFFIX_PATTERN.test(suffix) && !splitsPastTense) {
      stems.add(normalizeStem(stem)).add(normalizeStem(hardenStem(stem)));
      // The plural of a compound hides its ending: `gösterge panel-leri` is `gösterge paneli`.
      if (/^l[ae]ri/.test(suffix)) for (const ending of ['i', 'u', 'si']) stems.add(stem + ending);
      // Some nouns drop a vowel before a suffix: `devr-i` is `devir`.
      if (/^[iu]/.test(suffix) && /[^aeiou]{2}$/.test(stem))
        stems.add(hardenStem(stem.replace(/.$/, `${suffix.charAt(0)}$&`)));
    }
    // A shorter English stem has lost its final e: `us-ing`.
    if (ENGLISH_SUFFIX_PATTERN.test(suffix))
      stems.add(length < MIN_ENGLISH_STEM_LENGTH && suffix !== 's' ? `${stem}e` : normalizeStem(stem));
  }
  if (/^re.{4,}(ed|ing)$/.test(key)) stems.add(normalizeStem(key.replace(/^re|(ed|ing)$/g, '')));
  return [...stems];
}
