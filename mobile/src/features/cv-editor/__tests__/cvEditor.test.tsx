import { cvVersionEntity } from '@kerteriz/shared/cv-studio';
import { screen, waitFor } from '@testing-library/react-native';
import { buildCvVersion } from '../../../../test/fixtures/cvStudio';
import { createTestApp } from '../../../../test/testApp';
import { fillField, pressButton } from '../../../../test/userActions';

const BULLET = 'Responsible for the month-end close.';
const NATIONAL_ID = '10000000146';

async function launchApp(path, versions = [buildCvVersion()], userFields = {}) {
  const app = await createTestApp(userFields);
  app.api.setRecords(cvVersionEntity, versions, { fixes: [] });
  await app.launch(path);
  return app;
}

async function editLine(text, newText) {
  await pressButton(text);
  await fillField('Text', newText);
  await pressButton('Done');
}

describe('editor', () => {
  it('sends an offline edit as a child version after reconnecting', async () => {
    const cv = buildCvVersion();
    const app = await launchApp('/cv-editor', [cv]);
    await editLine(BULLET, ' Closed the books\nin 5 days. ');
    await app.setOnline(false);

    await pressButton('Save as a new version');
    await app.setOnline(true);

    await waitFor(() => expect(app.api.getSyncedFields()).toHaveLength(1));
    expect(app.api.getSyncedFields()[0]).toMatchObject({
      parentId: cv.id,
      lines: [{ id: 'name' }, { id: 'bullet', entryId: 'job', text: 'Closed the books in 5 days.' }],
    });
  });

  it('blocks a national ID', async () => {
    await launchApp('/cv-editor');

    await editLine(BULLET, `ID ${NATIONAL_ID}`);

    expect(screen.getByText(/looks like a national ID/)).toBeOnTheScreen();
    expect(screen.queryByText('Save as a new version')).toBeNull();
  });

  it('restores a deleted entry on Undo', async () => {
    await launchApp('/cv-editor');
    await pressButton(/^Delete entry/);
    expect(screen.queryByText(BULLET)).toBeNull();

    await pressButton('Undo');

    expect(await screen.findByText(BULLET)).toBeOnTheScreen();
  });

  it('keeps the draft when the account is read-only', async () => {
    const { api } = await launchApp('/cv-editor', undefined, { deletionRequestedAt: '2027-01-05T09:00:00.000Z' });
    await editLine(BULLET, 'Closed the books.');

    await pressButton('Save as a new version');

    expect(screen.getByRole('button', { name: 'Closed the books.' })).toBeOnTheScreen();
    expect(api.getRequests('POST /sync')).toEqual([]);
  });

  it('reports a sibling version that the active one superseded', async () => {
    const base = buildCvVersion();
    const buildChild = () => buildCvVersion({ parentId: base.id, origin: 'edit' });

    await launchApp('/cv-editor', [buildChild(), buildChild(), base]);

    expect(await screen.findByText('Two edits were saved separately')).toBeOnTheScreen();
  });
});

describe('builder', () => {
  async function submitName(name) {
    const app = await launchApp('/cv-builder', []);
    await pressButton('Continue');
    await fillField('Full name', name);
    await pressButton('Continue');
    return app;
  }

  it.each([
    [' ', 'Fill in this field.'],
    [NATIONAL_ID, /looks like a national ID/],
  ])('rejects the name "%s"', async (name, expected) => {
    await submitName(name);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('accepts typed skills when the suggestions fail to load', async () => {
    await submitName('Çağrı Işık');
    await pressButton('Skip');
    await pressButton('Skip');
    await screen.findByText(/Suggestions did not load/);

    await fillField('Other skills', 'Excel;SQL');

    expect(screen.getByText('Excel, SQL')).toBeOnTheScreen();
  });

  it('saves no CV without an entry', async () => {
    const { api } = await submitName('Çağrı Işık');
    for (let skipCount = 0; skipCount < 4; skipCount++) await pressButton('Skip');

    await pressButton('Save my CV');

    expect(screen.getByText('Contact details alone are not a CV')).toBeOnTheScreen();
    expect(api.getRequests('POST /sync')).toEqual([]);
  });
});
