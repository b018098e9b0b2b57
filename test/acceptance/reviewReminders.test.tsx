import { screen } from '@testing-library/react-native';

import { pressControl, setSwitch } from '@/test/support/controls';
import {
  emitDeviceEvent,
  createTestServices,
  flushUpdates,
  renderApp,
} from '@/test/support/renderApp';

import { fillForm } from '../support/exhibitForm';
import { addTestExhibit } from '../support/factories';

const NOTIFICATION_TITLE = 'Any regrets about Wool sweater, never once worn?';
const BANNER_TEXT = 'Any regrets about Wool sweater?';
const PERMISSION_TITLE = 'A reminder in thirty days?';

let services;
let notifier;
beforeEach(async () => {
  services = await createTestServices();
  notifier = services.notifier;
});

async function saveExhibit() {
  await fillForm('Wool sweater');
  await pressControl('Save');
  await flushUpdates();
}

async function captureExhibit() {
  const app = await renderApp(services);
  await app.navigateTo('Capture');
  await saveExhibit();
  return app;
}

function renderAppWithExhibit() {
  addTestExhibit(services.database);
  return renderApp(services);
}

function advanceDays(dayCount) {
  return emitDeviceEvent(() => services.clock.advanceDays(dayCount));
}

describe('reminders', () => {
  it('acceptance check 5: "No regrets" after 30 days makes the good-call rate 100%', async () => {
    await captureExhibit();

    await advanceDays(30);
    expect(notifier.delivered).toMatchObject([{ title: NOTIFICATION_TITLE }]);

    await emitDeviceEvent(() => notifier.tapNotification(notifier.delivered[0].reviewId));
    await pressControl('No regrets');
    await pressControl('Patterns', 'tab');
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('acceptance check 6: an unanswered review prompts once more, then expires', async () => {
    await renderAppWithExhibit();
    await advanceDays(30);
    expect(notifier.delivered).toHaveLength(1);

    await advanceDays(1);
    expect(notifier.delivered).toHaveLength(2);
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();

    await advanceDays(1);
    await emitDeviceEvent(services.appLifecycle.enterForeground);
    expect(notifier.delivered).toHaveLength(2);
    expect(notifier.scheduled).toEqual([]);
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it('shows the banner at 10:00 when notifications are denied', async () => {
    notifier.currentPermission = 'denied';
    services.clock.setNow('2026-07-15T09:59:00Z');
    await renderAppWithExhibit();
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();

    await emitDeviceEvent(() => services.clock.setNow('2026-07-15T10:00:00Z'));

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('rewrites pending notifications in a new language', async () => {
    await renderAppWithExhibit();

    await emitDeviceEvent(() => services.localization.setLocaleTag('ja-JP'));

    expect(notifier.scheduled[0].title).toBe('「Wool sweater, never once worn」に心残りは？');
  });

  it('moves pending notifications to 10:00 in a new time zone', async () => {
    await renderAppWithExhibit();

    await emitDeviceEvent(() => services.clock.setTimeZone('Asia/Kolkata'));

    expect(notifier.scheduled[0].atMs).toBe(Date.parse('2026-07-15T04:30:00Z'));
  });

  it('saves the exhibit when scheduling fails', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));

    await captureExhibit();

    expect(screen.getByRole('button', { name: /No\. 001/ })).toBeOnTheScreen();
  });
});

describe('the permission sheet', () => {
  beforeEach(() => {
    notifier.currentPermission = 'undetermined';
  });

  it('schedules the reminders when it is accepted after the first save', async () => {
    await captureExhibit();

    await pressControl('Remind me');

    expect(notifier.scheduled).toHaveLength(2);
  });

  it('waits until Capture is closed', async () => {
    const { navigateTo } = await renderApp(services);
    await navigateTo('Capture');
    await setSwitch('Keep adding', true);
    await saveExhibit();
    expect(screen.queryByText(PERMISSION_TITLE)).toBeNull();

    await pressControl('Close');

    expect(screen.getByText(PERMISSION_TITLE)).toBeOnTheScreen();
  });

  it('does not return after it is declined, even after a restart', async () => {
    const { killApp } = await captureExhibit();
    await pressControl('Not now');
    killApp();

    await captureExhibit();

    expect(screen.queryByText(PERMISSION_TITLE)).toBeNull();
  });
});

describe('Account', () => {
  async function openAccount(permission) {
    notifier.currentPermission = permission;
    await renderAppWithExhibit();
    await pressControl('Account', 'tab');
  }

  it('cancels the reminders when the switch is turned off', async () => {
    await openAccount('granted');

    await setSwitch('Review notifications', false);

    expect(notifier.scheduled).toEqual([]);
  });

  it('requests an undetermined permission when the switch is turned on', async () => {
    await openAccount('undetermined');

    await setSwitch('Review notifications', true);

    expect(notifier.scheduled).toHaveLength(2);
  });

  it('links to Settings when the permission is denied', async () => {
    await openAccount('denied');

    await pressControl('Open Settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('applies a permission granted in Settings on foreground', async () => {
    await openAccount('denied');

    notifier.currentPermission = 'granted';
    await emitDeviceEvent(services.appLifecycle.enterForeground);

    expect(screen.queryByText('Open Settings')).toBeNull();
    expect(notifier.scheduled).toHaveLength(2);
  });
});
