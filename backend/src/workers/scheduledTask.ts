import type { Dependencies } from '../dependencies.ts';

/** Runs in one process at a time and is retried after a failure, so `run` must be idempotent. */
export interface ScheduledTask {
  name: string;
  /** Evaluated in Europe/Istanbul. */
  cron: string;
  /** Also runs once when a process starts. */
  runsAtStartup?: boolean;
  run(dependencies: Dependencies): Promise<unknown>;
}
