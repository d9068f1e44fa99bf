import { foldText } from '@kerteriz/shared/text';
import type { Quantity } from './quantities.ts';

/** `near` is just below the value. Undefined when the wording allows an exact value and a lower bound: `over 6 months`. */
export type Bound = 'exact' | 'approximate' | 'near' | 'lower' | 'upper' | undefined;
/** A figure's part in a change (`from 12% to 4%`, `by 8%`), or the kind of a duration. */
export type Role = 'from' | 'to' | 'by' | 'for' | 'within' | 'before' | undefined;

export type Direction = 'increase' | 'decrease' | undefined;

// These patterns match the folded words around a quantity, with `#` in its position. The first match applies.
const BOUND_PATTERNS: [Bound, RegExp][] = [
  ['near', /\b(nearly|almost|close to|neredeyse) #|# (\w+[ae] )?yakin\b/],
  [
    'upper',
    /\b(up to( a \w+ of)?|under|(less|fewer) than|below|at most|as (much|many|large|high) as|en (fazla|cok|gec)) #|\bsub-#/,
  ],
  ['upper', /\b(maximum|maksimum|azami) (\w+ ){0,3}#|# (\w+[aeniu] )?(varan|kadar|az\b|altin)|# kisa (bir )?sur/],
  [
    'lower',
    /\b((?<!(turn\w*|spread|took) )over|more than|(north|upwards|in excess) of|at least|above|exceeding|en az) #/,
  ],
  ['lower', /\b(minimum|asgari) (\w+ ){0,3}#|# ?(\+|-?plus\b)|# (minimum|gecen|gecti|asti|ve uzeri|or more)/],
  ['lower', /# (\w+[niu] )?(fazla|cok|askin|asan|uzeri(?!nden)|ustu)/],
  ['approximate', /(\b(about|around|roughly|approx\w*|circa|yaklasik) |~)#|# civari/],
];
/** In `from 45% up to 80%` and `took it up to 80%`, `up to` marks the end of a rise. */
const END_OF_RISE_PATTERN =
  /\b(from|bring\w*|brought|tak\w+|took|push\w+|drove) .+(?<!\b(by|of|for|with)) up to #|up to # from\b|\d'[dt][ae]n # kadar/;
const CHANGE_ROLE_PATTERNS: [Role, RegExp][] = [
  ['from', /\bfrom #|# \w+[dt][ae]n \d\S* (bin )?\w+[ae]\b/],
  ['from', /\b(instead of|rather than) #|# yerine \S?\d/],
  ['to', /# (instead of|rather than) \S?\d|\d\S* (\w+ )?yerine #/],
  ['to', END_OF_RISE_PATTERN],
  [
    'to',
    /(?<!\b(up|led|leads|leading|contribut\w+|due) )\bto #|# (seviye|duzey)\w*[ae]\b|\d (bin )?\w+[dt][ae]n # \w+[ae]\b/,
  ],
  ['by', /\bby #|\b(cut|shaved|trimmed|took) # (off|from)/],
];
const DURATION_ROLE_PATTERNS: [Role, RegExp][] = [
  ['before', /# (before|ahead|early|earlier|prior|in advance|once\w*|erken)\b/],
  ['for', /\bfor #|# (of an? |(\w+ )?okudu)/],
  ['within', /\b(with)?in #|# icinde/],
];
const DIRECTION_PATTERNS: [Direction, RegExp][] = [
  ['decrease', /# less\b(?!.* than\b)/],
  ['increase', /# more\b(?!.* than\b)/],
];
const CAUSE_PATTERN =
  /\b(as a result|so|(thanks to|owing to|because of|due to) (which|this)|after which|(which|this) (meant|led)|(leading|led) to|result(ed|ing) in|such a way|the result|consequently|thereby|allowed us)\b/i;
const HEDGE_PATTERN = /\b(about|around|roughly|approx\w*|nearly|almost|over|more than) (?=#)|~(?=#)/;
const CHANGE_NOUN_PATTERN =
  /# (oraninda )?(art|azal|dus|kisal|yuksel|buyu|increase|reduction|decrease|growth|less|fewer|more|higher|lower)/;
const TURKISH_ABLATIVE_PATTERN = /\S[dt][ae]n$/;
const TURKISH_DATIVE_PATTERN =
  /(['’]y?|(?<!sani)y|[iu]n|saat|yil|milyon|milyar|bir|uc|dord|bes|sekiz|dokuz|otuz|kirk|mis|s[ae]n)[ae]$/;

function findMatch<Value>(patterns: [Value, RegExp][], contextWindow: string): Value | undefined {
  return patterns.find(([, pattern]) => pattern.test(contextWindow))?.[0];
}

/** Returns true when `text` presents one fact as the consequence of another. */
export function statesCause(text: string): boolean {
  return CAUSE_PATTERN.test(text);
}

export function isDuration(unit: string): boolean {
  return /^(year|quarter|month|week|day|hour)$/.test(unit);
}

export function getBound({ unit, text }: Quantity, contextWindow: string): Bound {
  if (unit === 'calendarYear') return 'exact';
  if (isDuration(unit) && unit !== 'hour' && contextWindow.includes('over #')) return undefined;
  // `200 kadar` is an estimate, and `200'e kadar` a bound.
  if (contextWindow.includes('# kadar') && !TURKISH_DATIVE_PATTERN.test(foldText(text))) return 'approximate';
  return findMatch(BOUND_PATTERNS, contextWindow) ?? 'exact';
}

export function getChangeRole(quantity: Quantity, contextWindow: string): Role {
  const words = foldText(quantity.text);
  // `iki katına` and `yarıya` state the size of a change in the dative.
  if (/^(calendarYear|multiple)$/.test(quantity.unit) || /^(yari|hal[fv])/.test(words)) return undefined;
  const role = words.startsWith('by ')
    ? 'by'
    : findMatch(CHANGE_ROLE_PATTERNS, contextWindow.replace(HEDGE_PATTERN, ''));
  // The case ending in `20'den fazla` and `20'ye yakın` belongs to the bound.
  if (role || !/^(exact|approximate)$/.test(getBound(quantity, contextWindow) ?? '')) return role;
  if (TURKISH_ABLATIVE_PATTERN.test(words)) return 'from';
  if (TURKISH_DATIVE_PATTERN.test(words)) return 'to';
  return CHANGE_NOUN_PATTERN.test(contextWindow) ? 'by' : undefined;
}

export function getDurationRole({ unit, text }: Quantity, contextWindow: string): Role {
  if (!isDuration(unit)) return undefined;
  return /(ay|l)da$/i.test(text) ? 'within' : findMatch(DURATION_ROLE_PATTERNS, contextWindow);
}

/** A count shows no direction: `3 more stores` are further stores. */
export function getDirection({ unit }: Quantity, contextWindow: string): Direction {
  if (/\b(which|that) (took|knocked) # off /.test(contextWindow)) return 'decrease';
  if (END_OF_RISE_PATTERN.test(contextWindow) && unit === 'percent' && contextWindow.includes('up to #'))
    return 'increase';
  return unit !== 'count' && statesCause(contextWindow) ? findMatch(DIRECTION_PATTERNS, contextWindow) : undefined;
}
