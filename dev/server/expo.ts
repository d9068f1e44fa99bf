import { spawn, type ChildProcess } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const DEV_DIRECTORY = path.join(import.meta.dirname, '..');
const require = createRequire(import.meta.url);

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Runs the Expo CLI in dev/ and gives it the terminal, which it needs to draw the QR code. */
export function spawnExpo(cliArguments: string[], environment: NodeJS.ProcessEnv): ChildProcess {
  for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
    cpSync(require.resolve(`canvaskit-wasm/bin/full/${fileName}`), path.join(DEV_DIRECTORY, 'public', fileName));
  }
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...process.env, ...environment },
  });
}
