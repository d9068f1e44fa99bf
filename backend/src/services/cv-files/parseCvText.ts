import { parseDateRange, type CvLine, type CvLineKind, type CvSection } from '@kerteriz/shared/cv';
import { foldText } from '@kerteriz/shared/text';

const HEADING_PATTERNS: [CvSection, RegExp][] = [
  ['summary', /^(ozet|summary)$/],
  ['experience', /^((is )?deneyimi?|(work )?experience)$/],
  ['education', /^(egitim|education)$/],
  ['skills', /^(yetkinlikler|beceriler|skills)$/],
  ['languages', /^(yabanci dil|diller|languages)$/],
  ['certifications', /^(sertifikalar|certifications)$/],
  ['projects', /^(projeler|projects)$/],
];
const BULLET_PATTERN = /^[•*-] /;

function getEntryLineKind(text: string, previousKind: CvLineKind | undefined): CvLineKind {
  if (BULLET_PATTERN.test(text)) return 'bullet';
  if (parseDateRange(text)) return 'dateRange';
  return previousKind === 'title' ? 'organization' : 'title';
}

export function parseCvText(cvText: string): { lines: CvLine[] } {
  const lines: CvLine[] = [];
  let section: CvSection = 'header';
  let entryCount = 0;
  for (const text of cvText.split('\n').filter((row) => row.trim())) {
    const headingSection = HEADING_PATTERNS.find(([, pattern]) => pattern.test(foldText(text)))?.[0];
    section = headingSection ?? section;
    const line = { id: `l${lines.length + 1}`, text: text.replace(BULLET_PATTERN, ''), section };
    if (headingSection) lines.push({ ...line, kind: 'heading' });
    else if (lines.length === 0) lines.push({ ...line, kind: 'name' });
    else if (['experience', 'education', 'projects'].includes(section)) {
      const kind = getEntryLineKind(text, lines.at(-1)?.kind);
      if (kind === 'title') entryCount += 1;
      lines.push({ ...line, kind, entryId: `e${entryCount}` });
    } else lines.push({ ...line, kind: text.includes('@') ? 'contact' : 'text' });
  }
  return { lines };
}
