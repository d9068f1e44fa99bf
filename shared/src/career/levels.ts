import { z } from 'zod';
import type { Localized } from '../locale/index.ts';

export const GRADES = ['G1', 'G2', 'G3', 'G4', 'G5', 'G6', 'G7', 'G8'] as const;
export const gradeSchema = z.enum(GRADES);
export type Grade = z.infer<typeof gradeSchema>;

export const GRADE_LABELS: Record<Grade, Localized> = {
  G1: { tr: 'Yeni Mezun', en: 'Graduate' },
  G2: { tr: 'Uzman Yardımcısı', en: 'Junior Specialist' },
  G3: { tr: 'Uzman', en: 'Specialist' },
  G4: { tr: 'Kıdemli Uzman', en: 'Senior Specialist' },
  G5: { tr: 'Yönetici', en: 'Team Lead' },
  G6: { tr: 'Müdür', en: 'Manager' },
  G7: { tr: 'Kıdemli Müdür', en: 'Senior Manager' },
  G8: { tr: 'Direktör', en: 'Director' },
};

export const CAREER_TARGETS = ['new_job', 'promotion', 'switch', 'first_job'] as const;
export const careerTargetSchema = z.enum(CAREER_TARGETS);
export type CareerTarget = z.infer<typeof careerTargetSchema>;
