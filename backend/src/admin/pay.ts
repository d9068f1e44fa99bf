import type { AdminCommand } from './adminCommand.ts';

export const payCommands: AdminCommand[] = [];
