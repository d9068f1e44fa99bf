import { createHash } from 'node:crypto';
import { skillEntity } from '@kerteriz/shared/skills';
import { eq } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import { skills, type SkillRow } from '../../db/schema/skills.ts';
import type { UserContext } from '../../dependencies.ts';
import { runWithSyncLock } from '../sync/applyMutations.ts';
import { loadFieldClocks, type ClocksByRecordId } from '../sync/fieldClocks.ts';
import type { FieldClocks } from '../sync/mergeFields.ts';
import { upsertRows } from '../sync/records.ts';
import { getSkillKey } from './estimates.ts';
import type { Proposal } from './proposal.ts';
import { INITIAL_SKILL_VALUES } from './syncHandlers.ts';

const CV_SKILL_LEVEL = 3;
const MAX_COUNTS_BY_SOURCE: Record<Proposal['source'], number> = { cv: 80, posting: 8, grade: 3, function: 4 };

type IdentifiedProposal = Proposal & { id: string };
type ProposedColumns = Pick<SkillRow, 'name' | 'keywordId' | 'isGap' | 'lastUsed' | 'level' | 'isDeleted'>;

/** The id is stable, so the field clocks of a deleted proposal keep it deleted after its row is purged. */
function deriveProposalId(userId: string, proposal: Proposal): string {
  const digest = createHash('sha256')
    .update(`${userId}:${getSkillKey(proposal)}`)
    .digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function toColumns({ source, name, keywordId, lastUsed }: Proposal): ProposedColumns {
  const isGap = source !== 'cv';
  const level = isGap ? INITIAL_SKILL_VALUES.level : CV_SKILL_LEVEL;
  return { name, keywordId, isGap, lastUsed, level, isDeleted: false };
}

/** A field with a clock was set by the user and is kept. Every edit also sets the clock of `isDeleted`. */
function reviseRow(row: SkillRow, proposal: Proposal | undefined, clocks: FieldClocks = {}): SkillRow {
  const isSameSkill = proposal && getSkillKey(proposal) === getSkillKey(row);
  return { ...row, ...omit(isSameSkill ? toColumns(proposal) : { isDeleted: true }, Object.keys(clocks)) };
}

/** Omits what the user added under another id, and limits each source. A closed or deleted gap frees its position. */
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
  return [...settledProposals, ...limitedProposals];
}

async function listChangedRows(context: UserContext, proposals: IdentifiedProposal[]): Promise<SkillRow[]> {
  const userId = context.user.id;
  const now = context.getNow().toISOString();
  const rows = await context.db.select().from(skills).where(eq(skills.userId, userId));
  const rowIds = new Set(rows.map(({ id }) => id));
  const clocksById = await loadFieldClocks(context, skillEntity.name, [...rowIds, ...proposals.map(({ id }) => id)]);
  const proposalsById = new Map(
    selectProposals(proposals, rows, clocksById).map((proposal) => [proposal.id, proposal]),
  );

  const revisedRows = rows
    .map((row) => reviseRow(row, proposalsById.get(row.id), clocksById.get(row.id)))
    .filter((row, index) => !isEqual(row, rows[index]));
  const newRows = [...proposalsById]
    .filter(([id]) => !rowIds.has(id) && !clocksById.has(id))
    .map(([id, proposal]) => ({ ...INITIAL_SKILL_VALUES, ...toColumns(proposal), id, userId, createdAt: now }));
  return [...revisedRows, ...newRows].map((row) => ({ ...row, updatedAt: now }));
}

/** Makes the stored skills follow `proposals`, except for what the user has edited or deleted. */
export async function storeProposals(userContext: UserContext, proposals: Proposal[]): Promise<void> {
  const identifiedProposals = proposals.map((proposal) => ({
    ...proposal,
    id: deriveProposalId(userContext.user.id, proposal),
  }));
  if ((await listChangedRows(userContext, identifiedProposals)).length === 0) return;
  await runWithSyncLock(userContext, async (context) =>
    upsertRows(context, skills, await listChangedRows(context, identifiedProposals)),
  );
}
