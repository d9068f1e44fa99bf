import { OperatorError } from './errors.ts';

/** Runs an entry point. An OperatorError ends the process with one line; any other error keeps its stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
