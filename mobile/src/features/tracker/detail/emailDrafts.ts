import { formatDate, type Language } from '@kerteriz/shared/locale';
import type { Application } from '@kerteriz/shared/tracker';
import { z } from 'zod';
import { i18n } from '../../../locales';

export const draftKindSchema = z.enum(['followUp', 'thankYou']);
export type DraftKind = z.infer<typeof draftKindSchema>;

interface DraftFacts {
  application: Pick<Application, 'role' | 'stage' | 'stageChangedAt' | 'contactName'>;
  /** The name on the active CV. */
  senderName?: string;
  /** A keyword that both the posting and the CV contain. */
  keyword?: string;
}

interface EmailDraft {
  subject: string;
  body: string;
}

/** Returns a three-sentence e-mail. What the app does not know is left in square brackets. */
export function renderEmailDraft(kind: DraftKind, facts: DraftFacts, language: Language): EmailDraft {
  const t = i18n.getFixedT(language, 'tracker', 'email');
  const { role, stage, stageChangedAt, contactName } = facts.application;
  const position = role ? t('namedPosition', { role }) : t('position');
  const opening =
    stage === 'applied'
      ? t('applied', { position, date: formatDate(stageChangedAt, language) })
      : t('inProgress', { position });
  const sentences =
    kind === 'followUp'
      ? [opening, facts.keyword ? t('evidence', { keyword: facts.keyword }) : t('interest')]
      : [t('thanks', { position }), t('topic')];
  const paragraphs = [
    contactName ? t('namedGreeting', { name: contactName }) : t('greeting'),
    [...sentences, t('question')].join(' '),
    `${t('closing')}\n${facts.senderName ?? t('senderPlaceholder')}`,
  ];
  return { subject: t(`${kind}Subject`, { position }), body: paragraphs.join('\n\n') };
}

/** RFC 6068 requires CRLF line breaks in the body. */
export function buildMailtoUrl(recipient: string | null, { subject, body }: EmailDraft): string {
  const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replace(/\r?\n/g, '\r\n'))}`;
  return `mailto:${encodeURIComponent(recipient ?? '').replace('%40', '@')}?${query}`;
}
