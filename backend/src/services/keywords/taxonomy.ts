import { readdirSync } from 'node:fs';
import path from 'node:path';
import { jobFunctionSchema, type JobFunction } from '@kerteriz/shared/career';
import type { Localized } from '@kerteriz/shared/locale';
import { foldText } from '@kerteriz/shared/text';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { CONTENT_DIRECTORY, loadContent } from '../../loadContent.ts';

/** A `field` is a sector or a whole discipline, such as banking or accounting. */
const KEYWORD_CATEGORIES = ['skill', 'tool', 'standard', 'certificate', 'language', 'field'] as const;
export type KeywordCategory = (typeof KEYWORD_CATEGORIES)[number];

export interface Keyword {
  /** The English label as a slug, such as `power-bi`. */
  id: string;
  label: Localized;
  category: KeywordCategory;
  /** Empty for a keyword that belongs to no function in particular. */
  functions: JobFunction[];
  /** The directly broader keywords that this one proves. */
  parentIds: string[];
}

/** One way to write a keyword. */
export interface Spelling {
  keyword: Keyword;
  term: string;
  /** The form to show. Undefined for a paraphrase or a grammatical variant of a label, which show the label. */
  name: string | undefined;
  /** The term is an everyday word unless it has its capitals ("SOLID"). */
  needsCapitals: boolean;
  /** The term names a tool only beside other tools ("Go"). */
  needsContext: boolean;
}

const TAXONOMY_DIRECTORY = 'keywords/taxonomy';
const MARKER_PATTERN = /^[~^*]/;

// English label = Turkish label | alias, alias > parent-id, parent-id
const ENTRY_PATTERN = /^([^=|>]+)(?:=([^=|>]+))?(?:\|([^=|>]+))?(?:>([^=|>]+))?$/;
const entriesSchema = z
  .string()
  .transform((block) => block.trim().split('\n'))
  .pipe(z.array(z.string().regex(ENTRY_PATTERN)));
const taxonomyFileSchema = z.strictObject({
  functions: z.array(jobFunctionSchema),
  entries: z.partialRecord(z.enum(KEYWORD_CATEGORIES), entriesSchema),
});

function splitList(list = ''): string[] {
  return list.split(',').flatMap((item) => item.trim() || []);
}

function removeMarker(term: string): string {
  return term.trim().replace(MARKER_PATTERN, '');
}

/** Grammatical variants of one name have the same abbreviation. */
function abbreviateWords(term: string): string {
  return foldText(term).replace(/(?<=[a-z]{4})[a-z]+(?= |$)/g, '');
}

function convertToAmericanSpelling(label: string): string {
  return label
    .toLowerCase()
    .replace('elling', 'eling')
    .replace('gramme', 'gram')
    .replace('logue', 'log')
    .replace('centre', 'center')
    .replace(/(lab|col)our/, '$1or');
}

function findName(term: string, aliases: string[], { label, category }: Keyword): string | undefined {
  const labels = [label.en, label.tr];
  if (labels.includes(term) || term === convertToAmericanSpelling(label.en)) return term;
  const isVariant = (name: string): boolean =>
    category === 'tool' ? name === term : abbreviateWords(name) === abbreviateWords(term);
  // "regression" is a cognate of "Regresyon", not a variant.
  if (isVariant(label.en) || (isVariant(label.tr) && !/[st]ion$/.test(term))) return undefined;
  return aliases
    .filter((alias) => !alias.startsWith('*'))
    .map(removeMarker)
    .find(isVariant);
}

function parseEntry(entry: string, category: KeywordCategory, functions: JobFunction[]): Spelling[] {
  const [, english = '', turkish = english, aliasList, parentIds] = ENTRY_PATTERN.exec(entry) ?? [];
  const label = { en: removeMarker(english), tr: removeMarker(turkish) };
  const id = foldText(label.en).replace(/[^a-z\d+#.]+/g, '-');
  const keyword = { id, label, category, functions, parentIds: splitList(parentIds) };
  const aliases = splitList(aliasList);
  return [...new Set([english.trim(), turkish.trim(), ...aliases])].map((term) => ({
    keyword,
    term: removeMarker(term),
    name: findName(removeMarker(term), aliases, keyword),
    needsCapitals: /^[~^]/.test(term),
    needsContext: term.startsWith('~'),
  }));
}

function loadSpellings(fileName: string): Spelling[] {
  const { functions, entries } = loadContent(`${TAXONOMY_DIRECTORY}/${fileName}`, taxonomyFileSchema);
  return KEYWORD_CATEGORIES.flatMap((category) =>
    (entries[category] ?? []).flatMap((entry) => parseEntry(entry, category, functions)),
  );
}

export const SPELLINGS = readdirSync(path.join(CONTENT_DIRECTORY, TAXONOMY_DIRECTORY)).flatMap(loadSpellings);
const KEYWORDS_BY_ID = new Map(SPELLINGS.map(({ keyword }) => [keyword.id, keyword]));

const keywordIdSchema = z.string().refine((id) => KEYWORDS_BY_ID.has(id), 'must be the id of a taxonomy keyword');
const CORE_KEYWORD_IDS = loadContent('keywords/core.yaml', z.record(jobFunctionSchema, z.array(keywordIdSchema)));
const CORE_KEYWORDS = mapValues(CORE_KEYWORD_IDS, (ids) => ids.flatMap((id) => getKeyword(id) ?? []));

function listImpliedIds(id: string): string[] {
  return [id, ...(getKeyword(id)?.parentIds ?? []).flatMap(listImpliedIds)];
}

const IMPLIED_IDS_BY_ID = new Map([...KEYWORDS_BY_ID.keys()].map((id) => [id, listImpliedIds(id)]));

export function listKeywords(): Keyword[] {
  return [...KEYWORDS_BY_ID.values()];
}

export function getKeyword(id: string): Keyword | undefined {
  return KEYWORDS_BY_ID.get(id);
}

/** Returns what employers expect of `jobFunction`, most important first. */
export function getCoreKeywords(jobFunction: JobFunction): Keyword[] {
  return [...CORE_KEYWORDS[jobFunction]];
}

/** Returns `id` and every broader keyword that it proves: `sap-fi` gives `sap` and `erp`. */
export function getImpliedKeywordIds(id: string): readonly string[] {
  return IMPLIED_IDS_BY_ID.get(id) ?? [id];
}
