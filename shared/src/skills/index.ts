export * from './decay.ts';
export * from './market.ts';
export * from './ranking.ts';
export * from './skill.ts';
