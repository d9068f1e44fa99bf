import { statSync } from 'node:fs';
import { OperatorError } from '../src/errors.ts';
import { runCommand } from '../src/runCommand.ts';
import { evaluateCvParser } from './cvParser.ts';
import { evaluateFactGuard } from './factGuard.ts';
import { evaluatePostingKeywords } from './postingKeywords.ts';
import { evaluateSignalClassifier } from './signalClassifier.ts';

await runCommand(async () => {
  const directory = process.argv[2];
  if (!directory || !statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new OperatorError('Usage: npm run eval -- DIRECTORY, where DIRECTORY holds a labelled corpus.');
  }
  for (const evaluate of [evaluateCvParser, evaluatePostingKeywords, evaluateFactGuard, evaluateSignalClassifier]) {
    const report = await evaluate(directory);
    if (report) console.log(`${report}\n`);
  }
});
