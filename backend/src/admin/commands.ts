import { accountCommands } from './account.ts';
import type { AdminCommand } from './adminCommand.ts';
import { payCommands } from './pay.ts';
import { signalsCommands } from './signals.ts';

export const ADMIN_COMMANDS = [...accountCommands, ...payCommands, ...signalsCommands];

export function findAdminCommand(name: string | undefined): AdminCommand | undefined {
  return ADMIN_COMMANDS.find((command) => command.name === name);
}
