import { cvLinesSchema, MAX_CV_LINE_LENGTH } from '@kerteriz/shared/cv';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildDocx, buildParagraphsXml, buildPdf } from '../../../../test/factories/cvFiles.ts';
import { CV_TEXTS } from '../../../../test/factories/cvText.ts';
import { buildRepeatedText, repeatedCvText } from '../../../../test/factories/repeatedText.ts';
import { ApiError } from '../../../errors.ts';
import { analyzeCv } from '../../cv-studio/analyzeCv.ts';
import { runCvTask } from '../cvWorkerPool.ts';
import { parseCvText } from '../parseCvText.ts';

const FILES = {
  PDF: await buildPdf((document) => document.text(CV_TEXTS.tr)),
  DOCX: buildDocx(buildParagraphsXml(...CV_TEXTS.tr.split('\n'))),
};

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

it('returns valid lines for a fragment that is repeated up to the line limit', async () => {
  await fc.assert(
    fc.property(repeatedCvText, (input) => {
      const { lines } = parseCvText(buildRepeatedText(input, MAX_CV_LINE_LENGTH));

      expect(cvLinesSchema.safeParse(lines).error).toBeUndefined();
    }),
  );
});

it('scores a fragment that is repeated up to the line limit from 0 to 100', async () => {
  await fc.assert(
    fc.property(repeatedCvText, (input) => {
      const { lines } = parseCvText(buildRepeatedText(input, MAX_CV_LINE_LENGTH));

      expect(analyzeCv(lines, { adviceLanguage: 'tr' }).atsScore).toSatisfy((score) => score >= 0 && score <= 100);
    }),
  );
});

it('scores any mixture of CV words and noise from 0 to 100', async () => {
  const word = fc.oneof(
    { arbitrary: fc.constantFrom(...`${CV_TEXTS.tr} ${CV_TEXTS.en}`.split(' '), '\n• ', '(', ')', '$&'), weight: 9 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 6 }), weight: 1 },
  );
  await fc.assert(
    fc.property(fc.array(word, { maxLength: 60, size: 'max' }), (words) => {
      const { lines } = parseCvText(`Elif Kaya\n\nDeneyim\n• ${words.join(' ')}`);

      expect(analyzeCv(lines, { adviceLanguage: 'tr' }).atsScore).toSatisfy((score) => score >= 0 && score <= 100);
    }),
  );
});
