import { hash } from 'node:crypto';
import partition from 'lodash/partition.js';
import { skills, type SkillRow } from '../../db/schema/skills.ts';
import type { UserContext } from '../../dependencies.ts';
import { runWithSyncLock } from '../sync/applyMutations.ts';
import type { ClocksByRecordId } from '../sync/fieldClocks.ts';
import type { FieldClocks } from '../sync/mergeFields.ts';
import { upsertRows } from '../sync/records.ts';
import { getSkillKey } from './estimates.ts';
import { omitImpliedGaps, type Proposal } from './proposal.ts';
import { loadStoredSkills, type StoredSkills } from './storedSkills.ts';
import { INITIAL_SKILL_VALUES } from './syncHandlers.ts';

const CV_SKILL_LEVEL = 3;
const MAX_COUNTS_BY_SOURCE: Record<Proposal['source'], number> = { cv: 80, posting: 8, grade: 3, function: 4 };

type IdentifiedProposal = Proposal & { id: string };
type ProposedColumns = Pick<SkillRow, 'name' | 'keywordId' | 'isGap' | 'lastUsed' | 'level' | 'isDeleted'>;

/** The id is stable, so the field clocks of a deleted proposal keep it deleted after its row is purged. */
export function deriveProposalId(userId: string, proposal: Pick<Proposal, 'keywordId' | 'name'>): string {
  const digest = hash('sha256', `${userId}:${getSkillKey(proposal)}`);
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function toColumns({ source, name, keywordId, lastUsed }: Proposal): ProposedColumns {
  const isGap = source !== 'cv';
  const level = isGap ? INITIAL_SKILL_VALUES.level : CV_SKILL_LEVEL;
  return { name, keywordId, isGap, lastUsed, level, isDeleted: false };
}

/**
 * Returns undefined when `row` needs no change. A field with a clock was set by the user and is kept, and every edit
 * also sets the clock of `isDeleted`.
 */
function reviseRow(row: SkillRow, proposal: Proposal | undefined, clocks: FieldClocks = {}): SkillRow | undefined {
  const isSameSkill = proposal && getSkillKey(proposal) === getSkillKey(row);
  const changes = Object.entries(isSameSkill ? toColumns(proposal) : { isDeleted: true }).filter(
    ([name, value]) => !(name in clocks) && row[name as keyof ProposedColumns] !== value,
  );
  return changes.length > 0 ? { ...row, ...Object.fromEntries(changes) } : undefined;
}

/** Omits what the user added under another id, and limits each source. A closed or deleted gap is not counted. */
function selectProposals(
  proposals: IdentifiedProposal[],
  rows: SkillRow[],
  clocksById: ClocksByRecordId,
): IdentifiedProposal[] {
  const userNamedRows = rows.filter(({ id }) => clocksById.get(id)?.name);
  const userRowIdsByKey = new Map(userNamedRows.map((row) => [getSkillKey(row), row.id]));
  const openGapIds = new Set(rows.filter(({ isGap, isDeleted }) => isGap && !isDeleted).map(({ id }) => id));
  const [settledProposals, openProposals] = partition(
    proposals.filter((proposal) => (userRowIdsByKey.get(getSkillKey(proposal)) ?? proposal.id) === proposal.id),
    ({ id }) => clocksById.has(id) && !openGapIds.has(id),
  );
  const limitedProposals = Object.entries(MAX_COUNTS_BY_SOURCE).flatMap(([source, maxCount]) =>
    openProposals.filter((proposal) => proposal.source === source).slice(0, maxCount),
  );
  return [...settledProposals, ...omitImpliedGaps(limitedProposals)];
}

function listChangedRows(
  { user, getNow }: UserContext,
  proposals: IdentifiedProposal[],
  { rows, clocksById }: StoredSkills,
): SkillRow[] {
  const now = getNow().toISOString();
  const rowIds = new Set(rows.map(({ id }) => id));
  const proposalsById = new Map(
    selectProposals(proposals, rows, clocksById).map((proposal) => [proposal.id, proposal]),
  );

  const revisedRows = rows.flatMap((row) => reviseRow(row, proposalsById.get(row.id), clocksById.get(row.id)) ?? []);
  const newRows = [...proposalsById]
    .filter(([id]) => !rowIds.has(id) && !clocksById.has(id))
    .map(([id, proposal]) => ({
      ...INITIAL_SKILL_VALUES,
      ...toColumns(proposal),
      id,
      userId: user.id,
      createdAt: now,
    }));
  return [...revisedRows, ...newRows].map((row) => ({ ...row, updatedAt: now }));
}

/** Updates the stored skills to match `proposals`, except what the user has edited or deleted, and returns all rows. */
export async function storeProposals(userContext: UserContext, proposals: Proposal[]): Promise<SkillRow[]> {
  const identifiedProposals = proposals.map((proposal) => ({
    ...proposal,
    id: deriveProposalId(userContext.user.id, proposal),
  }));
  const storedSkills = await loadStoredSkills(userContext);
  if (listChangedRows(userContext, identifiedProposals, storedSkills).length === 0) return storedSkills.rows;
  await runWithSyncLock(userContext, async (context) =>
    upsertRows(context, skills, listChangedRows(context, identifiedProposals, await loadStoredSkills(context))),
  );
  return (await loadStoredSkills(userContext)).rows;
}
