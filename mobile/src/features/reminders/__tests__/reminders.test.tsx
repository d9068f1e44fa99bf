import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../../test/testApp';

it('opens the screen of a tapped notification', async () => {
  const { services, launch } = await createTestApp();
  const router = await launch();
  await screen.findByRole('tab', { name: 'Today' });
  const [reportTap] = services.notifications.subscribeToTaps.mock.lastCall;

  await act(() => reportTap('/logbook'));

  await waitFor(() => expect(router.getPathname()).toBe('/logbook'));
});

it('links to the phone’s settings when notifications are permanently denied', async () => {
  const app = await createTestApp();
  app.services.notifications.getPermission.mockResolvedValue('denied');

  await app.launch('/settings/notifications');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
