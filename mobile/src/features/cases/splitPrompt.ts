import type { PracticeCase } from '@kerteriz/shared/cases';

export function splitPrompt({ prompt }: PracticeCase): { situation: string; question: string } {
  const [situation = '', question = ''] = prompt.split('\n\n');
  return { situation, question };
}
