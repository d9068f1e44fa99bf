import type { CvEntry } from '@kerteriz/shared/cv';
import { foldText } from '@kerteriz/shared/text';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { CUES } from './cues.ts';

const ACTIVITIES_BY_NOUN = new Map(
  Object.entries(loadContent('jobs/title-activities.yaml', z.record(z.string(), z.array(z.string())))),
);

export function isInternRole(role: string): boolean {
  return CUES.names.internRole.test(foldText(role));
}

export function isInternship({ title }: CvEntry): boolean {
  return isInternRole(title?.text ?? '');
}

export function isManagerRole(role: string): boolean {
  const foldedRole = foldText(role);
  return CUES.names.managerRole.test(foldedRole) && !CUES.names.individualRole.test(foldedRole);
}

/** Returns the work that `role` stands for: "Proje yönetimi" for "Proje Yöneticisi". */
export function listRoleActivities(role: string): string[] {
  const nounStart = role.lastIndexOf(' ') + 1;
  const activities = ACTIVITIES_BY_NOUN.get(foldText(role.slice(nounStart))) ?? [];
  return activities.map((activity) => role.slice(0, nounStart) + activity);
}
