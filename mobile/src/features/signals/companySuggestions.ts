import { companyNameSchema, type CompanyFollow, type CompanySuggestion } from '@kerteriz/shared/signals';
import { foldText } from '@kerteriz/shared/text';

export function createNamedSuggestion(company: string): CompanySuggestion {
  return { company, tickerCode: null, sector: null };
}

type CompanyIdentity = Pick<CompanySuggestion, 'company' | 'tickerCode'>;

function isSameCompany(first: CompanyIdentity, second: CompanyIdentity): boolean {
  return (
    foldText(first.company) === foldText(second.company) ||
    (Boolean(first.tickerCode) && first.tickerCode === second.tickerCode)
  );
}

export function findFollow(follows: CompanyFollow[], company: string): CompanyFollow | undefined {
  return follows.find((follow) => isSameCompany(follow, createNamedSuggestion(company)));
}

/** Returns at most `maxCount` valid candidates that are neither repeated nor followed already. */
export function selectNewCompanies(
  candidates: CompanySuggestion[],
  follows: CompanyFollow[],
  maxCount: number,
): CompanySuggestion[] {
  const selection: CompanySuggestion[] = [];
  for (const candidate of candidates) {
    if (selection.length === maxCount) break;
    const isKnown = [...follows, ...selection].some((company) => isSameCompany(company, candidate));
    if (!isKnown && companyNameSchema.safeParse(candidate.company).success) selection.push(candidate);
  }
  return selection;
}
