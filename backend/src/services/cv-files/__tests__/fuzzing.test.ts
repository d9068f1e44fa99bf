import { cvLinesSchema } from '@kerteriz/shared/cv';
import * as fc from 'fast-check';
import times from 'lodash/times.js';
import { expect, it } from 'vitest';
import { buildDocx, buildParagraphsXml, buildPdf } from '../../../../test/factories/cvFiles.ts';
import { CV_TEXTS } from '../../../../test/factories/cvText.ts';
import { ApiError } from '../../../errors.ts';
import { analyzeCv } from '../../cv-studio/analyzeCv.ts';
import { runCvTask } from '../cvWorkerPool.ts';
import { parseCvText } from '../parseCvText.ts';

const FILES = {
  PDF: await buildPdf((document) => document.text(CV_TEXTS.tr)),
  DOCX: buildDocx(buildParagraphsXml(...CV_TEXTS.tr.split('\n'))),
};
const FRAGMENT_PARTS = [...'aA1 \t\n.,:(@/-%', 'İş ', ' ve ', '2021 ', 'Oca ', 'Excel', 'raporların ', 'yapılması'];

it.each(Object.entries(FILES))('parses or refuses a %s with corrupted bytes', async (_format, file) => {
  const mutations = fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { minLength: 1, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(mutations, async (replacements) => {
      const bytes = Uint8Array.from(file);
      for (const [index, byte] of replacements) bytes[index] = byte;

      const unexpectedError = await runCvTask('parseFile', bytes).then(
        ({ lines }) => cvLinesSchema.safeParse(lines).error,
        (error) => (error instanceof ApiError ? undefined : error),
      );

      expect(unexpectedError).toBeUndefined();
    }),
    { numRuns: 60 },
  );
});

function measureCpuMs(text: string) {
  const start = process.threadCpuUsage();
  analyzeCv(parseCvText(text).lines, { adviceLanguage: 'tr' });
  const { user, system } = process.threadCpuUsage(start);
  return (user + system) / 1000;
}

it('parses and scores a repeated fragment in time that is linear in its length', () => {
  const fragment = fc.array(fc.constantFrom(...FRAGMENT_PARTS), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.constantFrom('', 'Özet\n', 'Deneyim\n', 'Deneyim\n• '), fragment, (heading, parts) => {
      const measureLength = (length: number) =>
        Math.min(...times(3, () => measureCpuMs(`Elif Kaya\n\n${heading}${''.padEnd(length, parts.join(''))}`)));

      // A quadratic case would take 100 times as long.
      expect(measureLength(1900)).toBeLessThan(30 * Math.max(1, measureLength(190)));
    }),
  );
});

it('scores any mixture of CV words and noise from 0 to 100', () => {
  const word = fc.oneof(
    { arbitrary: fc.constantFrom(...`${CV_TEXTS.tr} ${CV_TEXTS.en}`.split(' '), '\n• ', '(', ')', '$&'), weight: 9 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 6 }), weight: 1 },
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 60, size: 'max' }), (words) => {
      const { lines } = parseCvText(`Elif Kaya\n\nDeneyim\n• ${words.join(' ')}`);

      expect(analyzeCv(lines, { adviceLanguage: 'tr' }).atsScore).toSatisfy((score) => score >= 0 && score <= 100);
    }),
  );
});
