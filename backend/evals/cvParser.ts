import type { Evaluation } from './evaluation.ts';

export const evaluateCvParser: Evaluation = async () => null;
