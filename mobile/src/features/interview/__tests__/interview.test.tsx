import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { FakeApiError } from '../../../../test/fakeApi';
import { buildCompletedSession, buildMockSession } from '../../../../test/fixtures/interview';
import { createTestApp } from '../../../../test/testApp';
import { fillField, pressButton } from '../../../../test/userActions';

const audio = jest.requireMock('expo-audio');
const API_PATH = '/mock-sessions/session-1';
const SCREEN_PATH = '/interview/session-1';

async function createInterviewApp(session = buildMockSession(), plan = 'pro') {
  const app = await createTestApp({ plan });
  app.api.setResponse('GET /question-sets', { items: [] });
  app.api.setResponse('GET /mock-sessions', { items: [session] });
  app.api.setResponse(`GET ${API_PATH}`, session);
  app.api.setHandler(`PUT ${API_PATH}`, ({ body }) => Object.assign(session, body));
  app.api.setHandler(`POST ${API_PATH}/complete`, () => Object.assign(session, buildCompletedSession()));
  for (const [index, turn] of session.turns.entries()) {
    app.api.setHandler(`PUT ${API_PATH}/turns/${index}`, () => {
      turn.status = 'answered';
      return session;
    });
  }
  return app;
}

async function recordAnswer() {
  await pressButton('Answer');
  await pressButton('Finish');
}

async function submitTypedAnswer(text) {
  await fillField('Your answer', text);
  await pressButton('Send answer');
}

it('speaks each question in the language of the session', async () => {
  const app = await createInterviewApp();
  await app.launch(SCREEN_PATH);

  await recordAnswer();

  const expectedOptions = { language: Platform.select({ android: 'en', ios: 'en-US' }) };
  await waitFor(() =>
    expect(jest.requireMock('expo-speech').speak.mock.calls).toEqual([
      ['First question?', expectedOptions],
      ['Second question?', expectedOptions],
    ]),
  );
});

it('deletes each recording after its upload', async () => {
  const app = await createInterviewApp();
  await app.launch(SCREEN_PATH);

  await recordAnswer();
  await recordAnswer();

  await waitFor(() => expect(app.services.files.deleteFile).toHaveBeenCalledTimes(2));
});

it('shows the verdict after the last answer', async () => {
  const app = await createInterviewApp();
  await app.launch(SCREEN_PATH);

  await recordAnswer();
  await recordAnswer();

  expect(await screen.findByText('A story, but no result.')).toBeOnTheScreen();
});

it('shows the next question while the upload hangs', async () => {
  const app = await createInterviewApp();
  app.api.setHandler(`PUT ${API_PATH}/turns/0`, () => new Promise(() => undefined));
  await app.launch(SCREEN_PATH);

  await recordAnswer();

  expect(await screen.findByText('Second question?')).toBeOnTheScreen();
});

it('keeps a recording whose upload fails and retries it after a restart', async () => {
  const app = await createInterviewApp();
  app.api.setError(`PUT ${API_PATH}/turns/0`, 'service_unavailable');
  await app.launch(SCREEN_PATH);
  await recordAnswer();
  await screen.findByText('Second question?');

  await app.launch('/interview');
  app.api.requests.length = 0;

  await waitFor(() => expect(app.api.getRequests(`PUT ${API_PATH}/turns/0`).length).toBeGreaterThan(1), {
    timeout: 10_000,
  });
  expect(app.services.files.deleteFile).not.toHaveBeenCalled();
});

it('offers to resume a recording that a call has paused', async () => {
  const app = await createInterviewApp();
  await app.launch(SCREEN_PATH);

  await audio.recorder.getStatus.withImplementation(
    () => ({ isRecording: false, durationMillis: 9000 }),
    async () => {
      await pressButton('Answer');
      await pressButton('Resume recording');
    },
  );

  expect(audio.recorder.record).toHaveBeenCalledTimes(2);
  expect(audio.recorder.stop).not.toHaveBeenCalled();
});

