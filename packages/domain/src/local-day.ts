import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar date, as YYYY-MM-DD. */
export type LocalDate = string;

export interface LocalDay {
  date: LocalDate;
  endsAt: Date;
}

/** How an account counts its days. */
export interface Calendar {
  timeZone: string;
  /** The day that was running at the last change of zone. It lasts to its end. */
  heldDay: LocalDay | null;
}

const dayLength = 86_400_000;
const wallClocks = new Map<string, Intl.DateTimeFormat>();
const latestDays = new Map<string, LocalDay & { since: Date }>();

/** The zone's name as Intl spells it, or null if it is not an IANA zone. */
export function canonicalTimeZone(name: string): string | null {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    return /^[A-Z]/.test(timeZone) ? timeZone : null;
  } catch {
    return null;
  }
}

// Offsets come from Intl: dayjs's timezone plugin is an hour out on days when the clocks change.
function wallTime(instant: number, timeZone: string): dayjs.Dayjs {
  let clock = wallClocks.get(timeZone);
  if (!clock) {
    clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
    wallClocks.set(timeZone, clock);
  }
  return dayjs.utc(clock.format(instant));
}

/** The first moment of a date, also where midnight is skipped or comes twice. */
export function startOfDate(date: LocalDate, timeZone: string): Date {
  const midnight = dayjs.utc(date).valueOf();
  const candidates = [midnight - dayLength, midnight + dayLength]
    .map((nearby) => midnight - wallTime(nearby, timeZone).diff(nearby))
    .filter((instant) => wallTime(instant, timeZone).valueOf() >= midnight);
  return new Date(Math.min(...candidates));
}

function endOfDate(date: LocalDate, timeZone: string): Date {
  return startOfDate(dayjs.utc(date).add(1, 'day').format('YYYY-MM-DD'), timeZone);
}

export function currentDay({ timeZone, heldDay }: Calendar, now: Date): LocalDay {
  if (heldDay && now < heldDay.endsAt) return heldDay;
  // Every request asks, and the answer holds for a whole zone until midnight.
  let day = latestDays.get(timeZone);
  if (!day || now < day.since || now >= day.endsAt) {
    const date = wallTime(now.getTime(), timeZone).format('YYYY-MM-DD');
    day = { date, since: now, endsAt: endOfDate(date, timeZone) };
    latestDays.set(timeZone, day);
  }
  return { date: day.date, endsAt: day.endsAt };
}

/**
 * The running day ends when it has ended in both zones. Dates then only move forward, and no
 * series of changes yields more days than the calendar has.
 */
export function changeZone(calendar: Calendar, timeZone: string, now: Date): Calendar {
  const { date, endsAt } = currentDay(calendar, now);
  const endsThere = endOfDate(date, timeZone);
  return { timeZone, heldDay: { date, endsAt: endsThere > endsAt ? endsThere : endsAt } };
}
