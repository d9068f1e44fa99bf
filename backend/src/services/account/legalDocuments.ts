import { legalTextSchema, type LegalDocument, type LegalDocumentName, type Operator } from '@kerteriz/shared/account';
import { calendarDateSchema } from '@kerteriz/shared/api';
import type { Language } from '@kerteriz/shared/locale';
import { z } from 'zod';
import type { Config } from '../../config/loadConfig.ts';
import { loadContent } from '../../loadContent.ts';

const contentSchema = z.object({ updatedOn: calendarDateSchema, tr: legalTextSchema, en: legalTextSchema });

const DOCUMENTS = {
  privacy: loadContent('legal/privacy.yaml', contentSchema),
  terms: loadContent('legal/terms.yaml', contentSchema),
};

export function getOperator(config: Config): Operator {
  const senderAddress = /<([^<>]+)>/.exec(config.MAIL_FROM)?.[1] ?? config.MAIL_FROM;
  return {
    name: config.OPERATOR_NAME,
    address: config.OPERATOR_ADDRESS,
    registration: config.OPERATOR_REGISTRATION,
    email: config.OPERATOR_EMAIL ?? senderAddress,
  };
}

export function getLegalDocument(config: Config, name: LegalDocumentName, language: Language): LegalDocument {
  const content = DOCUMENTS[name];
  return { ...content[language], updatedOn: content.updatedOn, operator: getOperator(config) };
}
