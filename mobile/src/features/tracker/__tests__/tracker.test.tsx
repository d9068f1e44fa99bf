import { cvVersionEntity } from '@kerteriz/shared/cv-studio';
import { jobEntity } from '@kerteriz/shared/jobs';
import { DAY_MS } from '@kerteriz/shared/locale';
import { applicationEntity } from '@kerteriz/shared/tracker';
import '@shopify/flash-list/jestSetup';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildCvVersion } from '../../../../test/fixtures/cvStudio';
import { buildJobDetail } from '../../../../test/fixtures/jobs';
import { buildSignal } from '../../../../test/fixtures/signals';
import { buildApplication } from '../../../../test/fixtures/tracker';
import { createTestApp } from '../../../../test/testApp';
import { pressButton, pressControl } from '../../../../test/userActions';

async function launchTracker(applications, url = '/jobs', userFields = {}) {
  const app = await createTestApp(userFields);
  app.api.setRecords(applicationEntity, applications);
  await app.launch(url);
  return app;
}

function launchDetail(overrides = {}, { query = '', userFields } = {}) {
  const application = buildApplication(overrides);
  return launchTracker([application], `/applications/${application.id}${query}`, userFields);
}

async function expectOnServer({ api }, expectedFields) {
  await waitFor(() => expect(api.getRecords(applicationEntity)).toMatchObject([expectedFields]));
}

describe('board', () => {
  it('suggests analysing a posting when it is empty', async () => {
    await launchTracker([]);

    expect(await screen.findByRole('button', { name: 'Analyse a posting' })).toBeOnTheScreen();
  });

  it('opens on the stage that a link names', async () => {
    await launchTracker([buildApplication(), buildApplication({ stage: 'offer' })], '/jobs?stage=offer');

    expect(await screen.findByRole('tab', { name: '1 Offer' })).toBeSelected();
  });

  it('keeps an offline move across an app kill, with its note pending', async () => {
    const app = await launchTracker([buildApplication()]);
    const card = await screen.findByRole('button', { name: /Boğaziçi Enerji/ });
    await app.setOnline(false);

    await fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'pickStage' } });
    await pressControl('radio', 'Recruiter screen');
    await app.launch('/jobs');

    expect(await screen.findByRole('tab', { name: '1 Screen' })).toBeSelected();
    expect(await screen.findByText(/note arrives once this change syncs/)).toBeOnTheScreen();
  });

  it('adds a job with no posting while offline', async () => {
    const app = await launchTracker([]);
    await pressButton('Add an application');
    await app.setOnline(false);
    await pressButton(/Add without a posting/);

    await fireEvent.changeText(await screen.findByLabelText('Company'), 'Sedir Yazılım');
    await fireEvent.changeText(screen.getByLabelText('Role'), 'Analyst');
    await pressButton('Save to tracker');

    expect(await screen.findByRole('button', { name: /Sedir Yazılım/ })).toHaveTextContent(/Pending/);
  });

  it('marks the card of a company with an employment risk', async () => {
    const application = buildApplication();
    const app = await createTestApp({ plan: 'pro' });
    app.api.setRecords(applicationEntity, [application, buildApplication()]);
    app.api.setResponse('GET /signal-alerts', { items: [buildSignal({ applicationIds: [application.id] })] });

    await app.launch('/jobs');

    expect(await screen.findAllByText('Employment risk')).toHaveLength(1);
  });

  it('renders only a window of 1,000 cards', async () => {
    await launchTracker(Array.from({ length: 1000 }, () => buildApplication()));

    expect(await screen.findByRole('tab', { name: '1000 Applied' })).toBeOnTheScreen();
    expect((await screen.findAllByText('Boğaziçi Enerji')).length).toBeLessThan(40);
  });

  it('searches closed applications too, ignoring case and diacritics', async () => {
    await launchTracker([buildApplication({ company: 'Kuzey Sigorta' }), buildApplication({ stage: 'closed' })]);
    await pressButton('Search applications');

    await fireEvent.changeText(screen.getByLabelText('Search applications'), 'BOGAZICI');

    await waitFor(() => expect(screen.queryByText('Kuzey Sigorta')).toBeNull());
    expect(screen.getByText('Boğaziçi Enerji')).toBeOnTheScreen();
  });
});

