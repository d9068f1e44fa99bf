import { languageSchema } from '@kerteriz/shared/locale';
import { z } from 'zod';
import { loadContent } from '../../../loadContent.ts';

/** A comma-separated YAML string. */
export const termListSchema = z.string().transform((list) => list.split(',').map((term) => term.trim()));
const termMapSchema = z.record(z.string(), z.string()).transform((terms) => new Map(Object.entries(terms)));

export const TURKISH = loadContent(
  'cv-studio/turkish.yaml',
  z.strictObject({
    verbs: termListSchema,
    actionNouns: termMapSchema,
    taskNouns: termListSchema,
    outcomeNouns: termListSchema,
    changeVerbs: termListSchema,
    thirdPartyVerbs: termListSchema,
    thirdPartyTerms: termListSchema,
    adjectives: termListSchema,
    coordinatedTerms: termListSchema,
    managedNouns: termListSchema,
    processNouns: termListSchema,
    nouns: termListSchema,
    bareObjects: termListSchema,
    postpositions: termListSchema,
    adverbs: termListSchema,
    genitiveLookalikes: termListSchema,
  }),
);

export const ENGLISH = loadContent(
  'cv-studio/english.yaml',
  z.strictObject({
    verbs: termListSchema,
    irregularVerbs: termMapSchema,
    changeVerbs: termListSchema,
    participles: termListSchema,
    recipientAdjectives: termListSchema,
    ambiguousGerunds: termListSchema,
    actionNouns: termMapSchema,
  }),
);

export const PHRASES = loadContent(
  'cv-studio/phrases.yaml',
  z.record(
    languageSchema,
    z.strictObject({
      fillers: termListSchema,
      replacements: termMapSchema,
      vagueRoles: termListSchema,
      cliches: termListSchema,
      praiseAdjectives: termListSchema,
      catchAllDuties: termListSchema,
      documentTitles: termListSchema,
      unneededLabels: termListSchema,
    }),
  ),
);
