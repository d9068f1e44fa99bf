import { cvVersionEntity } from '@kerteriz/shared/cv-studio';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCvFix, buildCvVersion, DAYS_PROMPT } from '../../../../test/fixtures/cvStudio';
import { createTestApp } from '../../../../test/testApp';
import { pressButton } from '../../../../test/userActions';
import { SEND_DELAY_MS } from '../../../services/sync/synchronizer';

const NUMBER_FIX = {
  kind: 'quantify',
  suggestion: 'Cut the close from {before} to {after} {day/days}.',
  numberPrompt: DAYS_PROMPT,
} as const;

async function openFix(fixFields = {}) {
  const app = await createTestApp();
  const fix = buildCvFix(fixFields);
  const cv = buildCvVersion({ fixes: [fix] });
  const acceptRoute = `POST /cv-fixes/${fix.id}/accept`;
  app.api.setRecords(cvVersionEntity, [cv]);
  app.api.setHandler(acceptRoute, ({ body }) => {
    const version = buildCvVersion({ parentId: cv.id, atsScore: 71, bullet: body.text });
    app.api.setRecords(cvVersionEntity, [version, cv]);
    return version;
  });
  await app.launch(`/cv?fixId=${fix.id}`);
  await screen.findByText(fix.advice);
  return { ...app, getAcceptedTexts: () => app.api.getRequests(acceptRoute).map(({ body }) => body.text) };
}

it('accepts a rewrite with one tap', async () => {
  const { getAcceptedTexts } = await openFix();

  await pressButton('Accept');

  expect(await screen.findByText('New version saved · ATS 71')).toBeOnTheScreen();
  expect(getAcceptedTexts()).toEqual(['Handled the month-end close.']);
});

it('sends no placeholder when a number is missing', async () => {
  const { getAcceptedTexts } = await openFix(NUMBER_FIX);
  await fireEvent.changeText(screen.getByLabelText('Before'), '9');

  await pressButton('Accept');

  expect(await screen.findByText('Enter the number.')).toBeOnTheScreen();
  expect(getAcceptedTexts()).toEqual([]);
});

it('previews the line with the typed numbers', async () => {
  await openFix(NUMBER_FIX);

  await fireEvent.changeText(screen.getByLabelText('Before'), '9');
  await fireEvent.changeText(screen.getByLabelText('After'), '5');

  expect(screen.getByLabelText('Cut the close from 9 to 5 days.')).toBeOnTheScreen();
});

it('returns from free editing to the typed numbers', async () => {
  await openFix(NUMBER_FIX);
  await fireEvent.changeText(screen.getByLabelText('Before'), '9');
  await pressButton('Edit the text');

  await pressButton('Back to the suggestion');

  expect(screen.getByLabelText('Before')).toHaveDisplayValue('9');
});

it('dismisses a keyword that the user does not have', async () => {
  const { api } = await openFix({ kind: 'keyword', keyword: { id: 'ifrs', label: 'IFRS', placements: [] } });
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();

  await pressButton('No');

  await waitFor(() =>
    expect(api.getRequests('POST /sync')[0].body.mutations).toMatchObject([
      { entity: 'cvFix', fields: { status: 'dismissed' } },
    ]),
  );
});

it('needs a connection to accept', async () => {
  const { setOnline } = await openFix();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Needs connection' })).toBeDisabled();
});

it('restores a version that was never opened, after an offline cold start', async () => {
  const { api, launch, setOnline } = await createTestApp();
  const oldVersion = buildCvVersion({ title: 'First upload', bullet: 'Filed the invoices.' });
  api.setRecords(cvVersionEntity, [buildCvVersion(), oldVersion]);
  await launch('/cv');
  await waitFor(() => expect(api.getRequests(`GET /cv-versions/${oldVersion.id}`)).toHaveLength(1));
  await setOnline(false);

  await launch('/cv?tab=versions');
  await pressButton(/First upload/);
  await pressButton('Restore this version');

  await fireEvent.press(await screen.findByRole('tab', { name: 'ATS' }));
  expect(await screen.findByText(/saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('Filed the invoices.')).toBeOnTheScreen();
});

it("keeps another device's rename when the name is saved unedited", async () => {
  const { api, launch, setOnline } = await createTestApp();
  const version = buildCvVersion();
  api.setRecords(cvVersionEntity, [version]);
  await launch(`/cv-versions/${version.id}`);
  await screen.findByText(version.title);
  api.setRecords(cvVersionEntity, [{ ...version, title: 'Finance CV' }]);
  await setOnline(false);
  await launch(`/cv-versions/${version.id}`);
  await pressButton('Rename');
  await screen.findByDisplayValue(version.title);
  await setOnline(true);
  await screen.findByText('Finance CV');

  await pressButton('Save');
  await act(() => jest.advanceTimersByTimeAsync(SEND_DELAY_MS));

  expect(api.getRecords(cvVersionEntity)).toMatchObject([{ title: 'Finance CV' }]);
});
