import { logEntryEntity } from '@kerteriz/shared/logbook';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildPayBand } from '../../../../test/fixtures/pay';
import { createTestApp } from '../../../../test/testApp';
import { pressButton } from '../../../../test/userActions';

async function openSalaryScreen({ plan = 'standard', bands = [], salaries = [] }) {
  const app = await createTestApp({ plan });
  const items = bands.map((band) => ({ id: band.grade, createdAt: new Date().toISOString(), band }));
  app.api.setResponse('GET /salary-lookups', { items });
  app.api.setRecords(
    logEntryEntity,
    salaries.map((salary) => ({ id: salary.date, type: 'salary', ...salary })),
  );
  await app.launch('/salary');
  return app;
}

it('is locked on the Free plan', async () => {
  await openSalaryScreen({ plan: 'free' });

  expect(await screen.findByText('See the band before you name a figure')).toBeOnTheScreen();
});

it('reopens a lookup without a request, also after a downgrade', async () => {
  const { api } = await openSalaryScreen({ plan: 'free', bands: [buildPayBand({ grade: 'G5' })] });

  await fireEvent.press(await screen.findByText('Finance · G5 · İstanbul'));

  expect(screen.getByText('₺178,000')).toBeOnTheScreen();
  expect(api.getRequests('POST /salary-lookups')).toEqual([]);
});

it('compares the band with the last salary that is not in the future', async () => {
  const salaries = [
    { date: '2999-01-01', amount: 500_000 },
    { date: '2025-01-01', amount: 90_000 },
    { date: '2024-01-01', amount: 60_000 },
  ];

  await openSalaryScreen({ bands: [buildPayBand()], salaries });

  expect(await screen.findByText(/Your salary is ₺8,000 below the band/)).toBeOnTheScreen();
});

it('shows the source after one press', async () => {
  await openSalaryScreen({ bands: [buildPayBand()] });

  await pressButton(/^Estimate/);

  expect(await screen.findByText('TÜİK Structure of Earnings Statistics')).toBeOnTheScreen();
});

it('says when the payroll year is not the current one', async () => {
  await openSalaryScreen({ bands: [buildPayBand({ payrollYear: 2024 })] });

  expect(await screen.findByText(/it uses the 2024 tax brackets/)).toBeOnTheScreen();
});

it('drops a failed lookup when another band is opened', async () => {
  const { api } = await openSalaryScreen({ bands: [buildPayBand({ grade: 'G5' })] });
  api.setError('POST /salary-lookups', 'coach_timeout');
  await pressButton('Show the band');
  await screen.findByRole('button', { name: 'Try again' });

  await pressButton(/^City/);
  await fireEvent.press(await screen.findByText('Ankara'));

  expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
});
