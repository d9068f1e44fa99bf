import { readFilings } from '../services/signals/readFilings.ts';
import { storeSignals } from '../services/signals/storeSignals.ts';
import type { AdminCommand } from './adminCommand.ts';

const importSignalsCommand: AdminCommand = {
  name: 'import-signals',
  parameters: ['FILE'],
  summary: 'Imports a CSV with the columns date, company, tickerCode, title and sourceUrl.',
  async run(dependencies, filePath) {
    const filings = readFilings(filePath);
    const storedCount = await storeSignals(dependencies, filings, 'import');
    return `Imported ${storedCount} signals and skipped ${filings.length - storedCount} duplicates.`;
  },
};

export const signalsCommands = [importSignalsCommand];
