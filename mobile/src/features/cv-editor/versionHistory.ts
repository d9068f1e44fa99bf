import type { CvVersionSummary } from '@kerteriz/shared/cv-studio';
import { selectMainVersions } from '../cv-studio/versionSelectors';

function isIncrementalEdit({ origin }: CvVersionSummary): boolean {
  return origin === 'edit' || origin === 'fix';
}

/** Line ids are comparable only along a chain of edits and fixes: every upload numbers its lines again. */
export function isEditedFrom(versions: CvVersionSummary[], version: CvVersionSummary, ancestorId: string): boolean {
  if (version.id === ancestorId) return true;
  const parent = versions.find(({ id }) => id === version.parentId);
  return parent !== undefined && isIncrementalEdit(version) && isEditedFrom(versions, parent, ancestorId);
}

/** Returns the second-newest version when the active one is an edit of another. `versions` are newest first. */
export function findParallelVersion(versions: CvVersionSummary[]): CvVersionSummary | undefined {
  const [active, previous] = selectMainVersions(versions);
  return active?.parentId && isIncrementalEdit(active) && active.parentId !== previous?.id ? previous : undefined;
}