describe('deleting a tracked job', () => {
  async function openDeleteSheet() {
    const job = buildJobDetail();
    const app = await createTestApp();
    app.api.setRecords(jobEntity, [job]);
    app.api.setRecords(applicationEntity, [buildApplication({ jobId: job.id })]);
    await app.launch(`/postings/${job.id}`);
    await pressButton(/^More/);
    await pressButton(/^Delete/);
    await screen.findByRole('switch');
    return app;
  }

  async function confirmDeletion({ api }) {
    await fireEvent.press(within(screen.getByLabelText('Delete this posting?')).getByText('Delete posting'));
    await waitFor(() => expect(api.getRecords(jobEntity)).toEqual([]));
  }

  it('deletes its application by default', async () => {
    const app = await openDeleteSheet();

    await confirmDeletion(app);

    expect(app.api.getRecords(applicationEntity)).toEqual([]);
  });

  it('keeps its application when the user says so', async () => {
    const app = await openDeleteSheet();

    await fireEvent.press(screen.getByRole('switch'));
    await confirmDeletion(app);

    expect(app.api.getRecords(applicationEntity)).toHaveLength(1);
  });
});

describe('detail', () => {
  it('closes with an outcome', async () => {
    const app = await launchDetail();

    await pressButton(/Change stage/);
    await pressControl('radio', 'No response');

    await expectOnServer(app, { stage: 'closed', outcome: 'no_response' });
  });

  it('reopens in the stage that it was closed in', async () => {
    const stageHistory = ['hm', 'closed'].map((stage) => ({ stage, changedAt: '2026-12-01T09:00:00.000Z' }));
    const app = await launchDetail({ stage: 'closed', outcome: 'rejected', stageHistory });

    await pressButton('Reopen');

    await expectOnServer(app, { stage: 'hm', outcome: null });
  });

  it('keeps unsaved notes across an app kill', async () => {
    const app = await launchDetail();
    await pressButton('Edit notes');
    await fireEvent.changeText(await screen.findByPlaceholderText(/What was asked/), 'Team of four');

    await app.launch(`/applications/${app.api.getRecords(applicationEntity)[0].id}`);
    await pressButton('Edit notes');

    expect(await screen.findByDisplayValue('Team of four')).toBeOnTheScreen();
  });

  it('gives no ATS score for a CV version that the server has not scored', async () => {
    const application = buildApplication();
    const { api, launch } = await createTestApp();
    api.setRecords(applicationEntity, [application]);
    api.setRecords(cvVersionEntity, [buildCvVersion({ title: 'Built offline', atsScore: 0, verdict: '' })]);
    await launch(`/applications/${application.id}`);

    await pressButton(/CV/);

    expect(await screen.findByRole('radio', { name: /Built offline/ })).not.toHaveTextContent(/ATS/);
  });

  it('saves the next interview', async () => {
    const app = await launchDetail();
    await pressButton(/Next date/);
    await pressButton(/^Date/);

    await fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date('2030-01-12T11:00:00.000Z'));
    await pressButton('Save');

    await expectOnServer(app, { nextEventAt: '2030-01-12T11:00:00.000Z', nextEventType: 'interview' });
  });

  it('drafts a follow-up to the contact, and stops reminding once it is sent', async () => {
    const stageChangedAt = new Date(Date.now() - 9 * DAY_MS).toISOString();
    await launchDetail({ contactName: 'Selin Aydın', stageChangedAt }, { query: '?draft=followUp' });
    await screen.findByDisplayValue(/Dear Selin Aydın,\s+I applied for the Financial Controller position/);

    await pressButton('I sent it');

    expect(await screen.findByText('Last sent: Today')).toBeOnTheScreen();
    expect(screen.queryByText(/Nothing has moved for 9 days/)).toBeNull();
  });

  it('offers no source link unless it is http or https', async () => {
    await launchDetail({ sourceUrl: 'javascript:alert(1)' });

    await screen.findByText('Financial Controller');
    expect(screen.queryByText('Open the original posting')).toBeNull();
  });

  it('queues nothing while the account is read-only', async () => {
    const { api } = await launchDetail(
      { stage: 'saved' },
      { userFields: { deletionRequestedAt: new Date().toISOString() } },
    );

    await pressButton('I have applied');

    expect(screen.getByRole('button', { name: /^Saved Change stage/ })).toBeOnTheScreen();
    expect(api.getRequests('POST /sync')).toEqual([]);
  });
});
