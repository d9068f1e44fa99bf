import { classifyTitle, getSignalType, type SignalTopic } from './classifyTitle.ts';
import { listNamePrefixes, normalizeCompanyName } from './companyNames.ts';
import {
  findCompanyByFullName,
  findCompanyByName,
  findCompanyByTicker,
  identifyCompany,
  type CompanyIdentity,
} from './listedCompanies.ts';
import { findSectorIds, getSectorKey, hasTrendMarker } from './sectors.ts';

const MAX_NAME_WORD_COUNT = 4;
/** Consecutive capitalized words. Punctuation, including the apostrophe before a suffix, ends a run. */
const PROPER_NOUN_RUN_PATTERN = /(?<![\p{L}\p{N}'’])\p{Lu}[\p{L}\p{N}]*(?:[ &-]\p{Lu}[\p{L}\p{N}]*)*/gu;
/** A ticker in parentheses, or alone before a colon at the start. */
const TICKER_PATTERN = /(?<=\()[A-Z0-9]{3,6}(?=\))|^[A-Z0-9]{4,6}(?=:| \p{Ll})/gu;
/** A word that makes a name another company's: "Yapı Kredi Yayınları" is not the bank. */
const AFFILIATE_WORD_PATTERN = /^(yatirim|portfoy|faktoring|sigorta|emeklilik|yayinlari|vakfi|universitesi|spor)\b/;

interface ClassifiedItem {
  topic: SignalTopic;
  subjectKeys: string[];
}

/** Links a follow and a filing by a ticker that the bundled list lacks, such as that of a new listing. */
function listTickerKeys(ticker: string): string[] {
  return /^\w{3,6}$/.test(ticker) ? [`ticker:${ticker}`] : [];
}

/** Returns the keys under which signals about a followed or tracked company are stored. */
export function listCompanyKeys({ normalizedName, ticker, listedCompany }: CompanyIdentity): string[] {
  return [listedCompany?.key ?? normalizedName, ...listTickerKeys(ticker)];
}

export function classifyFiling(title: string, company: string, tickerCode: string): ClassifiedItem {
  const { normalizedName: name, ticker, listedCompany } = identifyCompany(company, tickerCode);
  const nameKeys = listedCompany ? [listedCompany.key, name] : [name, ...listNamePrefixes(name)];
  return { topic: classifyTitle(title), subjectKeys: [...nameKeys.filter(Boolean), ...listTickerKeys(ticker)] };
}

/** Returns the names that may start at each word of `run`, longest first. */
function listCandidateNames(run: string): string[][] {
  const words = run.split(' ');
  return words.map((word, index) =>
    [word, ...listNamePrefixes(words.slice(index, index + MAX_NAME_WORD_COUNT).join(' '))].reverse(),
  );
}

function findListedKeys(run: string): string[] {
  const company = findCompanyByName(run);
  if (company) return [company.key];
  // In a title-case headline the run goes on past the name, so only whole names count.
  return listCandidateNames(run).flatMap((names) => {
    const name = names.find(findCompanyByFullName) ?? '';
    const followingWords = run.slice(run.indexOf(name) + name.length + 1);
    const isAffiliate = AFFILIATE_WORD_PATTERN.test(followingWords) && !followingWords.includes(' ');
    return isAffiliate ? [] : (findCompanyByFullName(name)?.key ?? []);
  });
}

/** Stores every proper noun of a headline as a key, so that a company that is followed later finds it too. */
export function classifyHeadline(title: string): ClassifiedItem {
  const runs = (title.match(PROPER_NOUN_RUN_PATTERN) ?? []).map(normalizeCompanyName);
  const tickerKeys = (title.match(TICKER_PATTERN) ?? []).flatMap((ticker) => findCompanyByTicker(ticker)?.key ?? []);
  const listedKeys = [...tickerKeys, ...runs.flatMap(findListedKeys)];
  const nameKeys = runs.flatMap(listCandidateNames).flat();

  // A sector word inside a name, as in "Marmara Gıda", does not make the headline a sector's.
  const textOutsideNames = title.replace(PROPER_NOUN_RUN_PATTERN, (run) =>
    run.includes(' ') && !/se[kc]t[oö]r/i.test(run) ? '' : run,
  );
  const sectorIds = listedKeys.length === 0 && hasTrendMarker(title) ? findSectorIds(textOutsideNames) : [];
  const titleTopic = classifyTitle(title);
  // A risk keeps its topic, because the headline may name an unlisted company.
  return {
    topic: sectorIds.length > 0 && getSignalType(titleTopic) !== 'layoff' ? 'sectorTrend' : titleTopic,
    subjectKeys: [...new Set([...listedKeys, ...nameKeys, ...sectorIds.map(getSectorKey)])],
  };
}
