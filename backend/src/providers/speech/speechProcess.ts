import { fork, type ChildProcess } from 'node:child_process';
import type { EncodedAudio, SpeechReply, SpeechTask } from './speechTask.ts';

const IDLE_TIMEOUT_MS = 60_000;

interface SpeechProcess {
  child: ChildProcess;
  /** One for each unanswered task, oldest first. */
  replyCallbacks: ((reply: SpeechReply) => void)[];
}

let currentProcess: SpeechProcess | undefined;

/** While the process has no task, it does not keep the backend alive. It exits after `IDLE_TIMEOUT_MS` without one. */
function startSpeechProcess(): SpeechProcess {
  const child = fork(new URL('main.ts', import.meta.url), {
    execArgv: ['--max-semi-space-size=1', '--v8-pool-size=1'],
    serialization: 'advanced',
  });
  const replyCallbacks: SpeechProcess['replyCallbacks'] = [];
  function failPendingTasks(error: Error): void {
    for (const callback of replyCallbacks.splice(0)) callback({ error });
  }
  function disconnectIfIdle(): void {
    if (child.connected && replyCallbacks.length === 0) child.disconnect();
  }
  const idleTimer = setTimeout(disconnectIfIdle, IDLE_TIMEOUT_MS).unref();

  child.on('message', (reply: SpeechReply) => {
    replyCallbacks.shift()?.(reply);
    idleTimer.refresh();
    if (replyCallbacks.length === 0) child.channel?.unref();
  });
  child.on('disconnect', () => failPendingTasks(new Error('The speech process exited before it replied')));
  child.on('error', (error) => {
    failPendingTasks(error);
    // A late reply would otherwise be taken for the reply to a later task.
    disconnectIfIdle();
  });
  child.unref();
  return { child, replyCallbacks };
}

/**
 * Runs `task` in a child process, which starts on demand. A worker thread would not do: starting espeak-ng forks the
 * calling process, which stalls all of its threads for a time proportional to its memory.
 */
export async function runSpeechTask(task: SpeechTask): Promise<EncodedAudio> {
  if (!currentProcess?.child.connected) currentProcess = startSpeechProcess();
  const { child, replyCallbacks } = currentProcess;
  child.send(task);
  child.channel?.ref();
  const reply = await new Promise<SpeechReply>((resolve) => replyCallbacks.push(resolve));
  if ('error' in reply) throw reply.error;
  return reply.audio;
}
