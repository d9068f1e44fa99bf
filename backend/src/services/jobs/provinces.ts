import { findProvince, type Province } from '@kerteriz/shared/career';
import uniq from 'lodash/uniq.js';

// A capital or an apostrophe marks a name, so "ordu" and "ağrı" stay everyday words.
const NAME_PATTERN = /\p{Lu}(?:\p{Ll}+|\p{Lu}+)|(?<!\p{L})\p{Ll}+(?=['’])/gu;
const LOCATIVE_PATTERN = /[dt][ae]$/;

export function findProvinces(text: string): Province[] {
  return uniq(
    (text.match(NAME_PATTERN) ?? []).flatMap(
      (word) => findProvince(word) ?? findProvince(word.replace(LOCATIVE_PATTERN, '')) ?? [],
    ),
  );
}
