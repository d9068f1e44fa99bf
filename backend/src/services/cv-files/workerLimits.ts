import type { Worker } from 'node:worker_threads';

const POLL_INTERVAL_MS = 15;
/** Stops a task that hangs without using the CPU. */
const TASK_TIMEOUT_MS = 20_000;
/** `resourceLimits` does not cover ArrayBuffers, where pdf.js inflates its streams. */
const MAX_BUFFER_GROWTH_BYTES = 48 * 1024 * 1024;

interface WorkerUsage {
  cpuMs: number;
  bufferBytes: number;
}

/** Returns undefined when `worker` has exited, which its task reports. */
async function measureUsage(worker: Worker): Promise<WorkerUsage | undefined> {
  try {
    const [cpu, heap] = await Promise.all([worker.cpuUsage(), worker.getHeapStatistics()]);
    return { cpuMs: (cpu.user + cpu.system) / 1000, bufferBytes: heap.external_memory };
  } catch {
    return undefined;
  }
}

/**
 * Calls `stopTask` when `worker` exceeds `maxCpuMs`, the buffer limit or the timeout, and returns the function that
 * ends the watch. CPU time is limited instead of elapsed time, so that a busy server does not refuse an ordinary CV.
 */
export function watchWorkerLimits(worker: Worker, maxCpuMs: number, stopTask: () => void): () => void {
  const initialUsage = measureUsage(worker);

  async function checkUsage(): Promise<void> {
    const [initial, current] = await Promise.all([initialUsage, measureUsage(worker)]);
    if (!initial || !current) return;
    const bufferGrowthBytes = current.bufferBytes - initial.bufferBytes;
    if (current.cpuMs - initial.cpuMs > maxCpuMs || bufferGrowthBytes > MAX_BUFFER_GROWTH_BYTES) stopTask();
  }

  const pollTimer = setInterval(checkUsage, POLL_INTERVAL_MS);
  const timeoutTimer = setTimeout(stopTask, TASK_TIMEOUT_MS);
  return () => {
    clearInterval(pollTimer);
    clearTimeout(timeoutTimer);
  };
}
