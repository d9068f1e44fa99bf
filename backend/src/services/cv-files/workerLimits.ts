import { setInterval } from 'node:timers/promises';
import type { Worker } from 'node:worker_threads';

const POLL_INTERVAL_MS = 15;
/** `resourceLimits` does not cover ArrayBuffers, where pdf.js inflates its streams. */
const MAX_BUFFER_GROWTH_BYTES = 48 * 1024 * 1024;

async function measureUsage(worker: Worker): Promise<{ cpuMs: number; bufferBytes: number }> {
  const [cpu, heap] = await Promise.all([worker.cpuUsage(), worker.getHeapStatistics()]);
  return { cpuMs: (cpu.user + cpu.system) / 1000, bufferBytes: heap.external_memory };
}

/**
 * Resolves once `worker` has used more than `maxCpuMs` or too much buffer memory, and rejects when `signal` aborts.
 * CPU time is measured instead of elapsed time, so that a busy server does not refuse an ordinary CV.
 */
export async function waitUntilOverLimit(worker: Worker, maxCpuMs: number, signal: AbortSignal): Promise<void> {
  const start = await measureUsage(worker);
  for await (const polledWorker of setInterval(POLL_INTERVAL_MS, worker, { signal })) {
    const { cpuMs, bufferBytes } = await measureUsage(polledWorker);
    if (cpuMs - start.cpuMs > maxCpuMs || bufferBytes - start.bufferBytes > MAX_BUFFER_GROWTH_BYTES) return;
  }
}
