import type { Language } from '@kerteriz/shared/locale';
import { findCountedTerms } from './countedTerms.ts';
import {
  getBound,
  getChangeRole,
  getDirection,
  getDurationRole,
  isDuration,
  type Bound,
  type Direction,
  type Role,
} from './figureWording.ts';
import { NUMBER_LEXICON } from './numberLexicon.ts';
import type { Quantity } from './quantities.ts';
import { getConnector, getContextWindow } from './spans.ts';
import { isChangeTerm, isPlural, type Term } from './terms.ts';

/** A quantity with what its sentence says about it. */
export interface Figure extends Quantity {
  bound: Bound;
  role: Role;
  /** The direction that the wording of the figure shows: `20% less`. */
  direction: Direction;
  /** What a plain number counts (`users` in `14 users`), or the month of a year. */
  countedTerms: Term[];
}

const CONTEXT_LENGTH = 60;
const MILLION = 1_000_000;
/** A start that is this many times its end has no scale to inherit: `from 500 to 2 million`. */
const MAX_RANGE_RATIO = 3;
const RANGE_CONNECTOR_PATTERN = /^,? ?([-–]|to|and|(down |up )?from|instead of|rather than|ile|ila|yerine) ?$/;
const RATIO_CONNECTOR_PATTERN = /^ (out )?of (the (\w+'s )?)?$/;
/** A change whose direction only its figures show: `went from 10 weeks to 3`. */
const UNDIRECTED_CHANGE_PATTERN =
  /\b(went|going|gone|changed) from |\b(instead of|rather than|yerine) \S?\d|[dt][ae]n %?\d.{1,20} ula[şs]/i;
const ORDINAL_LABEL_PATTERN = /\b(year|grade|level|tier|phase|camera|terminal|faz|duzey|seviye) #/;

/** Returns 18 million for `18` in `from 18 to 27 million`. Thousands are not inherited: `from 5 to 10K` is ambiguous. */
function inheritScale({ value, start }: Figure, otherEnd: Figure): number {
  const precedesMillions = start < otherEnd.start && /\d ?m(illion|ilyon|\b)/i.test(otherEnd.text);
  return precedesMillions && value * MILLION < otherEnd.value * MAX_RANGE_RATIO ? value * MILLION : value;
}

/** Gives a bare number the unit and the noun of the other end of its range or ratio: `from 10 to 6 days`, `3 of 5 tasks`. */
function inheritUnit(sentence: string, figure: Figure, neighbours: (Figure | undefined)[]): Figure {
  const otherEnd = neighbours.find((other) => {
    if (!other || other.unit === 'calendarYear' || ![other.unit, 'count'].includes(figure.unit)) return false;
    const connector = getConnector(sentence, figure, other);
    const isRatio = other.start > figure.start && RATIO_CONNECTOR_PATTERN.test(connector);
    const isBare = figure.countedTerms.every(({ end }) => end < other.start);
    return (
      (isBare && (isRatio || RANGE_CONNECTOR_PATTERN.test(connector))) ||
      [figure.role, other.role].sort().join() === 'from,to'
    );
  });
  if (!otherEnd) return figure;
  const countedTerms = otherEnd.unit === figure.unit ? [...figure.countedTerms, ...otherEnd.countedTerms] : [];
  return { ...figure, value: inheritScale(figure, otherEnd), unit: otherEnd.unit, countedTerms };
}

/** Reads a unit that does not follow its number directly: `7+ years`, `three consecutive years`. */
function readDelayedUnit(figure: Figure): Figure {
  const [first, second] = figure.countedTerms.filter(({ start }) => start >= figure.end);
  const noun = first && !/\+|plus/.test(first.separator) && !isPlural(first) ? second : first;
  const unit = NUMBER_LEXICON.units.get(noun?.key.replace(/(l[iu]k|d[iu]r|i)$/, '') ?? '');
  // In `2 first-year courses` and `2 yeni yıllık plan`, the unit modifies another noun.
  const isModifier = noun !== undefined && (noun.separator.endsWith('-') || noun.key.endsWith('k'));
  const isDelayed = figure.unit === 'count' && unit && (noun === first || (isDuration(unit) && !isModifier));
  return isDelayed ? { ...figure, unit, countedTerms: [] } : figure;
}

export function describeFigures(sentence: string, quantities: Quantity[], terms: Term[], language: Language): Figure[] {
  const statesChange = terms.some(isChangeTerm) || UNDIRECTED_CHANGE_PATTERN.test(sentence);
  return quantities
    .map((quantity) => {
      const contextWindow = getContextWindow(sentence, quantity, CONTEXT_LENGTH);
      const unit = quantity.unit === 'count' && ORDINAL_LABEL_PATTERN.test(contextWindow) ? 'ordinal' : quantity.unit;
      return {
        ...quantity,
        unit,
        bound: getBound(quantity, contextWindow),
        direction: getDirection(quantity, contextWindow),
        role:
          statesChange || unit === 'percent'
            ? getChangeRole(quantity, contextWindow)
            : getDurationRole(quantity, contextWindow),
        countedTerms: findCountedTerms(sentence, { ...quantity, unit }, terms, contextWindow, language),
      };
    })
    .map(readDelayedUnit)
    .map((figure, index, figures) => {
      const step = figure.role === 'to' ? -1 : 1;
      return inheritUnit(sentence, figure, [figures[index + step], figures[index - step]]);
    });
}
