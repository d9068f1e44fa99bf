import type { AdminCommand } from './adminCommand.ts';

export const signalsCommands: AdminCommand[] = [];
