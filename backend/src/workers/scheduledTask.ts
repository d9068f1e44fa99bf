import type { Dependencies } from '../dependencies.ts';

/** One process takes each run. Runs are retried and can overlap, so `run` must be idempotent. */
export interface ScheduledTask {
  name: string;
  /** Evaluated in Europe/Istanbul. */
  cron: string;
  /** Also runs once when a process starts. */
  runsAtStartup?: boolean;
  run(dependencies: Dependencies): Promise<unknown>;
}
