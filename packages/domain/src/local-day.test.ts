import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canonicalTimeZone, changeZone, currentDay, startOfDate } from './local-day';

const hour = 3_600_000;
const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const moments = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2035-01-01'),
  noInvalidDate: true,
});
const dateIn = (timeZone, moment) => new Date(moment).toLocaleDateString('sv-SE', { timeZone });

test('the day on which Canberra puts its clocks back begins at 00:00 and lasts 25 hours', () => {
  const day = currentDay(
    { timeZone: 'Australia/Canberra', heldDay: null },
    new Date('2024-04-07T20:59+10:00'),
  );
  const start = startOfDate(day.date, 'Australia/Canberra');
  expect(day.date).toBe('2024-04-07');
  expect(start).toEqual(new Date('2024-04-07T00:00+11:00'));
  expect(+day.endsAt - +start).toBe(25 * hour);
});

test.each([
  ['skipped', 'America/Santiago', '2024-09-08', '2024-09-08T01:00-03:00'],
  ['repeated', 'America/Havana', '2024-11-03', '2024-11-03T00:00-04:00'],
  ['put off', 'America/Santiago', '2024-04-07', '2024-04-07T00:00-04:00'],
])('a day whose midnight is %s starts at its first moment', (_, zone, date, start) => {
  expect(startOfDate(date, zone)).toEqual(new Date(start));
});

test('a day ends exactly when the date changes, in every zone', () => {
  fc.assert(
    fc.property(zones, moments, (timeZone, now) => {
      const { date, endsAt } = currentDay({ timeZone, heldDay: null }, now);
      expect(date).toBe(dateIn(timeZone, now));
      expect(dateIn(timeZone, +endsAt - 1)).toBe(date);
      expect(dateIn(timeZone, endsAt) > date).toBe(true);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('no series of zone changes ends a day early or brings one back', () => {
  const steps = fc.array(fc.tuple(zones, fc.nat(9 * hour)), { maxLength: 40 });
  fc.assert(
    fc.property(zones, moments, steps, (timeZone, start, changes) => {
      let calendar = { timeZone, heldDay: null };
      let now = start;
      for (const [zone, wait] of changes) {
        const before = currentDay(calendar, now);
        calendar = changeZone(calendar, zone, now);
        now = new Date(+now + wait);
        const { date } = currentDay(calendar, now);
        if (now < before.endsAt) expect(date).toBe(before.date);
        expect(date >= before.date).toBe(true);
        expect(date <= dateIn('Pacific/Kiritimati', now)).toBe(true);
      }
    }),
    { seed: 4 },
  );
});

test('only IANA zones are zones', () => {
  expect(['europe/berlin', 'UTC', 'Mars/Olympus', '+05:00', ''].map(canonicalTimeZone)).toEqual([
    'Europe/Berlin',
    'UTC',
    null,
    null,
    null,
  ]);
});
