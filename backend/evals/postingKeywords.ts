import type { Evaluation } from './evaluation.ts';

export const evaluatePostingKeywords: Evaluation = async () => null;
