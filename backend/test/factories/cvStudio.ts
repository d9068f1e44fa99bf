import type { CvLine } from '@kerteriz/shared/cv';

/** Returns a CV that has a name and one current job with `bullets`, followed by `otherLines`. */
export function buildCvLines(bullets: string[], otherLines: Omit<CvLine, 'id'>[] = []): CvLine[] {
  const job = { section: 'experience', entryId: 'job' } as const;
  const lines: Omit<CvLine, 'id'>[] = [
    { section: 'header', kind: 'name', text: 'Elif Kaya' },
    { ...job, kind: 'title', text: 'Analyst' },
    { ...job, kind: 'organization', text: 'Toros Ambalaj' },
    { ...job, kind: 'dateRange', text: '2021 – Present' },
    ...bullets.map((text) => ({ ...job, kind: 'bullet' as const, text })),
    ...otherLines,
  ];
  return lines.map((line, index) => ({ ...line, id: `l${index + 1}` }));
}
