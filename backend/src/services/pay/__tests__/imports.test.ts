import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { GRADES } from '@kerteriz/shared/career';
import { afterAll, afterEach, expect, it } from 'vitest';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { findAdminCommand } from '../../../admin/commands.ts';
import { payDatasets } from '../../../db/schema/pay.ts';
import { calculatePayBand } from '../bands.ts';
import { loadPayData } from '../payData.ts';

const { dependencies } = await setUpBackend({ overrides: { getNow: () => new Date('2028-02-01') } });
const directory = await mkdtemp(path.join(tmpdir(), 'pay-imports-'));
const { payroll: bundledPayroll } = await loadPayData(dependencies);
const BANDS_CSV = [
  'function,grade,low,typical,high,month,source',
  ...GRADES.map((grade, index) => `hr,${grade},${index + 5}0000,${index + 6}0000,${index + 7}0000,2027-01,Test survey`),
].join('\n');

afterEach(() => dependencies.db.delete(payDatasets));
afterAll(() => rm(directory, { recursive: true }));

async function runImport(commandName, text) {
  const filePath = path.join(directory, 'input');
  await writeFile(filePath, text);
  await findAdminCommand(commandName).run(dependencies, filePath);
  return loadPayData(dependencies);
}

it('uses the latest payroll year while the current one is missing', () => {
  expect(bundledPayroll.year).toBe(2027);
});

it('uses an imported payroll year', async () => {
  const parameters = { ...bundledPayroll, year: 2028, minimumGross: 52_000 };

  expect((await runImport('import-payroll', JSON.stringify([parameters]))).payroll).toEqual(parameters);
});

it.each([
  'month,index_2025_100\n2026-12,143.5',
  'month,"food, drink",index_2025_100,housing\n2026-12,141,143.5,150',
  '\ufeffTÜFE\r\n\r\nMONTH;Index 2025=100\r\n01.12.2026;143,5\r\n;\r\n',
])('extends the price index from %j', async (text) => {
  expect((await runImport('import-cpi', text)).priceIndex.items.at(-1)).toEqual({ month: '2026-12', value: 143.5 });
});

it('uses a second import of the same dataset', async () => {
  await runImport('import-cpi', 'month,index_2025_100\n2026-12,143.5');

  const { priceIndex } = await runImport('import-cpi', 'month,index_2025_100\n2026-12,144');

  expect(priceIndex.items.at(-1).value).toBe(144);
});

it('replaces an estimate with imported bands, adjusted for the province', async () => {
  const payData = await runImport('import-pay-bands', BANDS_CSV);

  expect(calculatePayBand({ function: 'hr', grade: 'G5', city: 'İstanbul' }, payData)).toMatchObject({
    net: { typical: 115_000 },
    source: { en: 'Test survey' },
    priceMonth: '2027-01',
  });
});

it.each([
  ['import-cpi', 'Line 3, index_2025_100 "n/a"', 'month,index_2025_100\n2026-12,143.5\n2027-01,n/a'],
  ['import-cpi', 'index_2025_100 more than once', 'month,index_2025_100,Index 2025=100\n2026-12,143,144'],
  ['import-cpi', 'Line 2 has 3 cells', 'month,index_2025_100,\n2026-12,143,5'],
  ['import-cpi', 'use base 2025 = 100', 'month,index_2025_100\n2026-12,4560'],
  ['import-cpi', 'between 2026-11 and 2027-01', 'month,index_2025_100\n2027-01,150'],
  ['import-cpi', 'more than one entry for 2026-12', 'month,index_2025_100\n2026-12,143\n12.2026,144'],
  ['import-cpi', 'must be a month', 'month,index_2025_100\n01/12/2026,143'],
  ['import-pay-bands', 'must increase with grade', BANDS_CSV.replace('G2,60000', 'G2,45000')],
  ['import-pay-bands', 'low < typical < high', BANDS_CSV.replace('G8,120000', 'G8,135000')],
  ['import-pay-bands', 'one row for each of G1 to G8', BANDS_CSV.replace('hr,G8', 'legal,G8')],
  ['import-pay-bands', 'below the minimum wage', BANDS_CSV.replaceAll('0000,', '0,')],
  ['import-pay-bands', 'in the future', BANDS_CSV.replace('2027-01', '2072-01')],
  ['import-payroll', 'sgkRate', JSON.stringify([{ ...bundledPayroll, sgkRate: 14 }])],
])('%s stores nothing and reports "%s"', async (commandName, expectedMessage, text) => {
  await expect(runImport(commandName, text)).rejects.toThrow(expectedMessage);
  expect(await dependencies.db.$count(payDatasets)).toBe(0);
});
