import { findProvince, type Province } from '@kerteriz/shared/career';
import uniq from 'lodash/uniq.js';

/** Returns the provinces that `text` names with a capital letter, so that "ordu" and "ağrı" stay words. */
export function findProvinces(text: string): Province[] {
  return uniq((text.match(/\p{Lu}(?:\p{Ll}+|\p{Lu}+)/gu) ?? []).flatMap((word) => findProvince(word) ?? []));
}
