import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { NativeModules } from 'react-native';

import { findButton, pressButton, renderRoot, seedStorage } from '@/test/phone/support/launch-app';
import { describePlatform } from '@/test/phone/support/platform';
import { createFakeServices } from '@/test/support/fake-services';
import { DEFAULT_SETTINGS } from '@/types/settings';

const TIME_ROW_NAME = /Reminder time/;

/** Opens the picker from Settings, with the reminder enabled at `time`. */
async function openPicker({ time = '09:00', appearance = DEFAULT_SETTINGS.appearance } = {}) {
  const services = createFakeServices();
  await seedStorage(services, ({ settingsStore }) =>
    settingsStore.getState().updateSettings({
      activeLanguageCode: 'es',
      appearance,
      reminder: { ...DEFAULT_SETTINGS.reminder, isEnabled: true, time },
    }),
  );
  renderRoot(services, '/settings');
  await findButton(TIME_ROW_NAME);
  // Start-up schedules the stored reminder.
  services.notifier.schedule.mockClear();
  await pressButton(TIME_ROW_NAME);
  return services;
}

describePlatform('ios', () => {
  function getWheel() {
    return screen.getByTestId('time-wheel');
  }

  function selectTime(hour: number, minute: number) {
    const timestamp = new Date(getWheel().props.date).setUTCHours(hour, minute);
    fireEvent(getWheel(), 'change', { nativeEvent: { timestamp } });
  }

  test('shows a time wheel', async () => {
    await openPicker();

    expect(getWheel().props).toMatchObject({ mode: 'time', displayIOS: 'spinner' });
  });

  test('starts at the stored time in UTC, which has no daylight saving', async () => {
    await openPicker({ time: '02:30' });

    expect(getWheel()).toHaveProp('timeZoneName', 'UTC');
    expect(new Date(getWheel().props.date).toISOString()).toContain('T02:30');
  });

  test('does not pass 00:00 as timestamp 0, which the native view ignores', async () => {
    await openPicker({ time: '00:00' });

    expect(getWheel().props.date).toBeGreaterThan(0);
  });

  test.each(['light', 'dark'] as const)('follows the app’s %s theme', async (appearance) => {
    await openPicker({ appearance });

    expect(getWheel()).toHaveProp('themeVariant', appearance);
  });

  test('Set moves the reminder to the selected time', async () => {
    const { notifier } = await openPicker();

    selectTime(20, 7);
    await pressButton('Set');

    expect(await findButton(TIME_ROW_NAME)).toHaveTextContent(/20:07/);
    expect(notifier.schedule).toHaveBeenCalledWith('20:07', expect.anything());
  });

  test.each(['Set', 'Close'])('%s closes the sheet', async (buttonName) => {
    await openPicker();

    await pressButton(buttonName);

    expect(screen.queryByTestId('time-wheel')).toBeNull();
  });

  test('Close discards the selected time', async () => {
    const { notifier } = await openPicker({ time: '09:00' });

    selectTime(20, 7);
    await pressButton('Close');

    expect(await findButton(TIME_ROW_NAME)).toHaveTextContent(/09:00/);
    expect(notifier.schedule).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  const nativePicker = NativeModules.RNCTimePicker;
  let resolveDialog;

  beforeEach(() => {
    nativePicker.open.mockImplementation(() => new Promise((resolve) => (resolveDialog = resolve)));
  });

  function getDialogOptions() {
    return nativePicker.open.mock.lastCall[0];
  }

  async function confirmTime(hour: number, minute: number) {
    const timestamp = new Date(getDialogOptions().value).setUTCHours(hour, minute);
    await act(async () => resolveDialog({ action: 'timeSetAction', timestamp, utcOffset: 0 }));
  }

  async function dismissDialog() {
    await act(async () => resolveDialog({ action: 'dismissedAction' }));
  }

  test('starts at the stored time in UTC, which has no daylight saving', async () => {
    await openPicker({ time: '02:30' });

    expect(getDialogOptions().timeZoneName).toBe('UTC');
    expect(new Date(getDialogOptions().value).toISOString()).toContain('T02:30');
  });

  test('leaves the 12 or 24-hour format to the system', async () => {
    await openPicker();

    expect(getDialogOptions().is24Hour).toBeUndefined();
  });

  test('OK moves the reminder to the selected time', async () => {
    const { notifier } = await openPicker();

    await confirmTime(20, 7);

    expect(await findButton(TIME_ROW_NAME)).toHaveTextContent(/20:07/);
    expect(notifier.schedule).toHaveBeenCalledWith('20:07', expect.anything());
  });

  test('saving the time does not reopen the dialog', async () => {
    await openPicker();

    await confirmTime(20, 7);

    expect(nativePicker.open).toHaveBeenCalledTimes(1);
  });

  test('dismissing changes nothing', async () => {
    const { notifier } = await openPicker({ time: '09:00' });

    await dismissDialog();

    expect(await findButton(TIME_ROW_NAME)).toHaveTextContent(/09:00/);
    expect(notifier.schedule).not.toHaveBeenCalled();
  });

  test('can be opened again after a dismissal', async () => {
    await openPicker();
    await dismissDialog();

    await pressButton(TIME_ROW_NAME);

    expect(nativePicker.open).toHaveBeenCalledTimes(2);
  });

  test('a re-render does not reopen the dialog', async () => {
    const { lifecycle, notifier } = await openPicker();

    notifier.hasPermission.mockResolvedValue(false);
    await act(async () => lifecycle.setForeground(true));
    await screen.findByText('Reminders are off in system settings');

    expect(nativePicker.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting the screen dismisses the dialog', async () => {
    await openPicker();

    await act(async () => router.back());

    expect(nativePicker.dismiss).toHaveBeenCalledTimes(1);
  });

  describe('when the dialog fails to open', () => {
    beforeEach(async () => {
      jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
      nativePicker.open.mockRejectedValueOnce(new Error('Not attached to an Activity'));
      await openPicker();
    });

    test('shows an error message', async () => {
      expect(await screen.findByText('The clock didn’t open. Please try again.')).toBeOnTheScreen();
    });

    test('the next press retries', async () => {
      await pressButton(TIME_ROW_NAME);

      expect(nativePicker.open).toHaveBeenCalledTimes(2);
    });
  });
});
