import { MAX_CV_FILE_BYTES } from '@kerteriz/shared/cv-files';
import { cvVersionEntity } from '@kerteriz/shared/cv-studio';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildCvVersion } from '../../../../test/fixtures/cvStudio';
import { createTestApp } from '../../../../test/testApp';
import { flushPromises, queueLogEntry, startSession } from '../../../../test/testSession';
import { fillField, pressButton, pressControl } from '../../../../test/userActions';

const IMPORT_ROUTE = 'POST /cv-versions/import';
const FILE = { uri: 'file:///cache/cv.pdf', name: 'Elif_Kaya_CV.pdf', mimeType: 'application/pdf', byteCount: 188_000 };
const CV_TEXT = 'Elif Kaya\nNational ID: 10000000146\nFinance Specialist';

async function createImportApp() {
  const app = await createTestApp();
  app.api.setRecords(cvVersionEntity, []);
  app.api.setResponse(IMPORT_ROUTE, { ...buildCvVersion({ atsScore: 61 }), removedData: [] });
  jest.mocked(app.services.files.pickDocument).mockResolvedValue(FILE);
  return app;
}

async function openImportScreen() {
  const app = await createImportApp();
  await app.launch('/cv-import');
  return app;
}

async function pasteText(text: string) {
  await pressButton('Paste it as text');
  await fillField('CV text', text);
  await pressButton('Read my CV');
}

it('uploads the picked file and deletes its copy afterwards', async () => {
  const { services } = await openImportScreen();

  await pressButton('Choose a file');

  expect(await screen.findByText('Your CV is in. ATS score: 61')).toBeOnTheScreen();
  expect(services.files.createUploadBody).toHaveBeenCalledWith(FILE);
  await waitFor(() => expect(services.files.deleteFile).toHaveBeenCalledWith(FILE));
});

describe('an upload behind a queued edit', () => {
  async function startUpload() {
    const app = await createImportApp();
    const { account } = (await startSession(app)).getState();
    queueLogEntry(account, 'Entry');
    await account.close();
    const syncResponse = Promise.withResolvers();
    app.api.setHandler('POST /sync', async ({ body }) => {
      await syncResponse.promise;
      return { results: body.mutations.map(({ id }) => ({ id, status: 'applied' })) };
    });
    await app.launch('/cv-import');
    await pressButton('Choose a file');
    await screen.findByRole('button', { name: /Cancel/ });
    return { api: app.api, finishSync: syncResponse.resolve };
  }

  it('starts once the edit has been sent', async () => {
    const { api, finishSync } = await startUpload();
    expect(api.getRequests(IMPORT_ROUTE)).toEqual([]);

    finishSync();

    expect(await screen.findByText('Your CV is in. ATS score: 61')).toBeOnTheScreen();
  });

  it('can be cancelled while it waits', async () => {
    const { api, finishSync } = await startUpload();

    await pressButton(/Cancel/);
    finishSync();
    await act(flushPromises);

    expect(api.getRequests(IMPORT_ROUTE)).toEqual([]);
  });
});

it('refuses an oversized file without sending it', async () => {
  const { api, services } = await openImportScreen();
  jest.mocked(services.files.pickDocument).mockResolvedValue({ ...FILE, byteCount: MAX_CV_FILE_BYTES + 1 });

  await pressButton('Choose a file');

  expect(await screen.findByText('The file is over 5 MB')).toBeOnTheScreen();
  expect(api.getRequests(IMPORT_ROUTE)).toEqual([]);
});

it('explains a scan and offers to paste the text', async () => {
  const { api } = await openImportScreen();
  api.setError(IMPORT_ROUTE, 'unreadable_document', { reason: 'scanned' });

  await pressButton('Choose a file');
  await screen.findByText('This file holds a picture, not text');
  await pressButton('Paste the text');

  expect(await screen.findByLabelText('CV text')).toBeOnTheScreen();
});

it('tells the user what was removed from pasted text', async () => {
  const { api } = await openImportScreen();
  api.setResponse(IMPORT_ROUTE, { ...buildCvVersion(), removedData: ['national_id'] });

  await pasteText(CV_TEXT);

  expect(await screen.findByText('National ID number')).toBeOnTheScreen();
});

it('sends the same text again after a failure', async () => {
  const { api } = await openImportScreen();
  api.setError(IMPORT_ROUTE, 'service_unavailable');

  await pasteText(CV_TEXT);
  await pressButton('Try again');

  await waitFor(() => expect(api.getRequests(IMPORT_ROUTE)[1]?.body).toEqual({ text: CV_TEXT }));
});

it('shares the export in the chosen format', async () => {
  const { api, services, launch } = await createTestApp();
  const version = buildCvVersion({ lines: [{ id: 'l1', text: 'Çağrı Işık', section: 'header', kind: 'name' }] });
  api.setRecords(cvVersionEntity, [version]);
  api.setResponse(`GET /cv-versions/${version.id}/file`, 'content');
  await launch(`/cv-versions/${version.id}`);

  await pressButton(/export/i);
  await pressControl('radio', /Word/);
  await pressButton('Share the DOCX');

  await waitFor(() =>
    expect(services.files.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Çağrı_Işık_CV.docx' })),
  );
});
