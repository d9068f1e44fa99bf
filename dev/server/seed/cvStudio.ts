import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { parseCvText } from '@kerteriz/backend/src/services/cv-files/parseCvText.ts';
import { createCvVersion } from '@kerteriz/backend/src/services/cv-studio/versions.ts';
import { CV_TEXTS } from '@kerteriz/backend/test/factories/cvText.ts';
import { backdateContext } from './relativeTime.ts';

/** Each earlier version lacks the bullets that match its pattern, so the history shows results being added. */
const VERSIONS = [
  { ageInDays: 24, origin: 'import', title: { tr: 'İlk yükleme', en: 'First upload' }, omittedPattern: /%/ },
  {
    ageInDays: 12,
    origin: 'edit',
    title: { tr: 'Tahsilat sonucu eklendi', en: 'Collections result added' },
    omittedPattern: /Excel/,
  },
  { ageInDays: 3, origin: 'edit', title: { tr: 'Elif Kaya CV', en: 'Elif Kaya CV' }, omittedPattern: null },
] as const;

export async function seedCvStudio(context: UserContext): Promise<void> {
  const { language } = context.user;
  const { lines } = parseCvText(CV_TEXTS[language]);
  let parentId: string | null = null;
  for (const { ageInDays, origin, title, omittedPattern } of VERSIONS) {
    const versionLines = lines.filter(({ kind, text }) => kind !== 'bullet' || !omittedPattern?.test(text));
    ({ id: parentId } = await createCvVersion(backdateContext(context, ageInDays), {
      lines: versionLines,
      title: title[language],
      origin,
      parentId,
    }));
  }
}
