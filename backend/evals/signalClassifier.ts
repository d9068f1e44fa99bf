import type { Evaluation } from './evaluation.ts';

export const evaluateSignalClassifier: Evaluation = async () => null;
