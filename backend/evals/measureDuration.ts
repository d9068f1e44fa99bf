/** Returns the milliseconds that `action` takes. */
export async function measureDuration(action: () => unknown): Promise<number> {
  const startTime = performance.now();
  await action();
  return performance.now() - startTime;
}
