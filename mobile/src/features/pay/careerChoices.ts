import {
  GRADE_LABELS,
  GRADES,
  JOB_FUNCTION_LABELS,
  JOB_FUNCTIONS,
  PROVINCES,
  type Grade,
  type JobFunction,
  type Province,
} from '@kerteriz/shared/career';
import type { Language } from '@kerteriz/shared/locale';
import type { BandQuery } from '@kerteriz/shared/pay';
import { foldText } from '@kerteriz/shared/text';
import sortBy from 'lodash/sortBy';
import type { Choice } from '../../components/ui';

const LARGEST_JOB_MARKETS: Province[] = ['İstanbul', 'Ankara', 'İzmir', 'Bursa', 'Kocaeli', 'Antalya'];

export const CITY_CHOICES: Choice<Province>[] = [
  ...new Set([...LARGEST_JOB_MARKETS, ...sortBy(PROVINCES, foldText)]),
].map((city) => ({ value: city, label: city }));

export function getFunctionChoices(language: Language, excludedFunction?: JobFunction): Choice<JobFunction>[] {
  return JOB_FUNCTIONS.filter((value) => value !== excludedFunction).map((value) => ({
    value,
    label: JOB_FUNCTION_LABELS[value][language],
  }));
}

export function getGradeChoices(language: Language): Choice<Grade>[] {
  return GRADES.map((value) => ({ value, label: `${value} ${GRADE_LABELS[value][language]}` }));
}

export function formatBandQuery(query: BandQuery, language: Language): string {
  return [JOB_FUNCTION_LABELS[query.function][language], query.grade, query.city].join(' · ');
}
