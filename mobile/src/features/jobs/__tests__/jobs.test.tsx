import { cvVersionEntity } from '@kerteriz/shared/cv-studio';
import { jobEntity } from '@kerteriz/shared/jobs';
import { applicationEntity } from '@kerteriz/shared/tracker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { buildCvVersion } from '../../../../test/fixtures/cvStudio';
import { buildJobDetail } from '../../../../test/fixtures/jobs';
import { createTestApp } from '../../../../test/testApp';
import { fillField, pressButton } from '../../../../test/userActions';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

const JOB = buildJobDetail();
const JOB_PATH = `/postings/${JOB.id}`;

async function createAppWithJobs(jobs = [JOB]) {
  const app = await createTestApp();
  app.api.setRecords(jobEntity, jobs);
  app.api.setRecords(applicationEntity, []);
  app.api.setResponse('POST /jobs', JOB);
  return app;
}

async function launchApp(path, jobs?) {
  const app = await createAppWithJobs(jobs);
  await app.launch(path);
  return app;
}

const typePosting = (text) => fillField('Posting text', text);

describe('new posting', () => {
  it('analyses the clipboard’s text and opens the result', async () => {
    const { api } = await launchApp('/postings/new');
    jest.mocked(getStringAsync).mockResolvedValue(JOB.postingText);

    await pressButton('Paste');
    await screen.findByDisplayValue(JOB.postingText);
    await pressButton('Analyse');

    expect(await screen.findByLabelText('CV match: 75%')).toBeOnTheScreen();
    expect(api.getRequests('POST /jobs')[0].body).toEqual({ postingText: JOB.postingText, sourceUrl: null });
  });

  it('refuses a text that is too short', async () => {
    await launchApp('/postings/new');

    await typePosting('Accountant');
    await pressButton('Analyse');

    expect(await screen.findByText('Write at least 50 characters.')).toBeOnTheScreen();
  });

  it('keeps the draft across a cold start', async () => {
    const app = await launchApp('/postings/new');
    await typePosting(JOB.postingText);

    await app.launch('/postings/new');

    expect(await screen.findByDisplayValue(JOB.postingText)).toBeOnTheScreen();
  });

  it('restores a cleared draft with Undo', async () => {
    await launchApp('/postings/new');
    await typePosting(JOB.postingText);

    await pressButton('Clear');
    await pressButton('Undo');

    expect(await screen.findByDisplayValue(JOB.postingText)).toBeOnTheScreen();
  });

  it('keeps the text and offers a retry after a timeout', async () => {
    const { api } = await launchApp('/postings/new');
    api.setError('POST /jobs', 'coach_timeout');

    await typePosting(JOB.postingText);
    await pressButton('Analyse');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue(JOB.postingText)).toBeOnTheScreen();
  });
});

describe('incoming share', () => {
  it('opens the form with the shared text', async () => {
    const app = await createAppWithJobs();
    jest.mocked(app.services.incomingShare.takeSharedText).mockReturnValueOnce(JOB.postingText);

    await app.launch('/');

    expect(await screen.findByDisplayValue(JOB.postingText)).toBeOnTheScreen();
  });

  it('puts a shared link in the link field and asks for the text', async () => {
    const app = await createAppWithJobs();
    jest.mocked(app.services.incomingShare.takeSharedText).mockReturnValueOnce('See this job https://jobs.example/42');

    await app.launch('/');

    expect(await screen.findByDisplayValue('https://jobs.example/42')).toBeOnTheScreen();
    expect(await screen.findByText(/Now copy the posting’s text/)).toBeOnTheScreen();
  });
});

describe('result', () => {
  it('shows the CV line behind a matched keyword', async () => {
    await launchApp(JOB_PATH);

    await pressButton('Excel: In your CV');

    expect(await screen.findByText('Rebuilt the forecast in Excel.')).toBeOnTheScreen();
  });

  it('saves the job to the tracker', async () => {
    const { api } = await launchApp(JOB_PATH);

    await pressButton('Save to tracker');

    await waitFor(() => expect(api.getRecords(applicationEntity)).toMatchObject([{ jobId: JOB.id, stage: 'saved' }]));
  });

  it('offers the saved variant in place of tailoring', async () => {
    const app = await createAppWithJobs();
    app.api.setRecords(cvVersionEntity, [buildCvVersion({ jobId: JOB.id })]);

    await app.launch(JOB_PATH);

    expect(await screen.findByRole('button', { name: 'Tailored CV' })).toBeOnTheScreen();
  });

  it('collapses a long group of keywords', async () => {
    const keywords = Array.from({ length: 10 }, (_, index) => ({ ...JOB.keywords[0], term: `Skill ${index}` }));
    await launchApp(JOB_PATH, [buildJobDetail({ keywords })]);
    await screen.findByText('Skill 0');
    expect(screen.queryByText('Skill 9')).toBeNull();

    await pressButton('Show 4 more');

    expect(screen.getByText('Skill 9')).toBeOnTheScreen();
  });

  it('asks for a CV in place of a score when there is none', async () => {
    await launchApp(JOB_PATH, [buildJobDetail({ hasCv: false, isScored: false, matchScore: 0 })]);

    expect(await screen.findByRole('button', { name: 'Add a CV' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/CV match/)).toBeNull();
  });

  it('edits the company offline', async () => {
    const app = await launchApp(JOB_PATH);
    await pressButton('More actions');
    await app.setOnline(false);

    await pressButton('Edit details');
    await fireEvent.changeText(await screen.findByDisplayValue('Trakya Gıda'), 'Trakya Un');
    await pressButton('Save');

    expect(await screen.findByText('Trakya Un · İstanbul · Hybrid')).toBeOnTheScreen();
  });
});

it('lists each job with its missing keywords', async () => {
  await launchApp('/jobs?pane=postings');

  expect(await screen.findByText('Missing: Power BI')).toBeOnTheScreen();
});
