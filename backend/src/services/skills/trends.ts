import { DAY_MS, getIstanbulDate } from '@kerteriz/shared/locale';
import { sql } from 'drizzle-orm';
import { acquireTransactionLock } from '../../db/connection.ts';
import { skillTrends } from '../../db/schema/skills.ts';
import type { Dependencies } from '../../dependencies.ts';

const MIN_CONTRIBUTOR_COUNT = 20;
const PERIOD_MS = 90 * DAY_MS;

/**
 * Replaces the stored trends. A keyword trends in a function when at least 20 of its users analysed a posting that
 * names it in the last period, and their share of that function's users is higher than in the period before.
 */
export async function refreshSkillTrends({ db, getNow }: Dependencies): Promise<void> {
  const now = getNow();
  const getCutoff = (periodCount: number): string => new Date(now.getTime() - periodCount * PERIOD_MS).toISOString();
  await db.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, 'skill-trends');
    await transaction.delete(skillTrends);
    await transaction.execute(sql`
      with mentions as (
        select distinct jobs.user_id, keyword ->> 'id' as keyword_id,
          coalesce(profiles.target_function, profiles.function) as job_function,
          jobs.created_at >= ${getCutoff(1)} as is_recent
        from jobs
        join onboarding_profiles as profiles on profiles.user_id = jobs.user_id
        join users on users.id = jobs.user_id and users.deletion_requested_at is null
        cross join jsonb_array_elements(jobs.keywords) as keyword
        where not jobs.is_deleted and jobs.created_at >= ${getCutoff(2)} and keyword ->> 'id' is not null
      ), totals as (
        select job_function, is_recent, count(distinct user_id) as total_count
        from mentions group by job_function, is_recent
      ), shares as (
        select job_function, keyword_id, is_recent, count(*) as user_count, count(*)::float / total_count as share
        from mentions join totals using (job_function, is_recent)
        group by job_function, keyword_id, is_recent, total_count
      )
      insert into skill_trends (job_function, keyword_id, share_increase, date)
      select job_function, keyword_id, recent.share - coalesce(earlier.share, 0), ${getIstanbulDate(now)}::date
      from shares as recent
      left join (select * from shares where not is_recent) as earlier using (job_function, keyword_id)
      where recent.is_recent and recent.user_count >= ${MIN_CONTRIBUTOR_COUNT}
        and recent.share > coalesce(earlier.share, 0)
    `);
  });
}
