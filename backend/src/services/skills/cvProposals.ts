import { groupCvEntries, type CvEntry, type CvLine } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import { foldText, truncateText } from '@kerteriz/shared/text';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { SKILL_MESSAGES } from '../../locales/skills.ts';
import { findLineKeywords, getImpliedKeywordIds, type Keyword } from '../keywords/index.ts';
import { CV_PHRASES } from './content.ts';
import { isLearnable, type Proposal } from './proposal.ts';

const MAX_ENTRY_NAME_LENGTH = 60;

interface Mention {
  keyword: Keyword;
  /** The job or project that mentions the keyword. */
  entry: CvEntry | undefined;
  lastUsed: string | null;
}

/** A current entry gives the first day of `currentMonth`; an ended one gives the last day of its final month. */
function getLastUsedDate(entry: CvEntry | undefined, currentMonth: string): string | null {
  if (!entry?.period) return null;
  const { end } = entry.period;
  return end && end < currentMonth ? lightFormat(lastDayOfMonth(parseISO(end)), 'yyyy-MM-dd') : `${currentMonth}-01`;
}

function findShownKeywords(line: CvLine): Keyword[] {
  const foldedText = foldText(line.text);
  const phrases = CV_PHRASES.filter(({ patterns }) => patterns.some((pattern) => pattern.test(foldedText)));
  return [...findLineKeywords(line), ...phrases.map(({ keyword }) => keyword)];
}

function canShowSkill({ kind, section }: CvLine): boolean {
  if (kind === 'title') return section === 'experience';
  return (kind === 'bullet' || kind === 'text') && section !== 'header';
}

/** Returns the keyword mentions of `lines`, latest first and undated last. */
function listMentions(lines: CvLine[], currentMonth: string): Mention[] {
  const entries = groupCvEntries(lines).filter(({ section }) => section === 'experience' || section === 'projects');
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const mentions = lines.filter(canShowSkill).flatMap((line) => {
    const entry = entriesById.get(line.entryId ?? '');
    const lastUsed = getLastUsedDate(entry, currentMonth);
    return findShownKeywords(line).map((keyword) => ({ keyword, entry, lastUsed }));
  });
  return orderBy(mentions, ({ lastUsed }) => lastUsed ?? '', 'desc');
}

function describeMention({ keyword, entry }: Mention, language: Language): string | null {
  const messages = SKILL_MESSAGES[language];
  if (!entry) return ['certificate', 'language'].includes(keyword.category) ? null : messages.listedInCv;
  const entryName = (entry.organization ?? entry.title)?.text.replace(/\.$/, '');
  return entryName ? messages.usedInEntry(truncateText(entryName, MAX_ENTRY_NAME_LENGTH)) : null;
}

/** Returns the skills that the CV shows. Using a narrower skill, such as SAP FI, also dates the broader one. */
export function proposeCvSkills(lines: CvLine[], currentMonth: string, language: Language): Proposal[] {
  const mentions = uniqBy(listMentions(lines, currentMonth), 'keyword').filter(({ keyword }) => isLearnable(keyword));
  const latestMentionsById = new Map(
    mentions.toReversed().flatMap((mention) => getImpliedKeywordIds(mention.keyword.id).map((id) => [id, mention])),
  );
  return mentions.map((mention) => {
    const { id, label } = mention.keyword;
    const latestMention = latestMentionsById.get(id) ?? mention;
    const reason = describeMention(latestMention, language);
    return { source: 'cv', keywordId: id, name: label[language], lastUsed: latestMention.lastUsed, reason };
  });
}
