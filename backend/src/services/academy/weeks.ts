import { ACADEMY_WEEK_COUNT, taskIdSchema, type AcademyWeek } from '@kerteriz/shared/academy';
import { localizedTextSchema, type Language, type Localized } from '@kerteriz/shared/locale';
import { splitWords } from '@kerteriz/shared/text';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';

const WORDS_PER_MINUTE = 150;

const weekTextSchema = z.object({
  title: z.string(),
  lessonTitle: z.string(),
  /** Maps a heading to its text, one paragraph per line. */
  sections: z.record(z.string(), z.string().trim()),
  exercise: z.string(),
});
const weekFileSchema = z.object({
  tasks: z
    .array(localizedTextSchema.extend({ id: taskIdSchema, route: z.string().startsWith('/') }).strict())
    .min(3)
    .max(5),
  tr: weekTextSchema,
  en: weekTextSchema,
});

const WEEK_FILES = Array.from({ length: ACADEMY_WEEK_COUNT }, (_, index) =>
  loadContent(`academy/week-${String(index + 1).padStart(2, '0')}.yaml`, weekFileSchema),
);

function buildWeeks(language: Language): AcademyWeek[] {
  return WEEK_FILES.map((file, index) => {
    const { title, lessonTitle, sections, exercise } = file[language];
    return {
      week: index + 1,
      title,
      lesson: {
        title: lessonTitle,
        readingMinutes: Math.ceil(Object.values(sections).flatMap(splitWords).length / WORDS_PER_MINUTE),
        sections: Object.entries(sections).map(([heading, text]) => ({ heading, paragraphs: text.split('\n') })),
        exercise,
      },
      tasks: file.tasks.map((task) => ({ id: task.id, route: task.route, title: task[language] })),
    };
  });
}

export const ACADEMY_WEEKS: Localized<AcademyWeek[]> = { tr: buildWeeks('tr'), en: buildWeeks('en') };
