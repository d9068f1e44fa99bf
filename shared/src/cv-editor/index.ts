export * from './buildCvLines.ts';
export * from './builderAnswers.ts';
export * from './buildSummary.ts';
export * from './entryAnswers.ts';
export * from './lineOperations.ts';
export * from './mergeLines.ts';
export * from './outline.ts';
export * from './wording.ts';
