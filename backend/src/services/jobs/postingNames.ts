import { foldTextPreservingOffsets } from '@kerteriz/shared/text';
import { CUES } from './cues.ts';
import { findCompanyInProse, isCompanyName } from './postingCompany.ts';
import { findOpeningRole, findRoleInProse, isRoleName, removeRoleLeadIn } from './postingRole.ts';
import type { Section } from './sections.ts';

/** LinkedIn's logo caption is the first line of the paste, or is followed by the company's name. */
const LOGO_CAPTION_PATTERN = /^(.{1,80}) logo(?:su)?\n|(?:^|\n)(.{1,80}) logo(?:su)?\s\2/i;

/** Reads the top card of a job site, where the role has its own line and the company is next to it. */
function readTopCard(introduction: string): { role?: string; company?: string } {
  const lines = introduction.split('\n').flatMap((line) => line.replace(/ [·•|] .*/, '').trim() || []);
  const roleIndex = lines.findIndex(
    (line) => isRoleName(line) && !CUES.names.roleBefore.test(foldTextPreservingOffsets(line)),
  );
  const captions = LOGO_CAPTION_PATTERN.exec(introduction)?.slice(1) ?? [];
  const adjacentLines = roleIndex < 0 ? [] : [lines[roleIndex + 1], lines[roleIndex - 1]];
  const company = [...captions, ...adjacentLines].find(
    (line) => line !== undefined && isCompanyName(line) && !/ \p{Ll}{4}/u.test(line),
  );
  return { role: lines[roleIndex], company };
}

/** Returns the company and the role, each empty unless the posting states it. */
export function detectNames(sections: Section[]): { company: string; role: string } {
  const topCard = readTopCard(sections[0]?.text ?? '');
  const prose = sections.map(({ text }) => text.trim()).join('\n');
  const foldedProse = foldTextPreservingOffsets(prose);
  const company = topCard.company ?? findCompanyInProse(prose, foldedProse) ?? '';
  const role = removeRoleLeadIn(
    topCard.role ?? findRoleInProse(prose, foldedProse) ?? findOpeningRole(prose.trimStart()) ?? '',
  );
  return { company, role: role.startsWith(`${company} `) ? role.slice(company.length + 1) : role };
}
