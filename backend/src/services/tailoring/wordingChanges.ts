import { cvLineSchema, type CvLine } from '@kerteriz/shared/cv';
import type { TailoringChange } from '@kerteriz/shared/tailoring';
import { TAILORING_MESSAGES } from '../../locales/tailoring.ts';
import { formatQuotes } from '../coach/quotes.ts';
import { isWorkLine } from '../cv-studio/scoring/lineFacts.ts';
import { diagnoseBullet } from '../cv-studio/wording/diagnoseLine.ts';
import { findInventedFacts } from '../fact-guard/index.ts';
import { createChange } from './createChange.ts';
import { applyTermReplacements, findTermReplacements } from './postingTerms.ts';
import { quoteCvTerms } from './relevance.ts';
import { sortSkillList } from './sortSkillList.ts';
import { isEditableLine, type TailoringInput } from './tailoringInput.ts';

type Edit = Pick<TailoringChange, 'kind' | 'after' | 'reason'>;

function convertToActiveVoice(line: CvLine, { cvLanguage, language }: TailoringInput): Edit | undefined {
  const diagnosis = isWorkLine(line) && line.kind === 'bullet' ? diagnoseBullet(line.text, cvLanguage) : null;
  if (!diagnosis?.rewrite || diagnosis.issue === 'tooLong') return undefined;
  const reason = TAILORING_MESSAGES[language].activeWording(formatQuotes([diagnosis.quote], language));
  return { kind: 'reword', after: diagnosis.rewrite, reason };
}

function adoptPostingTerms({ text }: CvLine, input: TailoringInput): Edit | undefined {
  const replacements = findTermReplacements(text, input).filter(
    ({ cvTerm, postingTerm }) => findInventedFacts(postingTerm, [cvTerm]).length === 0,
  );
  if (replacements.length === 0) return undefined;
  const quoteTerms = (key: 'cvTerm' | 'postingTerm'): string =>
    formatQuotes(
      replacements.map((item) => item[key]),
      input.language,
    );
  const reason = TAILORING_MESSAGES[input.language].term(quoteTerms('cvTerm'), quoteTerms('postingTerm'));
  return { kind: 'term', after: applyTermReplacements(text, replacements), reason };
}

function reorderSkills({ text, section }: CvLine, input: TailoringInput): Edit | undefined {
  const after = section === 'skills' ? sortSkillList(text, input.findMatches) : text;
  if (after === text) return undefined;
  const reason = TAILORING_MESSAGES[input.language].reorder(quoteCvTerms(input.findMatches(after), input.language));
  return { kind: 'reorder', after, reason };
}

/** A `reorder` adds no word, so it needs no fact check. */
function isValidEdit({ kind, after }: Edit, { text }: CvLine): boolean {
  if (!cvLineSchema.shape.text.safeParse(after).success) return false;
  return kind === 'reorder' || findInventedFacts(after, [text]).length === 0;
}

/** Joins the edits of one line into one change, because each builds on the text of the one before. */
function proposeLineChange(line: CvLine, input: TailoringInput): TailoringChange | undefined {
  const edits: Edit[] = [];
  for (const proposeEdit of [convertToActiveVoice, adoptPostingTerms, reorderSkills]) {
    const edit = proposeEdit({ ...line, text: edits.at(-1)?.after ?? line.text }, input);
    if (edit && isValidEdit(edit, line)) edits.push(edit);
  }
  const lastEdit = edits.at(-1);
  return (
    lastEdit &&
    createChange(lastEdit.kind, line, { after: lastEdit.after, reason: edits.map(({ reason }) => reason).join(' ') })
  );
}

/** Rewords by rule the lines that match the posting. */
export function proposeWordingChanges(input: TailoringInput): TailoringChange[] {
  return input.lines
    .filter((line) => isEditableLine(line) && input.findMatches(line.text).length > 0)
    .flatMap((line) => proposeLineChange(line, input) ?? []);
}
