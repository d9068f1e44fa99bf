import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import rootPackage from '../../package.json' with { type: 'json' };
import type { Environment } from '../src/config/loadConfig.ts';

const MAIN_PATH = path.join(import.meta.dirname, '../src/main.ts');
/** The shell command of `npm start`, with its script path as the parameter `$0`. */
const START_COMMAND = rootPackage.scripts.start.replace(/\S+$/, () => '"$0"');

export interface BackendProcess {
  url: string;
  pid: number;
  /** Sends `signal` and resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export function buildRequiredEnvironment(databaseUrl: string, smtpUrl: string, publicUrl: string): Environment {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    AUTH_SECRET: randomUUID(),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Kerteriz <giris@kerteriz.example>',
  };
}

/** Runs the production entry, or another script that logs its `port` as JSON, and waits until it listens. */
export async function startBackendProcess(environment: Environment, scriptPath = MAIN_PATH): Promise<BackendProcess> {
  const env = { PATH: process.env.PATH, ...environment, PORT: '0', LOG_LEVEL: 'info' };
  const child = spawn('sh', ['-c', START_COMMAND, scriptPath], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(child, 'exit').then(() => child.exitCode);

  let port: number | undefined;
  for await (const line of createInterface(child.stdout)) {
    port = (JSON.parse(line) as { port?: number }).port;
    if (port) break;
  }
  if (!port || !child.pid) throw new Error(`${scriptPath} exited with code ${await exit} before it listened`);
  child.stdout.removeAllListeners('data').resume();

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exit;
    },
  };
}
