import type { Worker } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { ApiError } from '../../errors.ts';
import type { CvTaskInput, CvTaskName, CvTaskOutcome, CvTaskResult } from './cvWorker.ts';
import { createRefusal } from './refusal.ts';
import { watchWorkerLimits } from './workerLimits.ts';

const MAX_CPU_MS: Record<CvTaskName, number> = {
  parseFile: 700,
  parseText: 700,
  analyze: 10_000,
  renderPdf: 10_000,
  renderDocx: 10_000,
};
const MAX_QUEUED_BYTES = 64 * 1024 * 1024;
const MIN_TASK_BYTES = 256 * 1024;

// One thread runs one task at a time, so that its CPU and memory use belong to that task. An idle thread does not
// keep the process alive.
let pool: Piscina | undefined;
let threadWithParser: Worker | undefined;
let lastTask: Promise<unknown> = Promise.resolve();
let queuedBytes = 0;

/** Starts the thread if needed. A new thread loads the parser first, so that no task's limits count that work. */
async function getReadyPool(): Promise<Piscina> {
  pool ??= new Piscina({
    filename: new URL('cvWorker.ts', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
    atomics: 'disabled',
    // Requests take priority over this thread. Only Linux applies a nice value to one thread.
    niceIncrement: process.platform === 'linux' ? 10 : 0,
    // Node's `--max-semi-space-size` option, which `npm start` passes, overrides `maxYoungGenerationSizeMb`.
    resourceLimits: { maxOldGenerationSizeMb: 112, maxYoungGenerationSizeMb: 12 },
  });
  if (!threadWithParser || !pool.threads.includes(threadWithParser)) {
    await pool.run(null, { name: 'loadParser' });
    [threadWithParser] = pool.threads;
  }
  return pool;
}

function isLimitError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error.name === 'AbortError' || ('code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY'))
  );
}

async function runWithLimits<Name extends CvTaskName>(
  name: Name,
  input: CvTaskInput<Name>,
): Promise<CvTaskResult<Name>> {
  const readyPool = await getReadyPool();
  const controller = new AbortController();
  const endWatches = readyPool.threads.map((thread) =>
    watchWorkerLimits(thread, MAX_CPU_MS[name], () => controller.abort()),
  );

  try {
    const outcome: CvTaskOutcome<CvTaskResult<Name>> = await readyPool.run(
      { name, input },
      { signal: controller.signal },
    );
    if ('result' in outcome) return outcome.result;
    throw new ApiError(outcome.refusal.code, outcome.refusal.message, outcome.refusal);
  } catch (error) {
    throw isLimitError(error)
      ? createRefusal('too_complex', 'The document needs more time or memory than the limit allows')
      : error;
  } finally {
    for (const endWatch of endWatches) endWatch();
  }
}

/** Runs a parsing, analysis or rendering task off the main thread, under limits of time and memory. */
export async function runCvTask<Name extends CvTaskName>(
  name: Name,
  input: CvTaskInput<Name>,
): Promise<CvTaskResult<Name>> {
  const taskBytes = Math.max(MIN_TASK_BYTES, ArrayBuffer.isView(input) ? input.byteLength : 0);
  if (queuedBytes + taskBytes > MAX_QUEUED_BYTES)
    throw new ApiError('service_unavailable', 'The document queue is full', { retryAfterSeconds: 5 });

  queuedBytes += taskBytes;
  const task = lastTask.then(() => runWithLimits(name, input)).finally(() => (queuedBytes -= taskBytes));
  lastTask = Promise.allSettled([task]);
  return task;
}

/** Makes the first import of a process as fast as the later ones. */
export async function warmUpCvWorker(): Promise<void> {
  await runCvTask('analyze', { lines: [], options: { adviceLanguage: 'tr' } });
}
