import { loadConfig } from '../config/loadConfig.ts';
import { migrateDatabase } from '../db/setup.ts';
import { createDependencies } from '../dependencies.ts';
import { OperatorError } from '../errors.ts';
import { runCommand } from '../runCommand.ts';
import type { AdminCommand } from './adminCommand.ts';
import { ADMIN_COMMANDS, findAdminCommand } from './commands.ts';

function formatUsage(commands: AdminCommand[]): string {
  const lines = commands.map(
    ({ name, parameters, summary }) => `  ${[name, ...parameters].join(' ')}\n      ${summary}`,
  );
  return ['Usage: npm run admin -- COMMAND', ...lines].join('\n');
}

await runCommand(async () => {
  const [name, ...values] = process.argv.slice(2);
  const command = findAdminCommand(name);
  if (!command) throw new OperatorError(formatUsage(ADMIN_COMMANDS));
  if (values.length !== command.parameters.length) throw new OperatorError(formatUsage([command]));

  const config = loadConfig();
  await migrateDatabase(config.DATABASE_URL);
  const dependencies = createDependencies(config);
  try {
    console.log(await command.run(dependencies, ...values));
  } finally {
    await dependencies.db.$client.end();
  }
});
