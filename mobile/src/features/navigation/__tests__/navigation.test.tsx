import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildMockSession } from '../../../../test/fixtures/interview';
import { pressHardwareBack } from '../../../../test/pressHardwareBack';
import { sendSheetLayout } from '../../../../test/sheetLayout';
import { createTestApp } from '../../../../test/testApp';

async function openPhoneSheet() {
  const app = await createTestApp();
  await app.launch('/settings');
  await fireEvent.press(await screen.findByText('Phone number'));
  await screen.findByText('Save');
  await sendSheetLayout();
}

it('goes back to Home from the screen of a notification that started the app', async () => {
  const app = await createTestApp();
  jest.mocked(app.services.notifications.subscribeToTaps).mockImplementationOnce((onTap) => {
    onTap('/settings');
    return jest.fn();
  });
  await app.launch();
  await screen.findByText('Phone number');

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

it('mounts a tab that is selected before it was preloaded', async () => {
  const app = await createTestApp();
  await app.launch();

  await fireEvent.press(await screen.findByRole('tab', { name: 'Me' }));

  expect(await screen.findByText('Logbook')).toBeOnTheScreen();
});

it('keeps the parameters of a tab that is selected again', async () => {
  const app = await createTestApp();
  const router = await app.launch('/cv?tab=versions');
  await fireEvent.press(await screen.findByRole('tab', { name: 'Me' }));
  await screen.findByText('Logbook');

  await fireEvent.press(screen.getByRole('tab', { name: 'CV' }));

  expect(router.getPathnameWithParams()).toBe('/cv?tab=versions');
});

if (Platform.OS === 'android') {
  describe('Android back', () => {
    it('opens Home from another tab', async () => {
      const app = await createTestApp();
      await app.launch();
      await fireEvent.press(await screen.findByRole('tab', { name: 'Me' }));
      await screen.findByText('Logbook');

      await pressHardwareBack();

      expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
    });

    it('opens Home from a deep link on a cold start', async () => {
      const app = await createTestApp();
      await app.launch('/settings');
      await screen.findByText('Phone number');

      await pressHardwareBack();

      expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
    });

    it('closes an open sheet and stays on the screen', async () => {
      await openPhoneSheet();

      await pressHardwareBack();

      await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
      expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    });

    it('asks before leaving a mock interview', async () => {
      const app = await createTestApp({ plan: 'pro' });
      app.api.setResponse('GET /mock-sessions/session-1', buildMockSession());
      await app.launch('/interview/session-1');
      await screen.findByRole('button', { name: 'Answer' });

      await pressHardwareBack();

      expect(await screen.findByText('Leave the mock?')).toBeOnTheScreen();
    });
  });
}
