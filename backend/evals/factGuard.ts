import type { Evaluation } from './evaluation.ts';

export const evaluateFactGuard: Evaluation = async () => null;
