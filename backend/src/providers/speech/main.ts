// The entry of the speech process. It answers tasks in order, and exits when the backend disconnects.
import { constants, getPriority, setPriority } from 'node:os';
import noop from 'lodash/noop.js';
import { encodeMp3 } from './encodeMp3.ts';
import { runEspeak } from './runEspeak.ts';
import type { SpeechReply, SpeechTask } from './speechTask.ts';

function runTask(task: SpeechTask): SpeechReply {
  try {
    const wav = 'wav' in task ? Buffer.from(task.wav) : runEspeak(task.text, task.language);
    const audio = encodeMp3(wav);
    // Frees the uncompressed audio now; this process allocates too few objects to trigger a collection.
    wav.buffer.transfer(0);
    return { audio };
  } catch (error) {
    return { error };
  }
}

// Requests take priority over this process and over espeak-ng, which inherits its nice value.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
// A signal to the whole process group must not fail the requests that the backend is draining.
process.on('SIGTERM', noop).on('SIGINT', noop);
// Sending fails only when the backend has exited.
process.on('message', (task: SpeechTask) => process.send?.(runTask(task), noop));
