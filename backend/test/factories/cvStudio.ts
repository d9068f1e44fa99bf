import type { CvLine } from '@kerteriz/shared/cv';
import type { CvVersion } from '@kerteriz/shared/cv-studio';
import type { TestUser } from '../testBackend.ts';
import { CV_TEXTS } from './cvText.ts';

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

export async function importCv({ client, language }: TestUser, text = CV_TEXTS[language]): Promise<CvVersion> {
  return (await client.post('/cv-versions/import').send({ text }).expect(200)).body as CvVersion;
}
