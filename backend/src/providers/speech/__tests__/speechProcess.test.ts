import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { constants, getPriority } from 'node:os';
import { beforeEach, expect, it } from 'vitest';
import { buildWav } from '../../../../test/factories/speech.ts';
import { runSpeechTask } from '../speechProcess.ts';

let child;
subscribe('child_process', (message) => (child = message.process));

const encodeSilence = (durationSeconds) => runSpeechTask({ wav: buildWav(durationSeconds).buffer });

beforeEach(async () => {
  await encodeSilence(1);
});

it('gives each concurrent task its own audio', async () => {
  const clips = await Promise.all([3, 1, 2].map(encodeSilence));

  expect(clips.map(({ durationMs }) => durationMs)).toEqual([3000, 1000, 2000]);
});

it('rejects only the task whose WAV is invalid', async () => {
  const results = await Promise.allSettled([runSpeechTask({ wav: new ArrayBuffer(8) }), encodeSilence(1)]);

  expect(results).toMatchObject([{ reason: { message: 'wav has no "fmt " chunk' } }, { value: { durationMs: 1000 } }]);
});

it('rejects the task of a killed process and runs the next one', async () => {
  const task = encodeSilence(600);
  child.kill('SIGKILL');

  await expect(task).rejects.toThrow();
  expect((await encodeSilence(2)).durationMs).toBe(2000);
});

it('finishes a task after SIGTERM', async () => {
  const task = encodeSilence(60);
  child.kill('SIGTERM');

  expect((await task).durationMs).toBe(60_000);
});

it('exits when the backend disconnects', async () => {
  child.disconnect();

  expect(await once(child, 'exit')).toEqual([0, null]);
});

it('runs below normal priority', () => {
  expect(getPriority(child.pid)).toBeGreaterThanOrEqual(constants.priority.PRIORITY_BELOW_NORMAL);
});
