import { startFakeServer } from '@test/fakeServer';
import { launchPhone } from '@test/testPhone';

import { selectToday } from '../deviceSelectors';

const HOUR_MS = 3_600_000;

it('is the phone’s day when the UTC day has already changed', async () => {
    const phone = await launchPhone(startFakeServer('2027-06-15T21:30:00-05:00'));

    expect(phone.select(selectToday)).toBe('2027-06-15');
});

it('advances at midnight while the app is open', async () => {
    const phone = await launchPhone(startFakeServer('2027-06-15T23:00:00-05:00'));

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.select(selectToday)).toBe('2027-06-16');
});

it('advances after the 23 hours of the day on which daylight saving time starts', async () => {
    const phone = await launchPhone(startFakeServer('2027-03-14T00:00:00-06:00'));

    await jest.advanceTimersByTimeAsync(23 * HOUR_MS);

    expect(phone.select(selectToday)).toBe('2027-03-15');
});

it('is refreshed on return to the foreground', async () => {
    const phone = await launchPhone(startFakeServer('2027-06-15T12:00:00-05:00'));
    phone.services.appState.setForeground(false);
    jest.setSystemTime(new Date('2027-06-18T08:00:00-05:00'));

    phone.services.appState.setForeground(true);

    expect(phone.select(selectToday)).toBe('2027-06-18');
});
