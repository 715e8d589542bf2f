import {
  findButton,
  launchInSpanish,
  pressButton,
  seedStorage,
} from '@/test/phone/support/launch-app';
import { createFakeServices } from '@/test/support/fake-services';

jest.mock('@/components/word/TimePicker', () =>
  jest.requireActual('@/components/word/TimePicker.web'),
);

describe('the web picker, with a transferred time that is not a multiple of 5 minutes', () => {
  test.each([
    ['08:07', 'Previous 5 minutes', '08:02'],
    ['00:02', 'Previous 5 minutes', '00:00'],
    ['23:52', 'Next 5 minutes', '23:55'],
    ['23:57', 'Next 5 minutes', '23:57'],
  ])('from %s, "%s" gives %s', async (storedTime, buttonName, expectedTime) => {
    const services = createFakeServices();
    await seedStorage(services, ({ reminderStore }) =>
      reminderStore.getState().setTime(storedTime),
    );
    await launchInSpanish(services, '/settings');
    await pressButton(/Reminder time/);

    await pressButton(buttonName);
    await pressButton('Set');

    expect(await findButton(/Reminder time/)).toHaveTextContent(expectedTime, { exact: false });
  });
});