it('offers text mode when the recorder fails', async () => {
  const app = await createInterviewApp();
  audio.recorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('The microphone is in use'));
  await app.launch(SCREEN_PATH);

  await pressButton('Answer');
  await pressButton('Answer in text');

  expect(await screen.findByLabelText('Your answer')).toBeOnTheScreen();
});

it('links to settings when the microphone is permanently denied', async () => {
  const app = await createInterviewApp();
  audio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await app.launch(SCREEN_PATH);

  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('keeps a half-typed answer across a restart', async () => {
  const app = await createInterviewApp(buildMockSession({ mode: 'text' }));
  await app.launch(SCREEN_PATH);
  await fillField('Your answer', 'Last spring');

  await app.launch(SCREEN_PATH);

  expect(await screen.findByDisplayValue('Last spring')).toBeOnTheScreen();
});

it('reopens a question whose recording was inaudible', async () => {
  const session = buildMockSession();
  for (const turn of session.turns) turn.status = 'transcribing';
  const app = await createInterviewApp(session);
  app.api.setHandler(`POST ${API_PATH}/complete`, () => {
    session.turns[1].status = 'inaudible';
    throw new FakeApiError('conflict', { reason: 'inaudible_answer' });
  });
  await app.launch(SCREEN_PATH);

  await pressButton('Answer again');

  expect(await screen.findByText('Second question?')).toBeOnTheScreen();
});

it('defaults to text mode at the monthly limit', async () => {
  const app = await createInterviewApp();
  app.api.setResponse('GET /usage', { voiceMocks: 8, resetDate: '2027-02-01' });

  await app.launch('/interview');

  expect(await screen.findByText('No voice mocks left this month')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start text mock' })).toBeEnabled();
});

describe('the audio of a saved verdict', () => {
  async function playVerdict(plan = 'pro') {
    const app = await createInterviewApp(buildCompletedSession(), plan);
    app.api.setResponse(`POST ${API_PATH}/audio`, {
      url: 'http://localhost/a.mp3',
      path: '/a.mp3',
      durationMs: 34_000,
    });
    await app.launch(SCREEN_PATH);
    await pressButton('Listen to the verdict');
    await waitFor(() => expect(audio.player.play).toHaveBeenCalled());
    return app;
  }

  it('loads from the API address that the app uses', async () => {
    const { services } = await playVerdict();

    expect(audio.player.replace).toHaveBeenCalledWith({ uri: `${services.apiUrl}/a.mp3` });
  });

  it('plays on a silenced phone', async () => {
    await playVerdict();

    expect(audio.setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, allowsRecording: false });
  });

  it('plays after a downgrade', async () => {
    await playVerdict('free');

    expect(await screen.findByText('0:00 / 0:34')).toBeOnTheScreen();
  });
});

it('returns a rejected typed answer to its field', async () => {
  const app = await createInterviewApp(buildMockSession({ mode: 'text' }));
  app.api.setError(`PUT ${API_PATH}/turns/0`, 'validation_failed');
  await app.launch(SCREEN_PATH);
  await screen.findByLabelText('Your answer');
  await app.setOnline(false);
  await submitTypedAnswer('Last spring');
  await screen.findByText('Second question?');

  await app.setOnline(true);

  expect(await screen.findByDisplayValue('Last spring')).toBeOnTheScreen();
});

it('asks before sign-out discards an unsent answer', async () => {
  const app = await createInterviewApp(buildMockSession({ mode: 'text' }));
  app.api.setError(`PUT ${API_PATH}/turns/0`, 'service_unavailable');
  await app.launch(SCREEN_PATH);
  await submitTypedAnswer('Last spring');
  await screen.findByText('Second question?');
  await app.launch('/settings');

  await pressButton(/^Sign out/);

  expect(await screen.findByText(/1 change has not reached the server/)).toBeOnTheScreen();
});
