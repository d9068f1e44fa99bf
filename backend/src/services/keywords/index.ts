export { findKeywords, type KeywordMatch } from './findKeywords.ts';
export {
  getCoreKeywords,
  getImpliedKeywordIds,
  getKeyword,
  listKeywords,
  type Keyword,
  type KeywordCategory,
} from './taxonomy.ts';
export { findKeywordsAndParaphrases } from './findParaphrases.ts';
export { findLineKeywords } from './findLineKeywords.ts';
