import { endsWithVoicelessConsonant, endsWithVowel, getHighVowel } from './harmony.ts';

export type Tense = 'past' | 'present';

/** Conjugates a verb stem in the first person singular: `takip et` gives `takip ettim` or `takip ediyorum`. */
export function conjugateFirstPerson(stem: string, tense: Tense): string {
  if (tense === 'past') return `${stem}${endsWithVoicelessConsonant(stem) ? 't' : 'd'}${getHighVowel(stem)}m`;
  const base = endsWithVowel(stem) ? stem.slice(0, -1) : stem.replace(/(^| |kayd|keşf)et$/, '$1ed');
  return `${base}${getHighVowel(base)}yorum`;
}
