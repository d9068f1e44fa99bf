import type { AdminCommand } from './adminCommand.ts';

export const accountCommands: AdminCommand[] = [];
