import { settingsEntity, settingsSchema } from '@kerteriz/shared/account';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../../test/testApp';
import { pressButton, pressControl } from '../../../../test/userActions';

const toggleCrashReports = () => pressControl('switch', /Crash reports/);

async function openSettings(userFields) {
  const app = await createTestApp(userFields);
  app.api.setRecords(settingsEntity, [settingsSchema.parse(app.user)]);
  await app.launch('/settings');
  await screen.findByText(app.user.email);
  return app;
}

async function savePhoneNumber(text) {
  await pressButton(/Phone number/);
  await fireEvent.changeText(await screen.findByPlaceholderText('0532 123 45 67'), text);
  await pressButton('Save');
}

describe('settings', () => {
  it('switches the language at once, also offline', async () => {
    const app = await openSettings();
    await app.setOnline(false);

    await pressButton(/Language/);
    await pressControl('radio', 'Türkçe');

    expect(await screen.findByText('Ayarlar')).toBeOnTheScreen();
  });

  it('syncs a typed phone number in E.164', async () => {
    const { api } = await openSettings();

    await savePhoneNumber('0 (533) 555-01-23');

    await waitFor(() => expect(api.getRecords(settingsEntity)[0].phone).toBe('+905335550123'));
  });

  it('says how to write a phone number that is too short', async () => {
    await openSettings();

    await savePhoneNumber('555 01 23');

    expect(await screen.findByText(/Include the area code/)).toBeOnTheScreen();
  });

  it('turns crash reports off', async () => {
    const { services } = await openSettings();

    await toggleCrashReports();

    expect(services.crashReporter.setEnabled).toHaveBeenLastCalledWith(false);
  });

  it('shares the export as one JSON file', async () => {
    const { api, services } = await openSettings();
    api.setResponse('POST /export', { applications: [{ company: 'Marmara Gıda' }] });

    await pressButton(/Export my data/);

    await waitFor(() => expect(services.files.shareFile).toHaveBeenCalledTimes(1));
    expect(JSON.parse(services.files.shareFile.mock.calls[0][0].content).applications).toEqual([
      { company: 'Marmara Gıda' },
    ]);
  });
});

describe('sign-out', () => {
  it('sends a queued edit first', async () => {
    const { api } = await openSettings();
    api.isReachable = false;
    await toggleCrashReports();
    api.isReachable = true;

    await pressButton(/^Sign out/);
    await pressButton('Yes, sign out');

    expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
    expect(api.getRecords(settingsEntity)[0].isCrashReportingEnabled).toBe(false);
  });

  it('asks before it discards an edit that cannot be sent', async () => {
    const app = await openSettings();
    await app.setOnline(false);
    await toggleCrashReports();

    await pressButton(/^Sign out/);
    expect(await screen.findByText(/1 change has not reached the server/)).toBeOnTheScreen();

    await pressButton('Discard and sign out');
    expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('warns that a subscription must be cancelled in the store', async () => {
    await openSettings();

    await pressButton('Delete my account');

    expect(await screen.findByText(/cancel it in the App Store or Google Play/)).toBeOnTheScreen();
  });

  it('refuses an edit while the account is read-only', async () => {
    await openSettings({ deletionRequestedAt: new Date().toISOString() });

    await toggleCrashReports();

    expect(screen.getByRole('switch', { name: /Crash reports/ })).toBeChecked();
  });

  it('offers no cancellation after day 7', async () => {
    await openSettings({ deletionRequestedAt: '2020-01-01T12:00:00Z' });

    expect(screen.getByText('It is too late to cancel. Your data will be gone by 31 January.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Keep my account' })).toBeNull();
  });
});
