import path from 'node:path';
import { capitalizeFirstLetter, toLowerCase } from '@kerteriz/shared/text';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';
import { readCsvRows } from '../../csv/readCsvRows.ts';
import { CONTENT_DIRECTORY } from '../../loadContent.ts';
import { listNamePrefixes, normalizeCompanyName } from './companyNames.ts';
import { foldWords } from './wordPatterns.ts';

const MAX_SEARCH_RESULT_COUNT = 8;
/** A word with no vowel, or one that starts with a doubled letter: QNB, BBVA. */
const ACRONYM_PATTERN = /^[^AEIİOÖUÜY]+$|^(.)\1/;

interface ListedCompany {
  key: string;
  displayName: string;
  tickers: string[];
  sectorId: string | undefined;
  hasBrand: boolean;
  /** The legal name and the brands, normalized. */
  names: string[];
  /** Every word of the names and tickers, each after a space. */
  searchText: string;
}

export interface CompanyIdentity {
  normalizedName: string;
  /** The given ticker, folded, or an empty string. */
  ticker: string;
  listedCompany: ListedCompany | undefined;
}

function formatNameWord(word: string): string {
  if (word === 'VE') return 've';
  return ACRONYM_PATTERN.test(word) ? word : capitalizeFirstLetter(toLowerCase(word, 'tr'), 'tr');
}

function formatLegalName(legalName: string): string {
  const shortName = legalName.replace(/( (SANAYİİ?|TİCARET|VE))* (T\.)?A\.[ŞO]\.?$/, '');
  return shortName.replace(/\p{L}+/gu, formatNameWord);
}

const COMPANIES_PATH = path.join(CONTENT_DIRECTORY, 'signals/listed-companies.csv');
const companyRowSchema = z.object({ name: z.string(), tickers: z.string(), sector: z.string(), brands: z.string() });

const COMPANIES = readCsvRows(COMPANIES_PATH, companyRowSchema).map((row): ListedCompany => {
  const brands = row.brands.split('|').filter(Boolean);
  const names = [row.name, ...brands].map(normalizeCompanyName);
  return {
    key: `listed:${normalizeCompanyName(row.name)}`,
    displayName: brands[0] ?? formatLegalName(row.name),
    tickers: row.tickers.split(' '),
    sectorId: row.sector || undefined,
    hasBrand: brands.length > 0,
    names,
    searchText: ` ${names.join(' ')} ${row.tickers.toLowerCase()}`,
  };
});

/** Maps each key to its company. A key that two companies share maps to undefined. */
function indexCompanies(listKeys: (company: ListedCompany) => string[]): Map<string, ListedCompany | undefined> {
  const companiesByKey = new Map<string, ListedCompany | undefined>();
  for (const company of COMPANIES) {
    for (const key of new Set(listKeys(company)))
      companiesByKey.set(key, companiesByKey.has(key) ? undefined : company);
  }
  return companiesByKey;
}

const COMPANIES_BY_TICKER = indexCompanies((company) => company.tickers.map(foldWords));
const COMPANIES_BY_NAME = indexCompanies((company) => company.names);
const COMPANIES_BY_PREFIX = indexCompanies((company) => company.names.flatMap(listNamePrefixes));

export function findCompanyByTicker(ticker: string): ListedCompany | undefined {
  return COMPANIES_BY_TICKER.get(foldWords(ticker));
}

export function findCompanyByFullName(normalizedName: string): ListedCompany | undefined {
  return COMPANIES_BY_NAME.get(normalizedName);
}

/** Also accepts the first words of a name when only one company starts with them. */
export function findCompanyByName(normalizedName: string): ListedCompany | undefined {
  return COMPANIES_BY_NAME.get(normalizedName) ?? COMPANIES_BY_PREFIX.get(normalizedName);
}

/** `name` may also be a ticker. */
export function identifyCompany(name: string, tickerCode?: string | null): CompanyIdentity {
  const normalizedName = normalizeCompanyName(name);
  const ticker = tickerCode ? foldWords(tickerCode) : '';
  const listedCompany =
    COMPANIES_BY_TICKER.get(ticker) ?? findCompanyByName(normalizedName) ?? findCompanyByTicker(name);
  return { normalizedName, ticker, listedCompany };
}

/** Returns the companies in which every word of `query` starts a word of a name, brand or ticker; best match first. */
export function searchListedCompanies(query: string): ListedCompany[] {
  const { normalizedName: normalizedQuery, listedCompany: exactMatch } = identifyCompany(query);
  if (!normalizedQuery) return [];
  const wordPrefixes = normalizedQuery.split(' ').map((word) => ` ${word}`);
  const matches = COMPANIES.filter(({ searchText }) => wordPrefixes.every((prefix) => searchText.includes(prefix)));
  return sortBy(matches, [
    (company) => company !== exactMatch,
    (company) => !company.names.some((name) => name.startsWith(normalizedQuery)),
    (company) => !company.hasBrand,
  ]).slice(0, MAX_SEARCH_RESULT_COUNT);
}
