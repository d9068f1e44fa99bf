import type { CvLine } from '@kerteriz/shared/cv';
import type { TailoringChange } from '@kerteriz/shared/tailoring';
import orderBy from 'lodash/orderBy.js';
import { TAILORING_MESSAGES } from '../../locales/tailoring.ts';
import { createChange, isEditableLine, quotePostingTerms, type TailoringInput } from './draft.ts';
import { calculateStrength } from './relevance.ts';

/** A recruiter reads the first lines of each job, so only these positions are contested. */
const LEADING_POSITION_COUNT = 2;
const MIN_LIST_LENGTH = 3;
const LIST_LABEL_PATTERN = /^[^:,]{1,40}: */;
const LIST_SEPARATOR_PATTERN = / ?[,;|·•] (?![^()]{0,200}\))/;

function isMovableLine(line: CvLine): boolean {
  return isEditableLine(line) && line.kind === 'bullet' && !line.text.endsWith(':');
}

/** Returns each run of consecutive bullets of one job or section. A line never leaves its run. */
function groupMovableLines(lines: CvLine[]): CvLine[][] {
  const runs: CvLine[][] = [];
  for (const [index, line] of lines.entries()) {
    if (!isMovableLine(line)) continue;
    const previous = lines[index - 1];
    const continuesRun =
      previous && isMovableLine(previous) && previous.entryId === line.entryId && previous.section === line.section;
    if (continuesRun) runs.at(-1)?.push(line);
    else runs.push([line]);
  }
  return runs;
}

/** Lifts the strongest bullets that match the posting to the top of their job. */
export function proposeMoves({ lines, findMatches, language }: TailoringInput): TailoringChange[] {
  const isRelevant = ({ text }: CvLine): boolean => findMatches(text).length > 0;
  return groupMovableLines(lines).flatMap((run) => {
    const candidates = run.filter((line, index) => index < LEADING_POSITION_COUNT || isRelevant(line));
    const leaders = orderBy(candidates, ({ text }) => calculateStrength(text, findMatches), 'desc').slice(
      0,
      LEADING_POSITION_COUNT,
    );
    return leaders.flatMap((line, position) => {
      const displacedLine = run.find((other) => !leaders.slice(0, position).includes(other));
      if (!displacedLine || displacedLine === line || !isRelevant(line)) return [];
      const reason = TAILORING_MESSAGES[language].move(quotePostingTerms(findMatches(line.text), language));
      return createChange('move', line, { beforeLineId: displacedLine.id, reason });
    });
  });
}

/** Returns a skill list with the posting's skills first. A label and anything in parentheses stay in position. */
export function sortSkillList(text: string, { findMatches }: TailoringInput): string {
  const label = LIST_LABEL_PATTERN.exec(text)?.[0] ?? '';
  const list = text.slice(label.length).replace(/\.$/, '');
  const separators = new Set(list.match(new RegExp(LIST_SEPARATOR_PATTERN, 'g')));
  // Mixed separators, a second label or a second sentence mean groups, whose items must stay together.
  if (separators.size !== 1 || /: |\. /.test(list)) return text;

  const items = list.split(LIST_SEPARATOR_PATTERN);
  if (items.length < MIN_LIST_LENGTH || / (ve|and) /.test(` ${items.at(-1)}`)) return text;
  const sortedItems = orderBy(items, (item) => findMatches(item).length > 0, 'desc');
  return label + sortedItems.join([...separators].join()) + text.slice(label.length + list.length);
}
